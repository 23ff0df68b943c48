import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { transform } from 'esbuild';
import { strToU8, type Zippable } from 'fflate';

import { PROJECT_DIRECTORY } from '../projectPaths';
import { MINIMUM_ENGINES } from './buildPages';
import { writeArchive } from './writeArchive';

const PACKAGE_DIRECTORY = join(PROJECT_DIRECTORY, 'node_modules/pdfjs-dist');
const DATA_DIRECTORY_NAMES = ['cmaps', 'standard_fonts', 'wasm'];

/** pdf.js is published as ES modules, which a page on file:// cannot load. */
async function convertToClassicScript(fileName: string, globalName?: string): Promise<string> {
  const source = readFileSync(join(PACKAGE_DIRECTORY, 'legacy/build', fileName), 'utf8');
  const options = { format: 'iife', globalName, minify: true, target: MINIMUM_ENGINES } as const;
  return (await transform(source, options)).code;
}

/** Packs pdf.js, its character maps, fonts and image decoders into `generated/pdfjs.zip`. */
export async function buildPdfEngine(): Promise<void> {
  const library = await convertToClassicScript('pdf.mjs', 'pdfjsLib');
  const worker = await convertToClassicScript('pdf.worker.mjs');
  const entries: Zippable = {
    'engine.js': strToU8(`${library}\nvar pdfjsWorkerSource = ${JSON.stringify(worker)};`),
  };
  for (const directoryName of DATA_DIRECTORY_NAMES) {
    const directory = join(PACKAGE_DIRECTORY, directoryName);
    for (const fileName of readdirSync(directory)) {
      entries[fileName] = readFileSync(join(directory, fileName));
    }
  }
  writeArchive('pdfjs.zip', entries);
}
