import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import { build } from 'esbuild';
import type { Zippable } from 'fflate';

import { PROJECT_DIRECTORY } from '../projectPaths';
import { writeArchive } from './writeArchive';

const PAGES_DIRECTORY = join(PROJECT_DIRECTORY, 'webview');
export const MINIMUM_ENGINES = ['chrome110', 'safari17.2'];

function listPageNames(): string[] {
  return readdirSync(PAGES_DIRECTORY).filter(name =>
    existsSync(join(PAGES_DIRECTORY, name, 'index.html')),
  );
}

/** Bundles each directory of `webview/` that has an `index.html` into `generated/pages.zip`. */
export async function buildPages(): Promise<void> {
  const pageNames = listPageNames();
  // Classic scripts, because a page on file:// cannot load an ES module.
  const { outputFiles } = await build({
    entryPoints: [
      join(PAGES_DIRECTORY, 'engineCheck.ts'),
      ...pageNames.map(name => join(PAGES_DIRECTORY, name, 'main.ts')),
    ],
    outbase: PAGES_DIRECTORY,
    outdir: PAGES_DIRECTORY,
    write: false,
    bundle: true,
    minify: true,
    format: 'iife',
    target: MINIMUM_ENGINES,
    assetNames: 'fonts/[name]',
    loader: { '.text.css': 'text', '.woff2': 'file', '.woff': 'empty', '.wasm': 'binary' },
  });

  const entries: Zippable = {};
  for (const { path, contents } of outputFiles) {
    const level = path.endsWith('.woff2') ? 0 : 6;
    entries[relative(PAGES_DIRECTORY, path).replaceAll('\\', '/')] = [contents, { level }];
  }
  for (const name of pageNames) {
    entries[`${name}/index.html`] = readFileSync(join(PAGES_DIRECTORY, name, 'index.html'));
  }

  writeArchive('pages.zip', entries);
}
