type TranslationErrorCode =
  | 'pack-missing'
  | 'pack-unpublished'
  | 'pack-incomplete'
  | 'pack-damaged'
  | 'no-space'
  | 'engine-unsupported';

export class TranslationError extends Error {
  readonly code: TranslationErrorCode;

  constructor(code: TranslationErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'TranslationError';
    this.code = code;
  }
}
