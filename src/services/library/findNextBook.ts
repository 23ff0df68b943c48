import type { Database } from '@database/database';
import { findNextInSeries } from '@database/queries/bookListing';
import type { Book } from '@database/queries/books';
import { listReadLaterBooks } from '@database/queries/readLater';
import type { BookStatus } from '@database/tables/readingStates';

export interface NextBook {
  book: Book;
  source: 'series' | 'readLater';
}

const OFFERED_STATUSES: BookStatus[] = ['unread', 'reading'];

/** Finds what to read after `book`: the next volume of its series, or else the head of Read-Later. */
export async function findNextBook(book: Book, database: Database): Promise<NextBook | null> {
  const nextVolume = await findNextInSeries(database, book, OFFERED_STATUSES);
  if (nextVolume) {
    return { book: nextVolume, source: 'series' };
  }
  const queue = await listReadLaterBooks(database);
  const queuedBook = queue.find(
    ({ id, status }) => id !== book.id && OFFERED_STATUSES.includes(status),
  );
  return queuedBook ? { book: queuedBook, source: 'readLater' } : null;
}
