import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { BundledAssets } from '@platform/bundledAssets';

import { GENERATED_DIRECTORY } from '../../../scripts/projectPaths';

export const nodeBundledAssets: BundledAssets = {
  async loadAsset(name) {
    const path = join(GENERATED_DIRECTORY, `${name}.zip`);
    const contentHash = createHash('md5')
      .update(await readFile(path))
      .digest('hex');
    return { uri: pathToFileURL(path).href, contentHash };
  },
};
