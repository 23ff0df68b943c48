import { CodedError } from '@formats/codedError';

type TranslationErrorCode =
  | 'pack-missing'
  | 'pack-unpublished'
  | 'pack-incomplete'
  | 'pack-damaged'
  | 'no-space'
  | 'engine-unsupported';

export class TranslationError extends CodedError<TranslationErrorCode> {
  override name = 'TranslationError';
}
