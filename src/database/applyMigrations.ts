import type { SqlConnection } from '@platform/sqlConnection';

/** The statements of one migration. Its position in the list, from 1, is its schema version. */
export type Migration = string[];

export class DatabaseVersionError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database user_version is ${storedVersion}, expected at most ${supportedVersion}`);
    this.name = 'DatabaseVersionError';
  }
}

/** Applies all pending migrations in one transaction, so a failure leaves the schema unchanged. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: Migration[],
): Promise<void> {
  const [[userVersion]] = await connection.executeStatement('PRAGMA user_version', []);
  const storedVersion = Number(userVersion);
  if (storedVersion > migrations.length) {
    throw new DatabaseVersionError(storedVersion, migrations.length);
  }
  if (storedVersion === migrations.length) {
    return;
  }

  // With foreign keys on, rebuilding a table would cascade deletes to the tables that reference it.
  await connection.executeStatement('PRAGMA foreign_keys = OFF', []);
  await connection.executeStatement('BEGIN', []);
  try {
    for (const statement of migrations.slice(storedVersion).flat()) {
      await connection.executeStatement(statement, []);
    }
    await connection.executeStatement(`PRAGMA user_version = ${migrations.length}`, []);
    await connection.executeStatement('COMMIT', []);
  } catch (error) {
    await connection.executeStatement('ROLLBACK', []);
    throw error;
  }
}
