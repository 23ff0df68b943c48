import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@theme/appTheme';
import { MAX_FONT_SCALE, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const HEIGHT = 34;
const VERTICAL_HIT_SLOP = (MIN_TOUCH_TARGET - HEIGHT) / 2;

interface ChipProps {
  label: string;
  onPress(): void;
  /** `checkbox` is a toggle, and `radio` is one of a group of choices. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  fontFamily?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  fontFamily,
}: ChipProps): ReactElement {
  const { colors } = useAppTheme();
  const color = isSelected ? colors.onSecondaryContainer : colors.onSurfaceVariant;
  const containerStyle = isSelected
    ? { backgroundColor: colors.secondaryContainer, borderColor: colors.secondaryContainer }
    : { borderColor: colors.outlineVariant };

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={{ top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP }}
      onPress={() => onPress()}
      style={[styles.chip, containerStyle]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text
        variant="labelLarge"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.prominent}
        style={[styles.label, { color }, !!fontFamily && { fontFamily, fontWeight: 'normal' }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: 280,
    minHeight: HEIGHT,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
  },
  label: { flexShrink: 1 },
});
