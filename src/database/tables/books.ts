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
    // Derived from the title, the author and the series, because SQLite folds only ASCII.
    titleKey: text().notNull().default(''),
    titleSortKey: text().notNull().default(''),
    authorKey: text().notNull().default(''),
    seriesKey: text().notNull().default(''),
    ...syncColumns,
  },
  table => [
    // Covers every filter and sort, so that a listing does not read the rows with their descriptions.
    index('books_listing').on(
      table.deletedAt,
      table.id,
      table.addedAt,
      table.format,
      table.titleKey,
      table.titleSortKey,
      table.authorKey,
      table.seriesKey,
      table.seriesIndex,
    ),
  ],
);
