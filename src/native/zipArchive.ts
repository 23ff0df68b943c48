import { listContents, unzip } from 'react-native-zip-archive';

import type { ZipArchive } from '@platform/zipArchive';

import { getAbsolutePath } from './dataDirectory';

export const zipArchive: ZipArchive = {
  async listEntries(archivePath) {
    const entries = await listContents(getAbsolutePath(archivePath));
    return entries
      .filter(entry => !entry.isDirectory)
      .map(entry => ({ name: entry.path, sizeBytes: entry.size, isEncrypted: entry.isEncrypted }));
  },

  async extractEntries(archivePath, entryNames, outputDirectory) {
    await unzip(getAbsolutePath(archivePath), getAbsolutePath(outputDirectory), {
      entries: entryNames,
    });
  },
};
