import { fetch } from 'expo/fetch';
import { File } from 'expo-file-system';
import { getNetworkStateAsync } from 'expo-network';

import { httpTransport, networkState } from '../network';

const REQUEST = { url: 'https://books.example/', method: 'GET', headers: {} };

beforeEach(() => {
  const read = jest
    .fn()
    .mockResolvedValueOnce({ value: Uint8Array.of(7) })
    .mockResolvedValue({ done: true });
  jest.mocked(fetch).mockResolvedValue({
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

it('streams a file body through a foreground upload', async () => {
  const upload = jest.fn(async () => ({ status: 507, headers: {}, body: '' }));
  File.prototype.upload = upload;

  const request = { ...REQUEST, method: 'PUT', bodyPath: 'temporary/upload.zip' };
  const response = await httpTransport.sendRequest(request, new AbortController().signal);

  expect(response.status).toBe(507);
  expect(upload).toHaveBeenCalledWith(
    REQUEST.url,
    expect.objectContaining({ httpMethod: 'PUT', sessionType: 'foreground' }),
  );
});

it.each([
  ['WIFI', true],
  ['CELLULAR', false],
])('reports network type %s as isOnWifi %s', async (type, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true, type });

  expect(await networkState.isOnWifi()).toBe(expected);
});
