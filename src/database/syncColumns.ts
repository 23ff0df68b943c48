import { sql, type SQL } from 'drizzle-orm';
import { integer, text, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { QueryContext } from './database';

/** Columns of every record that can be merged between devices. Times are epoch milliseconds. */
export const syncColumns = {
  updatedAt: integer().notNull(),
  deviceId: text().notNull(),
  /** Set on a tombstone, which keeps its id and has its content erased. */
  deletedAt: integer(),
};

/** The `updatedAt` of values that the app chose, so that any edit by the user wins a merge. */
export const DEFAULT_VALUES_UPDATED_AT = 0;

interface EditStamp {
  updatedAt: SQL<number>;
  deviceId: string;
}

/** Returns the columns to set in every update. `updatedAt` increases even if the clock does not. */
export function createEditStamp(
  { deviceId }: QueryContext,
  table: { updatedAt: SQLiteColumn },
): EditStamp {
  return { updatedAt: sql`max(${Date.now()}, ${table.updatedAt} + 1)`, deviceId };
}
