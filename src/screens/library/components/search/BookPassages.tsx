import { useNavigation } from '@react-navigation/native';
import { compact } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ROW_COVER_WIDTH, BookRow } from '@components/BookRow';
import { Button } from '@components/Button';
import { ListSkeleton } from '@components/ListSkeleton';
import { SnippetText } from '@components/SnippetText';
import { SecondaryText } from '@components/Typography';
import type { BookMatchCount } from '@database/passageIndex/queries';
import { formatChapterTitle } from '@strings/bookLabels';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { useBookPassagesQuery } from '../../hooks/usePassageSearch';

const INITIAL_PASSAGE_COUNT = 3;
const PASSAGE_COUNT_STEP = 20;

/** The matching passages of one book. They load when the row is about to be shown. */
export function BookPassages({
  query,
  bookId,
  passageCount,
}: BookMatchCount & { query: string }): ReactElement | null {
  const navigation = useNavigation();
  const [limit, setLimit] = useState(INITIAL_PASSAGE_COUNT);
  const { data, isPending } = useBookPassagesQuery(query, bookId, limit);

  if (isPending) {
    return <ListSkeleton rowCount={Math.min(limit, passageCount)} />;
  }
  if (!data?.book) {
    return null;
  }
  const { book, matches } = data;
  return (
    <>
      {matches.map(({ locator, snippet, chapterTitle }) => (
        <BookRow
          key={`${locator.sectionIndex}:${locator.offset}`}
          book={book}
          onPress={() => navigation.navigate('Reader', { bookId, passage: locator })}
        >
          <SnippetText snippet={snippet} />
          <SecondaryText variant="bodySmall" numberOfLines={1}>
            {compact([book.title, formatChapterTitle({ title: chapterTitle })]).join(' · ')}
          </SecondaryText>
        </BookRow>
      ))}
      {passageCount > limit && (
        <Button
          label={getMessage('librarySearch.morePassages', { count: passageCount - limit })}
          onPress={() => setLimit(limit + PASSAGE_COUNT_STEP)}
          style={styles.more}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  more: { alignSelf: 'flex-start', marginLeft: ROW_COVER_WIDTH + 2 * SPACING.lg - SPACING.md },
});
