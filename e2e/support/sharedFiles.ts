import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';

/** Waits for the app's first use of the share sheet, and returns the bytes of that file. */
export async function readSharedFile(app: AppDriver) {
  const getSharedFiles = async () => (await app.getDeviceState()).sharedFiles as { path: string }[];
  await expect.poll(getSharedFiles).toHaveLength(1);
  const [{ path }] = await getSharedFiles();
  return readFileSync(join(app.dataDirectory, path));
}
