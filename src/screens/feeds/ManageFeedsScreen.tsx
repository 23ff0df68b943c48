import { FlashList } from '@shopify/flash-list';
import { sortBy } from 'lodash-es';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@components/ConfirmDialog';
import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { IconAction } from '@components/IconAction';
import { ListRow } from '@components/ListRow';
import { ListSkeleton } from '@components/ListSkeleton';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import type { Feed } from '@database/queries/feeds';
import { useServiceMutation } from '@hooks/useServiceMutation';
import { removeFeed } from '@services/feeds/subscriptions';
import { describeError } from '@strings/describeError';
import { formatRelativeTime } from '@strings/formatting';
import { getMessage } from '@strings/messages';

import { useFeedsQuery } from './hooks/useFeedQueries';
import { useFeedRefresh } from './hooks/useFeedRefresh';

function describeFeed({ url, fetchedAt }: Feed, error: unknown): string {
  const fetchText = fetchedAt
    ? getMessage('feeds.fetched', { time: formatRelativeTime(fetchedAt) })
    : getMessage('feeds.neverFetched');
  return `${new URL(url).host}\n${error ? describeError(error).title : fetchText}`;
}

export function ManageFeedsScreen(): ReactElement {
  const { data: feeds = [], status, refetch } = useFeedsQuery();
  const [feedToRemove, setFeedToRemove] = useState<Feed | null>(null);
  const { mutate: unsubscribe } = useServiceMutation(removeFeed, {
    onSettled: () => setFeedToRemove(null),
  });
  const errorsById = new Map(useFeedRefresh().failures.map(({ feed, error }) => [feed.id, error]));

  function renderFeed(feed: Feed): ReactElement {
    const error = errorsById.get(feed.id);
    return (
      <ListRow
        icon={error ? 'alert-circle-outline' : 'rss'}
        tone={error ? 'destructive' : 'accent'}
        title={feed.title}
        description={describeFeed(feed, error)}
      >
        <IconAction
          icon="trash-can-outline"
          label={getMessage('feeds.remove', { name: feed.title })}
          onPress={() => setFeedToRemove(feed)}
        />
      </ListRow>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={getMessage('feeds.manage')} />
      {status === 'pending' && <ListSkeleton />}
      {status === 'error' && <ErrorState onRetry={refetch} />}
      {status === 'success' && feeds.length === 0 && (
        <EmptyState
          icon="rss"
          title={getMessage('feeds.emptyTitle')}
          message={getMessage('feeds.emptyMessage')}
        />
      )}
      {feeds.length > 0 && (
        <FlashList
          data={sortBy(feeds, feed => !errorsById.has(feed.id))}
          keyExtractor={feed => feed.id}
          renderItem={({ item }) => renderFeed(item)}
        />
      )}
      {feedToRemove && (
        <ConfirmDialog
          title={getMessage('discover.removeTitle', { name: feedToRemove.title })}
          message={getMessage('feeds.removeMessage')}
          confirmLabel={getMessage('discover.remove')}
          isDestructive
          onConfirm={() => unsubscribe(feedToRemove.id)}
          onDismiss={() => setFeedToRemove(null)}
        />
      )}
    </Screen>
  );
}
