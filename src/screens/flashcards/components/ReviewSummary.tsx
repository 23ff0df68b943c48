import { countBy } from 'lodash-es';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { FigureTiles } from '@components/FigureTiles';
import { useFlashcardCountsQuery } from '@hooks/useFlashcards';
import { REVIEW_GRADES } from '@services/flashcards/scheduleReview';
import { formatNextReview } from '@strings/flashcardLabels';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import type { ReviewAnswer } from '../hooks/useReviewQueue';

interface ReviewSummaryProps {
  answers: ReviewAnswer[];
  onDone(): void;
}

export function ReviewSummary({ answers, onDone }: ReviewSummaryProps): ReactElement {
  const { data: counts } = useFlashcardCountsQuery();
  const countsByGrade = countBy(answers, 'grade');
  const figures = REVIEW_GRADES.map(grade => ({
    label: getMessage(`flashcards.grade.${grade}`),
    value: countsByGrade[grade] ?? 0,
  }));
  return (
    <EmptyState
      icon="check-all"
      title={getMessage('flashcards.summaryTitle', { count: answers.length })}
      message={formatNextReview(counts?.nextDueAt)}
    >
      <View style={styles.figures}>
        <FigureTiles figures={figures} />
      </View>
      <Button variant="filled" label={getMessage('common.done')} onPress={onDone} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  figures: { width: 312, marginBottom: SPACING.lg },
});
