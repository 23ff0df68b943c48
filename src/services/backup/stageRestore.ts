import { chunk, compact, difference, sumBy, without } from 'lodash-es';

import type { Database } from '@database/database';
import { clearDeviceTables, copyNetworkLog, isDatabaseIntact } from '@database/queries/backup';
import { addJournalPaths } from '@database/queries/fileJournal';
import { getRecords, readSnapshot, restampLiveRecords } from '@database/queries/syncedRecords';
import { addMissingPaths, listLibraryPaths } from '@database/queries/syncState';
import { SYNCED_TABLES } from '@database/syncedTables';
import { books } from '@database/tables/books';
import { dailyTotals } from '@database/tables/dailyTotals';
import { noteRevisions } from '@database/tables/noteConflicts';
import { convertToTransferError, TransferError } from '@formats/transferError';
import type { FileSystem } from '@platform/fileSystem';
import { getMessage } from '@strings/messages';

import { parsePreferences } from './backupPreferences';
import { assertFreeSpace, runWithDatabaseFile } from './backupStorage';
import { DATABASE_ENTRY_NAME, PREFERENCES_ENTRY_NAME, type Manifest } from './manifest';
import type { Backup } from './openBackup';
import type { Environment } from '../createServices';
import { findLibraryPath, hasValidPaths } from '../storage/libraryPaths';
import {
  BOOKS_DIRECTORY,
  COVERS_DIRECTORY,
  DATABASE_PATH,
  PENDING_RESTORE_DIRECTORY,
} from '../storage/paths';
import { runInTemporaryDirectory } from '../storage/temporaryDirectory';
import { throwIfAborted } from '../tasks/cancellation';
import type { TaskContext } from '../tasks/taskQueue';

const FILES_PER_EXTRACTION = 50;

/** The two others are never deleted from, and an old daily total must not replace a later one. */
const RESTAMPED_TABLES = without(SYNCED_TABLES, dailyTotals, noteRevisions);

async function extractVerifiedFiles(
  { archivePath, manifest }: Backup,
  directory: string,
  { signal, reportProgress }: TaskContext,
  environment: Environment,
): Promise<void> {
  const totalCount = sumBy(manifest.files, file => file.sizeBytes);
  await assertFreeSpace(environment.fileSystem, totalCount);

  let completedCount = 0;
  for (const files of chunk(manifest.files, FILES_PER_EXTRACTION)) {
    await environment.zipArchive.extractEntries(
      archivePath,
      files.map(file => file.name),
      directory,
    );
    for (const { name, sha256, sizeBytes } of files) {
      throwIfAborted(signal);
      reportProgress({
        completedCount,
        totalCount,
        itemName: getMessage('backup.steps.verifying'),
      });
      if ((await environment.fileSystem.hashFile(`${directory}/${name}`)) !== sha256) {
        throw new TransferError('corrupt-backup', `Entry ${name} does not have SHA-256 ${sha256}`);
      }
      completedCount += sizeBytes;
    }
  }
}

async function listStoredPaths(fileSystem: FileSystem): Promise<string[]> {
  const entries = [
    ...(await fileSystem.listDirectory(BOOKS_DIRECTORY)),
    ...(await fileSystem.listDirectory(COVERS_DIRECTORY)),
  ];
  return compact(entries.map(({ name }) => findLibraryPath(name)));
}

/** Validates the restored database, and adapts it to this device's files and to the next sync. */
async function prepareDatabase(
  restored: Database,
  current: Database | null,
  manifest: Manifest,
  fileSystem: FileSystem,
): Promise<void> {
  const isIntact = await isDatabaseIntact(restored);
  if (!isIntact || !getRecords(await readSnapshot(restored), books).every(hasValidPaths)) {
    throw new TransferError('corrupt-backup', 'The database fails its integrity or path check');
  }
  const libraryPaths = await listLibraryPaths(restored);
  const archivedPaths = compact(manifest.files.map(({ name }) => findLibraryPath(name)));
  const storedPaths = await listStoredPaths(fileSystem);

  await clearDeviceTables(restored);
  await restored.runTransaction(async transaction => {
    await addMissingPaths(transaction, difference(libraryPaths, archivedPaths, storedPaths));
    if (current) {
      await copyNetworkLog(current, transaction);
      await addJournalPaths(transaction, difference(storedPaths, libraryPaths));
    }
    for (const table of RESTAMPED_TABLES) {
      await restampLiveRecords(transaction, current, table);
    }
  });
}

/**
 * Verifies and prepares the whole backup, and commits it with one rename. The library is untouched
 * until `finishPendingRestore` replaces it. `currentDatabase` is null if it does not open.
 */
export function stageRestore(
  backup: Backup,
  task: TaskContext,
  environment: Environment,
  currentDatabase: Database | null,
): Promise<void> {
  const { fileSystem } = environment;
  return runInTemporaryDirectory(environment, async directory => {
    const databasePath = `${directory}/${DATABASE_PATH}`;
    try {
      await extractVerifiedFiles(backup, directory, task, environment);
      parsePreferences(await fileSystem.readText(`${directory}/${PREFERENCES_ENTRY_NAME}`));
      await fileSystem.moveEntry(`${directory}/${DATABASE_ENTRY_NAME}`, databasePath);
      await runWithDatabaseFile(databasePath, environment, restored =>
        prepareDatabase(restored, currentDatabase, backup.manifest, fileSystem),
      );
    } catch (error) {
      throw convertToTransferError(error, 'corrupt-backup');
    }
    throwIfAborted(task.signal);
    await fileSystem.moveEntry(directory, PENDING_RESTORE_DIRECTORY);
  });
}
