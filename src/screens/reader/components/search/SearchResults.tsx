import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';

import { BookErrorState } from '@components/BookErrorState';
import { EmptyState } from '@components/EmptyState';
import { ListSkeleton } from '@components/ListSkeleton';
import { SnippetText } from '@components/SnippetText';
import { Touchable } from '@components/Touchable';
import { SecondaryText, SectionHeading } from '@components/Typography';
import { findChapterAt } from '@services/publication/progress';
import { MAX_MATCH_COUNT, type SearchMatch } from '@services/search/searchPublication';
import { formatChapterTitle } from '@strings/bookLabels';
import { getMessage } from '@strings/messages';
import { MIN_TOUCH_TARGET, SPACING } from '@theme/tokens';

import { useReader } from '../../hooks/useReader';

interface SearchResultsProps {
  query: string;
  matches: SearchMatch[];
  /** The load of the book's text. */
  sectionsQuery: UseQueryResult;
  onSelect(matchIndex: number): void;
}

export function SearchResults({
  query,
  matches,
  sectionsQuery,
  onSelect,
}: SearchResultsProps): ReactElement {
  const { publication } = useReader();

  function renderMatch({ item, index }: { item: SearchMatch; index: number }): ReactElement {
    const chapter = findChapterAt(publication.getIndex(), item.range.start);
    const previousChapter =
      index > 0 ? findChapterAt(publication.getIndex(), matches[index - 1].range.start) : null;
    return (
      <>
        {chapter !== previousChapter && (
          <SectionHeading numberOfLines={1}>{formatChapterTitle(chapter)}</SectionHeading>
        )}
        <Touchable
          onPress={() => {
            Keyboard.dismiss();
            onSelect(index);
          }}
          style={styles.match}
        >
          <SnippetText snippet={item.snippet} />
        </Touchable>
      </>
    );
  }

  if (query.trim() === '') {
    return (
      <EmptyState
        icon="text-search"
        title={getMessage('reader.search.promptTitle')}
        message={getMessage('reader.search.promptMessage')}
      />
    );
  }
  if (sectionsQuery.isError) {
    return <BookErrorState error={sectionsQuery.error} onRetry={sectionsQuery.refetch} />;
  }
  if (matches.length === 0) {
    return sectionsQuery.isFetching ? (
      <ListSkeleton />
    ) : (
      <EmptyState
        icon="magnify"
        title={getMessage('reader.search.noMatchesTitle')}
        message={getMessage('reader.search.noMatchesMessage')}
      />
    );
  }

  const countKey = matches.length === MAX_MATCH_COUNT ? 'firstMatches' : 'matchCount';
  return (
    <>
      <SecondaryText aria-live="polite" style={styles.count}>
        {getMessage(`reader.search.${countKey}`, { count: matches.length })}
      </SecondaryText>
      <FlatList
        data={matches}
        renderItem={renderMatch}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  match: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
});
