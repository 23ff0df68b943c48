import type { Unsubscribe } from './system';

export interface TransportRequest {
  url: string;
  /** In uppercase. */
  method: string;
  headers: Record<string, string>;
  body?: string;
}

export interface TransportResponse {
  status: number;
  /** By lowercase name. */
  headers: Record<string, string | undefined>;
  /** Resolves with the next part of the body as it arrives, and with null at its end. */
  readChunk(): Promise<Uint8Array | null>;
}

/** Only `HttpClient` may call it. */
export interface HttpTransport {
  /** Sends no cookies and follows no redirect. `signal` also stops the reading of the body. */
  sendRequest(request: TransportRequest, signal: AbortSignal): Promise<TransportResponse>;
}

export interface NetworkState {
  /** True on any network, even one without internet access. */
  isOnline(): Promise<boolean>;
  addListener(listener: (isOnline: boolean) => void): Unsubscribe;
}
