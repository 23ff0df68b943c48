import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SPACING } from '@theme/tokens';

import { Icon, type IconName } from './Icon';
import { SecondaryText, SerifTitle } from './Typography';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons for the next action. */
  children?: ReactNode;
}

/** On a shorter window, the illustration would push the buttons off the screen. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 500;

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const { colors } = useAppTheme();
  const { height } = useWindowDimensions();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {height >= MIN_ILLUSTRATED_WINDOW_HEIGHT && (
        <View style={[styles.illustration, { backgroundColor: colors.primaryContainer }]}>
          <Icon name={icon} size={52} color={colors.onPrimaryContainer} />
        </View>
      )}
      <SerifTitle role="heading" variant="headlineSmall" style={styles.text}>
        {title}
      </SerifTitle>
      <SecondaryText style={styles.text}>{message}</SecondaryText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  illustration: {
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.lg },
});
