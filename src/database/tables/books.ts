import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { BookFormat } from '@formats/bookFormat';

import { syncColumns } from '../syncColumns';

export const books = sqliteTable(
  'books',
  {
    id: text().primaryKey(),
    sha256: text().notNull(),
    title: text().notNull(),
    author: text().notNull(),
    format: text().$type<BookFormat>().notNull(),
    filePath: text().notNull(),
    coverPath: text(),
    isbn: text(),
    language: text(),
    series: text(),
    seriesIndex: real(),
    description: text(),
    sizeBytes: integer().notNull(),
    addedAt: integer().notNull(),
    ...syncColumns,
  },
  table => [index('books_added_at').on(table.addedAt)],
);
