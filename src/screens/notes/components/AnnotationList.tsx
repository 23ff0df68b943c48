import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { keyBy } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AnnotationCard } from '@components/AnnotationCard';
import { AnnotationCardActions, HighlightSheet } from '@components/AnnotationCardActions';
import { BookCover } from '@components/BookCover';
import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { ListSkeleton } from '@components/ListSkeleton';
import { SecondaryText } from '@components/Typography';
import type { AnnotatedBook, Annotation, AnnotationFilter } from '@database/queries/annotations';
import { getMessage } from '@strings/messages';
import { CONTENT_COLUMN_STYLE, SPACING } from '@theme/tokens';

import { useAnnotatedBooksQuery, useAnnotationPagesQuery } from '../hooks/useAnnotationPages';

interface AnnotationListProps {
  filter: AnnotationFilter;
  onClearFilter(): void;
}

export function AnnotationList({ filter, onClearFilter }: AnnotationListProps): ReactElement {
  const navigation = useNavigation();
  const pagesQuery = useAnnotationPagesQuery(filter);
  const booksQuery = useAnnotatedBooksQuery(filter);
  const [sheetHighlight, setSheetHighlight] = useState<Annotation | null>(null);

  if (pagesQuery.isError || booksQuery.isError) {
    return <ErrorState onRetry={() => Promise.all([pagesQuery.refetch(), booksQuery.refetch()])} />;
  }
  if (pagesQuery.isPending || booksQuery.isPending) {
    return <ListSkeleton />;
  }
  const annotations = pagesQuery.data;
  if (annotations.length === 0) {
    return <NoAnnotations filter={filter} onClearFilter={onClearFilter} />;
  }
  const booksById = keyBy(booksQuery.data, 'id');

  function renderAnnotation({ item, index }: { item: Annotation; index: number }): ReactElement {
    const { bookId, locatorStart } = item;
    const isFirstOfBook = bookId !== annotations[index - 1]?.bookId;
    return (
      <View style={styles.item}>
        {isFirstOfBook && bookId in booksById && <BookHeading book={booksById[bookId]} />}
        <AnnotationCard
          annotation={item}
          onPress={() => navigation.navigate('Reader', { bookId, passage: locatorStart })}
        >
          <AnnotationCardActions annotation={item} onShowOptions={setSheetHighlight} />
        </AnnotationCard>
      </View>
    );
  }

  return (
    <>
      <FlashList
        // A new filter starts at the top of its results.
        key={JSON.stringify(filter)}
        data={annotations}
        keyExtractor={annotation => annotation.id}
        renderItem={renderAnnotation}
        onEndReached={() => pagesQuery.fetchNextPage({ cancelRefetch: false })}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {sheetHighlight && (
        <HighlightSheet highlight={sheetHighlight} onDismiss={() => setSheetHighlight(null)} />
      )}
    </>
  );
}

function BookHeading({ book }: { book: AnnotatedBook }): ReactElement {
  return (
    <View style={styles.heading}>
      <BookCover book={book} width={28} />
      <Text role="heading" variant="titleMedium" numberOfLines={2} style={styles.title}>
        {book.title}
      </Text>
      <SecondaryText>{book.annotationCount}</SecondaryText>
    </View>
  );
}

function NoAnnotations({ filter, onClearFilter }: AnnotationListProps): ReactElement {
  const navigation = useNavigation();
  return Object.values(filter).some(Boolean) ? (
    <EmptyState
      icon="text-search"
      title={getMessage('notes.noMatchesTitle')}
      message={getMessage('notes.noMatchesMessage')}
    >
      <Button variant="tonal" label={getMessage('notes.filter.clear')} onPress={onClearFilter} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="marker"
      title={getMessage('notes.emptyTitle')}
      message={getMessage('notes.emptyMessage')}
    >
      <Button
        variant="filled"
        label={getMessage('notes.openLibrary')}
        onPress={() => navigation.navigate('Home', { screen: 'Library' })}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  item: {
    ...CONTENT_COLUMN_STYLE,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  title: { flex: 1 },
});
