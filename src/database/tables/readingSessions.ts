import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncColumns } from '../syncColumns';
import { books } from './books';

export const readingSessions = sqliteTable(
  'reading_sessions',
  {
    id: text().primaryKey(),
    bookId: text()
      .notNull()
      .references(() => books.id),
    startedAt: integer().notNull(),
    endedAt: integer().notNull(),
    pagesRead: integer().notNull(),
    wordsRead: integer().notNull(),
    ...syncColumns,
  },
  table => [
    index('reading_sessions_book_id').on(table.bookId),
    index('reading_sessions_started_at').on(table.startedAt),
  ],
);
