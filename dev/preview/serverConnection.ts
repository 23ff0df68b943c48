import { createBirpc, type BirpcReturn } from 'birpc';

import { DEV_SERVER_PORT } from '../addresses';
import { RPC_OPTIONS, type ServerFunctions } from '../serverRpc';

export type ServerConnection = BirpcReturn<ServerFunctions>;

export function connectToServer(profileName: string): ServerConnection {
  const socket = new WebSocket(`ws://localhost:${DEV_SERVER_PORT}/${profileName}`);
  socket.binaryType = 'arraybuffer';
  const opening = new Promise(resolve => socket.addEventListener('open', resolve));
  const connection = createBirpc<ServerFunctions>(
    {},
    {
      ...RPC_OPTIONS,
      post: data => opening.then(() => socket.send(data)),
      on: listener => socket.addEventListener('message', event => listener(event.data)),
    },
  );
  socket.addEventListener('close', () =>
    connection.$close(new Error(`The dev server closed the socket of profile "${profileName}"`)),
  );
  return connection;
}

/** Returns an object whose methods call the server's object of that name. All are asynchronous. */
export function createRemoteObject<Target extends object>(
  server: ServerConnection,
  targetName: string,
  localMethods: Partial<Target> = {},
): Target {
  return new Proxy(localMethods as Target, {
    get(target, methodName) {
      // A "then" method would make await treat the object as a promise.
      if (methodName in target || methodName === 'then' || typeof methodName === 'symbol') {
        return Reflect.get(target, methodName);
      }
      return (...parameters: unknown[]) => server.callMethod(targetName, methodName, parameters);
    },
  });
}
