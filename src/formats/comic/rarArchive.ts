import { fromBase64 } from '@exodus/bytes/base64.js';

import {
  RAR_CHUNK_SIZE_BYTES,
  type RarListing,
  type WorkerPageFunctions,
} from '@platform/rpc/workerPage';
import type { ZipArchive } from '@platform/zipArchive';

import { isSafeEntryName } from '../bookArchive';
import { BookOpenError } from '../bookOpenError';
import type { ParserDependencies } from '../bookParser';
import { assertWithinLimit, MAX_DOCUMENT_SIZE_BYTES } from '../limits';

interface RarArchive extends Omit<ZipArchive, 'createArchive'> {
  loadListing(archivePath: string): Promise<RarListing>;
}

async function readOutput(page: WorkerPageFunctions, sizeBytes: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(sizeBytes);
  for (let offset = 0; offset < sizeBytes; offset += RAR_CHUNK_SIZE_BYTES) {
    bytes.set(fromBase64(await page.readRarOutputChunk(offset)), offset);
  }
  return bytes;
}

/** Gives one RAR file the zip interface. UnRAR is WebAssembly, so it runs in the worker page. */
export function createRarArchive({ fileSystem, workerPage }: ParserDependencies): RarArchive {
  let listing: RarListing | undefined;
  const writtenNames = new Set<string>();

  async function loadListing(archivePath: string): Promise<RarListing> {
    listing ??= await workerPage.runJob(archivePath, page => page.listRarEntries(archivePath));
    if (listing.hasEncryptedHeaders) {
      throw new BookOpenError('encrypted-archive', 'RAR archive has encrypted headers');
    }
    return listing;
  }

  return {
    loadListing,
    listEntries: async archivePath => (await loadListing(archivePath)).entries,

    async extractEntries(archivePath, entryNames, outputDirectory) {
      const { entries, isSolid } = await loadListing(archivePath);
      const requestedEntries = entries.filter(({ name }) => entryNames.includes(name));
      const lastHeaderIndex = requestedEntries.at(-1)?.headerIndex ?? -1;
      // A solid archive is unpacked from its start, so the entries on the way are kept too.
      const pendingEntries = (isSolid ? entries : requestedEntries).filter(
        ({ name, headerIndex }) =>
          headerIndex <= lastHeaderIndex && isSafeEntryName(name) && !writtenNames.has(name),
      );
      for (const { name, headerIndex, sizeBytes } of pendingEntries) {
        assertWithinLimit('document-size-limit', sizeBytes, MAX_DOCUMENT_SIZE_BYTES);
        const bytes = await workerPage.runJob(archivePath, async page =>
          readOutput(page, await page.unpackRarEntry(archivePath, headerIndex)),
        );
        await fileSystem.writeFile(`${outputDirectory}/${name}`, bytes);
        writtenNames.add(name);
      }
    },
  };
}
