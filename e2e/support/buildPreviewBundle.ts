import { writeFile } from 'node:fs/promises';

import { expect, request } from '@playwright/test';

import { createParentDirectory } from '@dev/adapters/node/fileSystem';
import { PREVIEW_ORIGIN } from '@dev/addresses';
import { PRODUCTION_BUNDLE_PATH } from '@dev/server/directories';

const BUNDLE_URL = `${PREVIEW_ORIGIN}/dev/index.bundle?platform=web&dev=false&minify=true&hot=false&transform.reactCompiler=true`;
const BUILD_TIMEOUT_MS = 900_000;

/** Saves the production bundle once, because Metro takes a second to serve even an unchanged one. */
export default async function buildPreviewBundle() {
  const client = await request.newContext();
  const response = await client.get(BUNDLE_URL, { timeout: BUILD_TIMEOUT_MS });
  await expect(response).toBeOK();
  await writeFile(await createParentDirectory(PRODUCTION_BUNDLE_PATH), await response.body());
  await client.dispose();
}
