export interface IncomingRequest {
  connectionId: number;
  /** An IPv4 address. */
  remoteAddress: string;
  method: string;
  /** The path and the query. */
  target: string;
}

/** Listens for HTTP requests that have no body, one on each connection. */
export interface HttpListener {
  /** Returns the port, which the system chooses. */
  startListening(): Promise<number>;
  /** Resolves with the next request, and with null once `stopListening` has been called. */
  acceptRequest(): Promise<IncomingRequest | null>;
  /** Resolves once the system has taken `bytes`, and rejects if the connection is closed. */
  writeBytes(connectionId: number, bytes: Uint8Array): Promise<void>;
  waitForClose(connectionId: number): Promise<void>;
  closeConnection(connectionId: number): Promise<void>;
  /** Also closes every connection. */
  stopListening(): Promise<void>;
}

export interface Peer {
  name: string;
  /** `host:port` */
  address: string;
}

export interface PeerDiscovery {
  getOwnIpAddress(): Promise<string>;
  /** Announces this device and looks for others. */
  startDiscovery(name: string, port: number): Promise<void>;
  /** Includes this device. It rejects if the system has refused discovery. */
  listPeers(): Promise<Peer[]>;
  stopDiscovery(): Promise<void>;
}
