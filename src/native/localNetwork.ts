import { getIpAddressAsync } from 'expo-network';
import TcpSocket from 'react-native-tcp-socket';
import Zeroconf from 'react-native-zeroconf';

import { createHttpListener } from '@platform/createHttpListener';
import type { HttpListener, PeerDiscovery } from '@platform/localNetwork';

// app.config.ts lists the same type under NSBonjourServices.
const SERVICE_TYPE = { type: 'deckle', protocol: 'tcp' };

export const httpListener: HttpListener = createHttpListener(TcpSocket, '0.0.0.0');

const zeroconf = new Zeroconf();
let discoveryError: unknown = null;
let publishedName: Promise<string | void> | undefined;

function setDiscoveryError(error: unknown): void {
  discoveryError = error;
}

zeroconf.on('error', setDiscoveryError);

export const peerDiscovery: PeerDiscovery = {
  getOwnIpAddress: getIpAddressAsync,

  async startDiscovery(name, port) {
    discoveryError = null;
    // Not awaited: on iOS it stays pending until the user answers the local network prompt.
    publishedName = zeroconf
      .publishService({ ...SERVICE_TYPE, name, port })
      .then(service => service.name, setDiscoveryError);
    zeroconf.scan(SERVICE_TYPE);
  },

  async listPeers() {
    if (discoveryError) {
      throw discoveryError;
    }
    // A service that is found but not resolved yet has only a name.
    return Object.values(zeroconf.getServices())
      .filter(service => service.ipv4?.length > 0)
      .map(({ name, ipv4, port }) => ({ name, address: `${ipv4[0]}:${port}` }));
  },

  async stopDiscovery() {
    zeroconf.stop();
    // The system renames a service whose name is taken.
    publishedName
      ?.then(name => (name ? zeroconf.unpublishService(name) : null))
      .catch(setDiscoveryError);
    publishedName = undefined;
  },
};
