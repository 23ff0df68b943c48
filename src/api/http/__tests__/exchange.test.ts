import { openExchange } from '../exchange';

const TIMEOUT_MS = 1000;
const UPLOAD = { url: 'https://dav.example/book', method: 'PUT', headers: {}, bodyPath: 'book' };

/** The transport reports progress every half timeout, `progressCount` times, and responds at 5 s. */
function startUpload(progressCount) {
  const sendRequest = (_request, signal, onUploadProgress) =>
    new Promise((resolve, reject) => {
      for (let index = 1; index <= progressCount; index++) {
        setTimeout(onUploadProgress, (index * TIMEOUT_MS) / 2);
      }
      setTimeout(() => resolve({ status: 201 }), 5000);
      signal.addEventListener('abort', reject);
    });
  return openExchange({ sendRequest }, UPLOAD, TIMEOUT_MS, undefined).catch(error => error);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('does not time out a long upload that makes progress', async () => {
  const result = startUpload(9);

  await jest.runAllTimersAsync();

  expect(await result).toMatchObject({ status: 201 });
});

it('times out an upload that stalls', async () => {
  const result = startUpload(2);

  await jest.runAllTimersAsync();

  expect(await result).toMatchObject({ code: 'timeout' });
});
