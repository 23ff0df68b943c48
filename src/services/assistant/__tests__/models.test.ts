import { setImmediate as waitForNextTick } from 'node:timers/promises';

import { getCompletionsUrl } from '@api/chatCompletions/chatCompletions';
import { STAND_IN_API_KEY } from '@dev/standInServers/chatCompletions';
import { startLoopbackServer } from '@dev/standInServers/registry';
import { startServices, writeExternalFile } from '@test/services';

import { createEndpointGenerator, saveEndpoint, testEndpoint } from '../endpoint';
import { generateAnswer } from '../generateAnswer';
import { findModelFile, importModelFile } from '../modelFile';

const ENDPOINT = { address: 'https://assistant.test', model: 'canned', apiKey: STAND_IN_API_KEY };

function createRequest() {
  return {
    messages: [{ role: 'user', content: 'Hello' }],
    signal: new AbortController().signal,
    onText() {},
  };
}

describe('the custom endpoint', () => {
  /** Asks a server that sends `body` one byte at a time. */
  async function requestAnswer(status: number, contentType: string, body: string) {
    const address = await startLoopbackServer(async (_request, response) => {
      response.writeHead(status, { 'content-type': contentType });
      for (const byte of Buffer.from(body)) {
        response.write(Buffer.of(byte));
        await waitForNextTick();
      }
      response.end();
    });
    const { httpClient } = await startServices();
    return generateAnswer(
      createEndpointGenerator({ ...ENDPOINT, address }, httpClient),
      createRequest(),
    );
  }

  it.each([
    ['http://nas:11434', 'http://nas:11434/v1/chat/completions'],
    ['https://a.test/api/v1/', 'https://a.test/api/v1/chat/completions'],
    ['https://a.test/v1/chat/completions', 'https://a.test/v1/chat/completions'],
  ])('completes the address %s', (address, expectedUrl) => {
    expect(getCompletionsUrl(address)).toBe(expectedUrl);
  });

  it('is not used until it is turned on', async () => {
    const services = await startServices();
    await saveEndpoint(ENDPOINT, services);
    expect(await services.assistantModels.getSource()).toEqual({ kind: 'none' });
  });

  it('reads a stream that is split inside characters, and hides reasoning', async () => {
    const events = [
      '{"choices":[]}',
      '{"choices":[{"delta":{"reasoning":"Hm"}}]}',
      '{"choices":[{"delta":{"content":"<think>Hm</think>Café 🐋"}}]}',
      '[DONE]',
    ];
    const body = events.map(data => `: ping\r\ndata: ${data}\r\n\r\n`).join('');
    expect(await requestAnswer(200, 'text/event-stream', body)).toBe('Café 🐋');
  });

  it('reads an answer that is not streamed', async () => {
    expect(
      await requestAnswer(200, 'application/json', '{"choices":[{"message":{"content":"Hi"}}]}'),
    ).toBe('Hi');
  });

  it.each([
    [200, 'application/json', '{"error":"No such route"}', { message: 'No such route' }],
    [
      200,
      'text/event-stream',
      'data: {"error":{"message":"No credit","code":402}}\n\n',
      { message: 'No credit' },
    ],
    [200, 'text/event-stream', 'data: [DONE]\n\n', { code: 'malformed-output' }],
    [200, 'text/html', '<h1>Sign in</h1>', { code: 'unexpected-response' }],
    [502, 'text/html', '<h1>Bad gateway</h1>', { code: 'server-error' }],
  ])('rejects status %d with %s %j', async (status, contentType, body, expectedError) => {
    await expect(requestAnswer(status, contentType, body)).rejects.toMatchObject(expectedError);
  });

  it("reports a refusal with the server's message", async () => {
    await expect(
      testEndpoint({ ...ENDPOINT, model: 'refusing' }, await startServices()),
    ).rejects.toThrow("I can't help with that.");
  });
});

describe('the timeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function generateWithInterval(intervalMs: number) {
    async function generateText({ onText }) {
      for (const text of ['One', 'One two', 'One two three']) {
        await new Promise(resolve => setTimeout(resolve, intervalMs));
        onText(text);
      }
    }
    const result = generateAnswer({ generateText }, createRequest()).catch(error => error.code);
    await jest.runAllTimersAsync();
    return result;
  }

  it('expires after 30 s without data', async () => {
    expect(await generateWithInterval(30_001)).toBe('timeout');
  });

  it('does not cut off a long answer', async () => {
    expect(await generateWithInterval(29_999)).toBe('One two three');
  });
});

describe('an imported model', () => {
  async function startWithModel() {
    const services = await startServices();
    await importModelFile(
      writeExternalFile({ name: 'first.gguf', bytes: Buffer.from('GGUF0') }),
      services,
    );
    return services;
  }

  it('stays when another file is rejected', async () => {
    const services = await startWithModel();
    const file = writeExternalFile({ name: 'second.gguf', bytes: Buffer.from('<html>') });
    await expect(importModelFile(file, services)).rejects.toMatchObject({ code: 'not-gguf' });
    expect(await findModelFile(services.fileSystem)).toMatchObject({ name: 'first.gguf' });
  });

  it('stays loaded until the app goes to the background', async () => {
    const { assistantModels, device } = await startWithModel();
    const onLoadProgress = jest.fn();
    await assistantModels.openGenerator(onLoadProgress);
    await assistantModels.openGenerator(onLoadProgress);
    device.setForeground(false);
    await assistantModels.openGenerator(onLoadProgress);
    expect(onLoadProgress).toHaveBeenCalledTimes(2);
  });
});
