import type { HttpTransport, TransportRequest, TransportResponse } from '@platform/network';

import { HttpError } from './httpError';

/** One request and its response. */
export interface Exchange extends TransportResponse {
  /** Releases the connection, whether or not the body has been read. */
  closeExchange(): void;
}

/** Sends `request`. Each wait for upload progress, for the headers or for a chunk has `timeoutMs`. */
export async function openExchange(
  transport: HttpTransport,
  request: TransportRequest,
  timeoutMs: number,
  signal: AbortSignal | undefined,
): Promise<Exchange> {
  const abortController = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasTimedOut = false;

  function closeExchange(): void {
    signal?.removeEventListener('abort', closeExchange);
    abortController.abort();
  }

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      hasTimedOut = true;
      closeExchange();
    }, timeoutMs);
  }

  async function awaitTransport<Result>(promise: Promise<Result>): Promise<Result> {
    restartTimer();
    try {
      return await promise;
    } catch (cause) {
      closeExchange();
      if (signal?.aborted) {
        throw cause;
      }
      throw hasTimedOut
        ? new HttpError('timeout', `No data arrived within timeoutMs ${timeoutMs}`)
        : new HttpError('unreachable', 'The transport failed', { cause });
    } finally {
      clearTimeout(timer);
    }
  }

  signal?.addEventListener('abort', closeExchange);
  if (signal?.aborted) {
    closeExchange();
  }
  const response = await awaitTransport(
    transport.sendRequest(request, abortController.signal, restartTimer),
  );
  return { ...response, readChunk: () => awaitTransport(response.readChunk()), closeExchange };
}
