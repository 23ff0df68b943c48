export type SqlValue = string | number | null | Uint8Array;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  closeConnection(): Promise<void>;
}

export interface SqlDriver {
  /** Opens or creates the database at a `FileSystem` path. */
  openConnection(path: string): Promise<SqlConnection>;
}
