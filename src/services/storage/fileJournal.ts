import type { Database } from '@database/database';
import { removeJournalPaths } from '@database/queries/fileJournal';
import type { FileSystem } from '@platform/fileSystem';

/** Deletes files that the journal lists, and then their journal rows. */
export async function deleteJournaledFiles(
  paths: string[],
  { database, fileSystem }: { database: Database; fileSystem: FileSystem },
): Promise<void> {
  for (const path of paths) {
    await fileSystem.deleteEntry(path);
    await removeJournalPaths(database, [path]);
  }
}
