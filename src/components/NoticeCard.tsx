import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SPACING } from '@theme/tokens';

import { Icon, type IconName } from './Icon';
import { SecondaryText } from './Typography';

interface NoticeCardProps {
  icon: IconName;
  text: string;
  /** Buttons, below the text. */
  children?: ReactNode;
}

/** Explains a settings screen. */
export function NoticeCard({ icon, text, children }: NoticeCardProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <Icon name={icon} color={colors.primary} />
      <View style={styles.content}>
        <SecondaryText style={styles.text}>{text}</SecondaryText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: SPACING.lg,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  content: { flex: 1, alignItems: 'flex-start', gap: SPACING.md },
  text: { alignSelf: 'stretch' },
});
