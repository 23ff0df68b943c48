import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncColumns } from '../syncColumns';
import { books } from './books';

export const readLaterEntries = sqliteTable(
  'read_later_entries',
  {
    bookId: text()
      .primaryKey()
      .references(() => books.id),
    /** Increases along the queue. It can have gaps, and duplicates after a merge. */
    position: integer().notNull(),
    ...syncColumns,
  },
  table => [index('read_later_entries_position').on(table.position)],
);
