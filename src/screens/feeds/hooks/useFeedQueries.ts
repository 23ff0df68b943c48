import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  findFeedItem,
  listFeedItems,
  type FeedItem,
  type ListedFeedItem,
} from '@database/queries/feedItems';
import { listFeeds, type Feed } from '@database/queries/feeds';
import { useServices } from '@hooks/useServices';

const PAGE_SIZE = 50;

export function useFeedsQuery(): UseQueryResult<Feed[]> {
  const { database } = useServices();
  return useQuery({ queryKey: ['feeds'], queryFn: () => listFeeds(database) });
}

export function useFeedItemsQuery(feedId: string | null): UseInfiniteQueryResult<ListedFeedItem[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['feeds', 'items', feedId],
    queryFn: ({ pageParam }) =>
      listFeedItems(database, feedId, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length === PAGE_SIZE ? offset + PAGE_SIZE : undefined,
    select: ({ pages }) => pages.flat(),
  });
}

export function useFeedItemQuery(itemId: number): UseQueryResult<FeedItem | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['feeds', 'item', itemId],
    queryFn: () => findFeedItem(database, itemId),
  });
}
