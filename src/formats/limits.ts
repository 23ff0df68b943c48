import type { BookFormat } from './bookFormat';
import { BookOpenError, type BookOpenErrorCode } from './bookOpenError';

const MEBIBYTE = 1024 * 1024;

const MAX_FILE_SIZE_BYTES = 2048 * MEBIBYTE;
const MAX_KINDLE_SIZE_BYTES = 500 * MEBIBYTE;
export const MAX_DOCUMENT_SIZE_BYTES = 100 * MEBIBYTE;
export const MAX_ARCHIVE_ENTRY_COUNT = 50_000;
export const MAX_NESTING_DEPTH = 512;

export function getMaxExpandedSizeBytes(archiveSizeBytes: number): number {
  return 20 * archiveSizeBytes + 200 * MEBIBYTE;
}

export function assertWithinLimit(code: BookOpenErrorCode, value: number, limit: number): void {
  if (value > limit) {
    throw new BookOpenError(code, `${code}: value is ${value}, expected at most ${limit}`);
  }
}

/** For a null `format`, only the limit on all files applies. */
export function assertFileSize(format: BookFormat | null, sizeBytes: number): void {
  switch (format) {
    case 'mobi':
    case 'azw3':
      return assertWithinLimit('kindle-size-limit', sizeBytes, MAX_KINDLE_SIZE_BYTES);
    case 'fb2':
    case 'txt':
    case 'md':
      return assertWithinLimit('document-size-limit', sizeBytes, MAX_DOCUMENT_SIZE_BYTES);
    default:
      return assertWithinLimit('file-size-limit', sizeBytes, MAX_FILE_SIZE_BYTES);
  }
}
