import { keyBy } from 'lodash-es';

import type { QueryContext } from '@database/database';
import { hasLiveAnnotation } from '@database/queries/annotations';
import { tombstoneReadingState } from '@database/queries/readingStates';
import { upsertRecords, type SyncedRecord } from '@database/queries/syncedRecords';
import type { SyncedTable } from '@database/syncedTables';
import { books } from '@database/tables/books';
import { readingStates } from '@database/tables/readingStates';

import { compareRecords, type RecordDifference, type SnapshotPair } from './compareRecords';
import { tombstoneBookDependents } from '../library/deleteBook';

/** If a tombstone has beaten a live record, stores that record again as the tombstone's successor. */
async function undoDeletion(
  transaction: QueryContext,
  table: SyncedTable,
  { winner, loser }: RecordDifference<SyncedRecord>,
): Promise<void> {
  if (winner.deletedAt !== null && loser?.deletedAt === null) {
    const stamp = { updatedAt: winner.updatedAt + 1, deviceId: transaction.deviceId };
    await upsertRecords(transaction, table, [{ ...loser, ...stamp }]);
  }
}

/**
 * Runs after the records are merged, for each book that only one side has deleted. The book stays
 * if it was edited or imported after the deletion, or has an annotation that the deletion did not
 * cover. Its reading state and its other dependent rows follow that decision.
 */
export async function reconcileBookDeletions(
  transaction: QueryContext,
  snapshots: SnapshotPair,
): Promise<void> {
  const stateDifferences = keyBy(
    compareRecords(snapshots, readingStates),
    ({ winner }) => winner.bookId,
  );

  for (const bookDifference of compareRecords(snapshots, books)) {
    const versions = [bookDifference.winner, bookDifference.loser];
    const book = versions.find(version => version?.deletedAt === null);
    const tombstone = versions.find(version => version?.deletedAt);
    if (!book || !tombstone?.deletedAt) {
      continue;
    }
    const stateDifference = stateDifferences[book.id];
    // With a clock that is ahead, the deleted import's own addedAt can be later than deletedAt.
    const isReimported = book.addedAt > Math.max(tombstone.deletedAt, tombstone.addedAt);

    if (
      book === bookDifference.winner ||
      isReimported ||
      (await hasLiveAnnotation(transaction, book.id))
    ) {
      await undoDeletion(transaction, books, bookDifference);
      await undoDeletion(transaction, readingStates, stateDifference);
    } else {
      await tombstoneBookDependents(transaction, book);
      if (stateDifference.winner.deletedAt === null) {
        await tombstoneReadingState(transaction, book.id);
      }
    }
  }
}
