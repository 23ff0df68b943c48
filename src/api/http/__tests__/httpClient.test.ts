import express from 'express';
import { z } from 'zod';

import { listNetworkLog } from '@database/queries/networkLog';
import { startLoopbackServer } from '@dev/standInServers/registry';
import { startServices } from '@test/services';

import type { HttpRequest } from '../httpClient';
import { readJson } from '../readJson';

const app = express()
  .all('/echo', ({ method, headers }, response) => response.json({ method, ...headers }))
  .all('/redirect/:status', ({ params, query }, response) =>
    response.redirect(Number(params.status), String(query.to)),
  )
  .get('/loop', (_, response) => response.redirect('/loop'))
  .get('/status/:status', ({ params }, response) => response.sendStatus(Number(params.status)))
  .get('/text', (_, response) => response.send('0123456789'))
  .get('/no-response', () => {})
  .get('/unfinished', (_, response) => response.write('0123456789'))
  .get('/truncated', (_, response) => response.write('01234', () => response.destroy()));

let origin: string;
let otherOrigin: string;
let services: Awaited<ReturnType<typeof startServices>>;

beforeAll(async () => {
  origin = await startLoopbackServer(app);
  otherOrigin = await startLoopbackServer(app);
});

beforeEach(async () => {
  services = await startServices();
});

function sendRequest(path: string, options: Partial<HttpRequest> = {}) {
  return services.httpClient.sendRequest({ url: origin + path, purpose: 'metadata', ...options });
}

async function fetchJson(path: string, options?: Partial<HttpRequest>) {
  return readJson(await sendRequest(path, options), z.record(z.string(), z.string()));
}

describe('credentials', () => {
  it('are sent after a redirect within their origin', async () => {
    const credentials = { origin, authorization: 'Bearer secret' };

    expect(await fetchJson('/redirect/302?to=/echo', { credentials })).toMatchObject({
      authorization: 'Bearer secret',
    });
  });

  it('are not sent after a redirect to another origin', async () => {
    const credentials = { origin, authorization: 'Bearer secret' };

    expect(
      await fetchJson(`/redirect/302?to=${otherOrigin}/echo`, { credentials }),
    ).not.toHaveProperty('authorization');
  });
});

it.each([
  [303, 'GET'],
  [307, 'POST'],
])('follows status %i after a POST with %s', async (status, method) => {
  expect(
    await fetchJson(`/redirect/${status}?to=/echo`, { method: 'POST', body: 'text' }),
  ).toMatchObject({ method });
});

it('does not send a body on to another origin', async () => {
  const request = sendRequest(`/redirect/307?to=${otherOrigin}/echo`, {
    method: 'POST',
    body: 'text',
  });

  await expect(request).rejects.toMatchObject({ code: 'unexpected-response' });
});

it.each([
  ['/status/401', {}, 'unauthorized'],
  ['/status/404', {}, 'not-found'],
  ['/status/429', {}, 'rate-limited'],
  ['/status/503', {}, 'server-error'],
  ['/loop', {}, 'redirect-limit'],
  ['/redirect/302?to=mailto:reader', {}, 'invalid-url'],
  ['/text', {}, 'unexpected-response'],
  ['/truncated', {}, 'unreachable'],
  ['/text', { maxSizeBytes: 9 }, 'size-limit'],
  ['/unfinished', { maxSizeBytes: 9 }, 'size-limit'],
  ['/no-response', { timeoutMs: 50 }, 'timeout'],
  ['/unfinished', { timeoutMs: 50 }, 'timeout'],
])('rejects %s with options %j as %s', async (path, options, code) => {
  await expect(fetchJson(path, options)).rejects.toMatchObject({ code });
});

it('returns a status that the caller handles', async () => {
  const response = await sendRequest('/status/404', { handledStatuses: [404] });
  await response.readBytes();

  expect(response.status).toBe(404);
});

it('delivers a chunk before the body ends, and stops when aborted', async () => {
  const abortController = new AbortController();
  const response = await sendRequest('/unfinished', { signal: abortController.signal });
  const onChunk = jest.fn(() => abortController.abort());

  await expect(response.readChunks(onChunk)).rejects.toBeDefined();

  expect(onChunk).toHaveBeenCalledTimes(1);
});

it('saves a body to a file', async () => {
  await (await sendRequest('/text')).saveToFile('temporary/download');

  expect(await services.fileSystem.readText('temporary/download')).toBe('0123456789');
});

it('leaves no file after an interrupted download', async () => {
  const response = await sendRequest('/truncated');

  await expect(response.saveToFile('temporary/download')).rejects.toThrow();

  expect(await services.fileSystem.hasEntry('temporary/download')).toBe(false);
});

it('logs the host and purpose of every request, redirects included', async () => {
  await fetchJson('/redirect/302?to=/echo');

  expect(await listNetworkLog(services.database)).toEqual([
    {
      host: new URL(origin).host,
      purpose: 'metadata',
      requestCount: 2,
      lastRequestedAt: expect.any(Number),
    },
  ]);
});

it('sends nothing while offline', async () => {
  services.device.setOnline(false);

  await expect(sendRequest('/echo')).rejects.toMatchObject({ code: 'offline' });
  expect(await listNetworkLog(services.database)).toEqual([]);
});
