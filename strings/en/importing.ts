export const importing = {
  action: 'Import',
  importBooks: 'Import books',
  progress: 'Importing %{number} of %{total}',
  added: 'Added “%{title}”',
  addedCount: { zero: 'No books added', one: '1 book added', other: '%{count} books added' },
  status: {
    imported: 'Added',
    duplicate: 'Already in library',
    cancelled: 'Cancelled',
  },
};
