import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { StoredLocator } from '@formats/locator';

import { syncColumns } from '../syncColumns';
import { books } from './books';

export type BookStatus = 'unread' | 'reading' | 'finished' | 'abandoned';

/** Separate from `books`, so that a metadata edit cannot overwrite a newer position in a merge. */
export const readingStates = sqliteTable(
  'reading_states',
  {
    bookId: text()
      .primaryKey()
      .references(() => books.id),
    locator: text({ mode: 'json' }).$type<StoredLocator>(),
    progress: real().notNull(),
    status: text().$type<BookStatus>().notNull(),
    finishedAt: integer(),
    lastReadAt: integer(),
    ...syncColumns,
  },
  table => [index('reading_states_last_read_at').on(table.lastReadAt)],
);
