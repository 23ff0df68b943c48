import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { without } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { ListSkeleton } from '@components/ListSkeleton';
import type { Book } from '@database/queries/books';
import type { QueuedBook } from '@database/queries/readLater';
import { useServiceMutation } from '@hooks/useServiceMutation';
import { READ_LATER_QUERY_KEY, useReadLaterQuery } from '@hooks/useShelves';
import { reorderReadLater } from '@services/library/readLater';
import { getMessage } from '@strings/messages';
import { MIN_TOUCH_TARGET, SPACING } from '@theme/tokens';

import { ReadLaterRow } from './ReadLaterRow';
import { BookActionsSheet } from '../actions/BookActionsSheet';

// Over the handles a drag starts before the list can scroll. Elsewhere the list only scrolls.
const HANDLE_COLUMN = { left: 0, width: MIN_TOUCH_TARGET };
const DRAG_THRESHOLD = 2;

export function ReadLaterTab(): ReactElement {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const queueQuery = useReadLaterQuery();
  const reordering = useServiceMutation(reorderReadLater, {
    onSettled: () => queueQuery.refetch(),
  });
  const [actionsBook, setActionsBook] = useState<Book | null>(null);

  /** Shows the new order before it is stored, so that a dropped row does not jump back. */
  function saveOrder(books: QueuedBook[]): void {
    queryClient.setQueryData(READ_LATER_QUERY_KEY, books);
    reordering.mutate(books.map(book => book.id));
  }

  function moveBook(book: QueuedBook, index: number): void {
    const otherBooks = without(queueQuery.data, book);
    saveOrder([...otherBooks.slice(0, index), book, ...otherBooks.slice(index)]);
  }

  if (queueQuery.isPending) {
    return <ListSkeleton />;
  }
  if (queueQuery.isError) {
    return <ErrorState onRetry={queueQuery.refetch} />;
  }
  if (queueQuery.data.length === 0) {
    return (
      <EmptyState
        icon="clock-outline"
        title={getMessage('shelves.readLater.emptyTitle')}
        message={getMessage('shelves.readLater.emptyMessage')}
      >
        <Button
          variant="tonal"
          label={getMessage('shelves.readLater.browse')}
          onPress={() =>
            navigation.navigate('Home', { screen: 'Library', params: { screen: 'All' } })
          }
        />
      </EmptyState>
    );
  }
  const queue = queueQuery.data;
  return (
    <>
      <DraggableFlatList
        data={queue}
        keyExtractor={book => book.id}
        dragHitSlop={HANDLE_COLUMN}
        activationDistance={DRAG_THRESHOLD}
        onDragEnd={({ data }) => saveOrder(data)}
        renderItem={({ item: book, drag, isActive }) => (
          <ReadLaterRow
            book={book}
            index={queue.indexOf(book)}
            queueLength={queue.length}
            isDragged={isActive}
            onStartDrag={drag}
            onMove={index => moveBook(book, index)}
            onShowActions={() => setActionsBook(book)}
          />
        )}
        containerStyle={styles.list}
        contentContainerStyle={styles.content}
      />
      {actionsBook && (
        <BookActionsSheet book={actionsBook} onDismiss={() => setActionsBook(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingVertical: SPACING.sm },
});
