import CRC32 from 'crc-32';

import { MAX_CHUNK_SIZE_BYTES, type RarEntry } from '@platform/rpc/workerPage';

import type { ParserDependencies } from '../bookParser';

const COPY_SIZE_BYTES = 1024 * 1024;

interface RarExtraction {
  archivePath: string;
  entry: RarEntry;
  outputPath: string;
}

/** Passes the packed data to UnRAR in the worker page, and its result back. */
export function unpackRarEntry(
  { archivePath, entry, outputPath }: RarExtraction,
  { fileSystem, workerPage }: ParserDependencies,
): Promise<void> {
  return workerPage.runJob(archivePath, async page => {
    const sizeBytes = await page.unpackRarEntry(archivePath, entry.headerIndex);
    await fileSystem.writeFile(outputPath, '');
    for (let offset = 0; offset < sizeBytes; offset += MAX_CHUNK_SIZE_BYTES) {
      await fileSystem.appendBase64(outputPath, await page.readRarOutputChunk(offset));
    }
  });
}

/**
 * Copies an uncompressed entry without the bridge. Returns false if its data cannot be located, or
 * if the copy's CRC-32 differs, as it does for a damaged entry and for one with a BLAKE2 checksum.
 */
export async function copyStoredRarEntry(
  { archivePath, entry, outputPath }: RarExtraction,
  { fileSystem, workerPage }: ParserDependencies,
): Promise<boolean> {
  const dataOffset = await workerPage.runJob(archivePath, page =>
    page.locateRarEntry(archivePath, entry.headerIndex),
  );
  if (dataOffset === null) {
    return false;
  }
  let crc32 = 0;
  await fileSystem.writeFile(outputPath, '');
  for (let offset = 0; offset < entry.sizeBytes; offset += COPY_SIZE_BYTES) {
    const length = Math.min(COPY_SIZE_BYTES, entry.sizeBytes - offset);
    const chunk = await fileSystem.readRange(archivePath, dataOffset + offset, length);
    crc32 = CRC32.buf(chunk, crc32);
    await fileSystem.appendBytes(outputPath, chunk);
  }
  return crc32 >>> 0 === entry.crc32;
}
