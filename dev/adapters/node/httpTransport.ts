import { request as createRequest, type IncomingMessage } from 'node:http';

import { mapValues } from 'lodash-es';

import type { HttpTransport } from '@platform/network';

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
export const nodeHttpTransport: HttpTransport = {
  async sendRequest({ url, method, headers, body }, signal) {
    const parsedUrl = new URL(url);
    const loopbackUrl = await resolveLoopbackUrl(parsedUrl);
    const options = { method, headers: { ...headers, host: parsedUrl.host }, signal, agent: false };
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      createRequest(loopbackUrl, options, resolve).on('error', reject).end(body);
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
