import { and, eq, gte, isNull, lt } from 'drizzle-orm';

import type { QueryContext } from '../database';
import { createEditStamp, type syncColumns } from '../syncColumns';
import { readingSessions } from '../tables/readingSessions';

export type ReadingSession = Omit<typeof readingSessions.$inferSelect, keyof typeof syncColumns>;

export type SessionInterval = Pick<ReadingSession, 'bookId' | 'startedAt' | 'endedAt'>;

const ERASED_CONTENT = { startedAt: 0, endedAt: 0, pagesRead: 0, wordsRead: 0 };

/** Inserts or updates `session`. A tombstone stays deleted. */
export async function upsertReadingSession(
  context: QueryContext,
  session: ReadingSession,
): Promise<void> {
  await context.orm
    .insert(readingSessions)
    .values({ ...session, updatedAt: Date.now(), deviceId: context.deviceId })
    .onConflictDoUpdate({
      target: readingSessions.id,
      set: { ...session, ...createEditStamp(context, readingSessions) },
      setWhere: isNull(readingSessions.deletedAt),
    });
}

/** Lists the sessions that started in the range. `endMs` is exclusive. */
export function listSessionIntervals(
  { orm }: QueryContext,
  startMs: number,
  endMs: number,
): Promise<SessionInterval[]> {
  const { bookId, startedAt, endedAt, deletedAt } = readingSessions;
  return orm
    .select({ bookId, startedAt, endedAt })
    .from(readingSessions)
    .where(and(gte(startedAt, startMs), lt(startedAt, endMs), isNull(deletedAt)));
}

export async function tombstoneBookSessions(context: QueryContext, bookId: string): Promise<void> {
  await context.orm
    .update(readingSessions)
    .set({ ...ERASED_CONTENT, deletedAt: Date.now(), ...createEditStamp(context, readingSessions) })
    .where(and(eq(readingSessions.bookId, bookId), isNull(readingSessions.deletedAt)));
}
