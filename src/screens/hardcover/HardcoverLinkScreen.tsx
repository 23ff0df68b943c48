import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { compact } from 'lodash-es';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import type { HardcoverMatch } from '@api/hardcover/findMatches';
import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { ListRow } from '@components/ListRow';
import { ListSkeleton } from '@components/ListSkeleton';
import { OfflineBanner } from '@components/OfflineBanner';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { showSnackbar } from '@components/SnackbarHost';
import { SectionHeading } from '@components/Typography';
import type { Book } from '@database/queries/books';
import { useServices } from '@hooks/useServices';
import type { RootScreenProps } from '@navigators/routes';
import { BookLoader } from '@screens/book/components/BookLoader';
import { describeError } from '@strings/describeError';
import { getMessage } from '@strings/messages';
import { CONTENT_COLUMN_STYLE } from '@theme/tokens';

import { LinkRow } from './components/LinkRow';
import { useHardcoverLinksQuery } from './useHardcoverLinksQuery';

export function HardcoverLinkScreen({ route }: RootScreenProps<'HardcoverLink'>): ReactElement {
  return (
    <BookLoader
      bookId={route.params.bookId}
      renderScreen={book => (
        <Screen>
          <ScreenHeader title={getMessage('hardcover.link')} />
          <OfflineBanner />
          <LinkContent book={book} />
        </Screen>
      )}
    />
  );
}

function LinkContent({ book }: { book: Book }): ReactElement {
  const navigation = useNavigation();
  const { account } = useStore(useServices().hardcover.store);
  const linksQuery = useHardcoverLinksQuery();
  const link = linksQuery.data?.find(({ bookId }) => bookId === book.id);

  if (!account || account.isTokenExpired) {
    return (
      <EmptyState
        icon="book-sync-outline"
        title={getMessage(account ? 'hardcover.expired' : 'hardcover.notConnected')}
        message={getMessage('hardcover.intro')}
      >
        <Button
          variant="filled"
          label={getMessage('hardcover.connect')}
          onPress={() => navigation.navigate('Hardcover')}
        />
      </EmptyState>
    );
  }
  if (linksQuery.isPending) {
    return <ListSkeleton rowCount={3} />;
  }
  return link ? <LinkRow link={link} /> : <MatchList book={book} />;
}

function describeMatch({ author, year, pageCount, isIsbnMatch }: HardcoverMatch): string {
  const pages = pageCount && getMessage('hardcover.pageCount', { count: pageCount });
  return compact([isIsbnMatch && getMessage('hardcover.isbnMatch'), author, year, pages]).join(
    ' · ',
  );
}

function MatchList({ book }: { book: Book }): ReactElement {
  const navigation = useNavigation();
  const { hardcover } = useServices();
  const matchesQuery = useQuery({
    queryKey: ['hardcoverMatches', book.id],
    queryFn: () => hardcover.findMatches(book),
    gcTime: 0,
  });
  const { mutate: linkBook } = useMutation({
    mutationFn: (match: HardcoverMatch) => hardcover.linkBook(book.id, match),
    onSuccess(_result, { title }) {
      showSnackbar(getMessage('hardcover.linked', { title }));
      navigation.goBack();
    },
  });

  if (matchesQuery.isPending) {
    return <ListSkeleton rowCount={3} />;
  }
  if (matchesQuery.isError) {
    return <ErrorState {...describeError(matchesQuery.error)} onRetry={matchesQuery.refetch} />;
  }
  if (matchesQuery.data.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title={getMessage('hardcover.noMatchesTitle')}
        message={getMessage('hardcover.noMatchesMessage')}
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={CONTENT_COLUMN_STYLE}>
      <SectionHeading>{getMessage('hardcover.chooseMatch')}</SectionHeading>
      {matchesQuery.data.map(match => (
        <ListRow
          key={match.hardcoverId}
          icon="book-outline"
          title={match.title}
          description={describeMatch(match)}
          onPress={() => linkBook(match)}
        />
      ))}
    </ScrollView>
  );
}
