import { uniq } from 'lodash-es';

import type { FileSystem } from '@platform/fileSystem';

import { readCacheFile, writeCacheFile } from './cacheFile';
import { CACHE_DIRECTORY, getExtractionDirectory } from './paths';

const MAX_TOTAL_SIZE_BYTES = 512 * 1024 * 1024;
const MAX_BOOK_COUNT = 12;

/** The hashes of the books that may have extracted files, the most recently opened first. */
const USAGE_ORDER_PATH = `${CACHE_DIRECTORY}/usage-order.json`;

async function readUsageOrder(fileSystem: FileSystem): Promise<string[]> {
  return (await readCacheFile<string[]>(fileSystem, USAGE_ORDER_PATH)) ?? [];
}

export async function recordExtractionUse(fileSystem: FileSystem, sha256: string): Promise<void> {
  const hashes = uniq([sha256, ...(await readUsageOrder(fileSystem))]);
  await writeCacheFile(fileSystem, USAGE_ORDER_PATH, hashes);
}

/** Evicts the least recently opened books' files. The most recent book's are always kept. */
export async function trimExtractionCache(fileSystem: FileSystem): Promise<void> {
  const retainedHashes: string[] = [];
  let totalSizeBytes = 0;
  for (const sha256 of await readUsageOrder(fileSystem)) {
    const directory = getExtractionDirectory(sha256);
    if (!(await fileSystem.hasEntry(directory))) {
      continue;
    }
    totalSizeBytes += await fileSystem.getSizeBytes(directory);
    const isWithinLimits =
      totalSizeBytes <= MAX_TOTAL_SIZE_BYTES && retainedHashes.length < MAX_BOOK_COUNT;
    if (isWithinLimits || retainedHashes.length === 0) {
      retainedHashes.push(sha256);
    } else {
      await fileSystem.deleteEntry(directory);
    }
  }
  await writeCacheFile(fileSystem, USAGE_ORDER_PATH, retainedHashes);
}
