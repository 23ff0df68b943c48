import { clamp, round } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { NumberRange } from '@services/preferences/readerPreferences';
import { useAppTheme } from '@theme/appTheme';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@theme/tokens';

const DRAG_THRESHOLD = 4;
/** Lets a tap reach the minimum and the maximum. */
const END_PADDING = 8;
/** A screen reader's swipe moves by at least this fraction of the range. */
const MIN_ACCESSIBLE_STEP_FRACTION = 0.01;

export interface SliderProps {
  label: string;
  /** Announced by screen readers in place of the number. */
  valueText: string;
  range: NumberRange;
  value: number;
  /** Called for each new value during a drag. */
  onChange(value: number): void;
  /** Called with the final value when the finger lifts. */
  onComplete?(value: number): void;
  /** Puts the minimum on the right. */
  isReversed?: boolean;
}

export function Slider({
  label,
  valueText,
  range: { min, max, step },
  value,
  onChange,
  onComplete,
  isReversed = false,
}: SliderProps): ReactElement {
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(1);
  const fraction = max > min ? clamp((value - min) / (max - min), 0, 1) : 1;

  function applyValue(rawValue: number, isFinal: boolean): void {
    const newValue = clamp(round(min + Math.round((rawValue - min) / step) * step, 4), min, max);
    if (newValue !== value) {
      onChange(newValue);
    }
    if (isFinal) {
      onComplete?.(newValue);
    }
  }

  function getValueAt(x: number): number {
    const position = (x - END_PADDING) / (width - 2 * END_PADDING);
    return min + (max - min) * (isReversed ? 1 - position : position);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const distance = Math.max(step, (max - min) * MIN_ACCESSIBLE_STEP_FRACTION);
    applyValue(nativeEvent.actionName === 'increment' ? value + distance : value - distance, true);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(event => applyValue(getValueAt(event.x), false))
      .onEnd(event => applyValue(getValueAt(event.x), true)),
    Gesture.Tap()
      .runOnJS(true)
      .onStart(event => applyValue(getValueAt(event.x), true)),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={[styles.slider, isReversed && styles.reversed]}
      >
        <View style={[styles.track, { flex: fraction, backgroundColor: colors.primary }]} />
        <View style={[styles.handle, { backgroundColor: colors.primary }]} />
        <View
          style={[styles.track, { flex: 1 - fraction, backgroundColor: colors.secondaryContainer }]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    height: MIN_TOUCH_TARGET,
  },
  reversed: { flexDirection: 'row-reverse' },
  track: { height: 10, borderRadius: RADIUS.pill },
  handle: { width: 4, height: 26, borderRadius: RADIUS.pill },
});
