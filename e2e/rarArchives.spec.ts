import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { findBook } from '@database/queries/books';
import { buildCbr, RAR_FLAGS } from '@dev/books/buildComic';
import { runWithServices } from '@dev/headless/runWithServices';
import { getBookOpenErrorCode } from '@formats/bookOpenError';
import type { Services } from '@services/createServices';
import { extractComicPage } from '@services/publication/comicPages';
import { createDamagedCopies } from '@test/damagedCopies';

// UnRAR runs in the worker page, so these need Chromium, but no screen.

const PAGES = {
  'b/10.jpg': Buffer.from('third'),
  'a/1.jpg': Buffer.from('first'),
  'b/2.jpg': Buffer.from('second'),
};

/** Returns the contents of the pages from the last to the first, or an error code. */
async function readPagesBackwards(services: Services, bytes: Uint8Array) {
  const { database, fileSystem, importer, publications } = services;
  await fileSystem.writeFile('input', bytes);
  const result = await importer.importSingleFile({
    name: 'a.cbr',
    uri: fileSystem.getUri('input'),
  });
  if (result.status === 'failed') {
    return result.errorCode;
  }
  try {
    const publication = await publications.openPublication(await findBook(database, result.bookId));
    const contents = [];
    for (let pageIndex = publication.sectionCount - 1; pageIndex >= 0; pageIndex--) {
      contents.push(await fileSystem.readText(await extractComicPage(publication, pageIndex)));
    }
    return contents.join();
  } catch (error) {
    return getBookOpenErrorCode(error);
  }
}

for (const [name, bytes, expected] of [
  ['a plain archive', buildCbr(PAGES), 'third,second,first'],
  ['a compressed archive', buildCbr(PAGES, { isCompressed: true }), 'third,second,first'],
  ['a solid archive', buildCbr(PAGES, { archiveFlags: RAR_FLAGS.solid }), 'third,second,first'],
  ['a truncated archive', buildCbr(PAGES).subarray(0, -10), 'corrupt-file'],
  [
    'encrypted entries',
    buildCbr(PAGES, { entryFlags: RAR_FLAGS.encryptedEntry }),
    'encrypted-archive',
  ],
  [
    'encrypted headers',
    buildCbr(PAGES, { archiveFlags: RAR_FLAGS.encryptedHeaders }),
    'encrypted-archive',
  ],
] as const) {
  test(`reading ${name} gives ${expected}`, () =>
    runWithServices(test.info().outputPath(), async services => {
      expect(await readPagesBackwards(services, bytes)).toBe(expected);
    }));
}

test('a damaged archive gives intact pages or a typed error', () =>
  runWithServices(test.info().outputPath(), services =>
    fc.assert(
      fc.asyncProperty(createDamagedCopies(buildCbr(PAGES)), async bytes => {
        expect(await readPagesBackwards(services, bytes)).toMatch(
          /^(((first|second|third),?)+|corrupt-file|empty-book|encrypted-archive|[a-z-]+-limit)$/,
        );
      }),
      { seed: 4, numRuns: 50 },
    ),
  ));

test.describe('a stored page that is longer than a bridge message', () => {
  const content = 'page'.repeat(300_000);
  const buildArchive = () => buildCbr({ '1.jpg': Buffer.from(content) });

  test('is copied without passing through the worker page', () =>
    runWithServices(test.info().outputPath(), async services => {
      services.fileSystem.appendBase64 = () => Promise.reject(new Error('Unexpected call'));

      expect(await readPagesBackwards(services, buildArchive())).toBe(content);
    }));

  test('gives corrupt-file if one of its bytes has changed', () =>
    runWithServices(test.info().outputPath(), async services => {
      const bytes = buildArchive().fill(0, 600_000, 600_001);

      expect(await readPagesBackwards(services, bytes)).toBe('corrupt-file');
    }));
});
