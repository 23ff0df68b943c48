import type { RarListing } from '@platform/rpc/workerPage';
import type { ZipArchive } from '@platform/zipArchive';

import { isSafeEntryName } from '../bookArchive';
import { BookOpenError } from '../bookOpenError';
import type { ParserDependencies } from '../bookParser';
import { assertWithinLimit, MAX_DOCUMENT_SIZE_BYTES } from '../limits';
import { copyStoredRarEntry, unpackRarEntry } from './extractRarEntry';

interface RarArchive extends Omit<ZipArchive, 'createArchive'> {
  loadListing(archivePath: string): Promise<RarListing>;
}

/** Gives one RAR file the zip interface. UnRAR is WebAssembly, so it runs in the worker page. */
export function createRarArchive(dependencies: ParserDependencies): RarArchive {
  const { workerPage } = dependencies;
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
      for (const entry of pendingEntries) {
        assertWithinLimit('document-size-limit', entry.sizeBytes, MAX_DOCUMENT_SIZE_BYTES);
        const extraction = { archivePath, entry, outputPath: `${outputDirectory}/${entry.name}` };
        const isCopied =
          entry.isStored && !isSolid && (await copyStoredRarEntry(extraction, dependencies));
        if (!isCopied) {
          await unpackRarEntry(extraction, dependencies);
        }
        writtenNames.add(entry.name);
      }
    },
  };
}
