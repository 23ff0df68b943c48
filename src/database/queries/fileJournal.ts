import { inArray } from 'drizzle-orm';

import type { QueryContext } from '../database';
import { fileJournal } from '../tables/fileJournal';

export async function listJournalPaths({ orm }: QueryContext): Promise<string[]> {
  const rows = await orm.select().from(fileJournal);
  return rows.map(row => row.path);
}

export async function addJournalPaths({ orm }: QueryContext, paths: string[]): Promise<void> {
  await orm
    .insert(fileJournal)
    .values(paths.map(path => ({ path })))
    .onConflictDoNothing();
}

export async function removeJournalPaths({ orm }: QueryContext, paths: string[]): Promise<void> {
  await orm.delete(fileJournal).where(inArray(fileJournal.path, paths));
}
