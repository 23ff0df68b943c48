import type { HttpListener, IncomingRequest } from './localNetwork';

/** The part of Node's `net` module that react-native-tcp-socket has too. */
interface SocketModule {
  createServer(onConnection: (socket: Socket) => void): Server;
}

interface Server {
  listen(options: { host: string; port: number }, onListening: () => void): unknown;
  on(event: 'error', listener: (error: Error) => void): unknown;
  address(): unknown;
  close(): unknown;
}

interface Socket {
  remoteAddress?: string;
  on(event: 'data' | 'error' | 'close', listener: (value: unknown) => void): unknown;
  write(bytes: Uint8Array, encoding: undefined, onWrite: (error?: Error | null) => void): unknown;
  destroy(): unknown;
}

const MAX_HEAD_LENGTH = 16_384;

export function createHttpListener(socketModule: SocketModule, host: string): HttpListener {
  const connections = new Map<number, { socket: Socket; closeListeners: Set<() => void> }>();
  let pendingRequests: IncomingRequest[] = [];
  let resolveAccept: ((request: IncomingRequest | null) => void) | null = null;
  let server: Server | null = null;
  let nextConnectionId = 0;

  function deliverRequest(request: IncomingRequest): void {
    if (resolveAccept) {
      resolveAccept(request);
      resolveAccept = null;
    } else {
      pendingRequests.push(request);
    }
  }

  function closeConnection(connectionId: number): void {
    const connection = connections.get(connectionId);
    connections.delete(connectionId);
    connection?.socket.destroy();
    connection?.closeListeners.forEach(listener => listener());
  }

  function addConnection(socket: Socket): void {
    const connectionId = nextConnectionId++;
    let head = '';
    let isHeadComplete = false;
    connections.set(connectionId, { socket, closeListeners: new Set() });
    socket.on('error', () => closeConnection(connectionId));
    socket.on('close', () => closeConnection(connectionId));
    socket.on('data', chunk => {
      head += String(chunk);
      if (head.length > MAX_HEAD_LENGTH) {
        closeConnection(connectionId);
      } else if (!isHeadComplete && head.includes('\r\n\r\n')) {
        isHeadComplete = true;
        const [method, target = ''] = head.split(' ', 2);
        deliverRequest({ connectionId, remoteAddress: socket.remoteAddress ?? '', method, target });
      }
    });
  }

  return {
    async startListening() {
      const newServer = socketModule.createServer(addConnection);
      await new Promise<void>((resolve, reject) => {
        newServer.on('error', reject);
        newServer.listen({ host, port: 0 }, resolve);
      });
      server = newServer;
      return (server.address() as { port: number }).port;
    },

    async acceptRequest() {
      return (
        server && (pendingRequests.shift() ?? new Promise(resolve => (resolveAccept = resolve)))
      );
    },

    writeBytes: (connectionId, bytes) =>
      new Promise((resolve, reject) => {
        const connection = connections.get(connectionId);
        const rejectWrite = (): void => reject(new Error(`Connection ${connectionId} is closed`));
        if (!connection) {
          return rejectWrite();
        }
        // react-native-tcp-socket never calls back for a write that a close has overtaken.
        connection.closeListeners.add(rejectWrite);
        connection.socket.write(bytes, undefined, error => {
          connection.closeListeners.delete(rejectWrite);
          return error ? reject(error) : resolve();
        });
      }),

    waitForClose: connectionId =>
      new Promise(
        resolve => connections.get(connectionId)?.closeListeners.add(resolve) ?? resolve(),
      ),

    closeConnection: async connectionId => closeConnection(connectionId),

    async stopListening() {
      server?.close();
      server = null;
      pendingRequests = [];
      resolveAccept?.(null);
      resolveAccept = null;
      [...connections.keys()].forEach(closeConnection);
    },
  };
}
