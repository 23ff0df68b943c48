import type { CatalogPage } from './catalogPage';
import { createOpdsClient, type CatalogAccount } from './opdsClient';
import { DiscoverError } from '../discoverError';
import type { HttpClient } from '../http/httpClient';
import { HttpError } from '../http/httpError';
import { connectToAddress } from '../http/webUrls';

/** Those of calibre and Calibre-Web, and of Komga. */
const ROOT_PATHS = ['opds', 'opds/v1.2/catalog'];

function isWrongPath(error: unknown): boolean {
  return (
    (error instanceof DiscoverError && error.code === 'not-a-catalog') ||
    (error instanceof HttpError && error.code === 'not-found')
  );
}

/** Completes an address as the user typed it, and returns the account with the catalog's root. */
export function findCatalog(
  typedAccount: CatalogAccount,
  httpClient: HttpClient,
  createNonce: () => string,
): Promise<{ account: CatalogAccount; rootPage: CatalogPage }> {
  return connectToAddress(
    typedAccount.url,
    async ({ origin, pathname, search, username, password }) => {
      const login = username
        ? { username: decodeURIComponent(username), password: decodeURIComponent(password) }
        : typedAccount;
      const directoryUrl = origin + pathname.replace(/\/?$/, '/');
      const urls = [origin + pathname + search, ...ROOT_PATHS.map(path => directoryUrl + path)];
      for (const url of urls) {
        const account = { ...login, url };
        try {
          return {
            account,
            rootPage: await createOpdsClient(account, httpClient, createNonce).fetchPage(),
          };
        } catch (error) {
          if (!isWrongPath(error)) {
            throw error;
          }
        }
      }
      throw new DiscoverError('not-a-catalog', `None of ${urls.length} paths at ${origin} is OPDS`);
    },
  );
}
