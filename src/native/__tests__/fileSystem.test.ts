import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { fileSystem } from '../fileSystem';

it('empties the cache directory', async () => {
  const file = new File(Paths.join(Paths.cache, 'cover.jpg'));
  file.write('cover');

  await fileSystem.clearSystemCache();

  expect(file.exists).toBe(false);
});

it("deletes the document picker's copies on iOS only", async () => {
  const path = 'tmp/app.deckle.reader-Inbox/book.epub';
  const file = new File(Paths.join(Paths.document.parentDirectory, path));
  file.parentDirectory.create({ intermediates: true });
  file.write('book');

  await fileSystem.clearSystemCache();

  expect(file.exists).toBe(Platform.OS !== 'ios');
});

it('hashes a file whose name is escaped in a URI', async () => {
  await fileSystem.writeFile('100% [draft].txt', 'abc');

  expect(await fileSystem.hashFile('100% [draft].txt')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
