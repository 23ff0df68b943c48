import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import { BookCover } from '@components/BookCover';
import { Button } from '@components/Button';
import { ChoiceRow } from '@components/ChoiceRow';
import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { ListSkeleton } from '@components/ListSkeleton';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { SearchBar } from '@components/SearchBar';
import { useBookIdsQuery, useBooksQuery } from '@hooks/useBooks';
import { useServiceMutation } from '@hooks/useServiceMutation';
import type { RootScreenProps } from '@navigators/routes';
import { setLabelAssigned } from '@services/library/labels';
import { foldText } from '@services/search/foldText';
import { formatAuthor } from '@strings/bookLabels';
import { getMessage } from '@strings/messages';

/** Chooses the books of a collection or a tag. Each tap is saved at once. */
export function AddBooksScreen({ route, navigation }: RootScreenProps<'AddBooks'>): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <Screen>
      <ScreenHeader title={getMessage('shelves.addBooks')}>
        <Button label={getMessage('common.done')} onPress={() => navigation.goBack()} />
      </ScreenHeader>
      <SearchBar
        placeholder={getMessage('library.search')}
        query={query}
        onChangeQuery={setQuery}
      />
      <BookChecklist labelId={route.params.labelId} query={query} />
    </Screen>
  );
}

function BookChecklist({ labelId, query }: { labelId: string; query: string }): ReactElement {
  const booksQuery = useBooksQuery({
    criteria: { foldedQuery: foldText(query) },
    sortKey: 'title',
  });
  const { data: assignedIds = [] } = useBookIdsQuery({ labelIds: [labelId] });
  const assignment = useServiceMutation(setLabelAssigned);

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
      renderItem={({ item: book }) => {
        const isAssigned = assignedIds.includes(book.id);
        return (
          <ChoiceRow
            role="checkbox"
            title={book.title}
            description={formatAuthor(book)}
            checked={isAssigned}
            onPress={() =>
              assignment.mutate({ labelId, bookIds: [book.id], isAssigned: !isAssigned })
            }
          >
            <BookCover book={book} width={36} />
          </ChoiceRow>
        );
      }}
    />
  );
}
