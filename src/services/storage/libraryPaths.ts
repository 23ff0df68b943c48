import type { Book } from '@database/queries/books';
import { BOOK_FORMATS } from '@formats/bookFormat';

import { BOOKS_DIRECTORY, COVERS_DIRECTORY, getBookFilePath } from './paths';

const BOOK_NAME_PATTERN = new RegExp(`^[\\da-f]{64}\\.(${BOOK_FORMATS.join('|')})$`);
const COVER_NAME_PATTERN = /^[\da-f]{64}\.jpg$/;

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns the path of the book file or the cover with `fileName`, and null for any other name. */
export function findLibraryPath(fileName: string): string | null {
  if (COVER_NAME_PATTERN.test(fileName)) {
    return `${COVERS_DIRECTORY}/${fileName}`;
  }
  return BOOK_NAME_PATTERN.test(fileName) ? `${BOOKS_DIRECTORY}/${fileName}` : null;
}

export function isCoverPath(path: string): boolean {
  return path.startsWith(COVERS_DIRECTORY) && path === findLibraryPath(getBaseName(path));
}

/** A record from a server or a backup must pass this, because the app writes and deletes its paths. */
export function hasValidPaths({
  sha256,
  format,
  filePath,
  coverPath,
}: Pick<Book, 'sha256' | 'format' | 'filePath' | 'coverPath'>): boolean {
  return (
    filePath === getBookFilePath(sha256, format) &&
    filePath === findLibraryPath(getBaseName(filePath)) &&
    (coverPath === null || isCoverPath(coverPath))
  );
}
