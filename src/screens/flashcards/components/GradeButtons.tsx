import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Touchable } from '@components/Touchable';
import type { FlashcardSchedule } from '@database/queries/flashcards';
import {
  getNextIntervalDays,
  REVIEW_GRADES,
  type ReviewGrade,
} from '@services/flashcards/scheduleReview';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '@theme/tokens';

export const GRADE_BUTTON_HEIGHT = 64;

interface GradeButtonsProps {
  schedule: FlashcardSchedule;
  isDisabled: boolean;
  onAnswer(grade: ReviewGrade): void;
}

export function GradeButtons({ schedule, isDisabled, onAnswer }: GradeButtonsProps): ReactElement {
  const { colors } = useAppTheme();
  const colorsByGrade = {
    again: [colors.errorContainer, colors.onErrorContainer],
    hard: [colors.surfaceVariant, colors.onSurface],
    good: [colors.primary, colors.onPrimary],
    easy: [colors.secondaryContainer, colors.onSecondaryContainer],
  };
  return (
    <View style={styles.row}>
      {REVIEW_GRADES.map(grade => {
        const [backgroundColor, color] = colorsByGrade[grade];
        return (
          <Touchable
            key={grade}
            disabled={isDisabled}
            onPress={() => onAnswer(grade)}
            style={[styles.button, { backgroundColor }]}
          >
            <Text
              variant="titleMedium"
              maxFontSizeMultiplier={MAX_FONT_SCALE.prominent}
              style={{ color }}
            >
              {getMessage(`flashcards.grade.${grade}`)}
            </Text>
            <Text
              variant="bodySmall"
              maxFontSizeMultiplier={MAX_FONT_SCALE.prominent}
              style={{ color }}
            >
              {getMessage('stats.dayCount', { count: getNextIntervalDays(schedule, grade) })}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: GRADE_BUTTON_HEIGHT,
    borderRadius: RADIUS.card,
  },
});
