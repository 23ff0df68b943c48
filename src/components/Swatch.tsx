import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@theme/appTheme';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '@theme/tokens';

import { Touchable } from './Touchable';

interface SwatchProps {
  label: string;
  color: string;
  isSelected: boolean;
  onPress(): void;
  children?: ReactNode;
}

/** One labelled colour in a group of choices. */
export function Swatch({ label, color, isSelected, onPress, children }: SwatchProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.swatch}
    >
      <View style={[styles.ring, isSelected && { borderColor: colors.primary }]}>
        <View style={[styles.tile, { backgroundColor: color, borderColor: colors.outlineVariant }]}>
          {children}
        </View>
      </View>
      <Text
        variant={isSelected ? 'labelMedium' : 'bodySmall'}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        style={{ color: isSelected ? colors.primary : colors.onSurfaceVariant }}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  swatch: { alignItems: 'center', gap: 2, borderRadius: RADIUS.chip },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.card + SPACING.xs,
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
