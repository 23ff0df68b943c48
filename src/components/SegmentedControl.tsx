import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@theme/appTheme';
import { MAX_FONT_SCALE, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@theme/tokens';

import { Touchable } from './Touchable';

export interface SegmentedControlProps<Option extends string> {
  label: string;
  options: readonly Option[];
  value: Option;
  getOptionLabel(option: Option): string;
  onChange(option: Option): void;
  style?: ViewProps['style'];
}

export function SegmentedControl<Option extends string>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
  style,
}: SegmentedControlProps<Option>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option, index) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
          onPress={() => onChange(option)}
          style={[
            styles.segment,
            { borderColor: colors.outline },
            index === 0 && styles.firstSegment,
            index === options.length - 1 && styles.lastSegment,
            option === value && { backgroundColor: colors.secondaryContainer },
          ]}
        >
          <Text
            variant="labelLarge"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          >
            {getOptionLabel(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', paddingVertical: SPACING.xs },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET - 2 * SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderLeftWidth: 0,
  },
  firstSegment: {
    borderLeftWidth: 1,
    borderTopLeftRadius: RADIUS.pill,
    borderBottomLeftRadius: RADIUS.pill,
  },
  lastSegment: { borderTopRightRadius: RADIUS.pill, borderBottomRightRadius: RADIUS.pill },
});
