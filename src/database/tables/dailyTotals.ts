import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncColumns } from '../syncColumns';

/** One device's reading on one date. It names no book, so it survives the deletion of books. */
export const dailyTotals = sqliteTable(
  'daily_totals',
  {
    /** `<date>:<deviceId>`. Only that device edits the row, so a merge never loses time. */
    id: text().primaryKey(),
    /** The local date at the time of reading, `YYYY-MM-DD`. */
    date: text().notNull(),
    goalMinutes: integer().notNull(),
    /** Counts toward the goal. It includes listening. */
    activeMs: integer().notNull(),
    /** The time in which `wordsRead` were read. It excludes listening and books without text. */
    textReadingMs: integer().notNull(),
    pagesRead: integer().notNull(),
    wordsRead: integer().notNull(),
    ...syncColumns,
  },
  table => [index('daily_totals_date').on(table.date, table.activeMs, table.goalMinutes)],
);
