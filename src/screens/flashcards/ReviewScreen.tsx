import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorState } from '@components/ErrorState';
import { IconAction } from '@components/IconAction';
import { ListSkeleton } from '@components/ListSkeleton';
import { ProgressBar } from '@components/ProgressBar';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import type { RootScreenProps } from '@navigators/routes';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { ReviewCard } from './components/ReviewCard';
import { ReviewSummary } from './components/ReviewSummary';
import { useReviewQueue } from './hooks/useReviewQueue';

export function ReviewScreen({ navigation }: RootScreenProps<'Review'>): ReactElement {
  const { dueQuery, answers, isSaving, submitAnswer, undoLastAnswer } = useReviewQueue();
  const flashcard = dueQuery.data?.at(0);
  const totalCount = answers.length + (dueQuery.data?.length ?? 0);
  const title = flashcard
    ? getMessage('flashcards.position', { number: answers.length + 1, total: totalCount })
    : getMessage('flashcards.review');

  function renderContent(): ReactElement {
    if (dueQuery.isPending) {
      return <ListSkeleton />;
    }
    if (dueQuery.isError) {
      return <ErrorState onRetry={dueQuery.refetch} />;
    }
    if (!flashcard) {
      return <ReviewSummary answers={answers} onDone={() => navigation.goBack()} />;
    }
    return (
      <ReviewCard
        key={flashcard.id}
        flashcard={flashcard}
        isSaving={isSaving}
        onAnswer={grade => submitAnswer({ flashcard, grade })}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={title} leading="close">
        <IconAction
          icon="undo"
          label={getMessage('flashcards.undoAnswer')}
          isDisabled={answers.length === 0 || isSaving}
          onPress={undoLastAnswer}
        />
        {flashcard && (
          <IconAction
            icon="pencil-outline"
            label={getMessage('flashcards.editTitle')}
            onPress={() => navigation.navigate('EditFlashcard', { flashcardId: flashcard.id })}
          />
        )}
      </ScreenHeader>
      <ProgressBar progress={answers.length / Math.max(1, totalCount)} style={styles.progress} />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: SPACING.lg },
});
