import type { HttpTransport } from '@platform/network';

import { createRemoteObject, type ServerConnection } from './serverConnection';
import type { HttpRelay } from '../adapters/node/httpRelay';

/** Sends requests from the dev server, because a browser hides redirects and enforces CORS. */
export function createHttpTransport(server: ServerConnection): HttpTransport {
  const relay = createRemoteObject<HttpRelay>(server, 'httpRelay');
  let nextRequestId = 1;

  return {
    async sendRequest(request, signal) {
      const requestId = nextRequestId++;
      signal.throwIfAborted();
      signal.addEventListener('abort', () => relay.abortRequest(requestId));
      const response = await relay.sendRequest(requestId, request);
      return { ...response, readChunk: () => relay.readChunk(requestId) };
    },
  };
}
