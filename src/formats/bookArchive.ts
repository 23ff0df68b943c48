import { Mutex } from 'async-mutex';
import { sumBy } from 'lodash-es';

import type { ZipEntry } from '@platform/zipArchive';

import { BookOpenError } from './bookOpenError';
import type { BookFile, ParserDependencies } from './bookParser';
import {
  assertWithinLimit,
  getMaxExpandedSizeBytes,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_DOCUMENT_SIZE_BYTES,
} from './limits';

/** A zip archive within the size limits, whose entries are extracted on demand. */
export interface BookArchive {
  entries: ZipEntry[];
  /** Tolerates a different letter case or Unicode normalization, as desktop file systems do. */
  findEntry(path: string): ZipEntry | undefined;
  /** Writes the entries to the resource directory, in one pass over the archive. */
  extractEntries(entryNames: string[]): Promise<void>;
  readEntry(path: string): Promise<Uint8Array>;
}

function getLookupKey(path: string): string {
  return path.normalize('NFC').toLowerCase();
}

/** False for a name that could be written outside the output directory, such as `../name`. */
export function isSafeEntryName(name: string): boolean {
  const segments = name.split(/[/\\]/);
  return segments[0] !== '' && !segments.includes('..');
}

export async function openBookArchive(
  { filePath, resourceDirectory }: BookFile,
  { fileSystem, zipArchive }: ParserDependencies,
): Promise<BookArchive> {
  const allEntries = await zipArchive.listEntries(filePath);
  const expandedSizeBytes = allEntries.reduce((total, entry) => total + entry.sizeBytes, 0);
  const maxExpandedSizeBytes = getMaxExpandedSizeBytes(await fileSystem.getSizeBytes(filePath));
  assertWithinLimit('entry-count-limit', allEntries.length, MAX_ARCHIVE_ENTRY_COUNT);
  assertWithinLimit('expanded-size-limit', expandedSizeBytes, maxExpandedSizeBytes);
  if (allEntries.some(entry => entry.isEncrypted)) {
    throw new BookOpenError('encrypted-archive', 'Archive has encrypted entries');
  }

  const entries = allEntries.filter(entry => isSafeEntryName(entry.name));
  const entriesByName = new Map(entries.map(entry => [entry.name, entry]));
  const entriesByLookupKey = new Map(entries.map(entry => [getLookupKey(entry.name), entry]));
  const extractedNames = new Set<string>();
  const extractionMutex = new Mutex();

  function findEntry(path: string): ZipEntry | undefined {
    return entriesByName.get(path) ?? entriesByLookupKey.get(getLookupKey(path));
  }

  function extractEntries(entryNames: string[]): Promise<void> {
    return extractionMutex.runExclusive(async () => {
      const pendingNames = entryNames.filter(name => !extractedNames.has(name));
      if (pendingNames.length > 0) {
        const sizeBytes = sumBy(pendingNames, name => findEntry(name)?.sizeBytes ?? 0);
        assertWithinLimit('insufficient-storage', sizeBytes, await fileSystem.getFreeSpaceBytes());
        await zipArchive.extractEntries(filePath, pendingNames, resourceDirectory);
        pendingNames.forEach(name => extractedNames.add(name));
      }
    });
  }

  async function readEntry(path: string): Promise<Uint8Array> {
    const entry = findEntry(path);
    if (!entry) {
      throw new BookOpenError('corrupt-file', `Archive has no entry "${path}"`);
    }
    assertWithinLimit('document-size-limit', entry.sizeBytes, MAX_DOCUMENT_SIZE_BYTES);
    await extractEntries([entry.name]);
    return fileSystem.readBytes(`${resourceDirectory}/${entry.name}`);
  }

  return { entries, findEntry, extractEntries, readEntry };
}
