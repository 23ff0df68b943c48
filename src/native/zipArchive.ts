import {
  DEFAULT_COMPRESSION,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';

import type { ZipArchive } from '@platform/zipArchive';

import { getAbsolutePath } from './dataDirectory';
import { prepareTargetFile } from './fileSystem';

export const zipArchive: ZipArchive = {
  async createArchive(archivePath, filePaths, { isCompressed, onProgress }) {
    // Android would add to an existing archive.
    prepareTargetFile(archivePath);
    // The library runs one operation at a time, and its events have no common id on both platforms.
    const subscription = subscribe(({ progress }) => onProgress?.(progress));
    try {
      await zip(filePaths.map(getAbsolutePath), getAbsolutePath(archivePath), {
        compressionLevel: isCompressed ? DEFAULT_COMPRESSION : NO_COMPRESSION,
      });
    } finally {
      subscription.remove();
    }
  },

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
