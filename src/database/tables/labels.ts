import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncColumns } from '../syncColumns';
import { books } from './books';

export type LabelKind = 'collection' | 'tag';

/** Collections and tags. Both are named sets of books, and differ only in where they are shown. */
export const labels = sqliteTable('labels', {
  id: text().primaryKey(),
  kind: text().$type<LabelKind>().notNull(),
  name: text().notNull(),
  /** The folded name, for sorting and searching. */
  nameKey: text().notNull(),
  ...syncColumns,
});

export const bookLabels = sqliteTable(
  'book_labels',
  {
    /** The label's id and the book's id, joined by a colon. */
    id: text().primaryKey(),
    labelId: text()
      .notNull()
      .references(() => labels.id),
    bookId: text()
      .notNull()
      .references(() => books.id),
    ...syncColumns,
  },
  table => [
    index('book_labels_label_id').on(table.labelId, table.deletedAt),
    index('book_labels_book_id').on(table.bookId),
  ],
);
