import { MAX_FILE_SIZE_BYTES } from '@formats/limits';

import { createAuthenticatedClient } from './authenticatedClient';
import type { CatalogPage, SearchLink } from './catalogPage';
import { parseOpds1 } from './parseOpds1';
import { parseOpds2 } from './parseOpds2';
import { fillSearchTemplate, parseOpenSearchTemplate } from './searchTemplate';
import { DiscoverError } from '../discoverError';
import type { Login } from '../http/authorization';
import type { HttpClient } from '../http/httpClient';
import { HttpError } from '../http/httpError';
import { readMarkup } from '../http/readMarkup';
import { resolveWebUrl } from '../http/webUrls';

export interface CatalogAccount extends Login {
  url: string;
}

export interface OpdsClient {
  /** Without `url`, fetches the catalog's root. */
  fetchPage(url?: string, signal?: AbortSignal): Promise<CatalogPage>;
  searchCatalog(link: SearchLink, query: string, signal?: AbortSignal): Promise<CatalogPage>;
  downloadCover(url: string, path: string): Promise<void>;
  downloadBook(
    url: string,
    path: string,
    signal: AbortSignal,
    onProgress: (receivedBytes: number, sizeBytes: number) => void,
  ): Promise<void>;
}

const ACCEPTED_TYPES =
  'application/atom+xml;profile=opds-catalog, application/opds+json;q=0.9, */*;q=0.5';
const EMPTY_PAGE: CatalogPage = { title: '', entries: [], nextUrl: null, searchLink: null };
const purpose = 'catalog';

export function createOpdsClient(
  account: CatalogAccount,
  httpClient: HttpClient,
  createNonce: () => string,
): OpdsClient {
  const { origin } = new URL(account.url);
  const { sendRequest } = createAuthenticatedClient(httpClient, origin, account, createNonce);

  async function fetchPage(url: string = account.url, signal?: AbortSignal): Promise<CatalogPage> {
    const response = await sendRequest({
      url,
      purpose,
      headers: { accept: ACCEPTED_TYPES },
      signal,
    });
    const body = await readMarkup(response);
    const page = /^\s*\{/.test(body)
      ? parseOpds2(body, response.url)
      : parseOpds1(body, response.url);
    if (!page) {
      throw new DiscoverError('not-a-catalog', 'Body is neither OPDS 1.2 nor OPDS 2.0');
    }
    return page;
  }

  async function loadTemplate(link: SearchLink, signal?: AbortSignal): Promise<SearchLink> {
    if (link.href.includes('{')) {
      return link;
    }
    const response = await sendRequest({
      url: resolveWebUrl(link.href, link.baseUrl) ?? '',
      purpose,
      signal,
    });
    const href = parseOpenSearchTemplate(await readMarkup(response));
    if (!href) {
      throw new HttpError('unexpected-response', 'OpenSearch description has no catalog template');
    }
    return { href, baseUrl: response.url };
  }

  return {
    fetchPage,

    async searchCatalog(link, query, signal) {
      const { href, baseUrl } = await loadTemplate(link, signal);
      try {
        return await fetchPage(
          resolveWebUrl(fillSearchTemplate(href, query), baseUrl) ?? '',
          signal,
        );
      } catch (error) {
        // calibre answers a search without matches with 404.
        if (error instanceof HttpError && error.code === 'not-found') {
          return EMPTY_PAGE;
        }
        throw error;
      }
    },

    downloadCover: async (url, path) => (await sendRequest({ url, purpose })).saveToFile(path),

    async downloadBook(url, path, signal, onProgress) {
      const response = await sendRequest({
        url,
        purpose,
        signal,
        maxSizeBytes: MAX_FILE_SIZE_BYTES,
      });
      const sizeBytes = Number(response.headers['content-length'] ?? 0);
      await response.saveToFile(path, receivedBytes => onProgress(receivedBytes, sizeBytes));
    },
  };
}
