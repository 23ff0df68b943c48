import { HttpError } from '@api/http/httpError';
import { getBookOpenErrorCode } from '@formats/bookOpenError';

import { getMessage } from './messages';

/** Describes the failure of a request, or of work on a book's file, in the user's words. */
export function describeError(error: unknown): { title: string; message: string } {
  const key =
    error instanceof HttpError
      ? (`network.errors.${error.code}` as const)
      : (`bookErrors.${getBookOpenErrorCode(error)}` as const);
  return { title: getMessage(`${key}.title`), message: getMessage(`${key}.detail`) };
}
