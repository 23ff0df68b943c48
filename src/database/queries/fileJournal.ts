import { chunk } from 'lodash-es';

import { isInIdList } from '../conditions';
import type { QueryContext } from '../database';
import { fileJournal } from '../tables/fileJournal';

/** Keeps a statement below SQLite's limit on parameters. */
const ROWS_PER_INSERT = 500;

export async function listJournalPaths({ orm }: QueryContext): Promise<string[]> {
  const rows = await orm.select().from(fileJournal);
  return rows.map(row => row.path);
}

export async function addJournalPaths({ orm }: QueryContext, paths: string[]): Promise<void> {
  for (const batch of chunk(paths, ROWS_PER_INSERT)) {
    await orm
      .insert(fileJournal)
      .values(batch.map(path => ({ path })))
      .onConflictDoNothing();
  }
}

export async function removeJournalPaths({ orm }: QueryContext, paths: string[]): Promise<void> {
  await orm.delete(fileJournal).where(isInIdList(fileJournal.path, paths));
}
