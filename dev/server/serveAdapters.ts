import { createBirpc } from 'birpc';
import type { WebSocket } from 'ws';

import type { SqlConnection } from '@platform/sqlConnection';

import { buildStaleAssets } from '../../scripts/assets/buildStaleAssets';
import { createNodeAdapters, type NodeAdapters } from '../adapters/node/nodeAdapters';
import { RPC_OPTIONS, type ServerFunctions } from '../serverRpc';
import { prepareProfile } from './profiles';

async function loadAdapters(profileName: string): Promise<NodeAdapters> {
  await buildStaleAssets();
  return createNodeAdapters(await prepareProfile(profileName));
}

/** Serves one launch of the preview. Closing the socket is the equivalent of killing the app. */
export function serveAdapters(socket: WebSocket, profileName: string): void {
  const connectionsByName = new Map<string, SqlConnection>();
  let adaptersPromise: Promise<NodeAdapters> | undefined;
  const getAdapters = (): Promise<NodeAdapters> => (adaptersPromise ??= loadAdapters(profileName));

  const functions: ServerFunctions = {
    async callMethod(targetName, methodName, parameters) {
      const target =
        connectionsByName.get(targetName) ?? Reflect.get(await getAdapters(), targetName);
      return target[methodName](...parameters);
    },
    async openSqlConnection(path) {
      const connection = await (await getAdapters()).sqlDriver.openConnection(path);
      const name = `connection-${connectionsByName.size}`;
      connectionsByName.set(name, connection);
      return name;
    },
  };

  createBirpc(functions, {
    ...RPC_OPTIONS,
    post: data => socket.send(data),
    on: listener => socket.on('message', listener),
  });
  socket.on('close', async () => {
    connectionsByName.forEach(connection => connection.closeConnection());
    const adapters = await adaptersPromise?.catch(() => undefined);
    await adapters?.httpListener.stopListening();
    await adapters?.peerDiscovery.stopDiscovery();
  });
}
