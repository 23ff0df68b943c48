import { DiscoverError } from '@api/discoverError';
import { HttpError } from '@api/http/httpError';
import { getBookOpenErrorCode } from '@formats/bookOpenError';
import { TransferError } from '@formats/transferError';
import { TranslationError } from '@services/translation/translationError';

import { getMessage, type MessageKey } from './messages';

/** The key of a group of messages that has a `title` and a `detail`. */
type ErrorKey<Key = MessageKey> = Key extends `${infer Group}.detail` ? Group : never;

function getErrorKey(error: unknown): ErrorKey {
  if (error instanceof DiscoverError) {
    return `discover.errors.${error.code}`;
  }
  if (error instanceof HttpError) {
    return `network.errors.${error.code}`;
  }
  if (error instanceof TransferError) {
    return `transferErrors.${error.code}`;
  }
  if (error instanceof TranslationError) {
    return `translation.errors.${error.code}`;
  }
  return `bookErrors.${getBookOpenErrorCode(error)}`;
}

/** Describes the failure of a request, or of work on a book's file, in the user's words. */
export function describeError(error: unknown): { title: string; message: string } {
  const key = getErrorKey(error);
  return { title: getMessage(`${key}.title`), message: getMessage(`${key}.detail`) };
}

/** The same as one text, for a snackbar or below a field. */
export function formatError(error: unknown): string {
  const { title, message } = describeError(error);
  return `${title}. ${message}`;
}
