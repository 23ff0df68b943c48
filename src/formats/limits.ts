import type { BookFormat } from './bookFormat';
import { BookOpenError, type BookOpenErrorCode } from './bookOpenError';

const MEBIBYTE = 1024 * 1024;

export const MAX_FILE_SIZE_BYTES = 2048 * MEBIBYTE;
const MAX_KINDLE_SIZE_BYTES = 500 * MEBIBYTE;
const MAX_PDFJS_VIEWER_SIZE_BYTES = 100 * MEBIBYTE;
export const MAX_DOCUMENT_SIZE_BYTES = 100 * MEBIBYTE;
export const MAX_ARCHIVE_ENTRY_COUNT = 50_000;
export const MAX_NESTING_DEPTH = 512;

export function getMaxExpandedSizeBytes(archiveSizeBytes: number): number {
  return 20 * archiveSizeBytes + 200 * MEBIBYTE;
}

/** A large PDF is shown by the system's renderer, and its text is extracted only on demand. */
export function isLargePdf(book: { format: BookFormat; sizeBytes: number }): boolean {
  return book.format === 'pdf' && book.sizeBytes > MAX_PDFJS_VIEWER_SIZE_BYTES;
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
    case 'html':
      return assertWithinLimit('document-size-limit', sizeBytes, MAX_DOCUMENT_SIZE_BYTES);
    default:
      return assertWithinLimit('file-size-limit', sizeBytes, MAX_FILE_SIZE_BYTES);
  }
}
