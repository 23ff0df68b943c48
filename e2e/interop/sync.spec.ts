import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { request as createRequest } from 'node:http';
import { join } from 'node:path';

import { expect, test } from '@playwright/test';
import getPort from 'get-port';
import { range } from 'lodash-es';

import { listBooks } from '@database/queries/books';
import { createHeadlessEnvironment, describeLocalFile } from '@dev/headless/headlessEnvironment';
import { createServices, type Services } from '@services/createServices';
import { testConnection } from '@services/sync/syncAccount';
import { createTestEpub } from '@test/books';
import { addNote, listNotes, syncInOrder } from '@test/sync';

const BOOK_FILE = createTestEpub();

let rclone: ChildProcess;
let serverDirectory: string;
let first: Services;
let second: Services;

function startDevice(name: string) {
  return createServices(createHeadlessEnvironment(test.info().outputPath(name)));
}

async function importBook() {
  const path = test.info().outputPath(BOOK_FILE.name);
  writeFileSync(path, BOOK_FILE.bytes);
  await first.importer.importSingleFile(describeLocalFile(path));
  return (await listBooks(first.database))[0];
}

/** Makes the next upload whose URL contains `urlPart` disconnect halfway. rclone keeps that half. */
function abortNextUpload({ fileSystem, httpTransport }: Services, urlPart: string) {
  const { sendRequest } = httpTransport;
  httpTransport.sendRequest = async (request, signal) => {
    if (!request.bodyPath || !request.url.includes(urlPart)) {
      return sendRequest(request, signal);
    }
    httpTransport.sendRequest = sendRequest;
    const bytes = await fileSystem.readBytes(request.bodyPath);
    const headers = { ...request.headers, 'content-length': bytes.length, expect: '100-continue' };
    const upload = createRequest(request.url, { method: 'PUT', headers, agent: false });
    await once(upload, 'continue');
    upload.write(bytes.subarray(0, bytes.length / 2), () => upload.destroy());
    const [error] = await once(upload, 'error');

    const storedPath = join(serverDirectory, new URL(request.url).pathname);
    await expect
      .poll(() => statSync(storedPath, { throwIfNoEntry: false })?.size)
      .toBe(Math.floor(bytes.length / 2));
    throw error;
  };
}

test.beforeEach(async () => {
  serverDirectory = test.info().outputPath('server');
  mkdirSync(serverDirectory);
  const address = `127.0.0.1:${await getPort()}`;
  const account = { url: `http://${address}`, username: 'ada', password: 'pässword' };
  const options = ['--addr', address, '--user', account.username, '--pass', account.password];
  rclone = spawn('rclone', ['serve', 'webdav', serverDirectory, ...options], { stdio: 'ignore' });

  [first, second] = [await startDevice('first'), await startDevice('second')];
  await expect(() => testConnection(account, first)).toPass({ timeout: 30_000 });
  await first.sync.setAccount(account);
  await second.sync.setAccount(account);
});

test.afterEach(() => rclone.kill());

for (const urlPart of ['/archive-', '/books/']) {
  test(`rclone: a retry completes an aborted upload to ${urlPart}`, async () => {
    const book = await importBook();
    await addNote(first, book.id, 'note');
    abortNextUpload(first, urlPart);
    await expect(syncInOrder(first)).rejects.toMatchObject({ code: 'unreachable' });
    await expect(() => syncInOrder(second)).toPass({ timeout: 30_000 });
    await expect(second.sync.downloadBook(book)).rejects.toThrow();

    await expect(() => syncInOrder(first, second)).toPass({ timeout: 30_000 });
    await second.sync.downloadBook(book);

    expect(await listNotes(second)).toEqual(['note']);
    expect(await second.fileSystem.readBytes(book.filePath)).toEqual(BOOK_FILE.bytes);
  });
}

test('rclone: concurrent syncs lose no note and leave one archive', async () => {
  const book = await importBook();
  await syncInOrder(first, second);

  for (const index of range(10)) {
    await addNote(first, book.id, `first ${index}`);
    await addNote(second, book.id, `second ${index}`);
    await Promise.all([first.sync.runSync(), second.sync.runSync()]);
  }
  await syncInOrder(first, second, first);

  expect(await listNotes(first)).toHaveLength(20);
  expect(await listNotes(second)).toHaveLength(20);
  const names = readdirSync(join(serverDirectory, 'Deckle'));
  expect(names.filter(name => name.startsWith('archive-'))).toHaveLength(1);
});
