import { inArray } from 'drizzle-orm';

import type { BookOpenErrorCode } from '@formats/bookOpenError';

import type { QueryContext } from '../database';
import { conversionJobs, type ConversionJobState } from '../tables/conversionJobs';

export async function setConversionJobState(
  { orm }: QueryContext,
  bookId: string,
  state: ConversionJobState,
  error: BookOpenErrorCode | null = null,
): Promise<void> {
  await orm
    .insert(conversionJobs)
    .values({ bookId, state, error })
    .onConflictDoUpdate({ target: conversionJobs.bookId, set: { state, error } });
}

/** Marks the queued and running jobs as interrupted, and returns the ids of their books. */
export async function failUnfinishedConversionJobs({ orm }: QueryContext): Promise<string[]> {
  const rows = await orm
    .update(conversionJobs)
    .set({ state: 'failed', error: 'interrupted' })
    .where(inArray(conversionJobs.state, ['queued', 'running']))
    .returning({ bookId: conversionJobs.bookId });
  return rows.map(row => row.bookId);
}
