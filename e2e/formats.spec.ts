import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { buildFb2 } from '@dev/books/buildFb2';
import { buildKf8, buildMobi6 } from '@dev/books/buildKindleBook';
import { describeLocalFile } from '@dev/headless/headlessEnvironment';
import { createTestEpub } from '@test/books';

import { expect, test } from './support/fixtures';

function writeOutputFile(path: string, content: string | Uint8Array) {
  const absolutePath = test.info().outputPath(path);
  mkdirSync(dirname(absolutePath), { recursive: true });
  writeFileSync(absolutePath, content);
  return absolutePath;
}

test('every text format imports and opens', async ({ app, reader }) => {
  await app.pickFiles([
    writeOutputFile('a.mobi', buildMobi6('<p>Text of Mobi</p>', { title: 'Mobi' })),
    writeOutputFile('a.azw3', buildKf8([{ title: 'A', body: 'Text of Kf8' }], { title: 'Kf8' })),
    writeOutputFile('Fiction.fb2', buildFb2({ titleInfo: '', body: '<p>Text of Fiction</p>' })),
    writeOutputFile('Plain.txt', 'Text of Plain'),
    writeOutputFile('Marked.md', 'Text of *Marked*'),
  ]);
  await expect(app.getBooks()).toHaveCount(5);

  for (const title of ['Mobi', 'Kf8', 'Fiction', 'Plain', 'Marked']) {
    await reader.openBook(title);
    await reader.expectVisibleText(`Text of ${title}`);
    await reader.leaveReader();
  }
});

test('a Kindle book with DRM is refused with the reason', async ({ app, page }) => {
  await app.pickFiles([{ name: 'a.azw', bytes: buildMobi6('<p>A</p>', { encryptionType: 2 }) }]);

  await expect(page.getByText('This book is DRM-protected')).toBeVisible();
});

test('an FB2 note opens as a popup', async ({ page, reader }) => {
  const xml = buildFb2({
    // Chromium would move a touch on the first line to the button above it.
    body: '<p>Thaw</p><p>The birch sap rises <a l:href="#n" type="note">17</a> in spring.</p>',
    notes: '<section id="n"><p>It is tapped in April.</p></section>',
  });
  await reader.importAndOpen({ name: 'a.fb2', bytes: Buffer.from(xml) });

  await reader.tapText('17');

  await expect(page.getByRole('dialog')).toContainText('It is tapped in April.');
});

test('a directory is imported with its subdirectories', async ({ app, page }) => {
  writeOutputFile('shelf/One.txt', 'One');
  writeOutputFile('shelf/author/series/Two.md', 'Two');
  writeOutputFile('shelf/author/cover.jpg', 'not a book');
  await app.tapButton('More options');

  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.tapControl('menuitem', 'Import a folder'),
  ]);
  await chooser.setFiles(test.info().outputPath('shelf'));

  await expect(page.getByText('2 books added')).toBeVisible();
  await expect(page.getByText('cover.jpg')).toBeHidden();
});

test('a file that is shared during reading is added', async ({ app, reader }) => {
  await reader.importAndOpen(createTestEpub());

  await app.callDevice('sendFiles', [describeLocalFile(writeOutputFile('Shared.txt', 'Hello'))]);

  await expect(app.getBook('Shared')).toBeVisible();
});
