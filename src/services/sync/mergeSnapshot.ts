import { difference, isEqual } from 'lodash-es';

import type { QueryContext } from '@database/database';
import { addJournalPaths, removeJournalPaths } from '@database/queries/fileJournal';
import {
  getRecords,
  readSnapshot,
  upsertRecords,
  type Snapshot,
} from '@database/queries/syncedRecords';
import { addMissingPaths, listLibraryPaths } from '@database/queries/syncState';
import { SYNCED_TABLES } from '@database/syncedTables';
import { books } from '@database/tables/books';
import { readingStates } from '@database/tables/readingStates';
import type { StoredLocator } from '@formats/locator';
import type { Crypto } from '@platform/crypto';
import type { FileSystem } from '@platform/fileSystem';

import { compareRecords, type SnapshotPair } from './compareRecords';
import { recordNoteConflicts } from './noteConflicts';
import { reconcileBookDeletions } from './reconcileBookDeletions';
import type { DeleteBookDependencies } from '../library/deleteBook';
import { deleteJournaledFiles } from '../storage/fileJournal';
import { getBookCacheDirectory } from '../storage/paths';

/** A change by another device that an open reader must react to. */
export type RemoteBookChange =
  | { type: 'position'; bookId: string; locator: StoredLocator; progress: number }
  | { type: 'deletion'; bookId: string };

export interface MergeDependencies extends DeleteBookDependencies {
  crypto: Crypto;
  reportBookChange(change: RemoteBookChange): void;
}

async function mergeRecords(
  transaction: QueryContext,
  snapshots: SnapshotPair,
  crypto: Crypto,
): Promise<void> {
  for (const table of SYNCED_TABLES) {
    const newerRecords = compareRecords(snapshots, table)
      .filter(({ winningSide }) => winningSide === 'remote')
      .map(({ winner }) => winner);
    await upsertRecords(transaction, table, newerRecords);
  }
  await recordNoteConflicts(transaction, snapshots, crypto);
  await reconcileBookDeletions(transaction, snapshots);
}

async function registerNewPaths(
  transaction: QueryContext,
  paths: string[],
  fileSystem: FileSystem,
): Promise<void> {
  const presence = await Promise.all(paths.map(path => fileSystem.hasEntry(path)));
  await addMissingPaths(
    transaction,
    paths.filter((_path, index) => !presence[index]),
  );
  await removeJournalPaths(transaction, paths);
}

function listPositionChanges(snapshots: SnapshotPair): RemoteBookChange[] {
  return compareRecords(snapshots, readingStates).flatMap(({ winner, loser, winningSide }) => {
    const { bookId, locator, progress } = winner;
    const hasMoved = winningSide === 'remote' && !isEqual(locator, loser?.locator);
    return hasMoved && locator ? [{ type: 'position' as const, bookId, locator, progress }] : [];
  });
}

/** Merges `remote` in one transaction, and then deletes the files that no record names any more. */
export async function mergeSnapshot(
  remote: Snapshot,
  dependencies: MergeDependencies,
): Promise<void> {
  const { crypto, database, dataChanges, fileSystem, reportBookChange } = dependencies;

  const result = await database.runTransaction(async transaction => {
    const snapshots = { local: await readSnapshot(transaction), remote };
    const oldPaths = await listLibraryPaths(transaction);
    await mergeRecords(transaction, snapshots, crypto);
    const newPaths = await listLibraryPaths(transaction);

    const removedPaths = new Set(difference(oldPaths, newPaths));
    const deletedBooks = getRecords(snapshots.local, books).filter(book =>
      removedPaths.has(book.filePath),
    );
    const obsoletePaths = [
      ...removedPaths,
      ...deletedBooks.map(book => getBookCacheDirectory(book.sha256)),
    ];
    await addJournalPaths(transaction, obsoletePaths);
    await registerNewPaths(transaction, difference(newPaths, oldPaths), fileSystem);
    return { deletedBooks, obsoletePaths, positionChanges: listPositionChanges(snapshots) };
  });

  dataChanges.notifyChange('books');
  result.positionChanges.forEach(reportBookChange);
  for (const book of result.deletedBooks) {
    reportBookChange({ type: 'deletion', bookId: book.id });
    await dependencies.publications.closePublication(book);
    await dependencies.passageIndex.removeBook(book.id);
  }
  await deleteJournaledFiles(result.obsoletePaths, dependencies);
}
