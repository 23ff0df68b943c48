import { eq, inArray, isNull } from 'drizzle-orm';
import { chunk, compact } from 'lodash-es';

import type { QueryContext } from '../database';
import { books } from '../tables/books';
import { missingFiles, syncCheckpoint, uploadedFiles } from '../tables/syncState';

export type SyncCheckpoint = typeof syncCheckpoint.$inferSelect;

/** Keeps a statement below SQLite's limit on parameters. */
const ROWS_PER_INSERT = 500;

export async function findCheckpoint({ orm }: QueryContext): Promise<SyncCheckpoint | null> {
  const [checkpoint] = await orm.select().from(syncCheckpoint);
  return checkpoint ?? null;
}

/** Forgets what is known about the server. Call it inside a transaction. */
export async function clearSyncState({ orm }: QueryContext): Promise<void> {
  await orm.delete(syncCheckpoint);
  await orm.delete(uploadedFiles);
}

/** A new `storeId` invalidates the list of uploaded files. Call it inside a transaction. */
export async function saveCheckpoint(
  transaction: QueryContext,
  checkpoint: SyncCheckpoint,
): Promise<void> {
  if ((await findCheckpoint(transaction))?.storeId !== checkpoint.storeId) {
    await clearSyncState(transaction);
  }
  await transaction.orm
    .insert(syncCheckpoint)
    .values(checkpoint)
    .onConflictDoUpdate({ target: syncCheckpoint.storeId, set: checkpoint });
}

/** Lists the covers, and then the files, of all books that are not deleted. */
export async function listLibraryPaths({ orm }: QueryContext): Promise<string[]> {
  const rows = await orm
    .select({ coverPath: books.coverPath, filePath: books.filePath })
    .from(books)
    .where(isNull(books.deletedAt));
  return [...compact(rows.map(row => row.coverPath)), ...rows.map(row => row.filePath)];
}

export async function listUploadedPaths({ orm }: QueryContext): Promise<string[]> {
  return (await orm.select().from(uploadedFiles)).map(row => row.path);
}

export async function addUploadedPath({ orm }: QueryContext, path: string): Promise<void> {
  await orm.insert(uploadedFiles).values({ path }).onConflictDoNothing();
}

export async function removeUploadedPath({ orm }: QueryContext, path: string): Promise<void> {
  await orm.delete(uploadedFiles).where(eq(uploadedFiles.path, path));
}

export async function listMissingPaths({ orm }: QueryContext): Promise<string[]> {
  return (await orm.select().from(missingFiles)).map(row => row.path);
}

export async function addMissingPaths({ orm }: QueryContext, paths: string[]): Promise<void> {
  for (const batch of chunk(paths, ROWS_PER_INSERT)) {
    await orm
      .insert(missingFiles)
      .values(batch.map(path => ({ path })))
      .onConflictDoNothing();
  }
}

export async function removeMissingPaths({ orm }: QueryContext, paths: string[]): Promise<void> {
  await orm.delete(missingFiles).where(inArray(missingFiles.path, paths));
}

/** Lists the books whose file is not on this device. */
export async function listRemoteBookIds({ orm }: QueryContext): Promise<string[]> {
  const rows = await orm
    .select({ id: books.id })
    .from(books)
    .where(inArray(books.filePath, orm.select().from(missingFiles)));
  return rows.map(row => row.id);
}
