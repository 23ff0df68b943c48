import { z } from 'zod';

import type { HttpClient } from '@api/http/httpClient';
import { HttpError } from '@api/http/httpError';
import { createWebDavClient, type WebDavAccount } from '@api/webdav/webDavClient';
import { getMessage } from '@strings/messages';

export const SYNC_ACCOUNT_SCHEMA = z.object({
  url: z
    .string()
    .trim()
    .refine(
      url => /^https?:\/\/\S/i.test(url) && URL.canParse(url),
      getMessage('sync.account.invalidUrl'),
    ),
  username: z.string().trim(),
  password: z.string(),
});

/** Rejects unless the address is a WebDAV directory that accepts the account. It writes nothing. */
export async function testConnection(
  account: WebDavAccount,
  { httpClient }: { httpClient: HttpClient },
): Promise<void> {
  if (!(await createWebDavClient(account, httpClient).findEntry(''))) {
    throw new HttpError('not-found', 'PROPFIND status is 404, expected 207');
  }
}
