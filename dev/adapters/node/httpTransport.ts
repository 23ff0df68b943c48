import { createReadStream, statSync } from 'node:fs';
import { request as createRequest, type IncomingMessage } from 'node:http';
import { pipeline } from 'node:stream/promises';

import { mapValues } from 'lodash-es';

import type { HttpTransport } from '@platform/network';

import type { PathResolver } from './fileSystem';
import { findStandInOrigin } from '../../standInServers/registry';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

async function resolveLoopbackUrl({ hostname, origin, pathname, search }: URL): Promise<string> {
  const targetOrigin = LOOPBACK_HOSTNAMES.includes(hostname)
    ? origin
    : await findStandInOrigin(hostname);
  if (!targetOrigin) {
    throw new Error(`Host "${hostname}" is not on loopback and has no stand-in server`);
  }
  return targetOrigin + pathname + search;
}

/** Reaches loopback only. A request to a hosted service goes to that service's stand-in. */
export function createNodeHttpTransport(resolvePath: PathResolver): HttpTransport {
  return {
    async sendRequest({ url, method, headers, body, bodyPath }, signal, onUploadProgress) {
      const parsedUrl = new URL(url);
      const loopbackUrl = await resolveLoopbackUrl(parsedUrl);
      const options = {
        method,
        headers: { ...headers, host: parsedUrl.host },
        signal,
        agent: false,
      };
      const response = await new Promise<IncomingMessage>((resolve, reject) => {
        const request = createRequest(loopbackUrl, options, resolve).on('error', reject);
        if (bodyPath) {
          request.setHeader('content-length', statSync(resolvePath(bodyPath)).size);
          const file = createReadStream(resolvePath(bodyPath)).on('data', () =>
            onUploadProgress?.(),
          );
          pipeline(file, request).catch(reject);
        } else {
          request.end(body);
        }
      });
      const chunks = response[Symbol.asyncIterator]();

      return {
        status: response.statusCode ?? 0,
        headers: mapValues(response.headersDistinct, values => values?.join(', ')),
        async readChunk() {
          const { done, value } = await chunks.next();
          return done ? null : new Uint8Array(value);
        },
      };
    },
  };
}
