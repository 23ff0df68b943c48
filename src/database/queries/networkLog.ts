import { desc, sql } from 'drizzle-orm';

import type { RequestPurpose } from '@api/http/httpClient';

import type { QueryContext } from '../database';
import { networkLog } from '../tables/networkLog';

export type NetworkLogEntry = typeof networkLog.$inferSelect;

export function listNetworkLog({ orm }: QueryContext): Promise<NetworkLogEntry[]> {
  return orm.select().from(networkLog).orderBy(desc(networkLog.lastRequestedAt));
}

export async function logRequest(
  { orm }: QueryContext,
  host: string,
  purpose: RequestPurpose,
): Promise<void> {
  const lastRequestedAt = Date.now();
  await orm
    .insert(networkLog)
    .values({ host, purpose, requestCount: 1, lastRequestedAt })
    .onConflictDoUpdate({
      target: [networkLog.host, networkLog.purpose],
      set: { requestCount: sql`${networkLog.requestCount} + 1`, lastRequestedAt },
    });
}
