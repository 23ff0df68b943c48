import { convertToTransferError } from '@formats/transferError';
import { getMessage } from '@strings/messages';

import { createBackup } from './createBackup';
import type { Manifest } from './manifest';
import type { Services } from '../createServices';
import { BACKUP_PREFERENCES } from '../preferences/devicePreferences';
import { runAsTask } from '../tasks/runAsTask';

function runBackupTask(
  services: Services,
  deliverArchive: (archivePath: string) => Promise<void>,
): Promise<Manifest | null> {
  const subject = getMessage('backup.taskSubject');
  return runAsTask(services.taskQueue, { kind: 'backup', subject }, async task => {
    try {
      const { archivePath, manifest } = await createBackup(task, services);
      await deliverArchive(archivePath);
      services.preferences.setPreference(BACKUP_PREFERENCES, { lastBackupAt: manifest.createdAt });
      return manifest;
    } catch (error) {
      throw convertToTransferError(error, 'storage-failure');
    }
  });
}

/** Returns null if the user cancels the directory picker or the task. */
export async function exportBackup(
  destination: 'directory' | 'share',
  services: Services,
): Promise<Manifest | null> {
  const { documentPicker, fileSystem, shareSheet } = services;
  if (destination === 'share') {
    return runBackupTask(services, path => shareSheet.shareFile(path, 'application/zip'));
  }
  const directory = await documentPicker.pickOutputDirectory();
  if (!directory) {
    return null;
  }
  return runBackupTask(services, async path => {
    try {
      await directory.saveFile(path);
    } finally {
      await fileSystem.deleteEntry(path);
    }
  });
}
