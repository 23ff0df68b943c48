import type { Environment, Services } from '../createServices';
import { USER_DATA_DIRECTORIES } from '../storage/paths';
import type { Secrets } from '../storage/secrets';

const WIPE_MARKER_PATH = 'wipe-pending';

/** Restarts the app, which then erases everything on this phone before it opens anything. */
export async function requestWipe({
  appLifecycle,
  fileSystem,
  preferenceStore,
  readAloud,
}: Services): Promise<void> {
  await readAloud.stopListening();
  await fileSystem.clearSystemCache();
  await fileSystem.writeFile(WIPE_MARKER_PATH, '');
  // The theme is read before the services start, so the preferences cannot wait for the restart.
  preferenceStore.clearValues();
  await appLifecycle.restartApp();
}

/** The lock, which is a secret, goes after the data, so an interrupted wipe exposes nothing. */
export async function finishPendingWipe(
  { fileSystem, preferenceStore }: Environment,
  secrets: Secrets,
): Promise<void> {
  if (!(await fileSystem.hasEntry(WIPE_MARKER_PATH))) {
    return;
  }
  for (const directory of USER_DATA_DIRECTORIES) {
    await fileSystem.deleteEntry(directory);
  }
  preferenceStore.clearValues();
  await secrets.deleteAllSecrets();
  await fileSystem.deleteEntry(WIPE_MARKER_PATH);
}

/** The iOS Keychain outlives the app, so a new install could find an earlier install's secrets. */
export async function deleteOrphanedSecrets(
  { fileSystem }: Environment,
  secrets: Secrets,
): Promise<void> {
  const presence = await Promise.all(USER_DATA_DIRECTORIES.map(path => fileSystem.hasEntry(path)));
  if (!presence.includes(true)) {
    await secrets.deleteAllSecrets();
  }
}
