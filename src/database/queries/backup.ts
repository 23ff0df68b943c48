import { count, isNull, sql } from 'drizzle-orm';

import type { QueryContext } from '../database';
import type { SyncedTable } from '../syncedTables';
import { fileJournal } from '../tables/fileJournal';
import { networkLog } from '../tables/networkLog';
import { missingFiles, syncCheckpoint, uploadedFiles } from '../tables/syncState';

/** Their rows describe one installation, and would be false or harmful on another. */
const DEVICE_TABLES = [fileJournal, missingFiles, networkLog, syncCheckpoint, uploadedFiles];

/** Writes a consistent copy to the database's own path followed by `suffix`, which must not exist. */
export async function copyDatabaseFile({ orm }: QueryContext, suffix: string): Promise<void> {
  const [[, , absolutePath]] = await orm.values<[number, string, string]>(
    sql`PRAGMA database_list`,
  );
  await orm.run(sql`VACUUM INTO ${absolutePath + suffix}`);
}

export async function clearDeviceTables({ orm }: QueryContext): Promise<void> {
  await orm.run(sql`PRAGMA secure_delete = ON`);
  for (const table of DEVICE_TABLES) {
    await orm.delete(table);
  }
}

export async function copyNetworkLog(source: QueryContext, target: QueryContext): Promise<void> {
  for (const row of await source.orm.select().from(networkLog)) {
    await target.orm.insert(networkLog).values(row);
  }
}

export async function isDatabaseIntact({ orm }: QueryContext): Promise<boolean> {
  const [[result]] = await orm.values<[string]>(sql`PRAGMA integrity_check`);
  return result === 'ok';
}

export async function countLiveRecords({ orm }: QueryContext, table: SyncedTable): Promise<number> {
  const [{ rowCount }] = await orm
    .select({ rowCount: count() })
    .from(table)
    .where(isNull(table.deletedAt));
  return rowCount;
}
