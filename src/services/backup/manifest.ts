import { z } from 'zod';

import migrations from '@database/migrations/bundle.json';
import { parseJson } from '@formats/parseJson';
import { assertSupportedVersion, TransferError } from '@formats/transferError';

import { findLibraryPath } from '../storage/libraryPaths';

export const BACKUP_FORMAT_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const DATABASE_ENTRY_NAME = 'deckle.db';
export const PREFERENCES_ENTRY_NAME = 'preferences.json';

const REQUIRED_NAMES = [DATABASE_ENTRY_NAME, PREFERENCES_ENTRY_NAME];

const HEADER_SCHEMA = z.object({
  application: z.literal('deckle'),
  formatVersion: z.int(),
  schemaVersion: z.int(),
});

const FILE_SCHEMA = z.object({
  name: z.string().refine(name => REQUIRED_NAMES.includes(name) || findLibraryPath(name) !== null),
  sizeBytes: z.int().nonnegative(),
  sha256: z.string(),
});

const MANIFEST_SCHEMA = HEADER_SCHEMA.extend({
  createdAt: z.int(),
  bookCount: z.int(),
  annotationCount: z.int(),
  flashcardCount: z.int(),
  /** The books whose records are in the archive and whose files are not. */
  missingBookTitles: z.array(z.string()),
  files: z
    .array(FILE_SCHEMA)
    .refine(files => REQUIRED_NAMES.every(name => files.some(file => file.name === name))),
});

export type Manifest = z.infer<typeof MANIFEST_SCHEMA>;

export function parseManifest(json: string): Manifest {
  const header = parseJson(json, HEADER_SCHEMA);
  if (!header) {
    throw new TransferError('not-a-backup', 'Manifest does not match HEADER_SCHEMA');
  }
  assertSupportedVersion('formatVersion', header.formatVersion, BACKUP_FORMAT_VERSION);
  assertSupportedVersion('schemaVersion', header.schemaVersion, migrations.length);

  const manifest = parseJson(json, MANIFEST_SCHEMA);
  if (!manifest) {
    throw new TransferError('corrupt-backup', 'Manifest does not match MANIFEST_SCHEMA');
  }
  return manifest;
}
