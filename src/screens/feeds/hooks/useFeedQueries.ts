import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';

import {
  findFeedItem,
  listFeedItems,
  type FeedItem,
  type ListedFeedItem,
} from '@database/queries/feedItems';
import { listFeeds, type Feed } from '@database/queries/feeds';
import { usePagedQuery } from '@hooks/usePagedQuery';
import { useServices } from '@hooks/useServices';

export function useFeedsQuery(): UseQueryResult<Feed[]> {
  const { database } = useServices();
  return useQuery({ queryKey: ['feeds'], queryFn: () => listFeeds(database) });
}

export function useFeedItemsQuery(feedId: string | null): UseInfiniteQueryResult<ListedFeedItem[]> {
  const { database } = useServices();
  return usePagedQuery(['feeds', 'items', feedId], page => listFeedItems(database, feedId, page));
}

export function useFeedItemQuery(itemId: number): UseQueryResult<FeedItem | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['feeds', 'item', itemId],
    queryFn: () => findFeedItem(database, itemId),
  });
}
