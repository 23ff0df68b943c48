import { createTestEpub } from '@test/books';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('empty library and import results', async ({ app, page }) => {
  await captureScreen(page, 'library-empty');
  const book = createTestEpub();
  await app.pickFiles([book, book, { name: 'Damaged.epub', bytes: book.bytes.slice(0, 500) }]);
  await app.getButton('Done').waitFor();
  await captureScreen(page, 'library-import-results');
});

test.describe('with the sample library', () => {
  test.use({ hasSampleLibrary: true });

  test('grid, list and actions', async ({ app, page }) => {
    await captureScreen(page, 'library-grid');
    await app.tapButton('Show as list');
    await captureScreen(page, 'library-list');
    await app.tapButton('Options for Moby-Dick');
    await captureScreen(page, 'library-actions');
    await app.tapButton('Delete');
    await captureScreen(page, 'library-delete');
  });
});
