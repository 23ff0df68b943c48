export const recovery = {
  damagedTitle: "Your library won't open",
  damagedMessage:
    "Deckle couldn't read its records. Your book files are safe. Check that your phone has free space, then try again.",
  newerVersionTitle: 'Update Deckle',
  newerVersionMessage:
    'This library was saved by a newer version of Deckle. Nothing has been changed.',
  rebuild: 'Rebuild library',
  rebuildTitle: 'Rebuild your library?',
  rebuildMessage:
    'Your books will be imported again, without reading positions or notes. The damaged records are kept on this phone.',
  rebuildConfirm: 'Rebuild',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your books and your place in them are safe.',
};
