import { difference, intersection, isEqual } from 'lodash-es';

import { HttpError } from '@api/http/httpError';
import type { WebDavClient } from '@api/webdav/webDavClient';
import type { Book } from '@database/queries/books';
import {
  addMissingPaths,
  addUploadedPath,
  listLibraryPaths,
  listMissingPaths,
  listUploadedPaths,
  removeMissingPaths,
  removeUploadedPath,
} from '@database/queries/syncState';
import { TransferError } from '@formats/transferError';
import type { Crypto } from '@platform/crypto';

import { getRemotePath, REMOTE_COVERS_DIRECTORY } from './remoteLayout';
import type { DeleteBookDependencies } from '../library/deleteBook';
import { getBaseName, isCoverPath } from '../storage/libraryPaths';
import { getBookCacheDirectory } from '../storage/paths';
import { runInTemporaryDirectory } from '../storage/temporaryDirectory';
import type { TaskContext } from '../tasks/taskQueue';

type FileDependencies = DeleteBookDependencies & { crypto: Crypto };

const JPEG_END_MARKER = [0xff, 0xd9];

/** A book's name is its hash. A cover's name is not, so a cover is checked only for truncation. */
async function isCopyIntact(
  copyPath: string,
  path: string,
  dependencies: FileDependencies,
): Promise<boolean> {
  if (isCoverPath(path)) {
    const bytes = await dependencies.fileSystem.readBytes(copyPath);
    return isEqual([...bytes.slice(-JPEG_END_MARKER.length)], JPEG_END_MARKER);
  }
  return getBaseName(path).startsWith(await dependencies.fileSystem.hashFile(copyPath));
}

/** Stores the server's copy at `path`. Returns false if the server has no intact copy. */
export function downloadLibraryFile(
  client: WebDavClient,
  path: string,
  dependencies: FileDependencies,
  onProgress?: (receivedBytes: number) => void,
): Promise<boolean> {
  const { database, fileSystem } = dependencies;
  return runInTemporaryDirectory(dependencies, async directory => {
    const copyPath = `${directory}/download`;
    const isFound = await client.downloadFile(getRemotePath(path), copyPath, onProgress);
    if (!isFound || !(await isCopyIntact(copyPath, path, dependencies))) {
      return false;
    }
    await fileSystem.moveEntry(copyPath, path);
    await removeMissingPaths(database, [path]);
    await addUploadedPath(database, path);
    return true;
  });
}

export async function downloadCovers(
  client: WebDavClient,
  dependencies: FileDependencies,
): Promise<void> {
  const { database, dataChanges } = dependencies;
  const missingCoverPaths = (await listMissingPaths(database)).filter(isCoverPath);
  const paths = intersection(missingCoverPaths, await listLibraryPaths(database));
  if (paths.length === 0) {
    return;
  }
  const entries = await client.listDirectory(REMOTE_COVERS_DIRECTORY);
  const remoteNames = new Set(entries?.map(({ name }) => name));
  try {
    for (const path of paths.filter(candidate => remoteNames.has(getBaseName(candidate)))) {
      await downloadLibraryFile(client, path, dependencies);
    }
  } finally {
    dataChanges.notifyChange('books');
  }
}

export async function listPendingUploads({ database }: FileDependencies): Promise<string[]> {
  return difference(
    await listLibraryPaths(database),
    await listUploadedPaths(database),
    await listMissingPaths(database),
  );
}

async function uploadLibraryFile(
  client: WebDavClient,
  path: string,
  { database, fileSystem }: FileDependencies,
): Promise<void> {
  if (!(await fileSystem.hasEntry(path))) {
    return addMissingPaths(database, [path]);
  }
  const remotePath = getRemotePath(path);
  const sizeBytes = await fileSystem.getSizeBytes(path);
  const isStored = async (): Promise<boolean> =>
    (await client.findEntry(remotePath))?.sizeBytes === sizeBytes;

  if (!(await isStored())) {
    await client.uploadFile(remotePath, path);
    if (!(await isStored())) {
      throw new TransferError(
        'incomplete-transfer',
        `${remotePath} does not have ${sizeBytes} bytes`,
      );
    }
  }
  await addUploadedPath(database, path);
}

/** A file that is too large for the server does not stop the others. Its error is thrown last. */
export async function uploadLibraryFiles(
  client: WebDavClient,
  reportProgress: TaskContext['reportProgress'],
  dependencies: FileDependencies,
): Promise<void> {
  const paths = await listPendingUploads(dependencies);
  let sizeError: HttpError | null = null;
  for (const [completedCount, path] of paths.entries()) {
    reportProgress({ completedCount, totalCount: paths.length });
    try {
      await uploadLibraryFile(client, path, dependencies);
    } catch (error) {
      if (!(error instanceof HttpError && error.code === 'upload-size-limit')) {
        throw error;
      }
      sizeError = error;
    }
  }
  if (sizeError) {
    throw sizeError;
  }
}

/** Deletes the local file only after reading the server's whole copy back and checking its hash. */
export async function deleteLocalCopy(
  client: WebDavClient,
  book: Book,
  dependencies: FileDependencies,
): Promise<void> {
  const { database, dataChanges, fileSystem, publications } = dependencies;
  const isVerified = await runInTemporaryDirectory(dependencies, async directory => {
    const copyPath = `${directory}/download`;
    const isFound = await client.downloadFile(getRemotePath(book.filePath), copyPath);
    return isFound && isCopyIntact(copyPath, book.filePath, dependencies);
  });
  if (!isVerified) {
    // The next sync uploads the file again.
    await removeUploadedPath(database, book.filePath);
    await client.deleteFile(getRemotePath(book.filePath));
    throw new TransferError('not-uploaded', `The server has no intact copy of ${book.filePath}`);
  }
  await publications.closePublication(book);
  await addMissingPaths(database, [book.filePath]);
  await fileSystem.deleteEntry(getBookCacheDirectory(book.sha256));
  await fileSystem.deleteEntry(book.filePath);
  dataChanges.notifyChange('books');
}
