import { HttpError } from '@api/http/httpError';
import { getBookOpenErrorCode } from '@formats/bookOpenError';
import { TransferError } from '@formats/transferError';
import { TranslationError } from '@services/translation/translationError';

import { getMessage } from './messages';

/** Describes the failure of a request, or of work on a book's file, in the user's words. */
export function describeError(error: unknown): { title: string; message: string } {
  if (error instanceof TransferError) {
    const prefix = `transferErrors.${error.code}` as const;
    return { title: getMessage(`${prefix}.title`), message: getMessage(`${prefix}.detail`) };
  }
  if (error instanceof TranslationError) {
    return {
      title: getMessage(`translation.errors.${error.code}.title`),
      message: getMessage(`translation.errors.${error.code}.detail`),
    };
  }
  const key =
    error instanceof HttpError
      ? (`network.errors.${error.code}` as const)
      : (`bookErrors.${getBookOpenErrorCode(error)}` as const);
  return { title: getMessage(`${key}.title`), message: getMessage(`${key}.detail`) };
}
