import { mkdirSync } from 'node:fs';
import { createServer } from 'node:net';

import type { PlatformAdapters } from '@platform/adapters';
import { createHttpListener } from '@platform/createHttpListener';

import { nodeBundledAssets } from './bundledAssets';
import { createNodeFileSystem, createPathResolver } from './fileSystem';
import { createHttpRelay, type HttpRelay } from './httpRelay';
import { createNodeHttpTransport } from './httpTransport';
import { createNodeImageResizer } from './imageResizer';
import { createNodePeerDiscovery, LOOPBACK_ADDRESS } from './peerDiscovery';
import { createNodePreferenceStore } from './preferenceStore';
import { createNodeSecretStore } from './secretStore';
import { createNodeSqlDriver } from './sqlDriver';
import { createNodeZipArchive } from './zipArchive';

export interface NodeAdapters extends Pick<
  PlatformAdapters,
  | 'bundledAssets'
  | 'fileSystem'
  | 'httpListener'
  | 'httpTransport'
  | 'imageResizer'
  | 'peerDiscovery'
  | 'preferenceStore'
  | 'secretStore'
  | 'sqlDriver'
  | 'zipArchive'
> {
  httpRelay: HttpRelay;
}

/** The stand-ins that need Node. Jest calls them directly, and the preview over RPC. */
export function createNodeAdapters(dataDirectory: string): NodeAdapters {
  mkdirSync(dataDirectory, { recursive: true });
  const resolvePath = createPathResolver(dataDirectory);
  const httpTransport = createNodeHttpTransport(resolvePath);
  return {
    bundledAssets: nodeBundledAssets,
    fileSystem: createNodeFileSystem(resolvePath),
    httpListener: createHttpListener({ createServer }, LOOPBACK_ADDRESS),
    httpRelay: createHttpRelay(httpTransport),
    httpTransport,
    imageResizer: createNodeImageResizer(resolvePath),
    peerDiscovery: createNodePeerDiscovery(),
    preferenceStore: createNodePreferenceStore(resolvePath),
    secretStore: createNodeSecretStore(createNodeFileSystem(resolvePath)),
    sqlDriver: createNodeSqlDriver(resolvePath),
    zipArchive: createNodeZipArchive(resolvePath),
  };
}
