import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import BetterSqlite3 from 'better-sqlite3';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { mapValues, omit, range } from 'lodash-es';

import migrations from '@database/migrations/bundle.json';
import { findBook } from '@database/queries/books';
import { readSnapshot } from '@database/queries/syncedRecords';
import { createHeadlessEnvironment } from '@dev/headless/headlessEnvironment';
import { createBackupBytes, openBackupBytes, restoreAndRelaunch, TEST_TASK } from '@test/backup';
import { createTestEpub } from '@test/books';
import { addBook, createTestDirectory, listBookFiles, startServices } from '@test/services';
import { addNote, listNotes } from '@test/sync';

import { createFlashcard } from '../../flashcards/createFlashcard';
import { createLabel } from '../../library/labels';
import { GOAL_PREFERENCES } from '../../preferences/goalPreferences';
import { PRIVACY_PREFERENCES } from '../../preferences/privacyPreferences';
import { savePosition } from '../../reading/savePosition';
import { DATABASE_PATH } from '../../storage/paths';
import { recoverFromBackup } from '../restoreBackup';

let source, book;

beforeEach(async () => {
  source = await startServices();
  book = await addBook(source, createTestEpub());
  await addNote(source, book.id, 'note');
});

async function readContent({ database }) {
  return mapValues(await readSnapshot(database), rows =>
    rows.map(row => omit(row, 'updatedAt', 'deviceId')),
  );
}

/** `editArchive` receives the entries by name and the parsed manifest. */
async function createEditedBackup(editArchive) {
  const entries = unzipSync(await createBackupBytes(source));
  const manifest = JSON.parse(strFromU8(entries['manifest.json']));
  editArchive(entries, manifest);
  return zipSync({ ...entries, 'manifest.json': strToU8(JSON.stringify(manifest)) });
}

/** A backup whose database was written at the first schema and migrated to `schemaVersion`. */
function createBackupAtSchema(schemaVersion, extraSql = '') {
  const path = join(createTestDirectory(), 'deckle.db');
  const database = new BetterSqlite3(path);
  migrations[0].forEach(statement => database.exec(statement));
  database.exec(`
    INSERT INTO books (id, sha256, title, author, format, file_path, size_bytes, added_at, updated_at, device_id)
    VALUES ('${book.id}', '${book.sha256}', 'Old', 'Ada', 'epub', '${book.filePath}', 9, 7, 7, 'old');
    INSERT INTO reading_states (book_id, progress, status, last_read_at, updated_at, device_id)
    VALUES ('${book.id}', 0.25, 'reading', 8, 8, 'old');`);
  migrations
    .slice(1, schemaVersion)
    .flat()
    .forEach(statement => database.exec(statement));
  database.exec(`PRAGMA user_version = ${schemaVersion}; ${extraSql}`).close();

  const bytes = readFileSync(path);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  return createEditedBackup((entries, manifest) => {
    entries['deckle.db'] = new Uint8Array(bytes);
    manifest.schemaVersion = schemaVersion;
    manifest.files[0] = { name: 'deckle.db', sizeBytes: bytes.length, sha256 };
  });
}

describe('a restore on another device', () => {
  it('reproduces every record', async () => {
    await savePosition(source.database, book.id, { sectionIndex: 1, offset: 5, quote: 'x' }, 0.3);
    await createLabel({ kind: 'tag', name: 'Sea', bookIds: [book.id] }, source);
    await createFlashcard({ front: 'front', back: 'back' }, source);

    const target = await restoreAndRelaunch(await createBackupBytes(source), await startServices());

    expect(await readContent(target)).toEqual(await readContent(source));
  });

  it('replaces the book files', async () => {
    const target = await startServices();
    await addBook(target, createTestEpub({ title: 'Replaced' }));

    await restoreAndRelaunch(await createBackupBytes(source), target);

    expect(listBookFiles(target.dataDirectory)).toEqual([book.filePath]);
  });

  it('restores the preferences', async () => {
    source.preferences.setPreference(GOAL_PREFERENCES, { dailyMinutes: 45, seenMilestoneIds: [] });

    const target = await restoreAndRelaunch(await createBackupBytes(source), await startServices());

    expect(target.preferences.getPreference(GOAL_PREFERENCES).dailyMinutes).toBe(45);
  });

  it("keeps that device's id and network block", async () => {
    const target = await startServices();
    target.preferences.setPreference(PRIVACY_PREFERENCES, { isNetworkBlocked: true });

    const restored = await restoreAndRelaunch(await createBackupBytes(source), target);

    expect(restored.database.deviceId).toBe(target.database.deviceId);
    expect(restored.preferences.getPreference(PRIVACY_PREFERENCES).isNetworkBlocked).toBe(true);
  });
});

it.each(range(1, migrations.length + 1))('restores a backup of schema %d', async schemaVersion => {
  const { database } = await restoreAndRelaunch(await createBackupAtSchema(schemaVersion), source);

  expect(await findBook(database, book.id)).toMatchObject({
    title: 'Old',
    author: 'Ada',
    filePath: book.filePath,
    sizeBytes: 9,
    addedAt: 7,
    progress: 0.25,
    status: 'reading',
    lastReadAt: 8,
  });
});

it('stops read-aloud before restoring', async () => {
  const bytes = await createBackupBytes(source);
  await source.readAloud.startListening(book);

  await restoreAndRelaunch(bytes, source);

  expect(source.readAloud.store.getState().playback).toBeNull();
});

it("ignores the paths in a backup's file journal", async () => {
  const bytes = await createBackupAtSchema(1, "INSERT INTO file_journal VALUES ('content')");

  const { fileSystem } = await restoreAndRelaunch(bytes, source);

  expect(await fileSystem.hasEntry(book.filePath)).toBe(true);
});

it('recovers from a database that does not open', async () => {
  const bytes = await createBackupBytes(source);
  await source.database.closeDatabase();
  await source.fileSystem.writeFile(DATABASE_PATH, 'damaged');
  const environment = createHeadlessEnvironment(source.dataDirectory);

  await recoverFromBackup(await openBackupBytes(bytes, environment), TEST_TASK, environment);

  expect(await listNotes(await startServices(source.dataDirectory))).toEqual(['note']);
});

it.each([
  ['another kind of file', 'not-a-backup', async () => createTestEpub().bytes],
  [
    'a truncated archive',
    'not-a-backup',
    async () => (await createBackupBytes(source)).slice(0, -500),
  ],
  [
    'a corrupt entry',
    'corrupt-backup',
    () => createEditedBackup(entries => (entries[`${book.sha256}.epub`][100] ^= 1)),
  ],
  [
    'a missing entry',
    'corrupt-backup',
    () => createEditedBackup(entries => delete entries[`${book.sha256}.epub`]),
  ],
  [
    'a future format',
    'newer-version',
    () => createEditedBackup((_entries, manifest) => manifest.formatVersion++),
  ],
  ['a future schema', 'newer-version', () => createBackupAtSchema(migrations.length + 1)],
  [
    'an entry name with a path',
    'corrupt-backup',
    () =>
      createEditedBackup((entries, manifest) => {
        entries['../deckle.db'] = entries['deckle.db'];
        manifest.files.push({ ...manifest.files[0], name: '../deckle.db' });
      }),
  ],
  [
    'a book path outside the content directory',
    'corrupt-backup',
    () => createBackupAtSchema(1, "UPDATE books SET file_path = 'database'"),
  ],
])('refuses %s before any change', async (_name, code, createArchive) => {
  const bytes = await createArchive();
  await addNote(source, book.id, 'later note');

  await expect(restoreAndRelaunch(bytes, source)).rejects.toMatchObject({ code });

  expect(await listNotes(await startServices(source.dataDirectory))).toEqual([
    'later note',
    'note',
  ]);
});

describe('without enough free space', () => {
  it('a backup is refused', async () => {
    source.fileSystem.getFreeSpaceBytes = async () => 1000;

    await expect(createBackupBytes(source)).rejects.toMatchObject({ code: 'insufficient-storage' });
  });

  it('a restore is refused', async () => {
    const bytes = await createBackupBytes(source);
    source.fileSystem.getFreeSpaceBytes = async () => 1000;

    await expect(restoreAndRelaunch(bytes, source)).rejects.toMatchObject({
      code: 'insufficient-storage',
    });
  });
});
