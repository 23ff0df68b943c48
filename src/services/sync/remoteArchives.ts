import type { RemoteEntry } from '@api/webdav/parseListing';
import type { WebDavClient } from '@api/webdav/webDavClient';
import type { Snapshot } from '@database/queries/syncedRecords';
import { TransferError } from '@formats/transferError';
import type { PlatformAdapters } from '@platform/adapters';

import { REMOTE_ROOT } from './remoteLayout';
import { parseSnapshot, serializeSnapshot } from './snapshotFormat';
import { runInTemporaryDirectory } from '../storage/temporaryDirectory';

export type ArchiveDependencies = Pick<PlatformAdapters, 'crypto' | 'fileSystem' | 'zipArchive'>;

type ArchiveDownload =
  | { status: 'valid'; snapshot: Snapshot }
  /** Another device has replaced it since the listing. */
  | { status: 'missing' }
  /** Its content does not match its name: an upload that is in progress or was aborted. */
  | { status: 'partial'; sizeBytes: number };

export const ARCHIVE_NAME_PATTERN = /^archive-[\da-f]{64}\.zip$/;
const RECORDS_ENTRY_NAME = 'records.json';
const MAX_RECORDS_SIZE_BYTES = 256 * 1024 * 1024;

async function computeArchiveName(
  path: string,
  dependencies: ArchiveDependencies,
): Promise<string> {
  return `archive-${await dependencies.fileSystem.hashFile(path)}.zip`;
}

async function extractSnapshot(
  archivePath: string,
  outputDirectory: string,
  { fileSystem, zipArchive }: ArchiveDependencies,
): Promise<Snapshot> {
  const entries = await zipArchive.listEntries(archivePath);
  const entry = entries.find(({ name }) => name === RECORDS_ENTRY_NAME);
  if (!entry || entry.sizeBytes > MAX_RECORDS_SIZE_BYTES) {
    throw new TransferError(
      'corrupt-sync-archive',
      `${RECORDS_ENTRY_NAME} is missing or exceeds ${MAX_RECORDS_SIZE_BYTES} bytes`,
    );
  }
  await zipArchive.extractEntries(archivePath, [RECORDS_ENTRY_NAME], outputDirectory);
  return parseSnapshot(await fileSystem.readText(`${outputDirectory}/${RECORDS_ENTRY_NAME}`));
}

export function downloadArchive(
  client: WebDavClient,
  entry: RemoteEntry,
  dependencies: ArchiveDependencies,
): Promise<ArchiveDownload> {
  return runInTemporaryDirectory(dependencies, async directory => {
    const path = `${directory}/download.zip`;
    if (!(await client.downloadFile(REMOTE_ROOT + entry.name, path))) {
      return { status: 'missing' };
    }
    if ((await computeArchiveName(path, dependencies)) === entry.name) {
      return { status: 'valid', snapshot: await extractSnapshot(path, directory, dependencies) };
    }
    const sizeBytes = await dependencies.fileSystem.getSizeBytes(path);
    if (sizeBytes < (entry.sizeBytes ?? 0)) {
      throw new TransferError(
        'incomplete-transfer',
        `Received ${sizeBytes} bytes, expected ${entry.sizeBytes}`,
      );
    }
    return { status: 'partial', sizeBytes };
  });
}

/** Returns the archive's name, once the server has sent the same bytes back. */
export function uploadArchive(
  client: WebDavClient,
  snapshot: Snapshot,
  dependencies: ArchiveDependencies,
): Promise<string> {
  const { crypto, fileSystem, zipArchive } = dependencies;
  return runInTemporaryDirectory(dependencies, async directory => {
    const recordsPath = `${directory}/${RECORDS_ENTRY_NAME}`;
    const uploadPath = `${directory}/upload.zip`;
    const downloadPath = `${directory}/download.zip`;
    await fileSystem.writeFile(recordsPath, serializeSnapshot(snapshot, crypto.createUuid()));
    await zipArchive.createArchive(uploadPath, [recordsPath], { isCompressed: true });

    const name = await computeArchiveName(uploadPath, dependencies);
    await client.uploadFile(REMOTE_ROOT + name, uploadPath);
    const isStored = await client.downloadFile(REMOTE_ROOT + name, downloadPath);
    if (!isStored || (await computeArchiveName(downloadPath, dependencies)) !== name) {
      throw new TransferError('incomplete-transfer', `The server's copy of ${name} differs`);
    }
    return name;
  });
}
