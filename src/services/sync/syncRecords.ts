import { isEqual } from 'lodash-es';

import type { RemoteEntry } from '@api/webdav/parseListing';
import type { WebDavClient } from '@api/webdav/webDavClient';
import { readFingerprint, readSnapshot, type Snapshot } from '@database/queries/syncedRecords';
import { findCheckpoint, saveCheckpoint, type SyncCheckpoint } from '@database/queries/syncState';
import { TransferError } from '@formats/transferError';

import { mergeSnapshot, type MergeDependencies } from './mergeSnapshot';
import { recordNoteRevisions } from './noteConflicts';
import {
  ARCHIVE_NAME_PATTERN,
  downloadArchive,
  uploadArchive,
  type ArchiveDependencies,
} from './remoteArchives';
import { prepareRemoteRoot, readVersionFile, REMOTE_ROOT, writeVersionFile } from './remoteLayout';

export type RecordSyncDependencies = ArchiveDependencies & MergeDependencies;

interface PullResult {
  /** The server's archives whose records are all merged into the database. */
  mergedNames: string[];
  abandonedNames: string[];
  /** The content of the last archive that was downloaded. */
  lastSnapshot: Snapshot | null;
  /** False if an archive was replaced between the listing and its download. */
  isComplete: boolean;
}

type PushResult = Pick<SyncCheckpoint, 'archiveName' | 'fingerprint'>;

const MAX_LISTING_COUNT = 4;
const PARTIAL_UPLOAD_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

/** The sizes must agree, so that a faulty download cannot cause a valid archive's deletion. */
function isAbandoned({ modifiedAt, sizeBytes }: RemoteEntry, receivedBytes: number): boolean {
  const isOld = modifiedAt !== null && Date.now() - modifiedAt > PARTIAL_UPLOAD_RETENTION_MS;
  return isOld && receivedBytes === sizeBytes;
}

async function mergeListedArchives(
  client: WebDavClient,
  checkpoint: SyncCheckpoint | null,
  dependencies: RecordSyncDependencies,
): Promise<PullResult> {
  const entries = await prepareRemoteRoot(client);
  const result: PullResult = {
    mergedNames: [],
    abandonedNames: [],
    lastSnapshot: null,
    isComplete: true,
  };

  for (const entry of entries.filter(({ name }) => ARCHIVE_NAME_PATTERN.test(name))) {
    if (entry.name === checkpoint?.archiveName) {
      result.mergedNames.push(entry.name);
      continue;
    }
    const download = await downloadArchive(client, entry, dependencies);
    if (download.status === 'valid') {
      await mergeSnapshot(download.snapshot, dependencies);
      result.mergedNames.push(entry.name);
      result.lastSnapshot = download.snapshot;
    } else if (download.status === 'missing') {
      result.isComplete = false;
    } else if (isAbandoned(entry, download.sizeBytes)) {
      result.abandonedNames.push(entry.name);
    }
  }
  return result;
}

async function pullRecords(
  client: WebDavClient,
  checkpoint: SyncCheckpoint | null,
  dependencies: RecordSyncDependencies,
): Promise<PullResult> {
  for (let listingCount = 0; listingCount < MAX_LISTING_COUNT; listingCount++) {
    const result = await mergeListedArchives(client, checkpoint, dependencies);
    if (result.isComplete) {
      return result;
    }
  }
  throw new TransferError(
    'incomplete-transfer',
    `A listed archive was missing ${MAX_LISTING_COUNT} times`,
  );
}

/** Uploads the database's records, unless the server's only archive already equals them. */
async function pushRecords(
  client: WebDavClient,
  checkpoint: SyncCheckpoint | null,
  { mergedNames, lastSnapshot }: PullResult,
  dependencies: RecordSyncDependencies,
): Promise<PushResult> {
  const { crypto, database } = dependencies;
  const isServerUnchanged = checkpoint && isEqual(mergedNames, [checkpoint.archiveName]);
  if (isServerUnchanged && checkpoint.fingerprint === (await readFingerprint(database))) {
    return checkpoint;
  }

  const { snapshot, fingerprint } = await database.runTransaction(async transaction => {
    await recordNoteRevisions(transaction, crypto);
    return {
      snapshot: await readSnapshot(transaction),
      fingerprint: await readFingerprint(transaction),
    };
  });
  if (mergedNames.length === 1 && isEqual(snapshot, lastSnapshot)) {
    return { archiveName: mergedNames[0], fingerprint };
  }
  return { archiveName: await uploadArchive(client, snapshot, dependencies), fingerprint };
}

/** An archive is never overwritten, and is deleted only after a verified successor contains it. */
export async function syncRecords(
  client: WebDavClient,
  dependencies: RecordSyncDependencies,
): Promise<SyncCheckpoint> {
  const { crypto, database } = dependencies;
  const oldCheckpoint = await findCheckpoint(database);
  const oldVersion = await readVersionFile(client);

  const pull = await pullRecords(client, oldCheckpoint, dependencies);
  const { archiveName, fingerprint } = await pushRecords(client, oldCheckpoint, pull, dependencies);
  const hasUploaded = !pull.mergedNames.includes(archiveName);
  const replacedNames = hasUploaded ? pull.mergedNames : [];
  for (const name of [...replacedNames, ...pull.abandonedNames]) {
    await client.deleteFile(REMOTE_ROOT + name);
  }

  const version = {
    remoteVersion: (oldVersion?.remoteVersion ?? 0) + (hasUploaded ? 1 : 0),
    storeId: oldVersion?.storeId ?? crypto.createUuid(),
  };
  if (!isEqual(version, oldVersion)) {
    await writeVersionFile(client, version);
  }
  const checkpoint = { ...version, archiveName, fingerprint, lastSyncAt: Date.now() };
  await database.runTransaction(transaction => saveCheckpoint(transaction, checkpoint));
  return checkpoint;
}
