import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { unzipSync } from 'fflate';

import { findBook } from '@database/queries/books';
import { createBackupBytes, restoreAndRelaunch, TEST_TASK } from '@test/backup';
import { addNote, editNote, listConflictNotes, listNotes, syncInOrder } from '@test/sync';
import { DAY_MS, runWithClockOffset, startSyncedPair } from '@test/syncedDevices';

import { deleteBook } from '../../library/deleteBook';
import { createBackup } from '../createBackup';

let server, first, second, book, file;

beforeEach(async () => {
  ({ server, first, second, book, file } = await startSyncedPair());
});

afterEach(() => jest.restoreAllMocks());

it('downloads a synced book into the backup', async () => {
  const entries = unzipSync(await createBackupBytes(second));

  expect(entries[`${book.sha256}.epub`]).toEqual(file.bytes);
});

it('names a book that it cannot download', async () => {
  second.device.setOnline(false);

  const { manifest } = await createBackup(TEST_TASK, second);

  expect(manifest.missingBookTitles).toEqual([book.title]);
});

it('keeps a local book file that the backup lacks', async () => {
  second.device.setOnline(false);

  const restored = await restoreAndRelaunch(await createBackupBytes(second), first);
  await syncInOrder(restored);

  expect(await restored.fileSystem.hasEntry(book.filePath)).toBe(true);
});

it('does not delete restored records again, even after a deletion by a fast clock', async () => {
  const bytes = await createBackupBytes(first);
  await runWithClockOffset(DAY_MS, () => deleteBook(book, second));
  await syncInOrder(second, first);

  await syncInOrder(await restoreAndRelaunch(bytes, first), second);

  expect(await findBook(second.database, book.id)).toMatchObject({ title: book.title });
  expect(await listNotes(second)).toEqual(['shared']);
});

it('keeps a synced note text that the restore replaces as a conflict', async () => {
  const bytes = await createBackupBytes(first);
  await editNote(first, 'shared', 'written after the backup');
  await syncInOrder(first);

  const restored = await restoreAndRelaunch(bytes, first);
  await syncInOrder(restored);

  expect(await listConflictNotes(restored)).toEqual(['written after the backup']);
});

it('writes no secret to a backup, the server, the database, another file or the console', async () => {
  const consoleSpies = ['log', 'info', 'warn', 'error'].map(name => jest.spyOn(console, name));
  const { username, password, url } = server.account;
  await first.appLock.setCredential('password', 'lock-password');
  await addNote(first, book.id, 'control text');
  await syncInOrder(first);
  const archives = [
    await createBackupBytes(first),
    server.resources.get(server.listArchivePaths()[0]).content,
  ];

  const secretKeys = JSON.parse(await first.secretStore.getSecret('keys'));
  const storedSecrets = await Promise.all(secretKeys.map(first.secrets.getSecret));
  const secrets = [
    'lock-password',
    password,
    btoa(`${username}:${password}`),
    url,
    ...storedSecrets.flatMap(secret => secret.match(/[\w+/-]{32,}/g) ?? []),
  ];
  const storedFiles = readdirSync(first.dataDirectory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile() && !entry.parentPath.endsWith('secure-store'))
    .map(entry => readFileSync(join(entry.parentPath, entry.name)));
  const output = Buffer.concat([
    ...storedFiles,
    ...archives.flatMap(bytes => Object.values(unzipSync(bytes))),
    ...[...server.resources.values()].flatMap(({ content }) => (content ? [content] : [])),
    Buffer.from(JSON.stringify(consoleSpies.map(spy => spy.mock.calls))),
  ]);

  expect(['control text', ...secrets].filter(text => output.includes(text))).toEqual([
    'control text',
  ]);
});
