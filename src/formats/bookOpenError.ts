import { CodedError } from './codedError';

export type BookOpenErrorCode =
  | 'unsupported-format'
  | 'corrupt-file'
  | 'drm-protected'
  | 'encrypted-archive'
  | 'password-required'
  | 'no-text'
  | 'interrupted'
  | 'unknown-encoding'
  | 'empty-book'
  | 'missing-file'
  | 'insufficient-storage'
  | 'file-size-limit'
  | 'kindle-size-limit'
  | 'document-size-limit'
  | 'entry-count-limit'
  | 'expanded-size-limit'
  | 'nesting-depth-limit';

export class BookOpenError extends CodedError<BookOpenErrorCode> {
  override name = 'BookOpenError';
}

// Native file errors have no common code, so a full disk is identified by the system's message.
const DISK_FULL_PATTERN = /ENOSPC|no space left|out of space|enough space|disk is full/i;

export function getBookOpenErrorCode(error: unknown): BookOpenErrorCode {
  if (error instanceof BookOpenError) {
    return error.code;
  }
  const cause = error instanceof Error ? error.cause : undefined;
  return DISK_FULL_PATTERN.test(`${error} ${cause}`) ? 'insufficient-storage' : 'corrupt-file';
}

/** Types what a parser throws for a damaged file, such as the `RangeError` of a `DataView`. */
export function convertToBookOpenError(error: unknown): BookOpenError {
  return error instanceof BookOpenError
    ? error
    : new BookOpenError(getBookOpenErrorCode(error), String(error), { cause: error });
}
