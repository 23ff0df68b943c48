import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';

import { isInIdList } from '../conditions';
import type { QueryContext } from '../database';
import { createEditStamp } from '../syncColumns';
import { BOOK_COLUMNS, type Book } from './books';
import { books } from '../tables/books';
import { readingStates } from '../tables/readingStates';
import { readLaterEntries } from '../tables/readLaterEntries';

export interface QueuedBook extends Book {
  queuePosition: number;
}

export function listReadLaterBooks({ orm }: QueryContext): Promise<QueuedBook[]> {
  return orm
    .select({ ...BOOK_COLUMNS, queuePosition: readLaterEntries.position })
    .from(readLaterEntries)
    .innerJoin(books, eq(books.id, readLaterEntries.bookId))
    .innerJoin(readingStates, eq(readingStates.bookId, books.id))
    .where(and(isNull(readLaterEntries.deletedAt), isNull(books.deletedAt)))
    .orderBy(readLaterEntries.position, readLaterEntries.bookId);
}

/** Appends a book to the queue. One that is already queued keeps its position. */
export async function appendReadLaterEntry(context: QueryContext, bookId: string): Promise<void> {
  const position = sql`(select coalesce(max(position), 0) + 1 from ${readLaterEntries})`;
  await context.orm
    .insert(readLaterEntries)
    .values({ bookId, position, updatedAt: Date.now(), deviceId: context.deviceId })
    .onConflictDoUpdate({
      target: readLaterEntries.bookId,
      set: { position, deletedAt: null, ...createEditStamp(context, readLaterEntries) },
      setWhere: isNotNull(readLaterEntries.deletedAt),
    });
}

export async function updateReadLaterPosition(
  context: QueryContext,
  bookId: string,
  position: number,
): Promise<void> {
  await context.orm
    .update(readLaterEntries)
    .set({ position, ...createEditStamp(context, readLaterEntries) })
    .where(eq(readLaterEntries.bookId, bookId));
}

export async function tombstoneReadLaterEntries(
  context: QueryContext,
  bookIds: string[],
): Promise<void> {
  await context.orm
    .update(readLaterEntries)
    .set({ deletedAt: Date.now(), ...createEditStamp(context, readLaterEntries) })
    .where(and(isInIdList(readLaterEntries.bookId, bookIds), isNull(readLaterEntries.deletedAt)));
}
