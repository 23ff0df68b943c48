import { createBackup } from '@services/backup/createBackup';
import { openBackup } from '@services/backup/openBackup';
import { restoreBackup } from '@services/backup/restoreBackup';
import type { Services } from '@services/createServices';

import { startServices, writeExternalFile } from './services';

export const TEST_TASK = { signal: new AbortController().signal, reportProgress() {} };

export async function createBackupBytes(services: Services) {
  const { archivePath } = await createBackup(TEST_TASK, services);
  return services.fileSystem.readBytes(archivePath);
}

export function openBackupBytes(bytes: Uint8Array, environment: Parameters<typeof openBackup>[1]) {
  return openBackup(writeExternalFile({ name: 'backup.zip', bytes }), environment);
}

/** Returns the services of the launch that follows the restore. */
export async function restoreAndRelaunch(
  bytes: Uint8Array,
  services: Services & { dataDirectory: string },
) {
  await restoreBackup(await openBackupBytes(bytes, services), TEST_TASK, services);
  return startServices(services.dataDirectory);
}
