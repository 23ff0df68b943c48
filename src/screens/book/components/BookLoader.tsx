import type { ReactElement } from 'react';

import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { ListSkeleton } from '@components/ListSkeleton';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import type { Book } from '@database/queries/books';
import { useBookQuery } from '@hooks/useBooks';
import { getMessage } from '@strings/messages';

interface BookLoaderProps {
  bookId: string;
  renderScreen(book: Book): ReactElement;
}

/** Shows the loading, error and deleted states of a screen about one book. */
export function BookLoader({ bookId, renderScreen }: BookLoaderProps): ReactElement {
  const { data: book, status, refetch } = useBookQuery(bookId);
  if (book) {
    return renderScreen(book);
  }
  return (
    <Screen>
      <ScreenHeader title="" />
      {status === 'pending' && <ListSkeleton />}
      {status === 'error' && <ErrorState onRetry={refetch} />}
      {status === 'success' && (
        <EmptyState
          icon="book-off-outline"
          title={getMessage('book.missingTitle')}
          message={getMessage('book.missingMessage')}
        />
      )}
    </Screen>
  );
}
