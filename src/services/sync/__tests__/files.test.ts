import sharp from 'sharp';

import { findBook } from '@database/queries/books';
import { listMissingPaths } from '@database/queries/syncState';
import { createTestEpub } from '@test/books';
import { addBook } from '@test/services';
import { addNote, listNotes, syncInOrder } from '@test/sync';
import { startSyncedDevice, startSyncedPair } from '@test/syncedDevices';

import { editBook, stageCover } from '../../library/editBook';
import { countUnindexedBooks } from '../../passageSearch/indexLibrary';

let server, first, second, book, file;

beforeEach(async () => {
  ({ server, first, second, book, file } = await startSyncedPair());
});

function getRemoteBook({ sha256 }) {
  return server.resources.get(`/dav/Deckle/books/${sha256}.epub`);
}

function listBookUploads() {
  return server.requests.filter(request => /^PUT .*\/books\//.test(request));
}

function waitForSync({ sync }) {
  return new Promise(resolve =>
    sync.store.subscribe(state => state.activeRunCount === 0 && resolve()),
  );
}

it('only reads the version and the listing when nothing has changed', async () => {
  await syncInOrder(second);

  expect(server.requests).toEqual(['GET /dav/Deckle/version.json', 'PROPFIND /dav/Deckle/']);
});

it('does not upload a book that another device has uploaded', async () => {
  const third = await startSyncedDevice(server.account);
  await addBook(third, file);

  await syncInOrder(third);

  expect(listBookUploads()).toEqual([]);
});

it('transfers an edited cover', async () => {
  const image = await sharp({ create: { width: 8, height: 12, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const stagedCoverPath = await stageCover(path => first.fileSystem.writeFile(path, image), first);
  await editBook({ bookId: book.id, details: {}, stagedCoverPath }, first);

  await syncInOrder(first, second);

  const { coverPath } = await findBook(second.database, book.id);
  expect(await second.fileSystem.readBytes(coverPath)).toEqual(
    await first.fileSystem.readBytes(coverPath),
  );
});

it('uploads the other books when one is too large for the server', async () => {
  const large = await addBook(first, createTestEpub({ title: 'Large' }));
  const small = await addBook(first, createTestEpub({ title: 'Small' }));
  let uploadCount = 0;
  server.intercept = ({ method, path }, response, next) =>
    method === 'PUT' && path.includes('/books/') && uploadCount++ === 0
      ? response.sendStatus(413)
      : next();

  await expect(syncInOrder(first)).rejects.toMatchObject({ code: 'upload-size-limit' });

  expect([large, small].filter(getRemoteBook)).toHaveLength(1);
});

describe('a book that is not on this device', () => {
  it('downloads on request', async () => {
    expect(await listMissingPaths(second.database)).toEqual([book.filePath]);

    await second.sync.downloadBook(book);

    expect(await second.fileSystem.readBytes(book.filePath)).toEqual(file.bytes);
    expect(await listMissingPaths(second.database)).toEqual([]);
  });

  it('is not stored from a damaged copy', async () => {
    getRemoteBook(book).content[100] ^= 1;

    await expect(second.sync.downloadBook(book)).rejects.toMatchObject({ code: 'not-uploaded' });

    expect(await second.fileSystem.hasEntry(book.filePath)).toBe(false);
  });

  it('is supplied by importing its file', async () => {
    await addBook(second, file);

    expect(await listMissingPaths(second.database)).toEqual([]);
  });

  it('does not count as unindexed', async () => {
    expect(await countUnindexedBooks(second)).toBe(0);
  });
});

describe('removeDownload', () => {
  it('deletes the file and keeps the book', async () => {
    await first.sync.removeDownload(book);

    expect(await first.fileSystem.hasEntry(book.filePath)).toBe(false);
    expect(await findBook(first.database, book.id)).not.toBeNull();
  });

  it("keeps the file if the server's copy is damaged, and uploads it again", async () => {
    getRemoteBook(book).content[100] ^= 1;

    await expect(first.sync.removeDownload(book)).rejects.toMatchObject({ code: 'not-uploaded' });
    await syncInOrder(first);

    expect(getRemoteBook(book).content.equals(file.bytes)).toBe(true);
  });
});

describe('automatic sync', () => {
  it('sends records at once and files when Wi-Fi returns', async () => {
    first.device.setOnWifi(false);
    const newBook = await addBook(first, createTestEpub({ title: 'New' }));
    await syncInOrder(first, second);
    expect(await findBook(second.database, newBook.id)).not.toBeNull();
    expect(listBookUploads()).toEqual([]);

    first.device.setOnWifi(true);
    await waitForSync(first);

    expect(getRemoteBook(newBook)).toBeDefined();
  });

  it('runs on coming to the foreground', async () => {
    await addNote(first, book.id, 'new');
    await syncInOrder(first);

    second.device.setForeground(true);
    await waitForSync(second);

    expect(await listNotes(second)).toContain('new');
  });

  it('runs when listening pauses', async () => {
    await first.readAloud.startListening(book, { sectionIndex: 2, offset: 0 });
    const syncCompletion = waitForSync(first);

    await first.readAloud.pauseListening();
    await syncCompletion;
    await syncInOrder(second);

    expect((await findBook(second.database, book.id)).locator).toMatchObject({ sectionIndex: 2 });
    await first.readAloud.stopListening();
  });
});
