import { rmSync } from 'node:fs';
import type { IncomingMessage } from 'node:http';

import express from 'express';
import { WebSocketServer } from 'ws';

import { DEV_SERVER_ORIGIN, DEV_SERVER_PORT, PREVIEW_ORIGIN } from '../addresses';
import { SCRATCH_DIRECTORY } from './directories';
import { PROFILE_NAME_PATTERN } from './profiles';
import { serveAdapters } from './serveAdapters';
import { createFileRouter } from './serveFiles';

/** The server reads and writes local files, so no other site in the browser may reach it. */
function isFromPreview({ headers }: IncomingMessage): boolean {
  return (
    `http://${headers.host}` === DEV_SERVER_ORIGIN &&
    headers['sec-fetch-site'] !== 'cross-site' &&
    [undefined, PREVIEW_ORIGIN, DEV_SERVER_ORIGIN].includes(headers.origin)
  );
}

rmSync(SCRATCH_DIRECTORY, { recursive: true, force: true });

const app = express();
app.use((request, response, next) => {
  if (isFromPreview(request)) {
    response.set('Access-Control-Allow-Origin', PREVIEW_ORIGIN);
    next();
  } else {
    response.sendStatus(403);
  }
});
app.use(createFileRouter());

const server = app.listen(DEV_SERVER_PORT, '127.0.0.1', error => {
  if (error) {
    throw error;
  }
  console.log(`Deckle preview: ${PREVIEW_ORIGIN}`);
});

new WebSocketServer({ server }).on('connection', (socket, request) => {
  const profileName = request.url?.slice(1) ?? '';
  if (request.headers.origin === PREVIEW_ORIGIN && PROFILE_NAME_PATTERN.test(profileName)) {
    serveAdapters(socket, profileName);
  } else {
    socket.close();
  }
});
