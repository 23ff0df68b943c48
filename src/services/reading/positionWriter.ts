import { Mutex } from 'async-mutex';

import type { Database } from '@database/database';
import { insertRecentPosition } from '@database/queries/recentPositions';
import type { RecentPositionReason } from '@database/tables/recentPositions';
import { createStoredLocator, type Locator } from '@formats/locator';
import type { Publication } from '@formats/publication';

import type { DataChanges } from '../dataChanges';
import { savePosition } from './savePosition';
import { isPageTop, storeLocator } from '../publication/locators';

/** Writes the positions of one book in the order of the calls. */
export interface PositionWriter {
  writePosition(locator: Locator, progress: number): Promise<void>;
  writeRecentPosition(locator: Locator, reason: RecentPositionReason): Promise<void>;
  /** Lets the library refetch. `writePosition` does not, so that a page turn renders no shelf. */
  publishChanges(): Promise<void>;
}

export interface PositionWriterDependencies {
  database: Database;
  dataChanges: DataChanges;
}

export function createPositionWriter(
  bookId: string,
  publication: Publication,
  { database, dataChanges }: PositionWriterDependencies,
): PositionWriter {
  const mutex = new Mutex();
  return {
    writePosition: (locator, progress) =>
      mutex.runExclusive(async () => {
        const storedLocator = isPageTop(publication, locator)
          ? createStoredLocator(locator, '')
          : await storeLocator(publication, locator);
        await savePosition(database, bookId, storedLocator, progress);
      }),

    writeRecentPosition: (locator, reason) =>
      mutex.runExclusive(async () => {
        await insertRecentPosition(database, {
          bookId,
          locator: await storeLocator(publication, locator),
          reason,
          createdAt: Date.now(),
        });
        dataChanges.notifyChange('recentPositions');
      }),

    publishChanges: () => mutex.runExclusive(() => dataChanges.notifyChange('books')),
  };
}
