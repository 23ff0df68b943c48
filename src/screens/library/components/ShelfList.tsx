import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { FloatingAction } from '@components/FloatingAction';
import { ListSkeleton } from '@components/ListSkeleton';
import { FAB_CLEARANCE, SPACING } from '@theme/tokens';

interface ShelfListProps<Shelf> {
  query: UseQueryResult<Shelf[]>;
  emptyState: ComponentProps<typeof EmptyState>;
  createLabel: string;
  onCreate(): void;
  renderShelf(shelf: Shelf): ReactElement;
}

/** Lists collections, tags or smart shelves, with a button that creates another. */
export function ShelfList<Shelf extends { id: string }>({
  query,
  emptyState,
  createLabel,
  onCreate,
  renderShelf,
}: ShelfListProps<Shelf>): ReactElement {
  if (query.isPending) {
    return <ListSkeleton />;
  }
  if (query.isError) {
    return <ErrorState onRetry={query.refetch} />;
  }
  if (query.data.length === 0) {
    return (
      <EmptyState {...emptyState}>
        <Button variant="filled" icon="plus" label={createLabel} onPress={onCreate} />
      </EmptyState>
    );
  }
  return (
    <>
      <FlashList
        data={query.data}
        keyExtractor={shelf => shelf.id}
        renderItem={({ item }) => renderShelf(item)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      <FloatingAction icon="plus" label={createLabel} onPress={onCreate} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.sm, paddingBottom: FAB_CLEARANCE },
});
