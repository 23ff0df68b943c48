import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { annotations } from './tables/annotations';
import { archivedFinishes } from './tables/archivedFinishes';
import { assistantMessages } from './tables/assistantMessages';
import { books } from './tables/books';
import { dailyTotals } from './tables/dailyTotals';
import { feeds } from './tables/feeds';
import { flashcards } from './tables/flashcards';
import { bookLabels, labels } from './tables/labels';
import { noteConflicts, noteRevisions } from './tables/noteConflicts';
import { readingSessions } from './tables/readingSessions';
import { readingStates } from './tables/readingStates';
import { readLaterEntries } from './tables/readLaterEntries';
import { smartShelves } from './tables/smartShelves';

/** A table with `syncColumns` and a primary key of one text column. */
export type SyncedTable = SQLiteTable &
  Record<'updatedAt' | 'deviceId' | 'deletedAt', SQLiteColumn>;

/** Every table that sync merges. A table comes after those that its foreign keys reference. */
export const SYNCED_TABLES: SyncedTable[] = [
  books,
  readingStates,
  labels,
  bookLabels,
  readLaterEntries,
  smartShelves,
  annotations,
  noteRevisions,
  noteConflicts,
  flashcards,
  assistantMessages,
  readingSessions,
  dailyTotals,
  archivedFinishes,
  feeds,
];
