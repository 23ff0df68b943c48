import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The full address can contain a key, so it is in secure storage with the login. */
export const catalogSources = sqliteTable('catalog_sources', {
  id: text().primaryKey(),
  name: text().notNull(),
  kind: text().$type<'opds' | 'calibreweb'>().notNull(),
  origin: text().notNull(),
  createdAt: integer().notNull(),
});

export const catalogDownloads = sqliteTable('catalog_downloads', {
  /** A hash, because an entry's id can contain the catalog's key. */
  entryKey: text().primaryKey(),
  bookId: text().notNull(),
});
