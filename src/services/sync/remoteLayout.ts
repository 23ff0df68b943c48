import { z } from 'zod';

import type { RemoteEntry } from '@api/webdav/parseListing';
import type { WebDavClient } from '@api/webdav/webDavClient';
import { parseJson } from '@formats/parseJson';
import { assertSupportedVersion } from '@formats/transferError';

import { SYNC_FORMAT_VERSION } from './snapshotFormat';
import { getBaseName, isCoverPath } from '../storage/libraryPaths';

export const REMOTE_ROOT = 'Deckle/';
export const REMOTE_COVERS_DIRECTORY = `${REMOTE_ROOT}covers/`;
const REMOTE_BOOKS_DIRECTORY = `${REMOTE_ROOT}books/`;
const VERSION_PATH = `${REMOTE_ROOT}version.json`;

const VERSION_SCHEMA = z.object({ remoteVersion: z.int(), storeId: z.string() });
type VersionFile = z.infer<typeof VERSION_SCHEMA>;

/** Returns the server's path for a book file or a cover. */
export function getRemotePath(path: string): string {
  return (isCoverPath(path) ? REMOTE_COVERS_DIRECTORY : REMOTE_BOOKS_DIRECTORY) + getBaseName(path);
}

/** Returns null if the file is missing or truncated. It rejects if the format is newer. */
export async function readVersionFile(client: WebDavClient): Promise<VersionFile | null> {
  const text = (await client.readText(VERSION_PATH)) ?? '';
  const header = parseJson(text, z.object({ formatVersion: z.int() }));
  assertSupportedVersion('formatVersion', header?.formatVersion ?? 0, SYNC_FORMAT_VERSION);
  return parseJson(text, VERSION_SCHEMA);
}

export function writeVersionFile(client: WebDavClient, version: VersionFile): Promise<void> {
  const text = JSON.stringify({ formatVersion: SYNC_FORMAT_VERSION, ...version });
  return client.writeText(VERSION_PATH, text);
}

/** Lists the root directory, and creates any directory that is missing. */
export async function prepareRemoteRoot(client: WebDavClient): Promise<RemoteEntry[]> {
  const entries = await client.listDirectory(REMOTE_ROOT);
  if (!entries) {
    await client.createDirectory(REMOTE_ROOT);
  }
  for (const directory of [REMOTE_BOOKS_DIRECTORY, REMOTE_COVERS_DIRECTORY]) {
    if (!entries?.some(({ name }) => `${REMOTE_ROOT}${name}/` === directory)) {
      await client.createDirectory(directory);
    }
  }
  return entries ?? [];
}
