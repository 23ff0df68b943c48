import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '@hooks/useIsShortWindow';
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

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const { colors } = useAppTheme();
  // In a short window, the illustration would push the buttons off the screen.
  const isShortWindow = useIsShortWindow();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {!isShortWindow && (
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
