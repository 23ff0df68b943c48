import { and, eq, getTableColumns, isNull } from 'drizzle-orm';

import type { ReadingState } from './readingStates';
import type { QueryContext } from '../database';
import { hardcoverLinks } from '../tables/hardcoverLinks';
import { readingStates } from '../tables/readingStates';

type LinkRow = typeof hardcoverLinks.$inferSelect;

export type HardcoverLink = LinkRow & Pick<ReadingState, 'status' | 'progress'>;

export function listHardcoverLinks({ orm }: QueryContext): Promise<HardcoverLink[]> {
  const { status, progress } = readingStates;
  return orm
    .select({ ...getTableColumns(hardcoverLinks), status, progress })
    .from(hardcoverLinks)
    .innerJoin(
      readingStates,
      and(eq(readingStates.bookId, hardcoverLinks.bookId), isNull(readingStates.deletedAt)),
    )
    .orderBy(hardcoverLinks.title);
}

export async function insertHardcoverLink(
  { orm }: QueryContext,
  link: typeof hardcoverLinks.$inferInsert,
): Promise<void> {
  await orm.insert(hardcoverLinks).values(link).onConflictDoNothing();
}

export async function updateHardcoverLink(
  { orm }: QueryContext,
  bookId: string,
  changes: Partial<LinkRow>,
): Promise<void> {
  await orm.update(hardcoverLinks).set(changes).where(eq(hardcoverLinks.bookId, bookId));
}

export async function deleteHardcoverLink({ orm }: QueryContext, bookId: string): Promise<void> {
  await orm.delete(hardcoverLinks).where(eq(hardcoverLinks.bookId, bookId));
}

export async function deleteAllHardcoverLinks({ orm }: QueryContext): Promise<void> {
  await orm.delete(hardcoverLinks);
}
