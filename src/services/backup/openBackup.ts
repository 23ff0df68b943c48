import { convertToTransferError, TransferError } from '@formats/transferError';
import type { ExternalFile } from '@platform/documentPicker';
import type { ZipArchive } from '@platform/zipArchive';

import { assertFreeSpace } from './backupStorage';
import { MANIFEST_ENTRY_NAME, parseManifest, type Manifest } from './manifest';
import type { Environment } from '../createServices';
import { TEMPORARY_DIRECTORY } from '../storage/paths';
import { runInTemporaryDirectory } from '../storage/temporaryDirectory';

export interface Backup {
  archivePath: string;
  manifest: Manifest;
}

/** One path, so that at most one picked archive takes up space. */
const PICKED_ARCHIVE_PATH = `${TEMPORARY_DIRECTORY}/restore.zip`;
const MAX_MANIFEST_SIZE_BYTES = 64 * 1024 * 1024;

/** Rejects unless the archive lists every file of the manifest, with its size. */
export async function assertEntriesMatch(
  { archivePath, manifest }: Backup,
  zipArchive: ZipArchive,
): Promise<void> {
  const entries = await zipArchive.listEntries(archivePath);
  const sizesByName = new Map(entries.map(({ name, sizeBytes }) => [name, sizeBytes]));
  const file = manifest.files.find(({ name, sizeBytes }) => sizesByName.get(name) !== sizeBytes);
  if (file) {
    throw new TransferError(
      'corrupt-backup',
      `Entry ${file.name} does not have ${file.sizeBytes} bytes`,
    );
  }
}

async function readManifest(archivePath: string, environment: Environment): Promise<Manifest> {
  const { fileSystem, zipArchive } = environment;
  const entries = await zipArchive.listEntries(archivePath);
  const entry = entries.find(({ name }) => name === MANIFEST_ENTRY_NAME);
  if (!entry || entry.sizeBytes > MAX_MANIFEST_SIZE_BYTES) {
    throw new TransferError(
      'not-a-backup',
      `${MANIFEST_ENTRY_NAME} is missing or exceeds ${MAX_MANIFEST_SIZE_BYTES} bytes`,
    );
  }
  return runInTemporaryDirectory(environment, async directory => {
    await zipArchive.extractEntries(archivePath, [MANIFEST_ENTRY_NAME], directory);
    return parseManifest(await fileSystem.readText(`${directory}/${MANIFEST_ENTRY_NAME}`));
  });
}

/** Copies `file` into the temporary directory and reads its manifest. The library is not changed. */
export async function openBackup(file: ExternalFile, environment: Environment): Promise<Backup> {
  const { fileSystem, zipArchive } = environment;
  const archivePath = PICKED_ARCHIVE_PATH;
  try {
    await fileSystem.deleteEntry(archivePath);
    await assertFreeSpace(fileSystem, file.sizeBytes ?? 0);
    await fileSystem.copyFromUri(file.uri, archivePath);
    const backup = { archivePath, manifest: await readManifest(archivePath, environment) };
    await assertEntriesMatch(backup, zipArchive);
    return backup;
  } catch (error) {
    await fileSystem.deleteEntry(archivePath);
    throw convertToTransferError(error, 'not-a-backup');
  }
}
