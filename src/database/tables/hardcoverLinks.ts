import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { books } from './books';

/** A book is queued while its reading state differs from what was last sent. */
export const hardcoverLinks = sqliteTable('hardcover_links', {
  bookId: text()
    .primaryKey()
    .references(() => books.id),
  hardcoverId: integer().notNull(),
  editionId: integer(),
  title: text().notNull(),
  pageCount: integer(),
  sentStatusId: integer(),
  sentPageNumber: integer(),
  /** Hardcover's reason for refusing the last update. */
  refusal: text(),
});
