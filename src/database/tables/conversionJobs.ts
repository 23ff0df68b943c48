import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { BookOpenErrorCode } from '@formats/bookOpenError';

export type ConversionJobState = 'queued' | 'running' | 'done' | 'failed';

/** The latest conversion of each PDF to EPUB. The rows stay on this device. */
export const conversionJobs = sqliteTable('conversion_jobs', {
  id: integer().primaryKey(),
  bookId: text().notNull().unique(),
  state: text().$type<ConversionJobState>().notNull(),
  error: text().$type<BookOpenErrorCode>(),
});
