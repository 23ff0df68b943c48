import { CodedError } from '@formats/codedError';

export type HttpErrorCode =
  | 'offline'
  | 'blocked'
  | 'invalid-url'
  | 'unreachable'
  | 'timeout'
  | 'size-limit'
  | 'redirect-limit'
  | 'unauthorized'
  | 'not-found'
  | 'rate-limited'
  | 'upload-size-limit'
  | 'server-full'
  | 'server-error'
  | 'unexpected-response';

/** `message` never contains a URL's path or query, because they can hold a secret. */
export class HttpError extends CodedError<HttpErrorCode> {
  override name = 'HttpError';
}

const ERROR_CODES_BY_STATUS: Record<number, HttpErrorCode | undefined> = {
  401: 'unauthorized',
  403: 'unauthorized',
  404: 'not-found',
  408: 'timeout',
  410: 'not-found',
  413: 'upload-size-limit',
  429: 'rate-limited',
  507: 'server-full',
};

export function createStatusError(status: number): HttpError {
  const defaultCode = status >= 500 ? 'server-error' : 'unexpected-response';
  return new HttpError(
    ERROR_CODES_BY_STATUS[status] ?? defaultCode,
    `Response status is ${status}, expected 2xx`,
  );
}
