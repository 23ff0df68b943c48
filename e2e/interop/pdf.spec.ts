import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { expect } from '@playwright/test';
import { countBy, escape, isUndefined, omitBy, sum } from 'lodash-es';

import { inspectBook } from '@dev/headless/inspectBook';
import { convertToEpub } from '@services/conversion/conversionJobs';

import { getCorpusPath, listCorpusEntries } from './corpus';
import { importAndOpenBook, openBookById, test } from '../support/pdfServices';

const PROSE_PATHS = [
  'pdf/alice-word-2007.pdf',
  'pdf/password-libreoffice.pdf',
  'pdf/scan-ocr-layer-brochure.pdf',
  'pdf/two-column-latex.pdf',
];

/** Returns the fraction of `expectedItems` that `actualItems` has, counting repetitions. */
function measureRecall(expectedItems: string[], actualItems: string[]) {
  const actualCounts = new Map(Object.entries(countBy(actualItems)));
  const keptCounts = Object.entries(countBy(expectedItems)).map(([item, count]) =>
    Math.min(count, actualCounts.get(item) ?? 0),
  );
  const recall = sum(keptCounts) / expectedItems.length;
  console.log(`${test.info().title}: ${(100 * recall).toFixed(1)}% of ${expectedItems.length}`);
  return recall;
}

async function loadParagraphs(publication): Promise<string[]> {
  const text = (await publication.loadSectionTexts()).join('\n');
  // Printing keeps no invisible character, and no distinction between kinds of space.
  return text
    .replace(/[\u00ad\u200b\u2060\ufeff]/g, '')
    .split('\n')
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

for (const { path, expected } of listCorpusEntries('pdf')) {
  test(`${path} matches its manifest`, async ({ services }) => {
    if (expected.password) {
      expect(await inspectBook(getCorpusPath(path), services)).toMatchObject({
        importStatus: expected.importStatus,
      });
      await importAndOpenBook(services, getCorpusPath(path), expected.password);
    }

    const result = await inspectBook(getCorpusPath(path), services);

    const {
      format,
      title,
      authors,
      pageCount,
      hasTextLayer,
      tocEntryCount,
      phrases = [],
    } = expected;
    const expectedFields = {
      format,
      title,
      author: authors?.join(', '),
      pageCount,
      hasTextLayer,
      tocEntryCount,
      hasCover: true,
    };
    expect(result).toMatchObject(omitBy(expectedFields, isUndefined));
    let remainingText = String(result.text).replace(/\s+/g, ' ');
    for (const phrase of phrases) {
      expect(remainingText.includes(phrase), phrase).toBe(true);
      remainingText = remainingText.slice(remainingText.indexOf(phrase));
    }
  });

  if (expected.hasTextLayer) {
    test(`${path} converts to an EPUB that passes epubcheck`, async ({ services }) => {
      const { book } = await importAndOpenBook(services, getCorpusPath(path), expected.password);
      const converted = await openBookById(
        services,
        (await convertToEpub(book, services)).result.bookId,
      );

      const report = execFileSync('java', [
        '-jar',
        '/usr/bin/epubcheck',
        fileURLToPath(services.fileSystem.getUri(converted.book.filePath)),
      ]);

      expect(String(report)).toContain('0 fatals / 0 errors');
    });
  }

  if (PROSE_PATHS.includes(path)) {
    test(`${path} keeps the words of pdftotext`, async ({ services }) => {
      const listWords = (text: string) => text.normalize('NFKC').match(/\p{L}+/gu);
      const { book } = await importAndOpenBook(services, getCorpusPath(path), expected.password);
      const referenceText = execFileSync('pdftotext', [
        '-upw',
        expected.password ?? '',
        getCorpusPath(path),
        '-',
      ]);

      const { publication } = await openBookById(
        services,
        (await convertToEpub(book, services)).result.bookId,
      );

      const text = (await publication.loadSectionTexts()).join('\n');
      expect(
        measureRecall(listWords(String(referenceText)), listWords(text)),
      ).toBeGreaterThanOrEqual(0.98);
    });
  }
}

const RUNNING_TEXT_STYLE = 'font: 8pt serif; width: 100%; text-align: center';

for (const { name, layout, css, printOptions } of [
  { name: 'the-great-gatsby', layout: 'one ragged column', css: 'p { margin: 0 0 0.8em }' },
  {
    name: 'the-picture-of-dorian-gray',
    layout: 'two justified columns',
    css: 'main { columns: 2; column-gap: 1.5em } p { margin: 0; text-indent: 1.2em; text-align: justify }',
  },
  {
    name: 'frankenstein',
    layout: 'justified pages with running headers',
    css: 'p { margin: 0; text-indent: 1.5em; text-align: justify }',
    printOptions: {
      format: 'A5',
      displayHeaderFooter: true,
      headerTemplate: `<div style="${RUNNING_TEXT_STYLE}">The Modern Prometheus</div>`,
      footerTemplate: `<div style="${RUNNING_TEXT_STYLE}"><span class="pageNumber"></span></div>`,
    },
  },
]) {
  test(`${name} in ${layout} gives its paragraphs back`, async ({ page, services }) => {
    const source = await importAndOpenBook(services, getCorpusPath(`epub/${name}.epub`));
    const paragraphs = await loadParagraphs(source.publication);
    const markup = paragraphs.map(text => `<p>${escape(text)}</p>`).join('');
    await page.setContent(
      `<!doctype html><style>body { font: 11pt/1.35 serif } ${css}</style><main>${markup}</main>`,
    );
    const margin = { top: '2cm', right: '2cm', bottom: '2cm', left: '2cm' };
    const bytes = await page.pdf({ format: 'A4', margin, ...printOptions });

    const { publication } = await importAndOpenBook(services, { name: `${name}.pdf`, bytes });

    expect(measureRecall(paragraphs, await loadParagraphs(publication))).toBeGreaterThanOrEqual(
      0.95,
    );
  });
}
