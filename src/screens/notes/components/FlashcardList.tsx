import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { IconAction } from '@components/IconAction';
import { ListSkeleton } from '@components/ListSkeleton';
import { Touchable } from '@components/Touchable';
import { Quotation, SecondaryText, SectionHeading } from '@components/Typography';
import type { Flashcard } from '@database/queries/flashcards';
import { useFlashcardCountsQuery, useFlashcardsQuery } from '@hooks/useFlashcards';
import { useToday } from '@hooks/useToday';
import { useUndoableDelete } from '@hooks/useUndoableDelete';
import { deleteFlashcard, restoreFlashcard } from '@services/flashcards/editFlashcard';
import { foldText } from '@services/search/foldText';
import { formatDay } from '@strings/dates';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { CONTENT_COLUMN_STYLE, SPACING } from '@theme/tokens';

import { ReviewBanner } from './ReviewBanner';

/** The other cards are loaded for a search, or when the list is scrolled to its end. */
const FIRST_PAGE_SIZE = 100;

interface FlashcardListProps {
  foldedQuery: string;
  onShowHighlights(): void;
}

export function FlashcardList({ foldedQuery, onShowHighlights }: FlashcardListProps): ReactElement {
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const isSearching = foldedQuery !== '';
  const flashcardsQuery = useFlashcardsQuery(
    isSearching || hasReachedEnd ? undefined : FIRST_PAGE_SIZE,
  );
  const { data: counts } = useFlashcardCountsQuery();
  const today = useToday();

  if (flashcardsQuery.isPending || (isSearching && flashcardsQuery.isPlaceholderData)) {
    return <ListSkeleton />;
  }
  if (flashcardsQuery.isError) {
    return <ErrorState onRetry={flashcardsQuery.refetch} />;
  }
  if (flashcardsQuery.data.length === 0) {
    return (
      <EmptyState
        icon="cards-outline"
        title={getMessage('flashcards.noneDue')}
        message={getMessage('flashcards.emptyMessage')}
      >
        <Button
          variant="filled"
          label={getMessage('flashcards.showHighlights')}
          onPress={onShowHighlights}
        />
      </EmptyState>
    );
  }
  const flashcards = flashcardsQuery.data.filter(
    ({ front, back }) => !isSearching || foldText(`${front} ${back}`).includes(foldedQuery),
  );
  if (flashcards.length === 0) {
    return (
      <EmptyState
        icon="text-search"
        title={getMessage('notes.noMatchesTitle')}
        message={getMessage('flashcards.noMatchesMessage')}
      />
    );
  }
  return (
    <FlashList
      data={flashcards}
      keyExtractor={flashcard => flashcard.id}
      renderItem={({ item }) => <FlashcardRow flashcard={item} isDue={item.dueAt <= today} />}
      ListHeaderComponent={
        <View style={styles.column}>
          {!isSearching && <ReviewBanner />}
          <SectionHeading>
            {getMessage('flashcards.allCards', {
              count: isSearching || !counts ? flashcards.length : counts.totalCount,
            })}
          </SectionHeading>
        </View>
      }
      onEndReached={() => setHasReachedEnd(true)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

function FlashcardRow({
  flashcard,
  isDue,
}: {
  flashcard: Flashcard;
  isDue: boolean;
}): ReactElement {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const deleteWithUndo = useUndoableDelete({
    deleteItem: deleteFlashcard,
    restoreItem: restoreFlashcard,
    getDeletedMessage: () => getMessage('flashcards.deleted'),
  });
  return (
    <View style={[styles.column, styles.row]}>
      <Touchable
        onPress={() => navigation.navigate('EditFlashcard', { flashcardId: flashcard.id })}
        style={styles.text}
      >
        <Quotation numberOfLines={2}>{flashcard.front}</Quotation>
        <SecondaryText numberOfLines={1}>{flashcard.back}</SecondaryText>
        <Text
          variant="labelMedium"
          style={{ color: isDue ? colors.primary : colors.onSurfaceVariant }}
        >
          {getMessage(isDue ? 'flashcards.dueNow' : 'flashcards.dueOn', {
            day: formatDay(flashcard.dueAt),
          })}
        </Text>
      </Touchable>
      <IconAction
        icon="delete-outline"
        color={colors.onSurfaceVariant}
        label={getMessage('flashcards.delete')}
        onPress={() => deleteWithUndo(flashcard)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: CONTENT_COLUMN_STYLE,
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  text: { flex: 1, gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
