import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { ListSkeleton } from '@components/ListSkeleton';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { FAB_CLEARANCE } from '@theme/tokens';

import { FeedItemRow } from './FeedItemRow';
import { useFeedItemsQuery } from '../hooks/useFeedQueries';
import { useFeedRefresh } from '../hooks/useFeedRefresh';

const ItemDivider = (): ReactElement => <Divider horizontalInset />;

export function FeedItemList({ feedId }: { feedId: string | null }): ReactElement {
  const { colors } = useAppTheme();
  const { isRefreshing, startRefresh } = useFeedRefresh();
  const { data: items, isError, hasNextPage, fetchNextPage, refetch } = useFeedItemsQuery(feedId);

  if (isError) {
    return <ErrorState onRetry={refetch} />;
  }
  if (!items || (items.length === 0 && isRefreshing)) {
    return <ListSkeleton />;
  }
  if (items.length === 0) {
    return (
      <EmptyState
        icon="rss"
        title={getMessage('feeds.noItemsTitle')}
        message={getMessage('feeds.noItemsMessage')}
      >
        <Button
          variant="tonal"
          label={getMessage('feeds.refresh')}
          onPress={() => startRefresh(0)}
        />
      </EmptyState>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={item => String(item.id)}
      renderItem={({ item }) => <FeedItemRow item={item} />}
      ItemSeparatorComponent={ItemDivider}
      onEndReached={() => hasNextPage && fetchNextPage({ cancelRefetch: false })}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => startRefresh(0)}
          colors={[colors.primary]}
          tintColor={colors.primary}
          progressBackgroundColor={colors.card}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FAB_CLEARANCE },
});
