import { expect, test } from '@playwright/test';

import { inspectBook } from '@dev/headless/inspectBook';
import { runWithServices } from '@dev/headless/runWithServices';

import { getCorpusPath, listCorpusEntries } from './corpus';

for (const { path, expected } of listCorpusEntries('epub')) {
  test(`${path} matches its manifest`, async () => {
    const result = await runWithServices(test.info().outputPath(), services =>
      inspectBook(getCorpusPath(path), services),
    );

    expect(result.importStatus, String(result.error)).toBe(expected.importStatus);
    if (expected.importStatus !== 'success') {
      return;
    }
    expect(result).toMatchObject({
      format: expected.format,
      title: expected.title,
      author: expected.authors.join(', '),
      language: expected.language,
      hasCover: expected.hasCover,
      tocEntryCount: expected.tocEntryCount,
      sectionCount: expected.spineItemCount,
    });
    const text = String(result.text).replace(/\s+/g, ' ');
    expect((expected.phrases ?? []).filter((phrase: string) => !text.includes(phrase))).toEqual([]);
  });
}
