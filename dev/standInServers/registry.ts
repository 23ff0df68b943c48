import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { memoize } from 'lodash-es';

import { BLOGS_HOSTNAME, createBlogsApp } from './blogs';
import { createChatCompletionsApp } from './chatCompletions';
import { createHardcoverApp } from './hardcover';
import { CATALOG_HOSTNAME, createCatalogApp } from './opdsCatalog';
import { createOpenLibraryApp } from './openLibrary';
import { createPackRegistryApp } from './packRegistry';
import { createWebDavApp, WEBDAV_HOSTNAME } from './webDav';

type AppFactory = () => RequestListener;

/** To add a stand-in server, map each host name that it answers to its Express app's factory. */
const APP_FACTORIES_BY_HOSTNAME = new Map<string, AppFactory>([
  ['api.hardcover.app', createHardcoverApp],
  ['assistant.test', createChatCompletionsApp],
  ['storage.googleapis.com', createPackRegistryApp],
  ['openlibrary.org', createOpenLibraryApp],
  ['covers.openlibrary.org', createOpenLibraryApp],
  [BLOGS_HOSTNAME, createBlogsApp],
  [CATALOG_HOSTNAME, createCatalogApp],
  [WEBDAV_HOSTNAME, createWebDavApp],
]);

/** Serves `app` on a free loopback port until the process exits, and returns its origin. */
export async function startLoopbackServer(app: RequestListener): Promise<string> {
  const server = createServer(app).listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

const startStandInServer = memoize((createApp: AppFactory) => startLoopbackServer(createApp()));

/** Returns the loopback origin of the stand-in for `hostname`, which starts on first use. */
export async function findStandInOrigin(hostname: string): Promise<string | null> {
  const createApp = APP_FACTORIES_BY_HOSTNAME.get(hostname);
  return createApp ? startStandInServer(createApp) : null;
}
