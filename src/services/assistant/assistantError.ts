import { CodedError } from '@formats/codedError';

type AssistantErrorCode =
  | 'unavailable'
  | 'timeout'
  | 'malformed-output'
  | 'no-text'
  | 'not-gguf'
  | 'no-space'
  | 'model-load-failed';

export class AssistantError extends CodedError<AssistantErrorCode> {
  override name = 'AssistantError';
}
