import { mkdirSync } from 'node:fs';

import type { PlatformAdapters } from '@platform/adapters';

import { nodeBundledAssets } from './bundledAssets';
import { createNodeFileSystem, createPathResolver } from './fileSystem';
import { createHttpRelay, type HttpRelay } from './httpRelay';
import { nodeHttpTransport } from './httpTransport';
import { createNodeImageResizer } from './imageResizer';
import { createNodePreferenceStore, type NodePreferenceStore } from './preferenceStore';
import { createNodeSecretStore } from './secretStore';
import { createNodeSqlDriver } from './sqlDriver';
import { createNodeZipArchive } from './zipArchive';

export interface NodeAdapters extends Pick<
  PlatformAdapters,
  | 'bundledAssets'
  | 'fileSystem'
  | 'httpTransport'
  | 'imageResizer'
  | 'secretStore'
  | 'sqlDriver'
  | 'zipArchive'
> {
  httpRelay: HttpRelay;
  preferenceStore: NodePreferenceStore;
}

/** The stand-ins that need Node. Jest calls them directly, and the preview over RPC. */
export function createNodeAdapters(dataDirectory: string): NodeAdapters {
  mkdirSync(dataDirectory, { recursive: true });
  const resolvePath = createPathResolver(dataDirectory);
  return {
    bundledAssets: nodeBundledAssets,
    fileSystem: createNodeFileSystem(resolvePath),
    httpRelay: createHttpRelay(),
    httpTransport: nodeHttpTransport,
    imageResizer: createNodeImageResizer(resolvePath),
    preferenceStore: createNodePreferenceStore(resolvePath),
    secretStore: createNodeSecretStore(createNodeFileSystem(resolvePath)),
    sqlDriver: createNodeSqlDriver(resolvePath),
    zipArchive: createNodeZipArchive(resolvePath),
  };
}
