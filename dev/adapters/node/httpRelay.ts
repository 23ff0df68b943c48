import type { HttpTransport, TransportRequest, TransportResponse } from '@platform/network';

/** `HttpTransport` for RPC, which can pass an id but neither a signal nor a function. */
export interface HttpRelay {
  sendRequest(
    requestId: number,
    request: TransportRequest,
  ): Promise<Omit<TransportResponse, 'readChunk'>>;
  readChunk(requestId: number): Promise<Uint8Array | null>;
  abortRequest(requestId: number): Promise<void>;
}

export function createHttpRelay(transport: HttpTransport): HttpRelay {
  const abortControllers = new Map<number, AbortController>();
  const responses = new Map<number, TransportResponse>();

  return {
    async sendRequest(requestId, request) {
      const abortController = new AbortController();
      abortControllers.set(requestId, abortController);
      const response = await transport.sendRequest(request, abortController.signal);
      responses.set(requestId, response);
      return { status: response.status, headers: response.headers };
    },

    async readChunk(requestId) {
      const response = responses.get(requestId);
      if (!response) {
        throw new Error(`Request ${requestId} was aborted`);
      }
      return response.readChunk();
    },

    async abortRequest(requestId) {
      abortControllers.get(requestId)?.abort();
      abortControllers.delete(requestId);
      responses.delete(requestId);
    },
  };
}
