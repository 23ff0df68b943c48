import {
  appendReadLaterEntry,
  listReadLaterBooks,
  tombstoneReadLaterEntries,
  updateReadLaterPosition,
} from '@database/queries/readLater';

import { commitLibraryChange, type LibraryDependencies } from './commitLibraryChange';

/** Appends books to the queue. A book that is already in it keeps its position. */
export function addToReadLater(
  bookIds: string[],
  dependencies: LibraryDependencies,
): Promise<void> {
  return commitLibraryChange(dependencies, async transaction => {
    for (const bookId of bookIds) {
      await appendReadLaterEntry(transaction, bookId);
    }
  });
}

export function removeFromReadLater(
  bookIds: string[],
  dependencies: LibraryDependencies,
): Promise<void> {
  return commitLibraryChange(dependencies, transaction =>
    tombstoneReadLaterEntries(transaction, bookIds),
  );
}

/** Stores the order of `bookIds`, writing only the entries whose position changes. */
export function reorderReadLater(
  bookIds: string[],
  dependencies: LibraryDependencies,
): Promise<void> {
  const positionsById = new Map(bookIds.map((bookId, index) => [bookId, index + 1]));
  return commitLibraryChange(dependencies, async transaction => {
    for (const { id, queuePosition } of await listReadLaterBooks(transaction)) {
      const position = positionsById.get(id) ?? queuePosition;
      if (position !== queuePosition) {
        await updateReadLaterPosition(transaction, id, position);
      }
    }
  });
}
