import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  gt,
  isNull,
  lte,
  min,
  sql,
  type SQL,
} from 'drizzle-orm';

import type { QueryContext } from '../database';
import { createEditStamp, type syncColumns } from '../syncColumns';
import { books } from '../tables/books';
import { flashcards } from '../tables/flashcards';

export type FlashcardValues = Omit<typeof flashcards.$inferSelect, keyof typeof syncColumns>;

export type FlashcardText = Pick<FlashcardValues, 'front' | 'back'>;

export type FlashcardSchedule = Pick<FlashcardValues, 'ease' | 'intervalDays' | 'dueAt' | 'reps'>;

export interface Flashcard extends FlashcardValues {
  /** Null if the card has no book, or if its book was deleted. */
  bookTitle: string | null;
}

export interface FlashcardCounts {
  totalCount: number;
  dueCount: number;
  /** The earliest due date after today. */
  nextDueAt: string | null;
}

const ERASED_CONTENT = {
  front: '',
  back: '',
  context: null,
  sourceAnnotationId: null,
  bookId: null,
  locator: null,
  chapterTitle: null,
};

function selectFlashcards(
  { orm }: QueryContext,
  condition: SQL | undefined,
  order: SQL[],
  limit?: number,
): Promise<Flashcard[]> {
  const query = orm
    .select({ ...getTableColumns(flashcards), bookTitle: books.title })
    .from(flashcards)
    .leftJoin(books, and(eq(books.id, flashcards.bookId), isNull(books.deletedAt)))
    .where(and(isNull(flashcards.deletedAt), condition))
    .orderBy(...order);
  return limit === undefined ? query : query.limit(limit);
}

/** Lists the newest cards first, and all of them without a `limit`. */
export function listFlashcards(context: QueryContext, limit?: number): Promise<Flashcard[]> {
  return selectFlashcards(context, undefined, [desc(flashcards.createdAt)], limit);
}

export async function findFlashcard(
  context: QueryContext,
  flashcardId: string,
): Promise<Flashcard | null> {
  const [flashcard] = await selectFlashcards(context, eq(flashcards.id, flashcardId), []);
  return flashcard ?? null;
}

/** Lists the cards that are due on `date` or before, the most overdue first. */
export function listDueFlashcards(context: QueryContext, date: string): Promise<Flashcard[]> {
  return selectFlashcards(context, lte(flashcards.dueAt, date), [
    sql`${flashcards.dueAt}, ${flashcards.createdAt}`,
  ]);
}

export async function countFlashcards(
  { orm }: QueryContext,
  date: string,
): Promise<FlashcardCounts> {
  const { dueAt } = flashcards;
  const [counts] = await orm
    .select({
      totalCount: count(),
      dueCount: sql<number>`${count()} filter (where ${lte(dueAt, date)})`,
      nextDueAt: sql<string | null>`${min(dueAt)} filter (where ${gt(dueAt, date)})`,
    })
    .from(flashcards)
    .where(isNull(flashcards.deletedAt));
  return counts;
}

/** Inserts `flashcard`, or replaces its tombstone. */
export async function insertFlashcard(
  context: QueryContext,
  flashcard: FlashcardValues,
): Promise<void> {
  await context.orm
    .insert(flashcards)
    .values({ ...flashcard, updatedAt: Date.now(), deviceId: context.deviceId })
    .onConflictDoUpdate({
      target: flashcards.id,
      set: { ...flashcard, deletedAt: null, ...createEditStamp(context, flashcards) },
    });
}

export async function updateFlashcard(
  context: QueryContext,
  flashcardId: string,
  changes: FlashcardText | FlashcardSchedule,
): Promise<void> {
  await context.orm
    .update(flashcards)
    .set({ ...changes, ...createEditStamp(context, flashcards) })
    .where(and(eq(flashcards.id, flashcardId), isNull(flashcards.deletedAt)));
}

export async function tombstoneFlashcard(
  context: QueryContext,
  flashcardId: string,
): Promise<void> {
  await context.orm
    .update(flashcards)
    .set({ ...ERASED_CONTENT, deletedAt: Date.now(), ...createEditStamp(context, flashcards) })
    .where(eq(flashcards.id, flashcardId));
}
