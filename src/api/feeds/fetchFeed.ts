import { Parser } from 'htmlparser2';

import { splitTokens } from '@formats/xml';

import { parseFeed, type ParsedFeed } from './parseFeed';
import { DiscoverError } from '../discoverError';
import type { HttpClient } from '../http/httpClient';
import type { HttpResponse } from '../http/httpResponse';
import { readMarkup } from '../http/readMarkup';
import { connectToAddress, resolveWebUrl } from '../http/webUrls';

export interface CacheValidators {
  etag: string | null;
  lastModified: string | null;
}

export interface FetchedFeed extends ParsedFeed, CacheValidators {}

const NOT_MODIFIED = 304;
const FEED_TYPES = ['application/rss+xml', 'application/atom+xml'];

function requestFeed(
  httpClient: HttpClient,
  url: string,
  validators?: CacheValidators,
): Promise<HttpResponse> {
  const headers = {
    accept: `${FEED_TYPES.join(', ')}, */*;q=0.5`,
    ...(validators?.etag && { 'if-none-match': validators.etag }),
    ...(validators?.lastModified && { 'if-modified-since': validators.lastModified }),
    // Express and others ignore the conditional headers of a request that has no-cache.
    'cache-control': 'no-store, max-age=0',
  };
  return httpClient.sendRequest({ url, purpose: 'feed', headers, handledStatuses: [NOT_MODIFIED] });
}

function createFetchedFeed(feed: ParsedFeed | null, { headers }: HttpResponse): FetchedFeed {
  if (!feed) {
    throw new DiscoverError('not-a-feed', 'Body is neither RSS nor Atom');
  }
  return { ...feed, etag: headers.etag ?? null, lastModified: headers['last-modified'] ?? null };
}

function findFeedLink(html: string, pageUrl: string): string | null {
  const hrefs: string[] = [];
  new Parser({
    onopentag(name, { rel, type, href }) {
      if (
        name === 'link' &&
        splitTokens(rel?.toLowerCase()).includes('alternate') &&
        FEED_TYPES.includes(type)
      ) {
        hrefs.push(href);
      }
    },
  }).end(html);
  return resolveWebUrl(hrefs.at(0), pageUrl);
}

/** Returns null if the feed has not changed since `validators` were issued. */
export async function fetchFeed(
  httpClient: HttpClient,
  url: string,
  validators: CacheValidators,
): Promise<FetchedFeed | null> {
  const response = await requestFeed(httpClient, url, validators);
  const body = await readMarkup(response);
  return response.status === NOT_MODIFIED
    ? null
    : createFetchedFeed(parseFeed(body, response.url), response);
}

/** `address` is that of a feed, or of a page that links to one. */
export function discoverFeed(
  httpClient: HttpClient,
  address: string,
): Promise<{ url: string; feed: FetchedFeed }> {
  async function loadFeed(
    url: string,
    isLinkFollowed: boolean,
  ): Promise<{ url: string; feed: FetchedFeed }> {
    const response = await requestFeed(httpClient, url);
    const body = await readMarkup(response);
    const feed = parseFeed(body, response.url);
    const linkedUrl = !feed && isLinkFollowed ? findFeedLink(body, response.url) : null;
    return linkedUrl
      ? loadFeed(linkedUrl, false)
      : { url, feed: createFetchedFeed(feed, response) };
  }

  return connectToAddress(address, url => {
    // A feed's URL is stored in the database, and so in backups and on the sync server.
    if (url.password) {
      throw new DiscoverError('credentials-in-url', 'address contains a password');
    }
    return loadFeed(url.href, true);
  });
}
