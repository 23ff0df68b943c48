export const importing = {
  action: 'Import',
  importBooks: 'Import books',
  importDirectory: 'Import a folder',
  noBooksInDirectory: 'There are no books in that folder.',
  directoryFailed: "That folder couldn't be read. Try importing its files instead.",
  onlyFiles: 'Deckle imports files. To add text or a link, save it as a file first.',
  progress: 'Importing %{number} of %{total}',
  added: 'Added “%{title}”',
  addedCount: { zero: 'No books added', one: '1 book added', other: '%{count} books added' },
  status: {
    imported: 'Added',
    duplicate: 'Already in library',
    cancelled: 'Cancelled',
  },
};
