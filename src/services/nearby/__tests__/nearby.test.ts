import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { findBook } from '@database/queries/books';
import { addBook, listBookFiles, startServices } from '@test/services';

const FILE = {
  name: 'Tide & "Time"?.txt',
  bytes: Buffer.from('The tide came in.\n\n'.repeat(50_000)),
};
const openedDevices = [];

afterEach(() => Promise.all(openedDevices.splice(0).map(({ nearby }) => nearby.closeServer())));

async function openDevice(name) {
  const services = await startServices();
  await services.nearby.openServer(name);
  openedDevices.push(services);
  return { ...services, peer: services.nearby.store.getState().ownPeer };
}

function waitForValue(store, selectValue) {
  return new Promise(resolve => {
    const checkState = state => selectValue(state) && resolve(selectValue(state));
    checkState(store.getState());
    store.subscribe(checkState);
  });
}

const waitForOutcome = transfer => waitForValue(transfer.store, state => state.outcome);

function sendBook({ nearby }, book, peer) {
  void nearby.sendBook(book, peer);
  return nearby.store.getState().transfer;
}

async function offerBook() {
  const [sender, receiver] = await Promise.all([openDevice('Amber Wren'), openDevice('Jade Fox')]);
  const book = await addBook(sender, FILE);
  const offerRequests = jest.spyOn(sender.httpTransport, 'sendRequest');
  const outgoing = sendBook(sender, book, receiver.peer);
  const incoming = await waitForValue(receiver.nearby.store, state => state.transfer);
  const token = new URL(offerRequests.mock.calls[0][0].url).searchParams.get('token');
  return { sender, receiver, book, outgoing, incoming, token };
}

function requestFile({ receiver, sender }, token) {
  const url = `http://${sender.peer.address}/v1/file?token=${token}`;
  return receiver.httpClient.sendRequest({ url, purpose: 'nearby' });
}

test('a device lists the others and not itself', async () => {
  const [first, second] = await Promise.all([openDevice('Amber Wren'), openDevice('Jade Fox')]);

  expect(await first.nearby.listPeers()).toEqual([second.peer]);
});

test('an offer names the sender, the title and the size', async () => {
  const { incoming, book } = await offerBook();

  expect(incoming).toMatchObject({
    peerName: 'Amber Wren',
    title: book.title,
    sizeBytes: FILE.bytes.length,
  });
});

test('an accepted book is imported with the same hash and title', async () => {
  const { receiver, book, outgoing, incoming } = await offerBook();

  incoming.acceptTransfer();

  expect(await waitForOutcome(outgoing)).toBe('completed');
  expect(await findBook(receiver.database, book.id)).toMatchObject({
    sha256: book.sha256,
    title: book.title,
  });
});

test('no byte of a declined book is read', async () => {
  const { sender, receiver, book, outgoing } = await offerBook();
  const writeBytes = jest.spyOn(sender.httpListener, 'writeBytes');

  receiver.nearby.dismissTransfer();

  expect(await waitForOutcome(outgoing)).toBe('declined');
  expect(writeBytes).not.toHaveBeenCalled();
  expect(await findBook(receiver.database, book.id)).toBeNull();
});

test('a book that the receiver has is reported as a duplicate', async () => {
  const { receiver, outgoing, incoming } = await offerBook();
  await addBook(receiver, FILE);

  incoming.acceptTransfer();

  expect(await waitForOutcome(outgoing)).toBe('duplicate');
});

test('a file whose hash differs from the offer is discarded', async () => {
  const { sender, receiver, book, outgoing, incoming } = await offerBook();
  writeFileSync(join(sender.dataDirectory, book.filePath), Buffer.alloc(book.sizeBytes, 'x'));

  incoming.acceptTransfer();

  expect(await waitForOutcome(outgoing)).toBe('corrupt');
  expect(listBookFiles(receiver.dataDirectory)).toEqual([]);
});

test('cancelling a download tells the sender and leaves no file', async () => {
  const { receiver, outgoing, incoming } = await offerBook();
  incoming.store.subscribe(state => state.progress > 0 && receiver.nearby.dismissTransfer());

  incoming.acceptTransfer();

  expect(await waitForOutcome(outgoing)).toBe('cancelled');
  expect(listBookFiles(receiver.dataDirectory)).toEqual([]);
});

test('cancelling an upload interrupts the receiver', async () => {
  const { sender, outgoing, incoming } = await offerBook();
  outgoing.store.subscribe(state => state.progress > 0 && sender.nearby.dismissTransfer());

  incoming.acceptTransfer();

  expect(await waitForOutcome(incoming)).toBe('interrupted');
});

test('a book that does not fit is refused before the download', async () => {
  const { receiver, outgoing, incoming } = await offerBook();
  jest.spyOn(receiver.fileSystem, 'getFreeSpaceBytes').mockResolvedValue(1000);

  incoming.acceptTransfer();

  expect(await waitForOutcome(outgoing)).toBe('insufficient-storage');
});

test('a second sender is told that the receiver is busy', async () => {
  const { receiver } = await offerBook();
  const secondSender = await openDevice('Coral Hare');

  const outgoing = sendBook(secondSender, await addBook(secondSender, FILE), receiver.peer);

  expect(await waitForOutcome(outgoing)).toBe('busy');
});

test('the file is not served for another token', async () => {
  const offer = await offerBook();

  await expect(requestFile(offer, 'other')).rejects.toMatchObject({ code: 'not-found' });
});

test('a token works once', async () => {
  const offer = await offerBook();
  await (await requestFile(offer, offer.token)).readBytes();

  await expect(requestFile(offer, offer.token)).rejects.toMatchObject({ code: 'not-found' });
});

test('the token of a withdrawn offer is refused', async () => {
  const offer = await offerBook();

  offer.sender.nearby.dismissTransfer();

  await expect(requestFile(offer, offer.token)).rejects.toMatchObject({ code: 'not-found' });
});

test('a closed server is unreachable', async () => {
  const [sender, receiver] = await Promise.all([openDevice('Amber Wren'), openDevice('Jade Fox')]);
  await receiver.nearby.closeServer();

  const outgoing = sendBook(sender, await addBook(sender, FILE), receiver.peer);

  expect(await waitForOutcome(outgoing)).toBe('unreachable');
});

test('a book whose file is missing is not offered', async () => {
  const [sender, receiver] = await Promise.all([openDevice('Amber Wren'), openDevice('Jade Fox')]);
  const book = await addBook(sender, FILE);
  rmSync(join(sender.dataDirectory, book.filePath));

  expect(await waitForOutcome(sendBook(sender, book, receiver.peer))).toBe('missing-file');
});
