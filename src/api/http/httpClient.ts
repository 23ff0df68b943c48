import type { PlatformAdapters } from '@platform/adapters';

import { openExchange } from './exchange';
import { createStatusError, HttpError } from './httpError';
import { createHttpResponse, type HttpResponse } from './httpResponse';

/** Why the app contacts a host. It is stored in the network log. */
export type RequestPurpose =
  | 'hardcover'
  | 'nearby'
  | 'catalog'
  | 'feed'
  | 'article'
  | 'metadata'
  | 'languagePack'
  | 'assistant'
  | 'sync';

export interface HttpRequest {
  url: string;
  purpose: RequestPurpose;
  /** In uppercase. The default is GET. */
  method?: string;
  /** By lowercase name. They follow redirects, so a secret belongs in `credentials`. */
  headers?: Record<string, string>;
  body?: string;
  /** The `FileSystem` path of a file to stream as the body of a PUT, in place of `body`. */
  bodyPath?: string;
  /** `authorization` is sent only to `origin`, whatever `url` is and wherever it redirects. */
  credentials?: { origin: string; authorization: string };
  /** Statuses besides 2xx that the caller handles. Any other rejects with an `HttpError`. */
  handledStatuses?: number[];
  /** The longest time without any data. It does not limit the whole transfer. */
  timeoutMs?: number;
  maxSizeBytes?: number;
  signal?: AbortSignal;
}

/** Every request of the app goes through it. */
export interface HttpClient {
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
}

const DEFAULT_TIMEOUT_MS = 30_000;
const DEFAULT_MAX_SIZE_BYTES = 20 * 1024 * 1024;
const MAX_REDIRECT_COUNT = 8;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const SEE_OTHER_STATUS = 303;
// Android has an HTTP cache, which expo/fetch has no option to bypass.
const DEFAULT_HEADERS = { 'user-agent': 'Deckle', 'cache-control': 'no-cache, no-store' };

function parseHttpUrl(url: string, baseUrl?: string): URL {
  const parsedUrl = URL.canParse(url, baseUrl) ? new URL(url, baseUrl) : null;
  if (!parsedUrl || !['http:', 'https:'].includes(parsedUrl.protocol)) {
    throw new HttpError('invalid-url', `URL protocol is ${parsedUrl?.protocol}, expected http(s):`);
  }
  return parsedUrl;
}

/** A body is never sent on to another origin. */
function redirectRequest(request: HttpRequest, status: number, location: string): HttpRequest {
  const target = parseHttpUrl(location, request.url);
  if (status === SEE_OTHER_STATUS) {
    return { ...request, url: target.href, method: 'GET', body: undefined, bodyPath: undefined };
  }
  if (
    (request.body ?? request.bodyPath) !== undefined &&
    target.origin !== new URL(request.url).origin
  ) {
    throw new HttpError(
      'unexpected-response',
      `A request with a body was redirected to ${target.origin}`,
    );
  }
  return { ...request, url: target.href };
}

export function createHttpClient(
  {
    fileSystem,
    httpTransport,
    networkState,
  }: Pick<PlatformAdapters, 'fileSystem' | 'httpTransport' | 'networkState'>,
  logRequest: (host: string, purpose: RequestPurpose) => Promise<void>,
): HttpClient {
  async function followRequest(request: HttpRequest, redirectCount: number): Promise<HttpResponse> {
    const { method = 'GET', body, credentials, handledStatuses = [], signal } = request;
    const { timeoutMs = DEFAULT_TIMEOUT_MS, maxSizeBytes = DEFAULT_MAX_SIZE_BYTES } = request;
    const { href: url, host, origin } = parseHttpUrl(request.url);
    const headers = {
      ...DEFAULT_HEADERS,
      ...request.headers,
      ...(credentials?.origin === origin && { authorization: credentials.authorization }),
    };

    await logRequest(host, request.purpose);
    const exchange = await openExchange(
      httpTransport,
      { url, method, headers, body, bodyPath: request.bodyPath },
      timeoutMs,
      signal,
    );
    const { status } = exchange;
    if ((status >= 200 && status < 300) || handledStatuses.includes(status)) {
      return createHttpResponse(exchange, url, maxSizeBytes, fileSystem);
    }

    exchange.closeExchange();
    const { location } = exchange.headers;
    if (!REDIRECT_STATUSES.includes(status) || !location) {
      throw createStatusError(status);
    }
    if (redirectCount === MAX_REDIRECT_COUNT) {
      throw new HttpError('redirect-limit', `redirectCount exceeds ${MAX_REDIRECT_COUNT}`);
    }
    return followRequest(redirectRequest(request, status, location), redirectCount + 1);
  }

  return {
    async sendRequest(request) {
      if (!(await networkState.isOnline())) {
        throw new HttpError('offline', 'The device has no network connection');
      }
      return followRequest(request, 0);
    },
  };
}
