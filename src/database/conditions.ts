import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/** Like `inArray`, but with one parameter, so that `ids` can have any length. */
export function isInIdList(column: SQLiteColumn, ids: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(ids)}))`;
}

/** Unlike `like`, it gives no character of `text` a special meaning. */
export function containsText(column: SQLiteColumn, text: string): SQL {
  return sql`instr(${column}, ${text}) > 0`;
}
