import type { Database } from '@database/database';
import { listJournalPaths } from '@database/queries/fileJournal';
import type { FileSystem } from '@platform/fileSystem';

import { deleteOtherVersions } from './deleteOtherVersions';
import { trimExtractionCache } from './extractionCache';
import { deleteJournaledFiles } from './fileJournal';
import { CACHE_ROOT_DIRECTORY, CACHE_VERSION, TEMPORARY_DIRECTORY } from './paths';

/**
 * Runs at launch, before any book is open. It never deletes a book file merely because no row
 * names it, so a damaged database cannot cost the books.
 */
export async function cleanUpStorage(database: Database, fileSystem: FileSystem): Promise<void> {
  await fileSystem.deleteEntry(TEMPORARY_DIRECTORY);
  await deleteJournaledFiles(await listJournalPaths(database), { database, fileSystem });
  await deleteOtherVersions(fileSystem, CACHE_ROOT_DIRECTORY, CACHE_VERSION);
  await trimExtractionCache(fileSystem);
}
