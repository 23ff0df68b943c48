export const comic = {
  pages: 'Pages',
  pageFailedTitle: "Can't show this page",
  pageFailedMessage: 'Its image is damaged. Other pages may still open.',
  mode: {
    title: 'Reading mode',
    ltr: 'Left to right',
    rtl: 'Right to left',
    strip: 'Long strip',
  },
  modeDescription: {
    ltr: 'For most comics',
    rtl: 'For manga',
    strip: 'One continuous scroll, for webtoons',
  },
};
