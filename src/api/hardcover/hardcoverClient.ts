import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { Operation } from './operations';
import type { HttpClient } from '../http/httpClient';
import { createStatusError, HttpError } from '../http/httpError';
import { readJson } from '../http/readJson';

export type OperationRunner = <Result>(
  operation: Operation<Result>,
  variables?: object,
) => Promise<Result>;

/** Hardcover understood the request and refused it, so a retry would not help. */
export class HardcoverRefusalError extends HttpError {
  constructor(serverMessage: string) {
    super('unexpected-response', serverMessage);
  }
}

const ORIGIN = 'https://api.hardcover.app';
/** The free plan allows 60 requests a minute. */
const REQUEST_INTERVAL_MS = 1050;
const RATE_LIMITED_STATUS = 429;
const DEFAULT_RETRY_AFTER_SECONDS = 60;

/** Returns a function that binds a token. All of its runners share one rate limit. */
export function createHardcoverClient(httpClient: HttpClient): (token: string) => OperationRunner {
  const mutex = new Mutex();
  let lastRequestAtMs = 0;
  let blockedUntilMs = 0;

  async function sendOperation<Result>(
    token: string,
    { document, resultSchema }: Operation<Result>,
    variables?: object,
  ): Promise<Result> {
    if (Date.now() < blockedUntilMs) {
      throw createStatusError(RATE_LIMITED_STATUS);
    }
    const delayMs = Math.min(
      REQUEST_INTERVAL_MS,
      lastRequestAtMs + REQUEST_INTERVAL_MS - Date.now(),
    );
    if (delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
    lastRequestAtMs = Date.now();

    const response = await httpClient.sendRequest({
      url: `${ORIGIN}/v1/graphql`,
      purpose: 'hardcover',
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ query: document, variables }),
      credentials: { origin: ORIGIN, authorization: `Bearer ${token}` },
      handledStatuses: [RATE_LIMITED_STATUS],
    });
    if (response.status === RATE_LIMITED_STATUS) {
      blockedUntilMs =
        Date.now() +
        1000 * (Number(response.headers['retry-after']) || DEFAULT_RETRY_AFTER_SECONDS);
      await response.readBytes();
      throw createStatusError(RATE_LIMITED_STATUS);
    }

    const errorSchema = z.object({ errors: z.array(z.object({ message: z.string() })).min(1) });
    const body = await readJson(response, z.union([errorSchema, z.object({ data: resultSchema })]));
    if ('errors' in body) {
      throw new HardcoverRefusalError(body.errors[0].message);
    }
    return body.data as Result;
  }

  return token => (operation, variables) =>
    mutex.runExclusive(() => sendOperation(token, operation, variables));
}
