import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { ListSkeleton } from '@components/ListSkeleton';
import { OfflineBanner } from '@components/OfflineBanner';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { SearchBar } from '@components/SearchBar';
import { SectionHeading } from '@components/Typography';
import type { Book } from '@database/queries/books';
import { useIsOnline } from '@hooks/useIsOnline';
import type { RootScreenProps } from '@navigators/routes';
import { parseMetadataQuery, type MetadataQuery } from '@services/library/fetchMetadata';
import { describeError } from '@strings/describeError';
import { getMessage } from '@strings/messages';

import { BookLoader } from './components/BookLoader';
import { CandidateRow } from './components/CandidateRow';
import { useMetadataCandidatesQuery } from './hooks/useMetadataQueries';

export function FetchMetadataScreen({ route }: RootScreenProps<'FetchMetadata'>): ReactElement {
  return (
    <BookLoader
      bookId={route.params.bookId}
      renderScreen={book => <MetadataSearch book={book} />}
    />
  );
}

function MetadataSearch({ book }: { book: Book }): ReactElement {
  const { isbn, title, author } = book;
  const [text, setText] = useState(isbn ?? title);
  const [query, setQuery] = useState<MetadataQuery>({ isbn, title, author });
  return (
    <Screen>
      <ScreenHeader title={getMessage('book.metadata.title')} />
      <OfflineBanner />
      <SearchBar
        placeholder={getMessage('book.metadata.search')}
        query={text}
        onChangeQuery={setText}
        onSubmitEditing={() => setQuery(parseMetadataQuery(text))}
      />
      <Candidates book={book} query={query} />
    </Screen>
  );
}

function Candidates({ book, query }: { book: Book; query: MetadataQuery }): ReactElement {
  const isOnline = useIsOnline();
  const candidatesQuery = useMetadataCandidatesQuery(query, isOnline);

  if (!isOnline && !candidatesQuery.isSuccess) {
    return (
      <EmptyState
        icon="cloud-search-outline"
        title={getMessage('book.metadata.offlineTitle')}
        message={getMessage('book.metadata.offlineMessage')}
      />
    );
  }
  if (candidatesQuery.isPending) {
    return <ListSkeleton />;
  }
  if (candidatesQuery.isError) {
    return (
      <ErrorState {...describeError(candidatesQuery.error)} onRetry={candidatesQuery.refetch} />
    );
  }
  if (candidatesQuery.data.length === 0) {
    return (
      <EmptyState
        icon="book-search-outline"
        title={getMessage('book.metadata.noMatchesTitle')}
        message={getMessage('book.metadata.noMatchesMessage')}
      />
    );
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <SectionHeading>{getMessage('book.metadata.source')}</SectionHeading>
      {candidatesQuery.data.map((candidate, index) => (
        <CandidateRow key={index} book={book} candidate={candidate} />
      ))}
    </ScrollView>
  );
}
