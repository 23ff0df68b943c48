import { createWriteStream } from 'node:fs';
import { basename } from 'node:path';
import { pipeline } from 'node:stream/promises';

import StreamZip, { type StreamZipAsync } from 'node-stream-zip';
import { ZipFile } from 'yazl';

import type { ZipArchive } from '@platform/zipArchive';

import { createParentDirectory, createPathResolver, type PathResolver } from './fileSystem';

export function createNodeZipArchive(resolvePath: PathResolver): ZipArchive {
  async function runWithArchive<Result>(
    archivePath: string,
    callback: (archive: StreamZipAsync) => Promise<Result>,
  ): Promise<Result> {
    // The native library lists unsafe names too, and refuses them only on extraction.
    const options = { file: resolvePath(archivePath), skipEntryNameValidation: true };
    const archive = new StreamZip.async(options);
    try {
      return await callback(archive);
    } finally {
      await archive.close();
    }
  }

  return {
    async createArchive(archivePath, filePaths, { isCompressed }) {
      const output = createWriteStream(await createParentDirectory(resolvePath(archivePath)));
      const archive = new ZipFile();
      archive.on('error', error => output.destroy(error));
      for (const path of filePaths) {
        archive.addFile(resolvePath(path), basename(path), { compress: isCompressed });
      }
      archive.end();
      await pipeline(archive.outputStream, output);
    },

    listEntries: archivePath =>
      runWithArchive(archivePath, async archive =>
        Object.values(await archive.entries())
          .filter(entry => entry.isFile)
          .map(({ name, size, encrypted }) => ({ name, sizeBytes: size, isEncrypted: encrypted })),
      ),

    extractEntries: (archivePath, entryNames, outputDirectory) =>
      runWithArchive(archivePath, async archive => {
        const resolveOutputPath = createPathResolver(resolvePath(outputDirectory));
        for (const name of entryNames) {
          await archive.extract(name, await createParentDirectory(resolveOutputPath(name)));
        }
      }),
  };
}
