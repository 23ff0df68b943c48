import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { StoredLocator } from '@formats/locator';

import { syncColumns } from '../syncColumns';

/** A card outlives its annotation and its book, so neither id is a foreign key. */
export const flashcards = sqliteTable(
  'flashcards',
  {
    id: text().primaryKey(),
    front: text().notNull(),
    back: text().notNull(),
    /** The sentence in which `front` occurs, shown below it. */
    context: text(),
    sourceAnnotationId: text(),
    bookId: text(),
    locator: text({ mode: 'json' }).$type<StoredLocator>(),
    chapterTitle: text(),
    ease: real().notNull(),
    intervalDays: integer().notNull(),
    /** A local date, `YYYY-MM-DD`. */
    dueAt: text().notNull(),
    reps: integer().notNull(),
    createdAt: integer().notNull(),
    ...syncColumns,
  },
  table => [index('flashcards_due_at').on(table.deletedAt, table.dueAt)],
);
