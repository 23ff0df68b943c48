import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { Services } from '@services/createServices';

import { describeLocalFile } from '../headless/headlessEnvironment';

/** Imports every book under `directory`. Other files are refused by the importer. */
export async function importDirectory(directory: string, { importer }: Services): Promise<void> {
  const files = readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => describeLocalFile(join(entry.parentPath, entry.name)));
  await importer.importFiles(files);
}
