export const about = {
  title: 'About and licences',
  version: 'Version %{version}',
  summary:
    'Deckle keeps your books, your place and your notes on this phone. It collects nothing about you.',
  credits: 'Made with',
};
