export const more = {
  title: 'More',
  tagline: 'No account, no ads, no tracking.',
  settings: 'Settings',
};
