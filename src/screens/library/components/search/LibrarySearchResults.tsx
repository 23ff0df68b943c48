import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { ListSkeleton } from '@components/ListSkeleton';
import { SectionHeading } from '@components/Typography';
import { useRecentBooksQuery } from '@hooks/useBooks';
import { useDebouncedValue } from '@hooks/useDebouncedValue';
import { AnnotationPreview } from '@screens/book/components/AnnotationPreview';
import { useAnnotationPreview } from '@screens/book/hooks/useAnnotationPreview';
import { foldText } from '@services/search/foldText';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { BookPassages } from './BookPassages';
import { BookResults, MAX_BOOK_RESULT_COUNT } from './BookResults';
import { IndexNotice } from './IndexNotice';
import { useIndexedBooksQuery } from '../../hooks/usePassageSearch';

const PASSAGE_SEARCH_DELAY_MS = 200;
const INITIAL_NOTE_COUNT = 3;

/** Books and notes follow each keystroke. Passages follow once the typing pauses. */
export function LibrarySearchResults({ query }: { query: string }): ReactElement {
  const foldedQuery = foldText(query);
  const passageQuery = useDebouncedValue(query, PASSAGE_SEARCH_DELAY_MS);
  const booksQuery = useRecentBooksQuery({ foldedQuery }, MAX_BOOK_RESULT_COUNT + 1);
  const notes = useAnnotationPreview({ foldedQuery, type: 'highlight' }, INITIAL_NOTE_COUNT);
  const indexedBooksQuery = useIndexedBooksQuery(passageQuery);
  const books = booksQuery.data ?? [];
  const indexedBooks = indexedBooksQuery.data ?? [];
  const notice = !indexedBooksQuery.isPending && (
    <IndexNotice hasSearchFailed={indexedBooksQuery.isError} />
  );

  if (booksQuery.isError) {
    return <ErrorState onRetry={booksQuery.refetch} />;
  }
  if (books.length + notes.totalCount + indexedBooks.length === 0) {
    return indexedBooksQuery.isPending ? (
      <ListSkeleton />
    ) : (
      <>
        {notice}
        <EmptyState
          icon="magnify"
          title={getMessage('librarySearch.noMatchesTitle')}
          message={getMessage('librarySearch.noMatchesMessage')}
        />
      </>
    );
  }
  return (
    <FlashList
      data={indexedBooks}
      keyExtractor={({ bookId }) => bookId}
      renderItem={({ item }) => (
        <BookPassages key={item.bookId} query={passageQuery ?? query} {...item} />
      )}
      ListHeaderComponent={
        <>
          {books.length > 0 && <BookResults books={books} query={query} />}
          {notes.totalCount > 0 && (
            <SectionHeading>{getMessage('librarySearch.notes')}</SectionHeading>
          )}
          <AnnotationPreview preview={notes} hasBookTitles />
          {indexedBooks.length > 0 && (
            <SectionHeading>{getMessage('librarySearch.passages')}</SectionHeading>
          )}
          {notice}
        </>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xl },
});
