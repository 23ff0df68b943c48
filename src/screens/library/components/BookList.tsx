import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Book } from '@database/queries/books';
import { usePreferences } from '@hooks/usePreferences';
import { LIBRARY_PREFERENCES } from '@services/preferences/libraryPreferences';
import { FAB_CLEARANCE } from '@theme/tokens';

import { BookActionsSheet } from './BookActionsSheet';
import { BookGridItem } from './BookGridItem';
import { BookListItem } from './BookListItem';
import { GRID_CELL_PADDING, GRID_EDGE_PADDING, useGridLayout } from '../hooks/useGridLayout';

interface BookListProps {
  books: Book[];
  header?: ReactElement;
}

/** Shows books as a grid or a list. A tap opens a book, and a long press its actions. */
export function BookList({ books, header }: BookListProps): ReactElement {
  const navigation = useNavigation();
  const [{ displayMode }] = usePreferences(LIBRARY_PREFERENCES);
  const { columnCount, coverWidth } = useGridLayout();
  const [actionsBook, setActionsBook] = useState<Book | null>(null);
  const isGrid = displayMode === 'grid';

  function renderBook({ item: book }: { item: Book }): ReactElement {
    const props = {
      book,
      onOpen: () => navigation.navigate('Reader', { bookId: book.id }),
      onShowActions: () => setActionsBook(book),
    };
    return isGrid ? (
      <BookGridItem {...props} coverWidth={coverWidth} />
    ) : (
      <BookListItem {...props} />
    );
  }

  return (
    <>
      <FlashList
        key={displayMode}
        data={books}
        keyExtractor={book => book.id}
        renderItem={renderBook}
        numColumns={isGrid ? columnCount : 1}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {actionsBook && (
        <BookActionsSheet book={actionsBook} onDismiss={() => setActionsBook(null)} />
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
