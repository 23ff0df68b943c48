import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '@platform/sqlConnection';

import { applyMigrations, type Migration } from './applyMigrations';

/** The first parameter of every query function: the database, or one of its transactions. */
export interface QueryContext {
  orm: SqliteRemoteDatabase;
  /** Identifies this installation in the `deviceId` column of the records that it edits. */
  deviceId: string;
}

export interface Database extends QueryContext {
  /** Inside `callback`, use only `transaction`: a query on the database itself would deadlock. */
  runTransaction<Result>(callback: (transaction: QueryContext) => Promise<Result>): Promise<Result>;
  closeDatabase(): Promise<void>;
}

function createOrm(executeStatement: SqlConnection['executeStatement']): SqliteRemoteDatabase {
  return drizzle(
    async (sql, parameters, method) => {
      const rows = await executeStatement(sql, parameters);
      return { rows: method === 'get' ? rows[0] : rows };
    },
    // drizzle ignores the casing option unless the configuration is the third argument.
    undefined,
    { casing: 'snake_case' },
  );
}

/** Migrates `connection` to the current schema. On failure the connection is closed. */
export async function openDatabase(
  connection: SqlConnection,
  migrations: Migration[],
  deviceId: string,
): Promise<Database> {
  try {
    await applyMigrations(connection, migrations);
    await connection.executeStatement('PRAGMA journal_mode = WAL', []);
    await connection.executeStatement('PRAGMA foreign_keys = ON', []);
  } catch (error) {
    await connection.closeConnection();
    throw error;
  }

  // Without the mutex, a statement of another caller would join an open transaction.
  const mutex = new Mutex();
  const transactionOrm = createOrm(connection.executeStatement);

  return {
    deviceId,
    orm: createOrm((sql, parameters) =>
      mutex.runExclusive(() => connection.executeStatement(sql, parameters)),
    ),
    runTransaction: callback =>
      mutex.runExclusive(() =>
        transactionOrm.transaction(() => callback({ orm: transactionOrm, deviceId })),
      ),
    closeDatabase: () => mutex.runExclusive(() => connection.closeConnection()),
  };
}
