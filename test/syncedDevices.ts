import type { WebDavAccount } from '@api/webdav/webDavClient';

import { createTestEpub } from './books';
import { addBook, startServices } from './services';
import { addNote, startSyncServer, syncInOrder } from './sync';

export const DAY_MS = 24 * 60 * 60 * 1000;

export async function startSyncedDevice(account: WebDavAccount) {
  const services = await startServices();
  await services.sync.setAccount(account);
  return services;
}

/** Two devices that have synced one book, imported on the first, with a note named "shared". */
export async function startSyncedPair() {
  const server = await startSyncServer();
  const first = await startSyncedDevice(server.account);
  const second = await startSyncedDevice(server.account);
  const file = createTestEpub();
  const book = await addBook(first, file);
  await addNote(first, book.id, 'shared');
  await syncInOrder(first, second);
  server.requests.length = 0;
  return { server, first, second, book, file };
}

export async function runWithClockOffset<Result>(offsetMs: number, action: () => Promise<Result>) {
  const getSystemTime = Date.now;
  Date.now = () => getSystemTime() + offsetMs;
  try {
    return await action();
  } finally {
    Date.now = getSystemTime;
  }
}
