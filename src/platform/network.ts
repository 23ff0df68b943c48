import type { Unsubscribe } from './system';

export interface TransportRequest {
  url: string;
  /** In uppercase. */
  method: string;
  headers: Record<string, string>;
  body?: string;
  /** The `FileSystem` path of a file to stream as the body of a PUT. */
  bodyPath?: string;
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
  /**
   * Sends no cookies and follows no redirect, except that the system's uploader decides both for
   * a request with `bodyPath`. `signal` also stops the reading of the body.
   */
  sendRequest(
    request: TransportRequest,
    signal: AbortSignal,
    onUploadProgress?: () => void,
  ): Promise<TransportResponse>;
}

export interface NetworkState {
  /** True on any network, even one without internet access. */
  isOnline(): Promise<boolean>;
  /** True on Wi-Fi or Ethernet. */
  isOnWifi(): Promise<boolean>;
  /** `listener` is also called when the type of the network changes. */
  addListener(listener: (isOnline: boolean) => void): Unsubscribe;
}
