import { applyPendingPreferences } from './finishPendingRestore';
import type { Backup } from './openBackup';
import { stageRestore } from './stageRestore';
import type { Environment, Services } from '../createServices';
import { archiveDamagedDatabase } from '../startup/rebuildLibrary';
import type { TaskContext } from '../tasks/taskQueue';

/** The restore is already committed, so the app restarts even if a step here fails. */
async function restartIntoRestore(
  environment: Environment,
  releaseDatabase: () => Promise<void>,
): Promise<void> {
  try {
    // The theme is read before the services start, so the preferences cannot wait for the restart.
    await applyPendingPreferences(environment);
    await releaseDatabase();
  } finally {
    await environment.appLifecycle.restartApp();
  }
}

export async function restoreBackup(
  backup: Backup,
  task: TaskContext,
  services: Services,
): Promise<void> {
  const { database, passageIndex, readAloud } = services;
  await readAloud.stopListening();
  await stageRestore(backup, task, services, database);
  await restartIntoRestore(services, async () => {
    await passageIndex.deleteIndex();
    await database.closeDatabase();
  });
}

/** Restores while the database does not open. The damaged database and all book files are kept. */
export async function recoverFromBackup(
  backup: Backup,
  task: TaskContext,
  environment: Environment,
): Promise<void> {
  await stageRestore(backup, task, environment, null);
  await restartIntoRestore(environment, () => archiveDamagedDatabase(environment));
}
