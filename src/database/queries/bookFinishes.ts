import { and, count, eq, gte, isNotNull, lt } from 'drizzle-orm';

import type { QueryContext } from '../database';
import { archivedFinishes } from '../tables/archivedFinishes';
import { readingStates } from '../tables/readingStates';

/** Keeps a finished book in the statistics. Call it before the book is deleted or restarted. */
export async function archiveBookFinish(
  { orm, deviceId }: QueryContext,
  bookId: string,
): Promise<void> {
  const [state] = await orm
    .select({ finishedAt: readingStates.finishedAt })
    .from(readingStates)
    .where(eq(readingStates.bookId, bookId));
  if (state?.finishedAt) {
    const { finishedAt } = state;
    await orm
      .insert(archivedFinishes)
      .values({ id: String(finishedAt), finishedAt, updatedAt: Date.now(), deviceId })
      .onConflictDoNothing();
  }
}

/** Counts the books that were finished in the range, deleted ones included. `endMs` is exclusive. */
export async function countBookFinishes(
  { orm }: QueryContext,
  startMs: number = 0,
  endMs: number = Number.MAX_SAFE_INTEGER,
): Promise<number> {
  let totalCount = 0;
  for (const table of [readingStates, archivedFinishes]) {
    const [{ rowCount }] = await orm
      .select({ rowCount: count() })
      .from(table)
      .where(
        and(
          isNotNull(table.finishedAt),
          gte(table.finishedAt, startMs),
          lt(table.finishedAt, endMs),
        ),
      );
    totalCount += rowCount;
  }
  return totalCount;
}
