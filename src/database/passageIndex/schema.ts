import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Migration } from '../applyMigrations';

/** The index is a cache, so it is never migrated: a change here needs a new `CACHE_VERSION`. */
export const PASSAGE_INDEX_SCHEMA: Migration = [
  'create table indexed_books (number integer primary key, book_id text not null unique)',
  `create table passages (id integer primary key, section_index integer not null,
    start_offset integer not null, chapter_title text not null, text text not null)`,
  // The app splits text into terms itself. The ascii tokenizer leaves them as they are.
  `create virtual table passage_terms using fts5(terms, content = '', contentless_delete = 1,
    tokenize = 'ascii')`,
];

export const indexedBooks = sqliteTable('indexed_books', {
  number: integer().primaryKey(),
  bookId: text().notNull(),
});

export const passages = sqliteTable('passages', {
  id: integer().primaryKey(),
  sectionIndex: integer().notNull(),
  startOffset: integer().notNull(),
  chapterTitle: text().notNull(),
  text: text().notNull(),
});

export const passageTerms = sqliteTable('passage_terms', {
  /** The `id` of the passage. */
  rowid: integer().notNull(),
  terms: text().notNull(),
});
