import { expect, test } from '@playwright/test';
import { isUndefined, omitBy } from 'lodash-es';

import { findBook } from '@database/queries/books';
import { describeLocalFile } from '@dev/headless/headlessEnvironment';
import { inspectBook } from '@dev/headless/inspectBook';
import { runWithServices } from '@dev/headless/runWithServices';
import { extractComicPage } from '@services/publication/comicPages';

import { getCorpusPath, listCorpusEntries } from './corpus';

const WORD_COUNT_TOLERANCE = 0.01;
/** Calibre, which counted the words of these formats, also prints their metadata or navigation. */
const UNCOUNTED_FORMATS = ['epub', 'fb2'];

const entries = listCorpusEntries('epub', 'mobi', 'fb2', 'txt', 'markdown', 'comic');

for (const { path, expected } of entries) {
  test(`${path} matches its manifest`, async () => {
    const result = await runWithServices(test.info().outputPath(), services =>
      inspectBook(getCorpusPath(path), services),
    );

    expect(result.importStatus, String(result.error)).toBe(expected.importStatus);
    if (expected.importStatus !== 'success') {
      return;
    }
    const expectedFields = {
      format: expected.format,
      title: expected.title,
      author: expected.authors?.join(', '),
      // For Kindle books, the manifest omits the region.
      language: expected.language && expect.stringMatching(`^${expected.language}(-|$)`),
      series: expected.series,
      hasCover: expected.hasCover,
      tocEntryCount: expected.tocEntryCount,
      sectionCount: expected.spineItemCount,
      pageCount: expected.pageCount,
      pageNames: expected.pages?.map((page: { name: string }) => page.name),
    };
    expect(result).toMatchObject(omitBy(expectedFields, isUndefined));

    const words = String(result.text).match(/\S+/g) ?? [];
    const text = words.join(' ');
    expect((expected.phrases ?? []).filter((phrase: string) => !text.includes(phrase))).toEqual([]);
    if (expected.wordCount && !UNCOUNTED_FORMATS.includes(expected.format)) {
      expect(Math.abs(words.length / expected.wordCount - 1)).toBeLessThan(WORD_COUNT_TOLERANCE);
    }
    if (expected.format === 'txt' && expected.nonWhitespaceCharacterCount) {
      expect(words.join('').length).toBe(expected.nonWhitespaceCharacterCount);
    }
  });
}

for (const { path, expected } of listCorpusEntries('comic')) {
  test(`${path} has the manifest's page hashes when read from the last page`, () =>
    runWithServices(test.info().outputPath(), async services => {
      const file = describeLocalFile(getCorpusPath(path));
      const { bookId } = await services.importer.importSingleFile(file);
      const book = await findBook(services.database, bookId);
      const publication = await services.publications.openPublication(book!);

      for (let pageIndex = expected.pageCount - 1; pageIndex >= 0; pageIndex--) {
        const sha256 = await services.fileSystem.hashFile(
          await extractComicPage(publication, pageIndex),
        );
        expect(sha256).toBe(expected.pages[pageIndex].sha256);
      }
    }));
}
