import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { Directory } from 'expo-file-system';

import { createTestDirectory } from '@test/services';

import { documentPicker } from '../documentPicker';

it('lists a picked directory recursively, without hidden entries', async () => {
  const directory = createTestDirectory();
  for (const path of ['a.epub', '._a.epub', 'x/y/b.txt', '.trash/c.epub']) {
    mkdirSync(dirname(join(directory, path)), { recursive: true });
    writeFileSync(join(directory, path), '');
  }
  Directory.pickDirectoryAsync = async () => new Directory(`file://${directory}`);

  const files = await documentPicker.pickDirectoryFiles();

  expect(files.map(file => file.name)).toEqual(['a.epub', 'b.txt']);
});

it.each(['The file picker was cancelled by the user', 'File picking was cancelled by the user'])(
  'returns null for the rejection "%s"',
  async message => {
    Directory.pickDirectoryAsync = () => Promise.reject(new Error(message));

    expect(await documentPicker.pickDirectoryFiles()).toBeNull();
  },
);
