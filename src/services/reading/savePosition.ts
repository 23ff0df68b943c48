import type { Database } from '@database/database';
import { findBook } from '@database/queries/books';
import { updateReadingState } from '@database/queries/readingStates';
import type { StoredLocator } from '@formats/locator';

import { getStatusForProgress } from './bookStatus';

/** Stores a position and the status that follows from it. It does not notify `DataChanges`. */
export function savePosition(
  database: Database,
  bookId: string,
  locator: StoredLocator,
  progress: number,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const book = await findBook(transaction, bookId);
    if (!book) {
      return;
    }
    const now = Date.now();
    const status = getStatusForProgress(book.status, progress);
    const isNewlyFinished = status === 'finished' && book.status !== 'finished';
    await updateReadingState(transaction, bookId, {
      locator,
      progress,
      status,
      lastReadAt: now,
      finishedAt: isNewlyFinished ? now : book.finishedAt,
    });
  });
}
