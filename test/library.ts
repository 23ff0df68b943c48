import { createHash } from 'node:crypto';

import { range } from 'lodash-es';

import type { Database } from '@database/database';
import { listBookPage, type BookListing } from '@database/queries/bookListing';
import { insertBook, type NewBook } from '@database/queries/books';
import { updateReadingState, type ReadingState } from '@database/queries/readingStates';
import { BOOK_STATUSES } from '@database/tables/readingStates';
import { getBookIdForHash } from '@services/import/bookId';
import { createBookKeys } from '@services/library/bookKeys';
import { getBookFilePath } from '@services/storage/paths';

type BookRecord = Partial<NewBook> & { title: string; state?: Partial<ReadingState> };

/** Inserts books that have no file, and returns their ids. Each is added after the one before. */
export function insertBookRecords(database: Database, records: BookRecord[]) {
  return database.runTransaction(async transaction => {
    const bookIds = [];
    for (const [index, { state, ...values }] of records.entries()) {
      const sha256 = createHash('sha256').update(values.title).digest('hex');
      const book: NewBook = {
        id: getBookIdForHash(sha256),
        sha256,
        author: '',
        format: 'epub',
        filePath: getBookFilePath(sha256, 'epub'),
        coverPath: null,
        isbn: null,
        language: null,
        series: null,
        seriesIndex: null,
        description: null,
        sizeBytes: 1000,
        addedAt: index + 1,
        ...values,
      };
      await insertBook(transaction, { ...book, ...createBookKeys(book) });
      if (state) {
        await updateReadingState(transaction, book.id, state);
      }
      bookIds.push(book.id);
    }
    return bookIds;
  });
}

/** Books titled "Volume 1" and so on, in series of five and with every status. */
export function createNumberedRecords(bookCount: number): BookRecord[] {
  return range(bookCount).map(index => ({
    title: `Volume ${index + 1}`,
    author: `Author ${index % 500}`,
    series: `Saga ${Math.floor(index / 5)}`,
    seriesIndex: (index % 5) + 1,
    description: 'A description of typical length. '.repeat(25),
    state: { status: BOOK_STATUSES[index % BOOK_STATUSES.length] },
  }));
}

export async function listTitles(database: Database, listing: Partial<BookListing> = {}) {
  const books = await listBookPage(database, { criteria: {}, sortKey: 'title', ...listing }, 100);
  return books.map(book => book.title);
}
