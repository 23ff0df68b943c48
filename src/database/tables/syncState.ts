import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The result of the last successful sync. It has at most one row. */
export const syncCheckpoint = sqliteTable('sync_checkpoint', {
  /** Identifies the server directory. It changes when that directory is emptied. */
  storeId: text().primaryKey(),
  /** The archive that held the same records as this database when it had `fingerprint`. */
  archiveName: text().notNull(),
  fingerprint: text().notNull(),
  remoteVersion: integer().notNull(),
  lastSyncAt: integer().notNull(),
});

/** The book files and covers that are known to be on the server. */
export const uploadedFiles = sqliteTable('uploaded_files', {
  path: text().primaryKey(),
});

/** The book files and covers that a record names and that are not on this device. */
export const missingFiles = sqliteTable('missing_files', {
  path: text().primaryKey(),
});
