import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { BookFormat } from '@formats/bookFormat';

import { syncColumns } from '../syncColumns';
import type { BookStatus } from './readingStates';

/** The value of a progress rule is a whole percentage. */
export type ShelfRule =
  | { field: 'author'; op: 'contains' | 'is' | 'excludes'; value: string }
  | { field: 'format'; op: 'is' | 'isNot'; value: BookFormat }
  | { field: 'progress'; op: 'atLeast' | 'atMost'; value: number }
  | { field: 'status'; op: 'is' | 'isNot'; value: BookStatus };

export const smartShelves = sqliteTable('smart_shelves', {
  id: text().primaryKey(),
  name: text().notNull(),
  rule: text({ mode: 'json' }).$type<ShelfRule>().notNull(),
  createdAt: integer().notNull(),
  ...syncColumns,
});
