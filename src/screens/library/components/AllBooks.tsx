import type { ReactElement } from 'react';

import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { FloatingAction } from '@components/FloatingAction';
import { useBooksQuery } from '@hooks/useBooks';
import { usePickBooksMutation } from '@screens/import/usePickBooksMutation';
import { foldText } from '@services/search/foldText';
import { getMessage } from '@strings/messages';

import { BookList } from './BookList';
import { BookListSkeleton } from './BookListSkeleton';
import { ContinueReadingCard } from './ContinueReadingCard';

export function AllBooks({ query }: { query: string }): ReactElement {
  const booksQuery = useBooksQuery();
  const { mutate: pickBooks } = usePickBooksMutation();

  if (booksQuery.isPending) {
    return <BookListSkeleton />;
  }
  if (booksQuery.isError) {
    return <ErrorState onRetry={booksQuery.refetch} />;
  }
  if (booksQuery.data.length === 0) {
    return (
      <EmptyState
        icon="book-open-page-variant-outline"
        title={getMessage('library.emptyTitle')}
        message={getMessage('library.emptyMessage')}
      >
        <Button
          variant="filled"
          icon="plus"
          label={getMessage('importing.action')}
          onPress={pickBooks}
        />
      </EmptyState>
    );
  }

  const books = booksQuery.data.filter(book =>
    foldText(`${book.title} ${book.author}`).includes(foldText(query)),
  );
  if (books.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title={getMessage('library.noMatchesTitle')}
        message={getMessage('library.noMatchesMessage')}
      />
    );
  }

  const currentBook = query === '' ? books.find(book => book.status === 'reading') : undefined;
  return (
    <>
      <BookList books={books} header={currentBook && <ContinueReadingCard book={currentBook} />} />
      <FloatingAction icon="plus" label={getMessage('importing.importBooks')} onPress={pickBooks} />
    </>
  );
}
