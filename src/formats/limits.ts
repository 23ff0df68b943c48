import { BookOpenError, type BookOpenErrorCode } from './bookOpenError';

const MEBIBYTE = 1024 * 1024;

export const MAX_FILE_SIZE_BYTES = 2048 * MEBIBYTE;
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
