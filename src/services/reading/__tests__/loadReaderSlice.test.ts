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

it('starts a slice of dense formulas fewer than 2,500 elements before the locator', async () => {
  const body = `<p>Sum <math>${'<mi>x</mi>'.repeat(100)}</math></p>`.repeat(100);
  const { publication } = await openTestBook(createTestEpub({ chapters: [{ title: 'A', body }] }));
  const locator = { sectionIndex: 0, offset: 9000 };

  const { visibleStartOffset } = await loadReaderSlice(publication, {
    locator,
    placement: 'within',
    length: 1,
  });

  expect(locator.offset - visibleStartOffset).toBeLessThan(2500);
});
