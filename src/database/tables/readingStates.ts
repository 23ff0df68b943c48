import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { StoredLocator } from '@formats/locator';

import { syncColumns } from '../syncColumns';
import { books } from './books';

export const BOOK_STATUSES = ['unread', 'reading', 'finished', 'abandoned'] as const;
export type BookStatus = (typeof BOOK_STATUSES)[number];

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
  table => [
    index('reading_states_last_read_at').on(table.lastReadAt),
    index('reading_states_listing').on(
      table.bookId,
      table.status,
      table.lastReadAt,
      table.progress,
    ),
  ],
);
