import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { clamp } from 'lodash-es';

import type { PageRange } from '@database/pageRange';

const MIN_PAGE_SIZE = 48;
const MAX_PAGE_SIZE = 960;

/** Pages grow with the offset, so that a long list takes few queries to refresh. */
function getPageSize(offset: number): number {
  return clamp(offset, MIN_PAGE_SIZE, MAX_PAGE_SIZE);
}

function flattenPages<Row>({ pages }: InfiniteData<Row[]>): Row[] {
  return pages.flat();
}

/** Loads a list from the database page by page. The old rows stay while a new key loads. */
export function usePagedQuery<Row>(
  queryKey: QueryKey,
  loadPage: (page: PageRange) => Promise<Row[]>,
): UseInfiniteQueryResult<Row[]> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: offset }) => loadPage({ offset, limit: getPageSize(offset) }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < getPageSize(offset) ? null : offset + page.length,
    select: flattenPages<Row>,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
