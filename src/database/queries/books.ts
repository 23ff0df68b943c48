import { and, desc, eq, getTableColumns, isNull, sql } from 'drizzle-orm';

import type { QueryContext } from '../database';
import { createEditStamp, DEFAULT_VALUES_UPDATED_AT, type syncColumns } from '../syncColumns';
import { insertReadingState, tombstoneReadingState, type ReadingState } from './readingStates';
import { books } from '../tables/books';
import { readingStates } from '../tables/readingStates';

export type BookKeys = Pick<Book, 'titleKey' | 'titleSortKey' | 'authorKey' | 'seriesKey'>;

export type NewBook = Omit<typeof books.$inferSelect, keyof typeof syncColumns | keyof BookKeys>;

/** The fields that the user can edit. */
export type BookDetails = Pick<
  Book,
  'title' | 'author' | 'series' | 'seriesIndex' | 'isbn' | 'language' | 'description'
>;

export type Book = typeof books.$inferSelect & ReadingState;

export const BOOK_COLUMNS = {
  ...getTableColumns(books),
  locator: readingStates.locator,
  progress: readingStates.progress,
  status: readingStates.status,
  finishedAt: readingStates.finishedAt,
  lastReadAt: readingStates.lastReadAt,
};

const ERASED_CONTENT: Partial<NewBook> & BookKeys = {
  titleKey: '',
  titleSortKey: '',
  authorKey: '',
  seriesKey: '',
  title: '',
  author: '',
  coverPath: null,
  isbn: null,
  language: null,
  series: null,
  seriesIndex: null,
  description: null,
};

/** Lists all books, the most recently read or added first. */
export function listBooks({ orm }: QueryContext): Promise<Book[]> {
  return orm
    .select(BOOK_COLUMNS)
    .from(books)
    .innerJoin(readingStates, eq(readingStates.bookId, books.id))
    .where(isNull(books.deletedAt))
    .orderBy(desc(sql`coalesce(${readingStates.lastReadAt}, ${books.addedAt})`));
}

export async function findBook({ orm }: QueryContext, bookId: string): Promise<Book | null> {
  const [book] = await orm
    .select(BOOK_COLUMNS)
    .from(books)
    .innerJoin(readingStates, eq(readingStates.bookId, books.id))
    .where(and(eq(books.id, bookId), isNull(books.deletedAt)));
  return book ?? null;
}

/** Inserts `book` as unread, or replaces its tombstone. Call it inside a transaction. */
export async function insertBook(
  transaction: QueryContext,
  book: NewBook & BookKeys,
): Promise<void> {
  await transaction.orm
    .insert(books)
    .values({ ...book, updatedAt: DEFAULT_VALUES_UPDATED_AT, deviceId: transaction.deviceId })
    .onConflictDoUpdate({
      target: books.id,
      set: { ...book, deletedAt: null, ...createEditStamp(transaction, books) },
    });
  await insertReadingState(transaction, book.id);
}

export async function updateBook(
  context: QueryContext,
  bookId: string,
  changes: Partial<NewBook> & BookKeys,
): Promise<void> {
  await context.orm
    .update(books)
    .set({ ...changes, ...createEditStamp(context, books) })
    .where(eq(books.id, bookId));
}

/** Call it inside a transaction. */
export async function tombstoneBook(transaction: QueryContext, bookId: string): Promise<void> {
  await transaction.orm
    .update(books)
    .set({ ...ERASED_CONTENT, deletedAt: Date.now(), ...createEditStamp(transaction, books) })
    .where(eq(books.id, bookId));
  await tombstoneReadingState(transaction, bookId);
}
