import {
  getKeyField,
  getRecords,
  type Snapshot,
  type SyncedRecord,
} from '@database/queries/syncedRecords';
import type { SyncedTable } from '@database/syncedTables';

export interface SnapshotPair {
  local: Snapshot;
  remote: Snapshot;
}

export interface RecordDifference<Row> {
  winner: Row;
  /** Undefined if the record is new to this device. */
  loser: Row | undefined;
  winningSide: keyof SnapshotPair;
}

/** A total order, so that every device picks the same winner. */
function isNewer(first: SyncedRecord, second: SyncedRecord): boolean {
  if (first.updatedAt !== second.updatedAt) {
    return first.updatedAt > second.updatedAt;
  }
  if (first.deviceId !== second.deviceId) {
    return first.deviceId > second.deviceId;
  }
  return JSON.stringify(first) > JSON.stringify(second);
}

/** Lists the remote records of `table` that differ from their local version. The last write wins. */
export function compareRecords<Table extends SyncedTable>(
  snapshots: SnapshotPair,
  table: Table,
): RecordDifference<Table['$inferSelect'] & SyncedRecord>[] {
  const keyField = getKeyField(table);
  const localByKey = new Map(getRecords(snapshots.local, table).map(row => [row[keyField], row]));
  const differences: RecordDifference<Table['$inferSelect'] & SyncedRecord>[] = [];

  for (const remote of getRecords(snapshots.remote, table)) {
    const local = localByKey.get(remote[keyField]);
    if (!local || isNewer(remote, local)) {
      differences.push({ winner: remote, loser: local, winningSide: 'remote' });
    } else if (isNewer(local, remote)) {
      differences.push({ winner: local, loser: remote, winningSide: 'local' });
    }
  }
  return differences;
}
