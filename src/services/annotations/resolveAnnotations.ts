import { minBy, sortBy } from 'lodash-es';

import type { Database } from '@database/database';
import { listSectionHighlights, type Annotation } from '@database/queries/annotations';
import type { Book } from '@database/queries/books';
import { compareLocators, isLocatorInRange, type LocatorRange } from '@formats/locator';
import type { Publication } from '@formats/publication';

import { restoreLocator } from '../publication/locators';

export interface ResolvedHighlight {
  annotation: Annotation;
  /** The position of the highlighted text in the current conversion of the book. */
  range: LocatorRange;
}

/** Covers the short sections or pages that a scrolling viewer shows at the same time. */
const NEARBY_SECTION_COUNT = 3;

/** Loads the highlights around `sectionIndex`, the oldest first. */
export async function loadNearbyHighlights(
  database: Database,
  { book, publication }: { book: Book; publication: Publication },
  sectionIndex: number,
): Promise<ResolvedHighlight[]> {
  const highlights = await listSectionHighlights(
    database,
    book.id,
    sectionIndex - NEARBY_SECTION_COUNT,
    sectionIndex + NEARBY_SECTION_COUNT,
  );
  return Promise.all(
    sortBy(highlights, 'createdAt').map(async annotation => ({
      annotation,
      range: {
        start: await restoreLocator(publication, annotation.locatorStart),
        end: await restoreLocator(publication, annotation.locatorEnd),
      },
    })),
  );
}

/** Returns the shortest highlight that overlaps `range`, so that one inside another can be tapped. */
export function findHighlightAt(
  highlights: ResolvedHighlight[],
  { start, end }: LocatorRange,
): Annotation | undefined {
  const overlapping = highlights.filter(
    ({ range }) => compareLocators(range.start, end) < 0 && compareLocators(start, range.end) < 0,
  );
  return minBy(overlapping, ({ annotation }) => annotation.text.length)?.annotation;
}

export function findBookmarkOnPage(
  bookmarks: Annotation[],
  page: LocatorRange,
): Annotation | undefined {
  // The range of a page without text is empty.
  return bookmarks.find(
    ({ locatorStart }) =>
      isLocatorInRange(locatorStart, page) || compareLocators(locatorStart, page.start) === 0,
  );
}
