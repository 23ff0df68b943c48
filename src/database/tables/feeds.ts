import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { syncColumns } from '../syncColumns';

/** `id` is the hash of `url`, so that one feed added on two devices is one record. */
export const feeds = sqliteTable('feeds', {
  id: text().primaryKey(),
  url: text().notNull(),
  title: text().notNull(),
  ...syncColumns,
});

/** The last successful request of this device. */
export const feedFetches = sqliteTable('feed_fetches', {
  feedId: text().primaryKey(),
  fetchedAt: integer().notNull(),
  etag: text(),
  lastModified: text(),
});

export const feedItems = sqliteTable(
  'feed_items',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    feedId: text().notNull(),
    guid: text().notNull(),
    title: text().notNull(),
    author: text().notNull(),
    link: text(),
    publishedAt: integer().notNull(),
    isRead: integer({ mode: 'boolean' }).notNull().default(false),
    savedBookId: text(),
    language: text(),
    summary: text().notNull(),
    baseUrl: text().notNull(),
    content: text().notNull(),
  },
  table => [
    uniqueIndex('feed_items_guid').on(table.feedId, table.guid),
    index('feed_items_published_at').on(table.publishedAt),
  ],
);
