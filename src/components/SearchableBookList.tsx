import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import type { Book } from '@database/queries/books';
import { useBooksQuery } from '@hooks/useBooks';
import { foldText } from '@services/search/foldText';
import { getMessage } from '@strings/messages';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';
import { SearchBar } from './SearchBar';

interface SearchableBookListProps {
  renderBook(book: Book): ReactElement;
}

/** The whole library by title under a search bar, for a screen that chooses books. */
export function SearchableBookList({ renderBook }: SearchableBookListProps): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchBar
        placeholder={getMessage('library.search')}
        query={query}
        onChangeQuery={setQuery}
      />
      <MatchingBooks query={query} renderBook={renderBook} />
    </>
  );
}

function MatchingBooks({
  query,
  renderBook,
}: SearchableBookListProps & { query: string }): ReactElement {
  const booksQuery = useBooksQuery({
    criteria: { foldedQuery: foldText(query) },
    sortKey: 'title',
  });

  if (booksQuery.isPending) {
    return <ListSkeleton />;
  }
  if (booksQuery.isError) {
    return <ErrorState onRetry={booksQuery.refetch} />;
  }
  if (booksQuery.data.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title={getMessage(query ? 'librarySearch.noMatchesTitle' : 'library.emptyTitle')}
        message={getMessage(query ? 'librarySearch.noMatchesMessage' : 'library.emptyMessage')}
      />
    );
  }
  return (
    <FlashList
      data={booksQuery.data}
      keyExtractor={book => book.id}
      onEndReached={() =>
        booksQuery.hasNextPage && booksQuery.fetchNextPage({ cancelRefetch: false })
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => renderBook(item)}
    />
  );
}
