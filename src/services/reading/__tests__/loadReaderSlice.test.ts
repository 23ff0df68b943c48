import { createNumberedChapters, createTestEpub } from '@test/books';
import { openTestBook } from '@test/services';

import { loadReaderSlice } from '../loadReaderSlice';

describe('in a chapter of 500 kB', () => {
  let publication;
  const loadSliceAt = offset =>
    loadReaderSlice(publication, {
      locator: { sectionIndex: 0, offset },
      placement: 'top',
      length: 1000,
    });

  beforeEach(async () => {
    const file = createTestEpub({ chapters: createNumberedChapters(1, 55_000) });
    ({ publication } = await openTestBook(file));
  });

  it('loads the first slice without converting the whole chapter', async () => {
    await loadSliceAt(0);

    expect(publication.isSectionConverted(0)).toBe(false);
  });

  it.each([0, 30_000, 55_000, 58_000, 59_000, 60_000, 400_000])(
    'returns the same markup at offset %i before and after the conversion',
    async offset => {
      const { xhtml, startOffset, endOffset } = await loadSliceAt(offset);

      await publication.loadSection(0);

      expect(await loadSliceAt(offset)).toMatchObject({ xhtml, startOffset, endOffset });
    },
  );
});
