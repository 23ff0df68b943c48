import { and, desc, eq, notInArray } from 'drizzle-orm';

import type { QueryContext } from '../database';
import { recentPositions } from '../tables/recentPositions';

export type RecentPosition = typeof recentPositions.$inferSelect;

const MAX_POSITION_COUNT_PER_BOOK = 30;

export function listRecentPositions(
  { orm }: QueryContext,
  bookId: string,
): Promise<RecentPosition[]> {
  return orm
    .select()
    .from(recentPositions)
    .where(eq(recentPositions.bookId, bookId))
    .orderBy(desc(recentPositions.id));
}

/** Inserts `position` and deletes the book's oldest ones beyond the limit. */
export async function insertRecentPosition(
  { orm }: QueryContext,
  position: Omit<RecentPosition, 'id'>,
): Promise<void> {
  const isSameBook = eq(recentPositions.bookId, position.bookId);
  const newestIds = orm
    .select({ id: recentPositions.id })
    .from(recentPositions)
    .where(isSameBook)
    .orderBy(desc(recentPositions.id))
    .limit(MAX_POSITION_COUNT_PER_BOOK);
  await orm.insert(recentPositions).values(position);
  await orm
    .delete(recentPositions)
    .where(and(isSameBook, notInArray(recentPositions.id, newestIds)));
}

export async function deleteRecentPositions({ orm }: QueryContext, bookId: string): Promise<void> {
  await orm.delete(recentPositions).where(eq(recentPositions.bookId, bookId));
}
