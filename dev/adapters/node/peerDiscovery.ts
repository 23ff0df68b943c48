import type { Peer, PeerDiscovery } from '@platform/localNetwork';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const peersByOwner = new Map<symbol, Peer>();

/** Profiles in the same Node process discover each other. Nothing is sent on any network. */
export function createNodePeerDiscovery(): PeerDiscovery {
  const owner = Symbol('peerDiscovery');
  return {
    getOwnIpAddress: async () => LOOPBACK_ADDRESS,
    async startDiscovery(name, port) {
      peersByOwner.set(owner, { name, address: `${LOOPBACK_ADDRESS}:${port}` });
    },
    listPeers: async () => [...peersByOwner.values()],
    async stopDiscovery() {
      peersByOwner.delete(owner);
    },
  };
}
