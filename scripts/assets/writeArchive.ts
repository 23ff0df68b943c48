import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { zipSync, type Zippable } from 'fflate';

import { GENERATED_DIRECTORY } from '../projectPaths';

/** A constant timestamp keeps the archive's content hash the same for the same sources. */
const ENTRY_TIMESTAMP = '2020-01-01T12:00:00';

/** Writes a zip archive to `generated/` atomically. */
export function writeArchive(fileName: string, entries: Zippable): void {
  const archivePath = join(GENERATED_DIRECTORY, fileName);
  const partialPath = `${archivePath}.${process.pid}.partial`;
  mkdirSync(GENERATED_DIRECTORY, { recursive: true });
  writeFileSync(partialPath, zipSync(entries, { mtime: ENTRY_TIMESTAMP }));
  renameSync(partialPath, archivePath);
}
