import type { BookFormat } from '@formats/bookFormat';

/** Increase this when conversion output changes. Caches of other versions are deleted at launch. */
export const CACHE_VERSION = 'v2';

export const DATABASE_DIRECTORY = 'database';
export const DATABASE_PATH = `${DATABASE_DIRECTORY}/deckle.db`;

/** A cache, which backup and sync leave out. */
export const PASSAGE_INDEX_DIRECTORY = 'passage-index';
export const PASSAGE_INDEX_PATH = `${PASSAGE_INDEX_DIRECTORY}/${CACHE_VERSION}/passages.db`;

/** Emptied at every launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

/** The only directory that WebViews may read. */
export const CONTENT_DIRECTORY = 'content';
export const ASSETS_DIRECTORY = `${CONTENT_DIRECTORY}/assets`;
export const BOOKS_DIRECTORY = `${CONTENT_DIRECTORY}/books`;
export const COVERS_DIRECTORY = `${CONTENT_DIRECTORY}/covers`;
export const CACHE_ROOT_DIRECTORY = `${CONTENT_DIRECTORY}/cache`;
export const CACHE_DIRECTORY = `${CACHE_ROOT_DIRECTORY}/${CACHE_VERSION}`;

export const DAMAGED_DATABASES_DIRECTORY = 'damaged-databases';

export const LANGUAGE_PACKS_DIRECTORY = 'language-packs';
export const MODELS_DIRECTORY = 'models';

/** A verified backup that replaces the library at the next launch. */
export const PENDING_RESTORE_DIRECTORY = 'pending-restore';

/** Every top-level directory that the services write. A wipe deletes these. */
export const USER_DATA_DIRECTORIES = [
  CONTENT_DIRECTORY,
  DAMAGED_DATABASES_DIRECTORY,
  DATABASE_DIRECTORY,
  LANGUAGE_PACKS_DIRECTORY,
  MODELS_DIRECTORY,
  PASSAGE_INDEX_DIRECTORY,
  PENDING_RESTORE_DIRECTORY,
  TEMPORARY_DIRECTORY,
];

export function getBookFilePath(sha256: string, format: BookFormat): string {
  return `${BOOKS_DIRECTORY}/${sha256}.${format}`;
}

export function getCoverPath(sha256: string): string {
  return `${COVERS_DIRECTORY}/${sha256}.jpg`;
}

export function getBookCacheDirectory(sha256: string): string {
  return `${CACHE_DIRECTORY}/${sha256}`;
}

/** Holds the extracted files and their list. It can be deleted without losing converted text. */
export function getExtractionDirectory(sha256: string): string {
  return `${getBookCacheDirectory(sha256)}/extracted`;
}
