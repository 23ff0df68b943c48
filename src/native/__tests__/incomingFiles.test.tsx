import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { createTestEpub } from '@test/books';
import { resetDocumentDirectory } from '@test/nativeLibraries/fileSystem';
import { openUrlInApp, shareToApp, sharing } from '@test/nativeLibraries/incomingIntents';
import { createTestDirectory, writeExternalFile } from '@test/services';

import '../../../index';
import { getEnvironment } from '../../../App';
import { incomingFiles } from '../incomingFiles';

const WAIT_OPTIONS = { timeout: 20_000 };
const [[RootComponent]] = jest.mocked(registerRootComponent).mock.calls;

function writeTextFile(name) {
  return writeExternalFile({ name, bytes: Buffer.from(`Text of ${name}`) });
}

async function startApp() {
  render(<RootComponent />);
  await screen.findByText('No books yet', {}, WAIT_OPTIONS);
}

beforeEach(() => {
  resetDocumentDirectory();
  getEnvironment.cache.clear();
});

it('imports a shared file without an extension at a cold start', async () => {
  shareToApp([writeExternalFile({ ...createTestEpub(), name: '1000042' })]);

  render(<RootComponent />);

  expect(await screen.findByText('Added “Test Book”', {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

it('imports several files that are shared to the running app', async () => {
  await startApp();

  shareToApp([writeTextFile('One.txt'), writeTextFile('Two.md')]);

  expect(await screen.findByText('2 books added', {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

it('imports an opened file and deletes its copy in the iOS inbox', async () => {
  const inboxDirectory = join(createTestDirectory(), 'Documents/Inbox');
  mkdirSync(inboxDirectory, { recursive: true });
  writeFileSync(`${inboxDirectory}/Notes.txt`, 'Some notes');
  await startApp();

  openUrlInApp(`file://${inboxDirectory}/Notes.txt`);

  await screen.findByText('Added “Notes”', {}, WAIT_OPTIONS);
  await waitFor(() => expect(existsSync(`${inboxDirectory}/Notes.txt`)).toBe(false));
});

it('does not resolve a shared link, which would send a request', async () => {
  await startApp();
  sharing.getResolvedSharedPayloadsAsync.mockClear();

  shareToApp([{ uri: 'https://example.com/article' }]);

  await screen.findByText(/^Deckle imports files/, {}, WAIT_OPTIONS);
  expect(sharing.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

it('holds a copy of a shared file until there is a receiver', async () => {
  incomingFiles.setReceiver(jest.fn())();
  const sharedFile = writeTextFile('Held.txt');
  shareToApp([sharedFile]);
  await waitFor(() => expect(sharing.getSharedPayloads()).toEqual([]), WAIT_OPTIONS);
  rmSync(fileURLToPath(sharedFile.uri));

  const isReadable = await new Promise(resolve =>
    incomingFiles.setReceiver(async ([file]) => resolve(existsSync(fileURLToPath(file.uri)))),
  );

  expect(isReadable).toBe(true);
});
