import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@theme/appTheme';
import { SPACING } from '@theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { SecondaryText } from './Typography';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  description?: string;
  icon?: IconName;
  /** `accent` colours the icon, as on the More screen. `destructive` colours the title too. */
  tone?: 'neutral' | 'accent' | 'destructive';
  onPress?(): void;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function ListRow({
  title,
  description,
  icon,
  tone = 'neutral',
  onPress,
  children,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { colors } = useAppTheme();
  const iconColors = {
    neutral: colors.onSurfaceVariant,
    accent: colors.primary,
    destructive: colors.error,
  };
  const content = (
    <>
      {icon && <Icon name={icon} color={iconColors[tone]} />}
      <View style={styles.text}>
        <Text variant="bodyLarge" style={tone === 'destructive' && { color: colors.error }}>
          {title}
        </Text>
        {!!description && <SecondaryText>{description}</SecondaryText>}
      </View>
      {children}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
