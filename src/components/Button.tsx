import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { ActivityIndicator, Text } from 'react-native-paper';

import { useAppTheme } from '@theme/appTheme';
import { MAX_FONT_SCALE, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'filled' | 'tonal' | 'text';
  icon?: IconName;
  /** Replaces the label's colour, for a destructive action or on an inverse surface. */
  color?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: ViewProps['style'];
}

export function Button({
  label,
  onPress,
  variant = 'text',
  icon,
  color,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const [backgroundColor, variantColor] = {
    filled: [colors.primary, colors.onPrimary],
    tonal: [colors.secondaryContainer, colors.onSecondaryContainer],
    text: ['transparent', colors.primary],
  }[variant];
  const labelColor = color ?? variantColor;
  const paddingHorizontal = variant === 'text' ? SPACING.md : SPACING.xl;

  return (
    <Touchable
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor, paddingHorizontal }, style]}
    >
      {isLoading && <ActivityIndicator size={18} color={labelColor} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={labelColor} />}
      <Text
        variant="labelLarge"
        maxFontSizeMultiplier={MAX_FONT_SCALE.prominent}
        style={[styles.label, { color: labelColor }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_TARGET,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
