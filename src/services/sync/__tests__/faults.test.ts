import { createHash } from 'node:crypto';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { range } from 'lodash-es';

import { readSnapshot } from '@database/queries/syncedRecords';
import { addNote, listNotes, syncInOrder } from '@test/sync';
import { DAY_MS, startSyncedDevice, startSyncedPair } from '@test/syncedDevices';

import { testConnection } from '../syncAccount';

const ROOT = '/dav/Deckle';
const PARTIAL_ARCHIVE_PATH = `${ROOT}/archive-${'0'.repeat(64)}.zip`;
/** The requests of a sync that both downloads and uploads. */
const REQUEST_COUNT = 7;

let server, first, second, book;

beforeEach(async () => {
  ({ server, first, second, book } = await startSyncedPair());
});

function storeResource(path, content, modifiedAt = Date.now()) {
  server.resources.set(path, { content: Buffer.from(content), modifiedAt });
}

function storeEditedArchive(editSnapshot) {
  const entries = unzipSync(server.resources.get(server.listArchivePaths()[0]).content);
  const snapshot = JSON.parse(strFromU8(entries['records.json']));
  editSnapshot(snapshot);
  const bytes = zipSync({ 'records.json': strToU8(JSON.stringify(snapshot)) });
  storeResource(`${ROOT}/archive-${createHash('sha256').update(bytes).digest('hex')}.zip`, bytes);
}

const FAULTS = {
  'status 500': (_request, response) => response.sendStatus(500),
  'status 507': (_request, response) => response.sendStatus(507),
  'a timeout status': (_request, response) => response.sendStatus(408),
  'a lost response'(request, response, next) {
    response.end = () => request.socket.destroy();
    next();
  },
  'a truncated body'(request, response, next) {
    const sendBody = response.send.bind(response);
    response.send = body => {
      const upload = request.method === 'PUT' && server.resources.get(request.path);
      if (upload) {
        upload.content = upload.content.subarray(0, 20);
      }
      return sendBody(body.slice(0, body.length / 2));
    };
    next();
  },
};

it.each(Object.keys(FAULTS))(
  'loses nothing when each request in turn fails with %s',
  async name => {
    const expectedNotes = ['shared'];
    for (const failingIndex of range(REQUEST_COUNT)) {
      await addNote(first, book.id, `first ${failingIndex}`);
      await addNote(second, book.id, `second ${failingIndex}`);
      await syncInOrder(first);
      expectedNotes.push(`first ${failingIndex}`);
      let requestCount = 0;
      server.intercept = (request, response, next) =>
        requestCount++ === failingIndex ? FAULTS[name](request, response, next) : next();

      await second.sync.runSync();

      expect(requestCount).toBeGreaterThan(failingIndex);
      const freshDevice = await startSyncedDevice(server.account);
      await syncInOrder(freshDevice);
      expect(await listNotes(freshDevice)).toEqual(expect.arrayContaining(expectedNotes));

      await syncInOrder(second, first);
      expectedNotes.push(`second ${failingIndex}`);
      expect(await listNotes(first)).toEqual(expectedNotes.sort());
    }
  },
  120_000,
);

it('leaves a foreign file alone', async () => {
  storeResource(`${ROOT}/archive-holiday.zip`, 'foreign', 0);
  await addNote(first, book.id, 'new');

  await syncInOrder(first);

  expect(server.resources.has(`${ROOT}/archive-holiday.zip`)).toBe(true);
});

it.each([
  [6, true],
  [8, false],
])('with a partial upload that is %d days old, keeps it: %s', async (dayCount, isKept) => {
  storeResource(PARTIAL_ARCHIVE_PATH, 'partial', Date.now() - dayCount * DAY_MS);

  await syncInOrder(first);

  expect(server.resources.has(PARTIAL_ARCHIVE_PATH)).toBe(isKept);
});

it('refills a server that was emptied', async () => {
  server.resources.clear();

  await syncInOrder(second, first);
  const third = await startSyncedDevice(server.account);
  await syncInOrder(third);

  expect(await listNotes(third)).toEqual(['shared']);
  expect(await third.sync.downloadBook(book)).toBe(book);
});

it.each([
  [
    'a newer version.json',
    'newer-version',
    () => storeResource(`${ROOT}/version.json`, '{"formatVersion":2}'),
  ],
  [
    'a newer schema',
    'newer-version',
    () => storeEditedArchive(snapshot => snapshot.schemaVersion++),
  ],
  [
    'an unknown table',
    'newer-version',
    () => storeEditedArchive(({ tables }) => (tables.unknown = [])),
  ],
  [
    'a file path outside the content directory',
    'corrupt-sync-archive',
    () => storeEditedArchive(({ tables }) => (tables.books[0].filePath = 'database/deckle.db')),
  ],
  [
    'a cover path that leaves its directory',
    'corrupt-sync-archive',
    () =>
      storeEditedArchive(
        ({ tables }) => (tables.books[0].coverPath = 'content/covers/../../database'),
      ),
  ],
  [
    'a field of the wrong type',
    'corrupt-sync-archive',
    () => storeEditedArchive(({ tables }) => (tables.annotations[0].updatedAt = 'now')),
  ],
])('refuses %s and changes nothing', async (_name, code, prepareServer) => {
  prepareServer();
  await addNote(first, book.id, 'new');
  const expectedSnapshot = await readSnapshot(first.database);

  await expect(syncInOrder(first)).rejects.toMatchObject({ code });

  expect(await readSnapshot(first.database)).toEqual(expectedSnapshot);
  expect(server.requests.filter(request => /^(PUT|DELETE)/.test(request))).toEqual([]);
});

describe('testConnection', () => {
  it('reports a wrong password', async () => {
    const result = testConnection({ ...server.account, password: 'wrong' }, first);

    await expect(result).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it('reports a server without WebDAV', async () => {
    server.intercept = (_request, response) => response.sendStatus(405);

    await expect(testConnection(server.account, first)).rejects.toMatchObject({
      code: 'not-webdav',
    });
  });
});
