import { parsePreferences, replacePreferences } from './backupPreferences';
import { PREFERENCES_ENTRY_NAME } from './manifest';
import type { Environment } from '../createServices';
import { findLibraryPath } from '../storage/libraryPaths';
import {
  CACHE_ROOT_DIRECTORY,
  DATABASE_DIRECTORY,
  PENDING_RESTORE_DIRECTORY,
} from '../storage/paths';

const PENDING_DATABASE_DIRECTORY = `${PENDING_RESTORE_DIRECTORY}/${DATABASE_DIRECTORY}`;

export async function applyPendingPreferences({
  fileSystem,
  preferenceStore,
}: Environment): Promise<void> {
  const json = await fileSystem.readText(`${PENDING_RESTORE_DIRECTORY}/${PREFERENCES_ENTRY_NAME}`);
  replacePreferences(preferenceStore, parsePreferences(json));
}

/**
 * Runs at launch, before the database opens. Every step can be repeated and the database moves
 * last, so after a kill the next launch continues.
 */
export async function finishPendingRestore(environment: Environment): Promise<void> {
  const { fileSystem } = environment;
  if (await fileSystem.hasEntry(PENDING_DATABASE_DIRECTORY)) {
    for (const { name } of await fileSystem.listDirectory(PENDING_RESTORE_DIRECTORY)) {
      const libraryPath = findLibraryPath(name);
      if (libraryPath) {
        await fileSystem.moveEntry(`${PENDING_RESTORE_DIRECTORY}/${name}`, libraryPath);
      }
    }
    await applyPendingPreferences(environment);
    await fileSystem.deleteEntry(CACHE_ROOT_DIRECTORY);
    await fileSystem.moveEntry(PENDING_DATABASE_DIRECTORY, DATABASE_DIRECTORY);
  }
  await fileSystem.deleteEntry(PENDING_RESTORE_DIRECTORY);
}
