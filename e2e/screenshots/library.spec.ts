import { createTestEpub } from '@test/books';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('empty library and import results', async ({ app, page }) => {
  await captureScreen(page, 'library-empty');
  await app.tapControl('tab', 'Collections');
  await captureScreen(page, 'library-collections-empty');
  await app.tapControl('tab', 'Read-Later');
  await captureScreen(page, 'library-read-later-empty');
  await app.tapButton('Go to your books');
  const book = createTestEpub();
  await app.pickFiles([book, book, { name: 'Damaged.epub', bytes: book.bytes.slice(0, 500) }]);
  await app.getButton('Done').waitFor();
  await captureScreen(page, 'library-import-results');
});

test.describe('with the sample library', () => {
  test.use({ hasSampleLibrary: true });

  test('grid, options and list', async ({ app, library, page }) => {
    await captureScreen(page, 'library-grid');
    await library.chooseBookAction('Moby-Dick', 'Select');
    await page.getByRole('checkbox', { name: 'The Last Pear' }).tap();
    await captureScreen(page, 'library-selection');
    await app.tapButton('Tags');
    await captureScreen(page, 'library-assign-tags');
    await app.tapButton('Done');
    await app.tapButton('Stop selecting');
    await library.openOptions('Filter');
    await app.tapControl('checkbox', 'EPUB');
    await captureScreen(page, 'library-filter');
    await app.tapControl('tab', 'Sort');
    await captureScreen(page, 'library-sort');
    await app.tapControl('tab', 'Display');
    await app.tapControl('switch', /Group by series/);
    await captureScreen(page, 'library-display');
    await app.tapControl('radio', 'List');
    await app.callDevice('pressBack');
    await captureScreen(page, 'library-list');
    await app.tapButton('Options for Moby-Dick');
    await captureScreen(page, 'library-actions');
    await app.tapButton('Delete');
    await captureScreen(page, 'library-delete');
  });

  test('shelves', async ({ app, library, page }) => {
    await app.tapControl('tab', 'Read-Later');
    await captureScreen(page, 'library-read-later');
    await app.tapControl('tab', 'Collections');
    await captureScreen(page, 'library-collections');
    await library.openShelf('Book club');
    await captureScreen(page, 'library-collection');
    await app.tapButton('Add books');
    await captureScreen(page, 'library-add-books');
    await app.tapButton('Done');
    await app.tapButton('Back');
    await library.chooseMenuItem('More options', 'Tags');
    await captureScreen(page, 'library-tags');
    await app.tapButton('Back');
    await app.tapControl('tab', 'Smart Shelves');
    await captureScreen(page, 'library-smart-shelves');
    await app.tapButton('New smart shelf');
    await app.tapControl('radio', 'Progress');
    await captureScreen(page, 'library-rule-editor');
  });

  test('search and tasks', async ({ app, library, page }) => {
    await library.searchLibrary('water');
    await app.getButton('Index now').waitFor();
    await captureScreen(page, 'library-search-unindexed');
    await app.tapButton('Index now');
    await page.getByText(/^Indexing/).waitFor({ state: 'hidden' });
    await captureScreen(page, 'library-search');
    await app.tapButton('Back');
    await library.chooseMenuItem('More options', 'Tasks');
    await captureScreen(page, 'tasks');
  });

  test('next book', async ({ app, library, page, reader }) => {
    await library.searchLibrary('winter count');
    await library.chooseBookAction('A Winter Count', 'Book details');
    await captureScreen(page, 'book-detail-finished');
    await app.tapButton('Back');
    await reader.openBook('A Winter Count');
    await captureScreen(page, 'reader-next-book');
  });

  test('book detail', async ({ app, library, page }) => {
    await library.chooseBookAction('Moby-Dick', 'Book details');
    await captureScreen(page, 'book-detail');
    await app.tapButton('Edit details');
    await library.getField('ISBN').fill('12345');
    await app.tapButton('Save');
    await captureScreen(page, 'book-edit');
    await app.tapButton('Close');
    await library.confirmDialog('Discard');
    await app.callDevice('setOnline', false);
    await app.tapButton('Fetch metadata');
    await captureScreen(page, 'book-metadata-offline');
    await app.callDevice('setOnline', true);
    await captureScreen(page, 'book-metadata');
    await app.tapButton(/The Whale/);
    await captureScreen(page, 'book-metadata-review');
  });
});
