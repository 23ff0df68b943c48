import { readFileSync } from 'node:fs';

import { range } from 'lodash-es';

import { buildPdf } from '@dev/books/buildPdf';

const IMAGE = readFileSync('assets/icon.png');
const TEXT_WIDTH = 270;

async function createPdfFile(name: string, options, drawPages) {
  return { name: `${name}.pdf`, bytes: await buildPdf(options, drawPages) };
}

function drawScannedPage(document) {
  document
    .addPage()
    .image(IMAGE, 0, 0, { width: document.page.width, height: document.page.height });
}

/**
 * Page `n` has the heading and outline entry "Part n" and the words `p<n>w0` to `p<n>w199`. The
 * margins are mirrored. Page 1 has a link to the last page and one to a web site.
 */
export function createTestPdf({ pageCount = 8, title = 'Test PDF', ...options } = {}) {
  return createPdfFile(
    'report',
    { margin: 20, lang: 'en', info: { Title: title, Author: 'Ada Writer' }, ...options },
    document => {
      for (const number of range(1, pageCount + 1)) {
        const words = range(200).map(index => `p${number}w${index}`);
        document.addPage().outline.addItem(`Part ${number}`);
        document
          .fontSize(20)
          .text(`Part ${number}`, number % 2 ? 110 : 40, 70, { destination: `part${number}` });
        document.fontSize(11).text(`${words.join(' ')}.`, { width: TEXT_WIDTH, align: 'justify' });
        if (number === 1) {
          document.moveDown().text('Appendix', { goTo: `part${pageCount}` });
          document.moveDown().text('Website', { link: 'https://example.org/tides' });
        }
      }
    },
  );
}

export function createScannedPdf(pageCount = 3) {
  return createPdfFile('Scan', {}, document =>
    range(pageCount).forEach(() => drawScannedPage(document)),
  );
}

export const NUMBERED_SENTENCES = range(1, 201).map(
  number =>
    `Sentence S${String(number).padStart(3, '0')} has ${'very '.repeat(number % 4)}few words.`,
);

/** A spanning heading, an image beside the first column, `NUMBERED_SENTENCES`, and a scanned page. */
export function createTwoColumnPdf() {
  return createPdfFile(
    'Columns',
    { size: 'A4', margins: { top: 72, bottom: 72, left: 130, right: 50 } },
    document => {
      document.addPage().image(IMAGE, 20, 300, { width: 95 });
      document.fontSize(22).text('A Heading That Spans Both of the Columns', 130, 72).moveDown(0.5);
      const paragraphs = range(0, 200, 8).map(start =>
        NUMBERED_SENTENCES.slice(start, start + 8).join(' '),
      );
      document.fontSize(11).text(paragraphs.join('\n'), {
        columns: 2,
        columnGap: 14,
        align: 'justify',
        paragraphGap: 8,
      });
      drawScannedPage(document);
    },
  );
}

/** Draws `pages`, each a list of printed lines, under a running header and above a page number. */
export function createPdfFromLines(pages: string[][]) {
  return createPdfFile('Lines', { margin: 20, lang: 'en' }, document =>
    pages.forEach((lines, pageIndex) => {
      document.addPage().text('A History of the Harbour', 60, 30);
      document.text(String(pageIndex + 1), 200, 550);
      lines.forEach((line, lineIndex) => document.text(line, 60, 200 + 14 * lineIndex));
    }),
  );
}
