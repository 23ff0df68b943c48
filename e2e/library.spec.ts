import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createEpubFiles, zipFiles } from '@dev/epub/buildEpub';
import { createEncryptionXml, createEpubOptions, createTestEpub } from '@test/books';

import { expect, test } from './support/fixtures';

function createEncryptedEpub(name: string, algorithm: string, entryName: string) {
  const files = createEpubFiles(createEpubOptions({ resources: { 'font.ttf': 'font' } }));
  const encryptionXml = createEncryptionXml(algorithm, entryName);
  return { name, bytes: zipFiles({ ...files, 'META-INF/encryption.xml': encryptionXml }) };
}

test(
  'a fresh install offers Import and no sign-in',
  { tag: '@acceptance' },
  async ({ app, page }) => {
    await expect(page.getByText('No books yet')).toBeVisible();
    await expect(app.getButton('Import')).toBeVisible();
    await expect(page.getByText(/sign in|log in/i)).toHaveCount(0);
  },
);

test('a second import of a file is refused', { tag: '@acceptance' }, async ({ app, page }) => {
  await app.pickFiles([createTestEpub()]);
  await expect(app.getBooks()).toHaveCount(1);

  await app.pickFiles([{ ...createTestEpub(), name: 'Copy.epub' }]);

  await expect(page.getByText('Already in library')).toBeVisible();
  await expect(app.getBooks()).toHaveCount(1);
});

test('a mixed batch gives a result for each file', async ({ app, page }) => {
  const { bytes } = createTestEpub();

  await app.pickFiles([
    { name: 'valid.epub', bytes },
    { name: 'truncated.epub', bytes: bytes.slice(0, bytes.length / 2) },
    { name: 'empty.epub', bytes: new Uint8Array() },
    createEncryptedEpub(
      'drm.epub',
      'http://www.w3.org/2001/04/xmlenc#aes256-cbc',
      'book/chapter-1.xhtml',
    ),
    createEncryptedEpub('fonts.epub', 'http://www.idpf.org/2008/embedding', 'book/font.ttf'),
    { name: 'copy.epub', bytes },
  ]);

  await expect(page.getByRole('listitem')).toHaveText([
    /truncated.epubCan't open this file/,
    /empty.epubCan't open this file/,
    /drm.epubThis book is DRM-protected/,
    /copy.epubAlready in library/,
    /valid.epubAdded/,
    /fonts.epubAdded/,
  ]);
  await expect(app.getBooks()).toHaveCount(2);
});

test('cancelling an import skips the remaining files', async ({ app, page }) => {
  await app.pickFiles(
    Array.from({ length: 150 }, (_, index) => createTestEpub({ title: `Book ${index}` })),
  );
  await expect(page.getByText(/Importing \d+ of 150/)).toBeVisible();

  await app.tapButton('Cancel');

  await expect(page.getByRole('listitem').last()).toHaveText(/Book 149.epubCancelled/);
});

test('an SVG cover becomes a thumbnail with its aspect ratio', async ({ app }) => {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 320"><circle r="90"/></svg>';

  await app.pickFiles([
    createTestEpub({ coverName: 'cover.svg', resources: { 'cover.svg': svg } }),
  ]);

  await expect(app.getBook('Test Book').locator('img')).toHaveJSProperty('naturalHeight', 768);
});

test.describe('with one book', () => {
  test.beforeEach(async ({ app }) => {
    await app.pickFiles([createTestEpub()]);
    await expect(app.getBooks()).toHaveCount(1);
  });

  test('deleting a book asks first', async ({ app, page }) => {
    await app.longPressElement(app.getBook('Test Book'));
    await app.tapButton('Delete');
    await expect(app.getBooks()).toHaveCount(1);

    await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).tap();

    await expect(page.getByText('No books yet')).toBeVisible();
  });

  test('a damaged database can be rebuilt from the book files', async ({ app }) => {
    await app.stopApp();
    app.queryDatabase('PRAGMA wal_checkpoint(TRUNCATE)');
    writeFileSync(join(app.dataDirectory, 'database/deckle.db'), 'not a database'.repeat(100));
    await app.launchApp();

    await app.tapButton('Rebuild library');
    await app.tapButton('Rebuild');

    await expect(app.getBook('Test Book')).toBeVisible();
  });
});
