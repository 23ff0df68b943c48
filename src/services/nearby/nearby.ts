import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Book } from '@database/queries/books';
import type { PlatformAdapters } from '@platform/adapters';
import type { IncomingRequest, Peer } from '@platform/localNetwork';

import {
  answerSchema,
  FILE_PATH,
  formatResponseHead,
  MAX_TEXT_LENGTH,
  OFFER_PATH,
  offerSchema,
  writeText,
  type Answer,
  type Offer,
} from './protocol';
import { receiveBook, respondToOffer, type ReceiveDependencies } from './receiving';
import { postOffer, serveBookFile } from './sending';
import { createTransfer, type Transfer, type TransferDetails } from './transfer';

interface NearbyState {
  /** This device, while its server is open. */
  ownPeer: Peer | null;
  /** The current transfer, or the last one until it is dismissed. */
  transfer: Transfer | null;
}

export interface Nearby {
  store: StoreApi<NearbyState>;
  /** Starts the server and announces it as `deviceName`. */
  openServer(deviceName: string): Promise<void>;
  closeServer(): Promise<void>;
  listPeers(): Promise<Peer[]>;
  /** Resolves when the transfer has its outcome. */
  sendBook(book: Book, peer: Peer): Promise<void>;
  /** Declines or cancels the transfer if it is unfinished, and removes it from `store`. */
  dismissTransfer(): void;
}

type NearbyDependencies = ReceiveDependencies &
  Pick<PlatformAdapters, 'httpListener' | 'peerDiscovery'>;

export function createNearby(dependencies: NearbyDependencies): Nearby {
  const { crypto, fileSystem, httpClient, httpListener, peerDiscovery } = dependencies;
  const store = createStore<NearbyState>(() => ({ ownPeer: null, transfer: null }));
  const lifecycleMutex = new Mutex();
  let server = { name: '', port: 0 };
  let offeredFile: { token: string; book: Book; transfer: Transfer } | null = null;

  const isBusy = (): boolean => store.getState().transfer?.signal.aborted === false;

  function startTransfer(details: TransferDetails): Transfer {
    const transfer = createTransfer(details);
    store.setState({ transfer });
    return transfer;
  }

  function dismissTransfer(): void {
    const { transfer } = store.getState();
    transfer?.finishTransfer(transfer.store.getState().isAccepted ? 'cancelled' : 'declined');
    store.setState({ transfer: null });
  }

  async function answerOffer(offer: Offer, request: IncomingRequest): Promise<Answer> {
    if (isBusy()) {
      return 'busy';
    }
    const { senderName: peerName, title, sizeBytes } = offer;
    const transfer = startTransfer({ direction: 'receive', peerName, title, sizeBytes });
    const interruptTransfer = (): void => transfer.finishTransfer('interrupted');
    void httpListener.waitForClose(request.connectionId).then(interruptTransfer);

    if (await transfer.acceptance) {
      const { signal, reportProgress } = transfer;
      await receiveBook(dependencies, request.remoteAddress, offer, signal, reportProgress).then(
        result => transfer.finishTransfer(result.answer, result.bookId),
        interruptTransfer,
      );
    }
    return answerSchema.parse(transfer.store.getState().outcome);
  }

  async function routeRequest(request: IncomingRequest): Promise<void> {
    const { connectionId, method } = request;
    const { pathname, searchParams } = new URL(request.target, 'http://localhost');

    if (method === 'POST' && pathname === OFFER_PATH) {
      const offer = offerSchema.parse(Object.fromEntries(searchParams));
      return respondToOffer(httpListener, connectionId, answerOffer(offer, request));
    }
    if (
      method === 'GET' &&
      pathname === FILE_PATH &&
      searchParams.get('token') === offeredFile?.token
    ) {
      const { book, transfer } = offeredFile;
      offeredFile = null;
      transfer.acceptTransfer();
      return serveBookFile(
        dependencies,
        connectionId,
        book,
        transfer.signal,
        transfer.reportProgress,
      );
    }
    return writeText(httpListener, connectionId, formatResponseHead('404 Not Found'));
  }

  /** A failed request only closes its connection. The other side reports the outcome. */
  async function serveRequests(): Promise<void> {
    let request = await httpListener.acceptRequest();
    while (request) {
      const { connectionId } = request;
      const closeConnection = (): Promise<void> => httpListener.closeConnection(connectionId);
      void routeRequest(request).then(closeConnection, closeConnection);
      request = await httpListener.acceptRequest();
    }
  }

  return {
    store,
    dismissTransfer,

    openServer: name =>
      lifecycleMutex.runExclusive(async () => {
        const host = await peerDiscovery.getOwnIpAddress();
        server = { name, port: await httpListener.startListening() };
        void serveRequests();
        await peerDiscovery.startDiscovery(name, server.port);
        store.setState({ ownPeer: { name, address: `${host}:${server.port}` } });
      }),

    closeServer: () =>
      lifecycleMutex.runExclusive(async () => {
        dismissTransfer();
        store.setState({ ownPeer: null });
        await httpListener.stopListening();
        await peerDiscovery.stopDiscovery();
      }),

    async listPeers() {
      const isOwnPeer = ({ name, address }: Peer): boolean =>
        name.startsWith(server.name) && address.endsWith(`:${server.port}`);
      return (await peerDiscovery.listPeers()).filter(peer => !isOwnPeer(peer));
    },

    async sendBook(book, peer) {
      if (isBusy() || !store.getState().ownPeer) {
        return;
      }
      const { title, format, sizeBytes, sha256 } = book;
      const transfer = startTransfer({ direction: 'send', peerName: peer.name, title, sizeBytes });
      if (!(await fileSystem.hasEntry(book.filePath))) {
        return transfer.finishTransfer('missing-file');
      }
      const offer: Offer = {
        senderName: server.name,
        title: title.slice(0, MAX_TEXT_LENGTH),
        format,
        sizeBytes,
        sha256,
        port: server.port,
        token: crypto.createUuid(),
      };
      offeredFile = { token: offer.token, book, transfer };
      transfer.signal.addEventListener('abort', () => (offeredFile = null));
      transfer.finishTransfer(await postOffer(httpClient, peer.address, offer, transfer.signal));
    },
  };
}
