import { throttle } from 'lodash-es';

import { DiscoverError } from '@api/discoverError';
import type { Acquisition, CatalogEntry } from '@api/opds/catalogPage';
import { findEntryBookId, upsertCatalogDownload } from '@database/queries/catalogs';
import { decodeText } from '@formats/decodeText';

import type { Services } from '../createServices';
import { getImportedBookId } from '../import/importFile';
import { createBookKeys } from '../library/bookKeys';
import { hashText } from '../storage/hashText';
import { TEMPORARY_DIRECTORY } from '../storage/paths';
import { runInTemporaryDirectory } from '../storage/temporaryDirectory';
import type { Task } from '../tasks/taskQueue';

export interface SourceEntry {
  sourceId: string;
  entry: CatalogEntry;
}

const PROGRESS_INTERVAL_MS = 200;
const HEADER_SIZE_BYTES = 1024;
const HTML_ROOT_PATTERN = /^\s*(<!--[^]*?-->\s*)?<(!doctype html|html)\b/i;

/** Identifies an entry in the database and in the task queue. */
export function getEntryKey({ sourceId, entry }: SourceEntry, { crypto }: Services): string {
  return hashText(`${sourceId} ${entry.id}`, crypto);
}

export function findOwnedBookId(
  sourceEntry: SourceEntry,
  services: Services,
): Promise<string | null> {
  const keys = createBookKeys({ ...sourceEntry.entry, series: null });
  return findEntryBookId(services.database, getEntryKey(sourceEntry, services), keys);
}

/** Returns a URI for an image view, which could not send the catalog's credentials itself. */
export async function loadCoverUri(
  sourceId: string,
  coverUrl: string,
  services: Services,
): Promise<string> {
  if (coverUrl.startsWith('data:')) {
    return coverUrl;
  }
  const path = `${TEMPORARY_DIRECTORY}/catalog-covers/${hashText(coverUrl, services.crypto)}`;
  const client = await services.catalogs.getClient(sourceId);
  await client.downloadCover(coverUrl, path);
  return services.fileSystem.getUri(path);
}

export function downloadEntry(
  { acquisition, ...sourceEntry }: SourceEntry & { acquisition: Acquisition },
  services: Services,
): Promise<Task> {
  const { catalogs, database, dataChanges, fileSystem, importer, taskQueue } = services;
  const { sourceId, entry } = sourceEntry;
  const key = getEntryKey(sourceEntry, services);

  return taskQueue.enqueueTask({
    kind: 'catalogDownload',
    key,
    subject: entry.title,
    runTask: ({ signal, reportProgress }) =>
      runInTemporaryDirectory(services, async directory => {
        const path = `${directory}/download`;
        const reportBytes = throttle(
          (completedCount: number, sizeBytes: number) =>
            reportProgress({
              completedCount,
              totalCount: sizeBytes || (acquisition.sizeBytes ?? 0),
            }),
          PROGRESS_INTERVAL_MS,
          { trailing: false },
        );
        const client = await catalogs.getClient(sourceId);
        await client.downloadBook(acquisition.url, path, signal, reportBytes);

        const header = await fileSystem.readRange(path, 0, HEADER_SIZE_BYTES);
        if (HTML_ROOT_PATTERN.test(decodeText(header, 'utf-8'))) {
          throw new DiscoverError('html-response', `Body is HTML, expected ${acquisition.format}`);
        }
        const file = { uri: fileSystem.getUri(path), name: `${entry.title}.${acquisition.format}` };
        const bookId = getImportedBookId(await importer.importSingleFile(file, signal));
        await upsertCatalogDownload(database, key, bookId);
        dataChanges.notifyChange('books');
        return { bookId };
      }),
  });
}
