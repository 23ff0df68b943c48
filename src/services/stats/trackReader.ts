import { compareLocators, type LocatorRange } from '@formats/locator';
import type { Publication } from '@formats/publication';
import type { Unsubscribe } from '@platform/system';

import { countWordsInRange } from './countWords';
import type { SessionTracker } from './sessionTracker';
import { getCharacterPosition } from '../publication/progress';
import type { ReaderController } from '../reading/readerController';
import type { ReaderEvents } from '../reading/readerState';

/** Returns 1 for a page turn, and a fraction for scrolling by less than a screen of text. */
function getAdvancedPageCount(
  publication: Publication,
  page: LocatorRange,
  nextPage: LocatorRange,
): number {
  const index = publication.getIndex();
  if (index.isPageBased) {
    return nextPage.start.sectionIndex - page.start.sectionIndex;
  }
  const [start, end, nextStart] = [page.start, page.end, nextPage.start].map(locator =>
    getCharacterPosition(index, locator),
  );
  return nextStart >= end ? 1 : (nextStart - start) / (end - start);
}

/** Reports the activity of `reader` to `sessionTracker`, until the returned function is called. */
export function trackReader(
  { book, publication, store, events }: ReaderController,
  sessionTracker: SessionTracker,
): Unsubscribe {
  /** The furthest page since the last jump. Paging back and forward again counts nothing twice. */
  let furthestPage: LocatorRange | null = store.getState().location;
  let uncountedPageFraction = 0;
  let isTracking = true;

  function recordActivity(): void {
    void sessionTracker.recordReading(book.id);
  }

  async function recordAdvance(page: LocatorRange, nextPage: LocatorRange): Promise<void> {
    uncountedPageFraction += getAdvancedPageCount(publication, page, nextPage);
    const pageCount = Math.floor(uncountedPageFraction);
    uncountedPageFraction -= pageCount;
    // A damaged section has no words. The viewer reports it.
    const wordCount = await countWordsInRange(publication, {
      start: page.start,
      end: nextPage.start,
    }).catch(() => 0);
    if (isTracking) {
      await sessionTracker.recordReading(book.id, { pageCount, wordCount });
    }
  }

  function handleLocation({ location, cause }: ReaderEvents['location']): void {
    if (cause !== 'move' || !furthestPage) {
      furthestPage = location;
      recordActivity();
    } else if (compareLocators(location.start, furthestPage.start) > 0) {
      void recordAdvance(furthestPage, location);
      furthestPage = location;
    } else {
      recordActivity();
    }
  }

  recordActivity();
  events.on('location', handleLocation);
  events.on('touch', recordActivity);
  return () => {
    isTracking = false;
    events.off('location', handleLocation);
    events.off('touch', recordActivity);
    void sessionTracker.stopReading();
  };
}
