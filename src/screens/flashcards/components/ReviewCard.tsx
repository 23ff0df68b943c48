import { useRef, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Button } from '@components/Button';
import { Quotation, SerifTitle } from '@components/Typography';
import type { Flashcard } from '@database/queries/flashcards';
import type { ReviewGrade } from '@services/flashcards/scheduleReview';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { CONTENT_COLUMN_STYLE, RADIUS, SERIF_FONT, SPACING } from '@theme/tokens';

import { GRADE_BUTTON_HEIGHT, GradeButtons } from './GradeButtons';
import { PassageLink } from './PassageLink';

const MAX_HEADWORD_LENGTH = 30;

interface ReviewCardProps {
  flashcard: Flashcard;
  isSaving: boolean;
  onAnswer(grade: ReviewGrade): void;
}

export function ReviewCard({ flashcard, isSaving, onAnswer }: ReviewCardProps): ReactElement {
  const { colors } = useAppTheme();
  const [isRevealed, setIsRevealed] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const { front, back, context } = flashcard;

  return (
    <View style={styles.column}>
      <ScrollView
        ref={scrollViewRef}
        style={[styles.card, { backgroundColor: colors.card }]}
        contentContainerStyle={styles.scrollContent}
      >
        <Pressable accessible={false} onPress={() => setIsRevealed(true)} style={styles.sides}>
          {front.length <= MAX_HEADWORD_LENGTH ? (
            <SerifTitle variant="headlineLarge" style={styles.centered}>
              {front}
            </SerifTitle>
          ) : (
            <Quotation style={[styles.centered, styles.passage]}>{front}</Quotation>
          )}
          {!!context && (
            <Quotation
              style={[styles.centered, styles.context, { color: colors.onSurfaceVariant }]}
            >
              {context}
            </Quotation>
          )}
          {isRevealed && (
            <View
              aria-live="polite"
              onLayout={event => scrollViewRef.current?.scrollTo({ y: event.nativeEvent.layout.y })}
              style={styles.back}
            >
              <View style={[styles.rule, { backgroundColor: colors.outlineVariant }]} />
              <Text variant="bodyLarge" style={[styles.centered, styles.answer]}>
                {back}
              </Text>
              <PassageLink flashcard={flashcard} />
            </View>
          )}
        </Pressable>
      </ScrollView>
      {isRevealed ? (
        <GradeButtons schedule={flashcard} isDisabled={isSaving} onAnswer={onAnswer} />
      ) : (
        <Button
          variant="filled"
          label={getMessage('flashcards.showAnswer')}
          onPress={() => setIsRevealed(true)}
          style={styles.revealButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    gap: SPACING.lg,
    ...CONTENT_COLUMN_STYLE,
    padding: SPACING.lg,
  },
  card: { borderRadius: RADIUS.sheet },
  scrollContent: { flexGrow: 1 },
  sides: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xl },
  centered: { textAlign: 'center' },
  passage: { fontSize: 20, lineHeight: 30 },
  context: { fontFamily: SERIF_FONT.italic },
  back: { alignItems: 'center', gap: SPACING.sm },
  rule: { width: '50%', height: 1, marginTop: SPACING.sm, marginBottom: SPACING.lg },
  answer: { fontSize: 18, lineHeight: 26 },
  revealButton: { minHeight: GRADE_BUTTON_HEIGHT, borderRadius: RADIUS.card },
});
