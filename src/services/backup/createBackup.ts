import dayjs from 'dayjs';
import { sum, sumBy } from 'lodash-es';

import { HttpError } from '@api/http/httpError';
import migrations from '@database/migrations/bundle.json';
import { clearDeviceTables, copyDatabaseFile, countLiveRecords } from '@database/queries/backup';
import { listBooks } from '@database/queries/books';
import { listLibraryPaths } from '@database/queries/syncState';
import { annotations } from '@database/tables/annotations';
import { flashcards } from '@database/tables/flashcards';
import { getMessage } from '@strings/messages';

import { serializePreferences } from './backupPreferences';
import { assertFreeSpace, runWithDatabaseFile } from './backupStorage';
import {
  BACKUP_FORMAT_VERSION,
  DATABASE_ENTRY_NAME,
  MANIFEST_ENTRY_NAME,
  PREFERENCES_ENTRY_NAME,
  type Manifest,
} from './manifest';
import { assertEntriesMatch, type Backup } from './openBackup';
import type { Services } from '../createServices';
import { getBaseName } from '../storage/libraryPaths';
import { DATABASE_DIRECTORY, DATABASE_PATH, TEMPORARY_DIRECTORY } from '../storage/paths';
import { runInTemporaryDirectory } from '../storage/temporaryDirectory';
import { throwIfAborted } from '../tasks/cancellation';
import type { TaskContext } from '../tasks/taskQueue';

/** Holds the latest archive until the next backup or launch, because a sharing app reads it late. */
const OUTPUT_DIRECTORY = `${TEMPORARY_DIRECTORY}/backup`;
const SNAPSHOT_SUFFIX = '.snapshot';

async function writeDatabaseSnapshot(
  path: string,
  { database, fileSystem }: Services,
): Promise<void> {
  await fileSystem.deleteEntry(DATABASE_PATH + SNAPSHOT_SUFFIX);
  await assertFreeSpace(fileSystem, await fileSystem.getSizeBytes(DATABASE_DIRECTORY));
  await copyDatabaseFile(database, SNAPSHOT_SUFFIX);
  await fileSystem.moveEntry(DATABASE_PATH + SNAPSHOT_SUFFIX, path);
}

/** Returns those of `paths` that are on this device, after downloading what the server can supply. */
async function collectFiles(
  paths: string[],
  { signal, reportProgress }: TaskContext,
  { dataChanges, fileSystem, sync }: Services,
): Promise<string[]> {
  const storedPaths: string[] = [];
  let isServerReachable = true;
  for (const [completedCount, path] of paths.entries()) {
    let isStored = await fileSystem.hasEntry(path);
    if (!isStored && isServerReachable) {
      reportProgress({
        completedCount,
        totalCount: paths.length,
        itemName: getMessage('backup.steps.downloading'),
      });
      try {
        isStored = await sync.downloadFile(path, signal);
      } catch (error) {
        if (!(error instanceof HttpError)) {
          throw error;
        }
        isServerReachable = false;
      }
    }
    if (isStored) {
      storedPaths.push(path);
    }
  }
  dataChanges.notifyChange('books');
  return storedPaths;
}

async function describeFiles(
  paths: string[],
  { signal, reportProgress }: TaskContext,
  services: Services,
): Promise<Manifest['files']> {
  const sizes = await Promise.all(paths.map(path => services.fileSystem.getSizeBytes(path)));
  const totalCount = sum(sizes);
  await assertFreeSpace(services.fileSystem, totalCount);

  const files: Manifest['files'] = [];
  let completedCount = 0;
  for (const [index, path] of paths.entries()) {
    throwIfAborted(signal);
    reportProgress({ completedCount, totalCount, itemName: getMessage('backup.steps.reading') });
    const sha256 = await services.fileSystem.hashFile(path);
    files.push({ name: getBaseName(path), sizeBytes: sizes[index], sha256 });
    completedCount += sizes[index];
  }
  return files;
}

async function writeArchive(
  backup: Backup,
  paths: string[],
  { signal, reportProgress }: TaskContext,
  { fileSystem, zipArchive }: Services,
): Promise<void> {
  const totalCount = sumBy(backup.manifest.files, file => file.sizeBytes);
  const itemName = getMessage('backup.steps.writing');
  const onProgress = (fraction: number): void =>
    reportProgress({ completedCount: fraction * totalCount, totalCount, itemName });
  try {
    onProgress(0);
    // Most book formats are already compressed.
    await zipArchive.createArchive(backup.archivePath, paths, { isCompressed: false, onProgress });
    throwIfAborted(signal);
    await assertEntriesMatch(backup, zipArchive);
  } catch (error) {
    await fileSystem.deleteEntry(backup.archivePath);
    throw error;
  }
}

/** Writes an archive of the library into the temporary directory. */
export async function createBackup(task: TaskContext, services: Services): Promise<Backup> {
  const { fileSystem, preferenceStore } = services;
  await fileSystem.deleteEntry(OUTPUT_DIRECTORY);

  return runInTemporaryDirectory(services, async directory => {
    const createdAt = Date.now();
    const databasePath = `${directory}/${DATABASE_ENTRY_NAME}`;
    const preferencesPath = `${directory}/${PREFERENCES_ENTRY_NAME}`;
    const manifestPath = `${directory}/${MANIFEST_ENTRY_NAME}`;
    await writeDatabaseSnapshot(databasePath, services);
    await fileSystem.writeFile(preferencesPath, serializePreferences(preferenceStore));

    const { books, libraryPaths, ...counts } = await runWithDatabaseFile(
      databasePath,
      services,
      async snapshot => {
        await clearDeviceTables(snapshot);
        return {
          books: await listBooks(snapshot),
          libraryPaths: await listLibraryPaths(snapshot),
          annotationCount: await countLiveRecords(snapshot, annotations),
          flashcardCount: await countLiveRecords(snapshot, flashcards),
        };
      },
    );
    const storedPaths = new Set(await collectFiles(libraryPaths, task, services));
    const paths = [databasePath, preferencesPath, ...storedPaths];

    const manifest: Manifest = {
      application: 'deckle',
      formatVersion: BACKUP_FORMAT_VERSION,
      schemaVersion: migrations.length,
      createdAt,
      bookCount: books.length,
      ...counts,
      missingBookTitles: books
        .filter(book => !storedPaths.has(book.filePath))
        .map(book => book.title),
      files: await describeFiles(paths, task, services),
    };
    await fileSystem.writeFile(manifestPath, JSON.stringify(manifest));

    const name = `Deckle-backup-${dayjs(createdAt).format('YYYY-MM-DD-HHmmss')}.zip`;
    const backup = { archivePath: `${OUTPUT_DIRECTORY}/${name}`, manifest };
    await writeArchive(backup, [manifestPath, ...paths], task, services);
    return backup;
  });
}
