import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { StoredLocator } from '@formats/locator';

import { syncColumns } from '../syncColumns';
import { books } from './books';

/** A `note` is a highlight that has a note. */
export const ANNOTATION_TYPES = ['highlight', 'note', 'bookmark'] as const;
export type AnnotationType = (typeof ANNOTATION_TYPES)[number];

export const HIGHLIGHT_COLORS = ['yellow', 'green', 'blue', 'pink'] as const;
export type HighlightColor = (typeof HIGHLIGHT_COLORS)[number];

export const annotations = sqliteTable(
  'annotations',
  {
    id: text().primaryKey(),
    bookId: text()
      .notNull()
      .references(() => books.id),
    type: text().$type<AnnotationType>().notNull(),
    locatorStart: text({ mode: 'json' }).$type<StoredLocator>().notNull(),
    /** Exclusive. Null for a bookmark. */
    locatorEnd: text({ mode: 'json' }).$type<StoredLocator>(),
    /** `locatorStart` as one number that increases in reading order. */
    sortKey: integer().notNull(),
    /** The highlighted text, or the first words of a bookmarked page. */
    text: text().notNull(),
    note: text(),
    /** Null for a bookmark. */
    color: text().$type<HighlightColor>(),
    /** The chapter, or the page of a page-based book, so that a list need not open the book. */
    chapterTitle: text().notNull(),
    progress: real().notNull(),
    /** `text` and `note` after `foldText`, because SQLite ignores case only in ASCII. */
    searchText: text().notNull(),
    createdAt: integer().notNull(),
    ...syncColumns,
  },
  table => [index('annotations_book_order').on(table.bookId, table.deletedAt, table.sortKey)],
);
