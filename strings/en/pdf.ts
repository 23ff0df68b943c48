export const pdf = {
  page: 'PDF page',
  pageFailed: "Page %{number} is damaged and can't be shown in full.",
  textView: 'Text view',
  pageView: 'Page view',
  noTextView: 'This PDF is a scan, so it has no text to show.',
  mode: { title: 'Pages', paged: 'Paged', continuous: 'Continuous' },
  cropMargins: 'Crop margins',
  nightColors: 'Night colours',
  nativeView: {
    scan: 'A scan is shown as it is, without cropping or night colours.',
    largeFile:
      'A PDF over 100 MB is shown as it is. Use Text view for themes, selection and highlights.',
  },
  password: {
    title: 'Enter the password',
    message: 'This PDF is password-protected.',
    fileMessage: '“%{fileName}” is password-protected.',
    field: 'Password',
    hint: "It is kept in this phone's secure storage.",
    wrong: "That password doesn't open this PDF.",
    submit: 'Unlock',
  },
  conversion: {
    action: 'Convert to EPUB',
    started: 'Converting “%{title}”',
    showProgress: 'Progress',
    done: 'Added “%{title}” as an EPUB.',
    imagePages: {
      one: 'Page %{pages} has no text and was kept as a picture.',
      other: '%{count} pages have no text and were kept as pictures: %{pages}.',
    },
  },
};
