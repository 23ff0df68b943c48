import type { PlatformAdapters } from '@platform/adapters';

import { TEMPORARY_DIRECTORY } from './paths';

/** Runs `callback` with the path of a new directory, and deletes the directory afterwards. */
export async function runInTemporaryDirectory<Result>(
  { crypto, fileSystem }: Pick<PlatformAdapters, 'crypto' | 'fileSystem'>,
  callback: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = `${TEMPORARY_DIRECTORY}/${crypto.createUuid()}`;
  try {
    return await callback(directory);
  } finally {
    await fileSystem.deleteEntry(directory);
  }
}
