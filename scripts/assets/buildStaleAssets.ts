import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { GENERATED_DIRECTORY, PROJECT_DIRECTORY } from '../projectPaths';
import { buildPages } from './buildPages';
import { buildPdfEngine } from './buildPdfEngine';
import { buildDictionary } from './dictionary/buildDictionary';

interface GeneratedAsset {
  fileName: string;
  /** Files and directories, relative to the project. */
  inputPaths: string[];
  buildAsset(): Promise<void>;
}

const GENERATED_ASSETS: GeneratedAsset[] = [
  {
    fileName: 'dictionary.zip',
    inputPaths: ['scripts/assets/dictionary', 'src/database/dictionary/schema.ts'],
    buildAsset: buildDictionary,
  },
  {
    fileName: 'pages.zip',
    inputPaths: ['webview', 'src/formats', 'src/platform', 'scripts/assets', 'package-lock.json'],
    buildAsset: buildPages,
  },
  {
    fileName: 'pdfjs.zip',
    inputPaths: ['scripts/assets/buildPdfEngine.ts', 'node_modules/pdfjs-dist/package.json'],
    buildAsset: buildPdfEngine,
  },
];

/** Returns the latest modification time at or under `path`, or 0 if it does not exist. */
function getModificationTimeMs(path: string): number {
  const stats = statSync(path, { throwIfNoEntry: false });
  const childNames = stats?.isDirectory() ? readdirSync(path) : [];
  const childTimesMs = childNames.map(name => getModificationTimeMs(join(path, name)));
  return Math.max(stats?.mtimeMs ?? 0, ...childTimesMs);
}

export async function buildStaleAssets(): Promise<void> {
  for (const { fileName, inputPaths, buildAsset } of GENERATED_ASSETS) {
    const builtAtMs = getModificationTimeMs(join(GENERATED_DIRECTORY, fileName));
    if (inputPaths.some(path => getModificationTimeMs(join(PROJECT_DIRECTORY, path)) > builtAtMs)) {
      await buildAsset();
    }
  }
}
