import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncColumns } from '../syncColumns';

/** The finish times of books that were later deleted or restarted. A row names no book. */
export const archivedFinishes = sqliteTable('archived_finishes', {
  /** `finishedAt` as text, so that two devices archive the same finish once. */
  id: text().primaryKey(),
  finishedAt: integer().notNull(),
  ...syncColumns,
});
