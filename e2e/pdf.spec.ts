import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { range } from 'lodash-es';

import { buildCbz } from '@dev/books/buildComic';
import { createTestEpub } from '@test/books';
import { createNumberedPages } from '@test/comics';
import { createScannedPdf, createTestPdf } from '@test/pdfs';

import { expectComicPage } from './support/comics';
import { expect, test } from './support/fixtures';

test(
  'an EPUB, a PDF and a CBZ appear with their badges and open',
  { tag: '@acceptance' },
  async ({ app, page, pdf, reader }) => {
    const comic = { name: 'Comic.cbz', bytes: buildCbz(await createNumberedPages(2)) };

    await app.pickFiles([createTestEpub(), await createTestPdf(), comic]);

    await expect(app.getBook('Test Book')).toContainText('EPUB');
    await expect(app.getBook('Test PDF').getByText('PDF', { exact: true })).toBeVisible();
    await expect(app.getBook('Comic')).toContainText('CBZ');
    await app.getBook('Test PDF').tap();
    await pdf.expectPage(1);
    await reader.tapTool('Back');
    await app.getBook('Comic').tap();
    await expectComicPage(page, 1);
    await reader.tapTool('Back');
    await reader.openBook('Test Book');
    await reader.expectVisibleText('c1w0');
  },
);

test(
  'converting a scan fails and leaves the original unchanged',
  { tag: '@acceptance' },
  async ({ app, library, page }) => {
    const scan = await createScannedPdf();
    await app.pickFiles([scan]);

    await library.chooseBookAction('Scan', 'Convert to EPUB');

    await expect(page.getByText(/^No text to convert/)).toBeVisible();
    expect(app.queryDatabase('SELECT state, error FROM conversion_jobs')).toEqual([
      { state: 'failed', error: 'no-text' },
    ]);
    const storedFiles = app
      .queryDatabase('SELECT file_path FROM books')
      .map(row => readFileSync(join(app.dataDirectory, row.file_path)));
    expect(storedFiles.map(bytes => bytes.equals(scan.bytes))).toEqual([true]);
  },
);

test('a converted PDF opens as a new book with its contents', async ({
  app,
  library,
  page,
  reader,
}) => {
  await app.pickFiles([await createTestPdf()]);

  await library.chooseBookAction('Test PDF', 'Convert to EPUB');
  await expect(page.getByText('Added “Test PDF” as an EPUB.')).toBeVisible();
  await app.tapButton('Open');
  await reader.waitForPage();
  await reader.goToChapter('Part 3');

  await reader.expectVisibleText('p3w0');
});

test.describe('a PDF with a password', () => {
  async function submitPassword(app, password: string) {
    await app.page.getByLabel('Password', { exact: true }).fill(password);
    await app.tapButton('Unlock');
  }

  test.beforeEach(async ({ app }) =>
    app.pickFiles([await createTestPdf({ userPassword: 'tide' })]),
  );

  test('is asked for until it is right, and is remembered', async ({ app, page, pdf }) => {
    await submitPassword(app, 'wrong');
    await expect(page.getByText("That password doesn't open this PDF.")).toBeVisible();
    await submitPassword(app, 'tide');
    await expect(app.getBook('Test PDF')).toBeVisible();

    await app.launchApp();
    await app.getBook('Test PDF').tap();

    await pdf.expectPage(1);
  });

  test('is asked for again on a phone that does not have it', async ({ app, pdf }) => {
    await submitPassword(app, 'tide');
    await expect(app.getBook('Test PDF')).toBeVisible();
    rmSync(join(app.dataDirectory, 'secure-store'), { recursive: true });

    await app.getBook('Test PDF').tap();
    await submitPassword(app, 'tide');

    await pdf.expectPage(1);
  });
});

test('an import of several PDFs has at most two documents open', async ({ app, page }) => {
  // pdf.js sends these two actions to its worker when it opens and closes a document.
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    window.openCounts = [0];
    Worker.prototype.postMessage = function (message, ...parameters) {
      const change = { GetDocRequest: 1, Terminate: -1 }[message.action] ?? 0;
      window.openCounts.push(window.openCounts.at(-1) + change);
      postMessage.call(this, message, ...parameters);
    };
  });
  await app.launchApp();
  const files = range(5).map(async index => ({
    ...(await createTestPdf({ title: `Paper ${index}`, pageCount: 1 })),
    name: `${index}.pdf`,
  }));

  await app.pickFiles(await Promise.all(files));

  await expect(app.getBooks()).toHaveCount(5);
  const workerFrame = page.frame({ url: /worker\/index.html/ })!;
  expect(await workerFrame.evaluate('Math.max(...openCounts)')).toBe(2);
});
