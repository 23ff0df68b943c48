import { mkdirSync } from 'node:fs';

import type { PlatformAdapters } from '@platform/adapters';

import { nodeBundledAssets } from './bundledAssets';
import { createNodeFileSystem, createPathResolver } from './fileSystem';
import { createNodeImageResizer } from './imageResizer';
import { createNodePreferenceStore, type NodePreferenceStore } from './preferenceStore';
import { createNodeSqlDriver } from './sqlDriver';
import { createNodeZipArchive } from './zipArchive';

export interface NodeAdapters extends Pick<
  PlatformAdapters,
  'bundledAssets' | 'fileSystem' | 'imageResizer' | 'sqlDriver' | 'zipArchive'
> {
  preferenceStore: NodePreferenceStore;
}

/** The stand-ins that need Node. Jest calls them directly, and the preview over RPC. */
export function createNodeAdapters(dataDirectory: string): NodeAdapters {
  mkdirSync(dataDirectory, { recursive: true });
  const resolvePath = createPathResolver(dataDirectory);
  return {
    bundledAssets: nodeBundledAssets,
    fileSystem: createNodeFileSystem(resolvePath),
    imageResizer: createNodeImageResizer(resolvePath),
    preferenceStore: createNodePreferenceStore(resolvePath),
    sqlDriver: createNodeSqlDriver(resolvePath),
    zipArchive: createNodeZipArchive(resolvePath),
  };
}
