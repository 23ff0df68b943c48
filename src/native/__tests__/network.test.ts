import { fetch } from 'expo/fetch';
import { getNetworkStateAsync } from 'expo-network';

import { httpTransport, networkState } from '../network';

const REQUEST = { url: 'https://books.example/', method: 'GET', headers: {} };

beforeEach(() => {
  const read = jest
    .fn()
    .mockResolvedValueOnce({ value: Uint8Array.of(7) })
    .mockResolvedValue({ done: true });
  jest
    .mocked(fetch)
    .mockResolvedValue({
      status: 200,
      headers: new Headers({ ETag: 'a' }),
      body: { getReader: () => ({ read }) },
    });
});

it('sends no cookies and follows no redirect', async () => {
  await httpTransport.sendRequest(REQUEST, new AbortController().signal);

  expect(fetch).toHaveBeenCalledWith(
    REQUEST.url,
    expect.objectContaining({ credentials: 'omit', redirect: 'manual' }),
  );
});

it('returns headers by lowercase name', async () => {
  const response = await httpTransport.sendRequest(REQUEST, new AbortController().signal);

  expect(response.headers).toEqual({ etag: 'a' });
});

it('ends the body with null', async () => {
  const response = await httpTransport.sendRequest(REQUEST, new AbortController().signal);

  expect([await response.readChunk(), await response.readChunk()]).toEqual([
    Uint8Array.of(7),
    null,
  ]);
});

it('is online on a network without internet access', async () => {
  jest
    .mocked(getNetworkStateAsync)
    .mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(await networkState.isOnline()).toBe(true);
});
