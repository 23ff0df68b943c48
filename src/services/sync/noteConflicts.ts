import { compact, difference, mapValues } from 'lodash-es';

import type { Database, QueryContext } from '@database/database';
import {
  insertNoteConflict,
  listNoteConflicts,
  listNoteRevisionIds,
  listNoteTexts,
  tombstoneNoteConflict,
} from '@database/queries/noteConflicts';
import { getRecords, upsertRecords } from '@database/queries/syncedRecords';
import { DEFAULT_VALUES_UPDATED_AT } from '@database/syncColumns';
import { annotations } from '@database/tables/annotations';
import { noteRevisions } from '@database/tables/noteConflicts';
import type { Crypto } from '@platform/crypto';

import { compareRecords, type SnapshotPair } from './compareRecords';
import { saveNote } from '../annotations/editAnnotation';
import type { DataChanges } from '../dataChanges';
import { hashText } from '../storage/hashText';

const REVISION_ID_LENGTH = 24;

function getRevisionId({ id, note }: { id: string; note: string | null }, crypto: Crypto): string {
  return hashText(`${id}:${note}`, crypto).slice(0, REVISION_ID_LENGTH);
}

/** Call it in the transaction that reads a snapshot for upload. */
export async function recordNoteRevisions(
  transaction: QueryContext,
  crypto: Crypto,
): Promise<void> {
  const currentIds = (await listNoteTexts(transaction)).map(row => getRevisionId(row, crypto));
  const newIds = difference(currentIds, await listNoteRevisionIds(transaction));
  const stamp = { updatedAt: DEFAULT_VALUES_UPDATED_AT, deviceId: transaction.deviceId };
  await upsertRecords(
    transaction,
    noteRevisions,
    newIds.map(id => ({ id, ...stamp, deletedAt: null })),
  );
}

/**
 * Keeps each losing note text that the winning side had never seen. A text that it had seen was
 * replaced or deleted on purpose. No clock takes part in this decision.
 */
export async function recordNoteConflicts(
  transaction: QueryContext,
  snapshots: SnapshotPair,
  crypto: Crypto,
): Promise<void> {
  const revisionIdsBySide = mapValues(
    snapshots,
    snapshot => new Set(getRecords(snapshot, noteRevisions).map(revision => revision.id)),
  );
  for (const { winner, loser, winningSide } of compareRecords(snapshots, annotations)) {
    if (!loser?.note || loser.note === winner.note) {
      continue;
    }
    const id = getRevisionId(loser, crypto);
    if (!revisionIdsBySide[winningSide].has(id)) {
      await insertNoteConflict(transaction, {
        id,
        annotationId: loser.id,
        highlightedText: loser.text,
        note: loser.note,
        updatedAt: loser.updatedAt,
        deviceId: loser.deviceId,
      });
    }
  }
}

/** `append` adds the losing text to the end of the current note. */
export async function resolveNoteConflict(
  { conflictId, resolution }: { conflictId: string; resolution: 'append' | 'discard' },
  { database, dataChanges }: { database: Database; dataChanges: DataChanges },
): Promise<void> {
  await database.runTransaction(async transaction => {
    const item = (await listNoteConflicts(transaction)).find(
      ({ conflict }) => conflict.id === conflictId,
    );
    if (resolution === 'append' && item?.annotation) {
      const notes = compact([item.annotation.note, item.conflict.note]);
      await saveNote(transaction, item.annotation, notes.join('\n\n'));
    }
    await tombstoneNoteConflict(transaction, conflictId);
  });
  dataChanges.notifyChange('annotations');
}
