import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { join, relative } from 'node:path';

import { build } from 'esbuild';
import { zipSync, type Zippable } from 'fflate';

import { GENERATED_DIRECTORY, PROJECT_DIRECTORY } from '../projectPaths';

const PAGES_DIRECTORY = join(PROJECT_DIRECTORY, 'webview');
const MINIMUM_ENGINES = ['chrome110', 'safari17.2'];
/** A constant timestamp keeps the archive's content hash the same for the same sources. */
const ENTRY_TIMESTAMP = '2020-01-01T12:00:00';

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

  const archivePath = join(GENERATED_DIRECTORY, 'pages.zip');
  const partialPath = `${archivePath}.${process.pid}.partial`;
  mkdirSync(GENERATED_DIRECTORY, { recursive: true });
  writeFileSync(partialPath, zipSync(entries, { mtime: ENTRY_TIMESTAMP }));
  renameSync(partialPath, archivePath);
}
