import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { uniqBy } from 'lodash-es';

import type { CatalogPage, SearchLink } from '@api/opds/catalogPage';
import { useServices } from '@hooks/useServices';

/** Without `url` and `search`, it is the catalog's root. */
export interface CatalogLocation {
  sourceId: string;
  url?: string;
  search?: { link: SearchLink; query: string };
}

const STALE_TIME_MS = 60_000;

/** The data is the first page, with the entries of all pages loaded so far. */
export function useCatalogPagesQuery({
  sourceId,
  url,
  search,
}: CatalogLocation): UseInfiniteQueryResult<CatalogPage> {
  const { catalogs } = useServices();
  return useInfiniteQuery({
    queryKey: ['catalogs', sourceId, 'pages', url, search],
    async queryFn({ pageParam, signal }) {
      const client = await catalogs.getClient(sourceId);
      return search && !pageParam
        ? client.searchCatalog(search.link, search.query, signal)
        : client.fetchPage(pageParam, signal);
    },
    initialPageParam: url,
    getNextPageParam: ({ nextUrl }, _pages, _url, loadedUrls) =>
      nextUrl && !loadedUrls.includes(nextUrl) ? nextUrl : undefined,
    select: ({ pages }) => ({
      ...pages[0],
      entries: uniqBy(
        pages.flatMap(page => page.entries),
        'id',
      ),
    }),
    staleTime: STALE_TIME_MS,
  });
}
