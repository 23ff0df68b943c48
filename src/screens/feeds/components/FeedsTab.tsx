import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '@components/Button';
import { Chip } from '@components/Chip';
import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { FloatingAction } from '@components/FloatingAction';
import { HorizontalRow } from '@components/HorizontalRow';
import { ListSkeleton } from '@components/ListSkeleton';
import { OfflineBanner } from '@components/OfflineBanner';
import { getMessage } from '@strings/messages';

import { AddFeedDialog } from './AddFeedDialog';
import { FeedItemList } from './FeedItemList';
import { useFeedsQuery } from '../hooks/useFeedQueries';
import { useFeedRefresh } from '../hooks/useFeedRefresh';
import { useOpmlImport } from '../hooks/useOpmlImport';

const AUTOMATIC_REFRESH_AGE_MS = 30 * 60_000;

interface FeedsTabProps {
  /** Null for all feeds. */
  feedId: string | null;
  onSelectFeed(feedId: string | null): void;
}

export function FeedsTab({ feedId, onSelectFeed }: FeedsTabProps): ReactElement {
  const { data: feeds = [], status, refetch } = useFeedsQuery();
  const { startRefresh } = useFeedRefresh();
  const pickOpml = useOpmlImport();
  const isFocused = useIsFocused();
  const [isAdding, setIsAdding] = useState(false);
  const feedCount = feeds.length;

  useEffect(() => {
    if (isFocused && feedCount > 0) {
      startRefresh(AUTOMATIC_REFRESH_AGE_MS);
    }
  }, [feedCount, isFocused, startRefresh]);

  return (
    <>
      <OfflineBanner detail={feedCount > 0 ? getMessage('feeds.showingSaved') : undefined} />
      {status === 'pending' && <ListSkeleton />}
      {status === 'error' && <ErrorState onRetry={refetch} />}
      {status === 'success' && feedCount === 0 && (
        <EmptyState
          icon="rss"
          title={getMessage('feeds.emptyTitle')}
          message={getMessage('feeds.emptyMessage')}
        >
          <Button
            variant="filled"
            icon="plus"
            label={getMessage('feeds.add')}
            onPress={() => setIsAdding(true)}
          />
          <Button label={getMessage('feeds.importOpml')} onPress={pickOpml} />
        </EmptyState>
      )}
      {status === 'success' && feedCount > 0 && (
        <>
          <HorizontalRow>
            {[{ id: null, title: getMessage('feeds.all') }, ...feeds].map(({ id, title }) => (
              <Chip
                key={id}
                role="radio"
                label={title}
                isSelected={id === feedId}
                onPress={() => onSelectFeed(id)}
              />
            ))}
          </HorizontalRow>
          <FeedItemList key={feedId} feedId={feedId} />
          <FloatingAction
            icon="plus"
            label={getMessage('feeds.add')}
            onPress={() => setIsAdding(true)}
          />
        </>
      )}
      {isAdding && <AddFeedDialog onDismiss={() => setIsAdding(false)} />}
    </>
  );
}
