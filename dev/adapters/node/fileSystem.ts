import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { dirname, join, resolve, sep } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileSystem } from '@platform/fileSystem';

export type PathResolver = (path: string) => string;

/** The returned function throws for a path outside `dataDirectory`. */
export function createPathResolver(dataDirectory: string): PathResolver {
  return path => {
    const absolutePath = resolve(dataDirectory, path);
    if (!(absolutePath + sep).startsWith(resolve(dataDirectory) + sep)) {
      throw new Error(`Path "${path}" is outside the data directory`);
    }
    return absolutePath;
  };
}

export async function createParentDirectory(absolutePath: string): Promise<string> {
  await fs.mkdir(dirname(absolutePath), { recursive: true });
  return absolutePath;
}

async function measureEntry(absolutePath: string): Promise<number> {
  const stats = await fs.stat(absolutePath);
  if (!stats.isDirectory()) {
    return stats.size;
  }
  const names = await fs.readdir(absolutePath);
  const sizes = await Promise.all(names.map(name => measureEntry(join(absolutePath, name))));
  return sizes.reduce((total, size) => total + size, 0);
}

export function createNodeFileSystem(resolvePath: PathResolver): FileSystem {
  // Unlike on a phone, an extraction goes on after the app that started it has been terminated.
  const deleteEntry = async (path: string): Promise<void> =>
    fs.rm(resolvePath(path), { recursive: true, force: true, maxRetries: 10 });

  return {
    deleteEntry,
    // No stand-in writes outside the data directory.
    clearSystemCache: async () => {},
    appendBytes: async (path, bytes) => fs.appendFile(resolvePath(path), bytes),
    appendBase64: async (path, base64) => fs.appendFile(resolvePath(path), base64, 'base64'),
    getUri: path => pathToFileURL(resolvePath(path)).href,
    hasEntry: async path => existsSync(resolvePath(path)),
    getSizeBytes: async path => measureEntry(resolvePath(path)),
    readText: async path => fs.readFile(resolvePath(path), 'utf8'),
    // A Buffer would hide code that relies on methods which the phone's Uint8Array lacks.
    readBytes: async path => new Uint8Array(await fs.readFile(resolvePath(path))),

    async getFreeSpaceBytes() {
      const { bavail, bsize } = await fs.statfs(resolvePath(''));
      return bavail * bsize;
    },

    async listDirectory(path) {
      const directory = resolvePath(path);
      const entries = existsSync(directory)
        ? await fs.readdir(directory, { withFileTypes: true })
        : [];
      return entries.map(entry => ({ name: entry.name, isDirectory: entry.isDirectory() }));
    },

    async readRange(path, offset, length) {
      const handle = await fs.open(resolvePath(path));
      try {
        const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
      } finally {
        await handle.close();
      }
    },

    async hashFile(path) {
      const hash = createHash('sha256');
      await pipeline(createReadStream(resolvePath(path)), hash);
      return hash.digest('hex');
    },

    async writeFile(path, content) {
      await fs.writeFile(await createParentDirectory(resolvePath(path)), content);
    },

    async copyFromUri(sourceUri, targetPath) {
      const target = await createParentDirectory(resolvePath(targetPath));
      await fs.copyFile(fileURLToPath(sourceUri), target);
    },

    async moveEntry(sourcePath, targetPath) {
      await fs.access(resolvePath(sourcePath));
      await deleteEntry(targetPath);
      await fs.rename(
        resolvePath(sourcePath),
        await createParentDirectory(resolvePath(targetPath)),
      );
    },
  };
}
