import type { FileSystem } from '@platform/fileSystem';

/** Returns null for a missing or truncated file, because every cache entry can be rebuilt. */
export async function readCacheFile<Value>(
  fileSystem: FileSystem,
  path: string,
): Promise<Value | null> {
  try {
    return JSON.parse(await fileSystem.readText(path));
  } catch {
    return null;
  }
}

/** Never rejects: with a full disk, the value is computed again when it is next needed. */
export function writeCacheFile(
  fileSystem: FileSystem,
  path: string,
  value: unknown,
): Promise<void> {
  return fileSystem.writeFile(path, JSON.stringify(value)).catch(() => {});
}
