import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SegmentedControl, type SegmentedControlProps } from '@components/SegmentedControl';
import { Slider, type SliderProps } from '@components/Slider';
import { MAX_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '@theme/tokens';

const LABEL_WIDTH = 96;

function SettingRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <Text aria-hidden variant="bodyMedium" style={{ minWidth: LABEL_WIDTH * fontScale }}>
        {label}
      </Text>
      <View style={styles.control}>{children}</View>
    </View>
  );
}

export function SliderRow(props: SliderProps): ReactElement {
  return (
    <SettingRow label={props.label}>
      <Slider {...props} />
      <Text
        aria-hidden
        variant="labelLarge"
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        style={styles.value}
      >
        {props.valueText}
      </Text>
    </SettingRow>
  );
}

export function SegmentedRow<Option extends string>(
  props: SegmentedControlProps<Option>,
): ReactElement {
  return (
    <SettingRow label={props.label}>
      <SegmentedControl {...props} style={styles.segments} />
    </SettingRow>
  );
}

const styles = StyleSheet.create({
  // With large system text, the control wraps to a line of its own.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
  },
  control: { flexGrow: 1, flexBasis: 228, flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 52, textAlign: 'right' },
  segments: { flex: 1 },
});
