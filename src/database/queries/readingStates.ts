import { and, eq, isNull } from 'drizzle-orm';

import type { QueryContext } from '../database';
import { createEditStamp, DEFAULT_VALUES_UPDATED_AT } from '../syncColumns';
import { readingStates } from '../tables/readingStates';

export type ReadingState = Pick<
  typeof readingStates.$inferSelect,
  'locator' | 'progress' | 'status' | 'finishedAt' | 'lastReadAt'
>;

export const UNREAD_STATE: ReadingState = {
  locator: null,
  progress: 0,
  status: 'unread',
  finishedAt: null,
  lastReadAt: null,
};

export async function insertReadingState(context: QueryContext, bookId: string): Promise<void> {
  const { orm, deviceId } = context;
  await orm
    .insert(readingStates)
    .values({ bookId, ...UNREAD_STATE, updatedAt: DEFAULT_VALUES_UPDATED_AT, deviceId })
    .onConflictDoUpdate({
      target: readingStates.bookId,
      set: { deletedAt: null, ...createEditStamp(context, readingStates) },
    });
}

export async function updateReadingState(
  context: QueryContext,
  bookId: string,
  changes: Partial<ReadingState>,
): Promise<void> {
  await context.orm
    .update(readingStates)
    .set({ ...changes, ...createEditStamp(context, readingStates) })
    .where(and(eq(readingStates.bookId, bookId), isNull(readingStates.deletedAt)));
}

export async function tombstoneReadingState(context: QueryContext, bookId: string): Promise<void> {
  await context.orm
    .update(readingStates)
    .set({ ...UNREAD_STATE, deletedAt: Date.now(), ...createEditStamp(context, readingStates) })
    .where(eq(readingStates.bookId, bookId));
}
