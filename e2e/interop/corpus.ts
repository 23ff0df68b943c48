import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

export interface CorpusEntry {
  path: string;
  traits: string[];
  expected: Record<string, any>;
}

export function getCorpusPath(path: string) {
  if (!process.env.CORPUS_DIRECTORY) {
    throw new Error('CORPUS_DIRECTORY is unset, expected a directory with manifest.json');
  }
  return resolve(process.env.CORPUS_DIRECTORY, path);
}

/** Lists the manifest's entries under the given top-level directories. */
export function listCorpusEntries(...directoryNames: string[]): CorpusEntry[] {
  const entries: CorpusEntry[] = JSON.parse(readFileSync(getCorpusPath('manifest.json'), 'utf8'));
  return entries.filter(entry => directoryNames.includes(entry.path.split('/')[0]));
}
