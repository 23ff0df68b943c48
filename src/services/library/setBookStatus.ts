import type { QueryContext } from '@database/database';
import { archiveBookFinish } from '@database/queries/bookFinishes';
import { findBook } from '@database/queries/books';
import { UNREAD_STATE, updateReadingState } from '@database/queries/readingStates';
import type { BookStatus } from '@database/tables/readingStates';

import { commitLibraryChange, type LibraryDependencies } from './commitLibraryChange';

async function updateStatus(
  transaction: QueryContext,
  bookId: string,
  status: BookStatus,
): Promise<void> {
  const book = await findBook(transaction, bookId);
  if (book && book.status !== status) {
    const finishedAt = status === 'finished' ? Date.now() : null;
    await updateReadingState(
      transaction,
      bookId,
      status === 'unread' ? UNREAD_STATE : { status, finishedAt },
    );
  }
}

/** Sets a status by hand. Only `unread` clears the reading position. */
export function setBookStatus(
  { bookIds, status }: { bookIds: string[]; status: BookStatus },
  dependencies: LibraryDependencies,
): Promise<void> {
  return commitLibraryChange(dependencies, async transaction => {
    for (const bookId of bookIds) {
      await updateStatus(transaction, bookId, status);
    }
  });
}

/** Starts a finished book again from its first page. The finish stays in the statistics. */
export function restartBook(bookId: string, dependencies: LibraryDependencies): Promise<void> {
  return commitLibraryChange(dependencies, async transaction => {
    await archiveBookFinish(transaction, bookId);
    await updateReadingState(transaction, bookId, {
      ...UNREAD_STATE,
      status: 'reading',
      lastReadAt: Date.now(),
    });
  });
}
