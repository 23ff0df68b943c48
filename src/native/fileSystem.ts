import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import type { FileSystem } from '@platform/fileSystem';

import { getAbsolutePath, getDataUri } from './dataDirectory';

function findEntry(path: string): File | Directory | null {
  const uri = getDataUri(path);
  const { exists, isDirectory } = Paths.info(uri);
  if (!exists) {
    return null;
  }
  return isDirectory ? new Directory(uri) : new File(uri);
}

function getEntry(path: string): File | Directory {
  const entry = findEntry(path);
  if (!entry) {
    throw new Error(`No file or directory at path "${path}"`);
  }
  return entry;
}

/** Deletes any entry at `path` and creates its parent directories. */
export function prepareTargetFile(path: string): File {
  findEntry(path)?.delete();
  const file = new File(getDataUri(path));
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** iOS's document picker leaves a copy of each picked file in `tmp/<bundle id>-Inbox`. */
function listPickerDirectories(): (File | Directory)[] {
  if (Platform.OS !== 'ios') {
    return [];
  }
  const temporaryDirectory = new Directory(Paths.join(Paths.document.parentDirectory, 'tmp'));
  const entries = temporaryDirectory.exists ? temporaryDirectory.list() : [];
  return entries.filter(({ name }) => name.endsWith('-Inbox'));
}

export const fileSystem: FileSystem = {
  getUri: getDataUri,
  hasEntry: async path => findEntry(path) !== null,
  getSizeBytes: async path => getEntry(path).size ?? 0,
  getFreeSpaceBytes: async () => Paths.availableDiskSpace,
  readText: async path => new File(getDataUri(path)).text(),
  readBytes: async path => new File(getDataUri(path)).bytes(),
  hashFile: path => ReactNativeBlobUtil.fs.hash(getAbsolutePath(path), 'sha256'),
  writeFile: async (path, content) => prepareTargetFile(path).write(content),
  copyFromUri: async (sourceUri, path) => new File(sourceUri).copy(prepareTargetFile(path)),
  appendBytes: async (path, bytes) => new File(getDataUri(path)).write(bytes, { append: true }),
  appendBase64: async (path, base64) =>
    new File(getDataUri(path)).write(base64, { append: true, encoding: 'base64' }),
  deleteEntry: async path => findEntry(path)?.delete(),

  async clearSystemCache() {
    [...Paths.cache.list(), ...listPickerDirectories()].forEach(entry => entry.delete());
  },

  async listDirectory(path) {
    const directory = findEntry(path);
    const entries = directory instanceof Directory ? directory.list() : [];
    return entries.map(entry => ({ name: entry.name, isDirectory: entry instanceof Directory }));
  },

  async readRange(path, offset, length) {
    const handle = new File(getDataUri(path)).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  async moveEntry(sourcePath, targetPath) {
    const source = getEntry(sourcePath);
    const target = prepareTargetFile(targetPath);
    await source.move(source instanceof Directory ? new Directory(target.uri) : target);
  },
};
