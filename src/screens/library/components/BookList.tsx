import { StackActions, useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorState } from '@components/ErrorState';
import { IconAction } from '@components/IconAction';
import type { BookListing, ListedBook } from '@database/queries/bookListing';
import { useBooksQuery } from '@hooks/useBooks';
import { usePreferenceField } from '@hooks/usePreferences';
import { useServices } from '@hooks/useServices';
import { LIBRARY_PREFERENCES } from '@services/preferences/libraryPreferences';
import { getMessage } from '@strings/messages';
import { FAB_CLEARANCE } from '@theme/tokens';

import { BookActionsSheet } from './actions/BookActionsSheet';
import { SelectionBars } from './actions/SelectionBars';
import { BookGridItem } from './BookGridItem';
import { BookListItem } from './BookListItem';
import { BookListSkeleton } from './BookListSkeleton';
import { useBookSelection } from '../hooks/useBookSelection';
import { GRID_CELL_PADDING, GRID_EDGE_PADDING, useGridLayout } from '../hooks/useGridLayout';

const PREFETCH_SCREEN_COUNT = 2;

interface BookListProps {
  listing: BookListing;
  emptyState: ReactElement;
  header?: ReactElement;
  floatingAction?: ReactElement;
}

/** Shows books as a grid or a list. A tap opens a book, and a long press its actions. */
export function BookList({
  listing,
  emptyState,
  header,
  floatingAction,
}: BookListProps): ReactElement {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const displayMode = usePreferenceField(LIBRARY_PREFERENCES, 'displayMode');
  const grid = useGridLayout();
  const booksQuery = useBooksQuery(listing);
  const selection = useBookSelection(listing.criteria);
  const [actionsBook, setActionsBook] = useState<ListedBook | null>(null);
  const listRef = useRef<FlashListRef<ListedBook>>(null);
  const isSelecting = selection.selectedIds.length > 0;
  const columnCount = displayMode === 'grid' ? grid.columnCount : 1;

  const listingKey = JSON.stringify(listing);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0 }), [listingKey]);

  function handlePress(book: ListedBook): void {
    if (isSelecting) {
      void selection.toggleBook(book);
    } else if (book.series && book.groupSize > 1) {
      navigation.dispatch(StackActions.push('Shelf', { type: 'series', series: book.series }));
    } else {
      navigation.navigate('Reader', { bookId: book.id });
    }
  }

  function handleLongPress(book: ListedBook): void {
    haptics.playTick();
    if (isSelecting || book.groupSize > 1) {
      void selection.toggleBook(book);
    } else {
      setActionsBook(book);
    }
  }

  function renderBook({ item: book }: { item: ListedBook }): ReactElement {
    const props = {
      book,
      isSelected: isSelecting ? selection.selectedIds.includes(book.id) : undefined,
      onPress: () => handlePress(book),
      onLongPress: () => handleLongPress(book),
    };
    if (displayMode === 'grid') {
      return <BookGridItem {...props} coverWidth={grid.coverWidth} />;
    }
    return (
      <BookListItem {...props}>
        {!isSelecting && book.groupSize === 1 && (
          <IconAction
            icon="dots-vertical"
            label={getMessage('library.bookOptions', { title: book.title })}
            onPress={() => setActionsBook(book)}
          />
        )}
      </BookListItem>
    );
  }

  if (booksQuery.isPending) {
    return <BookListSkeleton />;
  }
  if (booksQuery.isError) {
    return <ErrorState onRetry={booksQuery.refetch} />;
  }
  const isEmpty = booksQuery.data.length === 0;
  // While another listing loads, the previous one's emptiness says nothing about it.
  if (isEmpty && booksQuery.isPlaceholderData) {
    return <BookListSkeleton />;
  }
  return (
    <>
      {isEmpty ? (
        emptyState
      ) : (
        <FlashList
          key={columnCount}
          ref={listRef}
          data={booksQuery.data}
          keyExtractor={book => book.id}
          renderItem={renderBook}
          numColumns={columnCount}
          ListHeaderComponent={header}
          onEndReached={() =>
            booksQuery.hasNextPage && booksQuery.fetchNextPage({ cancelRefetch: false })
          }
          onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        />
      )}
      {isSelecting && <SelectionBars selection={selection} />}
      {!isSelecting && !isEmpty && floatingAction}
      {actionsBook && (
        <BookActionsSheet
          book={actionsBook}
          onSelect={() => selection.toggleBook(actionsBook)}
          onDismiss={() => setActionsBook(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingTop: GRID_CELL_PADDING,
    paddingBottom: FAB_CLEARANCE,
    paddingHorizontal: GRID_EDGE_PADDING,
  },
});
