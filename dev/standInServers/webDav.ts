import { posix } from 'node:path';

import express, { type Express } from 'express';

export const WEBDAV_HOSTNAME = 'dav.example';
export const WEBDAV_PASSWORD = 'stand-in-password';

export interface StoredResource {
  /** Null for a directory. */
  content: Buffer | null;
  modifiedAt: number;
}

function renderResponse([path, { content, modifiedAt }]: [string, StoredResource]): string {
  const size = content ? `<d:getcontentlength>${content.length}</d:getcontentlength>` : '';
  const date = `<d:getlastmodified>${new Date(modifiedAt).toUTCString()}</d:getlastmodified>`;
  const href = `<d:href>${path}${content ? '' : '/'}</d:href>`;
  return `<d:response>${href}<d:propstat><d:prop>${size}${date}</d:prop></d:propstat></d:response>`;
}

/** An in-memory WebDAV server. It accepts any user name, and every top-level directory exists. */
export function createWebDavApp(resources = new Map<string, StoredResource>()): Express {
  return express()
    .use(express.raw({ type: () => true, limit: '1gb' }))
    .use((request, response) => {
      const credentials = Buffer.from(request.headers.authorization?.split(' ')[1] ?? '', 'base64');
      if (!credentials.toString().endsWith(`:${WEBDAV_PASSWORD}`)) {
        return response.sendStatus(401);
      }
      const path = request.path.replace(/\/$/, '');
      resources.set(path.split('/', 2).join('/'), { content: null, modifiedAt: 0 });
      const resource = resources.get(path);

      if (request.method === 'MKCOL' && resource) {
        return response.sendStatus(405);
      }
      if (request.method === 'MKCOL' || request.method === 'PUT') {
        if (!resources.has(posix.dirname(path))) {
          return response.sendStatus(409);
        }
        const content = request.method === 'PUT' ? request.body : null;
        resources.set(path, { content, modifiedAt: Date.now() });
        return response.sendStatus(201);
      }
      if (!resource) {
        return response.sendStatus(404);
      }
      if (request.method === 'DELETE') {
        resources.delete(path);
        return response.sendStatus(204);
      }
      if (request.method === 'PROPFIND') {
        const children =
          request.headers.depth === '1'
            ? [...resources].filter(([key]) => posix.dirname(key) === path)
            : [];
        const body = renderResponse([path, resource]) + children.map(renderResponse).join('');
        return response
          .status(207)
          .type('xml')
          .send(`<d:multistatus xmlns:d="DAV:">${body}</d:multistatus>`);
      }
      return response.send(resource.content);
    });
}
