import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { pathToFileURL } from 'node:url';

import express, { type Router } from 'express';

import { createParentDirectory, createPathResolver } from '../adapters/node/fileSystem';
import { PREVIEW_ORIGIN } from '../addresses';
import { PRODUCTION_BUNDLE_PATH, PROFILES_DIRECTORY, SCRATCH_DIRECTORY } from './directories';

const PAGE_SCRIPT_PATTERN = /^\/profiles\/([\w-]+\/content\/assets\/pages\/\w+\/\w+\/main\.js)$/;

/** What react-native-webview injects into a page. Like the phone's bridge, it passes only strings. */
const BRIDGE_SCRIPT = `window.ReactNativeWebView = {
  postMessage: message => parent.postMessage([String(message)], '${PREVIEW_ORIGIN}'),
};`;

/** Serves the profiles' files, which a phone loads from `file://`, and receives picked files. */
export function createFileRouter(): Router {
  const router = express.Router();
  const resolveProfilePath = createPathResolver(PROFILES_DIRECTORY);

  router.get('/production.js', (_request, response) =>
    response.sendFile(PRODUCTION_BUNDLE_PATH, { dotfiles: 'allow' }),
  );

  router.get(PAGE_SCRIPT_PATTERN, async (request, response) => {
    const script = await readFile(resolveProfilePath(request.params[0]), 'utf8');
    response
      .type('js')
      .set('Cache-Control', 'max-age=86400')
      .send(BRIDGE_SCRIPT + script);
  });

  // A directory under assets/ is named by its content hash, so its files never change.
  router.use(
    '/profiles',
    express.static(PROFILES_DIRECTORY, {
      setHeaders(response, path) {
        const isImmutable = /[\\/]content[\\/]assets[\\/]/.test(path);
        response.setHeader('Cache-Control', isImmutable ? 'max-age=86400' : 'no-cache');
      },
    }),
  );

  router.post('/uploads', async (request, response) => {
    const path = await createParentDirectory(join(SCRATCH_DIRECTORY, 'uploads', randomUUID()));
    await pipeline(request, createWriteStream(path));
    response.type('text').send(pathToFileURL(path).href);
  });

  return router;
}
