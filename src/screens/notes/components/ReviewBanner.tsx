import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@components/Button';
import { Icon } from '@components/Icon';
import { SecondaryText, SerifTitle } from '@components/Typography';
import { useFlashcardCountsQuery } from '@hooks/useFlashcards';
import { formatNextReview } from '@strings/flashcardLabels';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SPACING } from '@theme/tokens';

export function ReviewBanner(): ReactElement | null {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { data: counts } = useFlashcardCountsQuery();
  if (!counts) {
    return null;
  }
  const hasDueCards = counts.dueCount > 0;
  return (
    <View style={[styles.banner, { backgroundColor: colors.card }]}>
      <View style={styles.text}>
        <SerifTitle>
          {getMessage(hasDueCards ? 'flashcards.dueCount' : 'flashcards.noneDue', {
            count: counts.dueCount,
          })}
        </SerifTitle>
        <SecondaryText>
          {hasDueCards ? getMessage('flashcards.dueMessage') : formatNextReview(counts.nextDueAt)}
        </SecondaryText>
      </View>
      {hasDueCards ? (
        <Button
          variant="filled"
          label={getMessage('flashcards.review')}
          onPress={() => navigation.navigate('Review')}
        />
      ) : (
        <Icon name="check-circle" size={32} color={colors.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    margin: SPACING.lg,
    marginBottom: 0,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
