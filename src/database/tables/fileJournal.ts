import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Paths to delete at the next launch: files of an uncommitted import, and of a deleted record. */
export const fileJournal = sqliteTable('file_journal', {
  path: text().primaryKey(),
});
