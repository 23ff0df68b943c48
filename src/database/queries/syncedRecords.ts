import { and, eq, getTableColumns, getTableName, gte, isNull, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { chunk, findKey, mapValues } from 'lodash-es';

import type { QueryContext } from '../database';
import { createEditStamp } from '../syncColumns';
import { SYNCED_TABLES, type SyncedTable } from '../syncedTables';

export interface SyncedRecord {
  [field: string]: unknown;
  updatedAt: number;
  deviceId: string;
  deletedAt: number | null;
}

/** The records of every synced table, tombstones included, by table name and in key order. */
export type Snapshot = Record<string, SyncedRecord[]>;

/** Keeps a statement below SQLite's limit on parameters. */
const ROWS_PER_INSERT = 200;

export function getKeyField(table: SyncedTable): string {
  const field = findKey(getTableColumns(table), column => column.primary);
  if (!field) {
    throw new Error(`Table ${getTableName(table)} has no single-column primary key`);
  }
  return field;
}

function getKeyColumn(table: SyncedTable): SQLiteColumn {
  return getTableColumns(table)[getKeyField(table)];
}

export function getRecords<Table extends SyncedTable>(
  snapshot: Snapshot,
  table: Table,
): (Table['$inferSelect'] & SyncedRecord)[] {
  return snapshot[getTableName(table)];
}

/** Call it inside a transaction. */
export async function readSnapshot({ orm }: QueryContext): Promise<Snapshot> {
  const snapshot: Snapshot = {};
  for (const table of SYNCED_TABLES) {
    const records = await orm.select().from(table).orderBy(getKeyColumn(table));
    snapshot[getTableName(table)] = records as SyncedRecord[];
  }
  return snapshot;
}

/** Changes with every edit, because an edit adds a row or increases the `updatedAt` of one. */
export async function readFingerprint({ orm }: QueryContext): Promise<string> {
  const summaries: string[] = [];
  for (const table of SYNCED_TABLES) {
    const [{ summary }] = await orm
      .select({ summary: sql<string>`count(*) || ':' || coalesce(sum(${table.updatedAt}), 0)` })
      .from(table);
    summaries.push(summary);
  }
  return summaries.join();
}

/** Stores `records` as they are, without a new edit stamp. */
export async function upsertRecords(
  { orm }: QueryContext,
  table: SyncedTable,
  records: SyncedRecord[],
): Promise<void> {
  const set = mapValues(
    getTableColumns(table),
    column => sql`excluded.${sql.identifier(toSnakeCase(column.name))}`,
  );
  for (const batch of chunk(records, ROWS_PER_INSERT)) {
    await orm
      .insert(table)
      .values(batch)
      .onConflictDoUpdate({ target: getKeyColumn(table), set });
  }
}

/**
 * Marks the live records of `target` as edited now. Each also becomes newer than its version in
 * `current`, which can be in the future if another device's clock is ahead.
 */
export async function restampLiveRecords(
  target: QueryContext,
  current: QueryContext | null,
  table: SyncedTable,
): Promise<void> {
  const keyColumn = getKeyColumn(table);
  const isLive = isNull(table.deletedAt);
  const futureVersions = await current?.orm
    .select({ key: keyColumn, updatedAt: table.updatedAt })
    .from(table)
    .where(gte(table.updatedAt, Date.now()));

  await target.orm
    .update(table)
    .set({ ...createEditStamp(target, table) })
    .where(isLive);
  for (const { key, updatedAt } of futureVersions ?? []) {
    await target.orm
      .update(table)
      .set({ updatedAt: sql`max(${table.updatedAt}, ${updatedAt} + 1)` })
      .where(and(eq(keyColumn, key), isLive));
  }
}
