import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import sharp from 'sharp';

import { createTestEpub } from '@test/books';
import { resetDocumentDirectory } from '@test/nativeLibraries/fileSystem';
import { listBookFiles, writeExternalFile } from '@test/services';

import '../../../index';
import { getEnvironment } from '../../../App';
import { getAbsolutePath } from '../dataDirectory';
import { sqlDriver } from '../sqlDriver';

const WAIT_OPTIONS = { timeout: 20_000 };
const [[RootComponent]] = jest.mocked(registerRootComponent).mock.calls;

beforeEach(() => {
  resetDocumentDirectory();
  getEnvironment.cache.clear();
});

it('boots to an empty library', async () => {
  render(<RootComponent />);

  expect(await screen.findByText('No books yet', {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

it('opens the database once when the root component is mounted twice', async () => {
  const openConnection = jest.spyOn(sqlDriver, 'openConnection');
  render(<RootComponent />);
  await screen.findByText('No books yet', {}, WAIT_OPTIONS);
  screen.unmount();

  render(<RootComponent />);

  await screen.findByText('No books yet', {}, WAIT_OPTIONS);
  expect(openConnection).toHaveBeenCalledTimes(1);
});

it('imports a picked book with its cover', async () => {
  const cover = await sharp('assets/icon.png').resize(60).toBuffer();
  const file = createTestEpub({
    coverName: 'cover [1].png',
    resources: { 'cover [1].png': cover },
  });
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [writeExternalFile(file)] });
  render(<RootComponent />);

  fireEvent.press(await screen.findByRole('button', { name: 'Import' }, WAIT_OPTIONS));

  await screen.findByLabelText('Test Book, Ada Writer, EPUB, 0% read', {}, WAIT_OPTIONS);
  expect(listBookFiles(getAbsolutePath(''))).toEqual([
    expect.stringMatching(/^content\/books\/\w{64}\.epub$/),
    expect.stringMatching(/^content\/covers\/\w{64}\.jpg$/),
  ]);
});

it('excludes the data directory from iCloud on iOS only', async () => {
  const { excludeFromBackupKey } = jest.mocked(ReactNativeBlobUtil.ios);
  excludeFromBackupKey.mockClear();

  render(<RootComponent />);

  await screen.findByText('No books yet', {}, WAIT_OPTIONS);
  const expectedCalls = Platform.OS === 'ios' ? [[expect.stringMatching(/^\/.*\/deckle$/)]] : [];
  expect(excludeFromBackupKey.mock.calls).toEqual(expectedCalls);
});
