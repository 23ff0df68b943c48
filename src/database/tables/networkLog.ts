import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RequestPurpose } from '@api/http/httpClient';

/** The hosts that the app has contacted, and why. It holds no path, and stays on this device. */
export const networkLog = sqliteTable(
  'network_log',
  {
    host: text().notNull(),
    purpose: text().$type<RequestPurpose>().notNull(),
    requestCount: integer().notNull(),
    lastRequestedAt: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.host, table.purpose] })],
);
