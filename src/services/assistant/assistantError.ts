type AssistantErrorCode =
  | 'unavailable'
  | 'timeout'
  | 'malformed-output'
  | 'no-text'
  | 'not-gguf'
  | 'no-space'
  | 'model-load-failed';

export class AssistantError extends Error {
  readonly code: AssistantErrorCode;

  constructor(code: AssistantErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AssistantError';
    this.code = code;
  }
}
