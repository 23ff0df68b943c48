import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { StoredLocator } from '@formats/locator';

import { books } from './books';

export type RecentPositionReason = 'jump' | 'autoScroll' | 'listening';

/** Positions that the user may want to return to. They stay on this device. */
export const recentPositions = sqliteTable(
  'recent_positions',
  {
    id: integer().primaryKey(),
    bookId: text()
      .notNull()
      .references(() => books.id),
    locator: text({ mode: 'json' }).$type<StoredLocator>().notNull(),
    reason: text().$type<RecentPositionReason>().notNull(),
    createdAt: integer().notNull(),
  },
  table => [index('recent_positions_book_id').on(table.bookId)],
);
