import { createNodeZipArchive } from '@dev/adapters/node/zipArchive';

const zipArchive = createNodeZipArchive(absolutePath => absolutePath);

export async function listContents(source: string) {
  const entries = await zipArchive.listEntries(source);
  return entries.map(({ name, sizeBytes, isEncrypted }) => ({
    path: name,
    size: sizeBytes,
    isEncrypted,
    isDirectory: false,
  }));
}

export function unzip(source: string, target: string, { entries }: { entries: string[] }) {
  return zipArchive.extractEntries(source, entries, target);
}

export const DEFAULT_COMPRESSION = -1;
export const NO_COMPRESSION = 0;

export function subscribe() {
  return { remove() {} };
}

export function zip(sources: string[], target: string, options: { compressionLevel: number }) {
  const isCompressed = options.compressionLevel !== NO_COMPRESSION;
  return zipArchive.createArchive(target, sources, { isCompressed });
}
