import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useAppTheme } from '@theme/appTheme';
import { RADIUS } from '@theme/tokens';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;
const THUMB_TIMING = { duration: 150 };

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon' | 'tone'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** A setting with a Material 3 switch. The whole row is the control. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useAppTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, THUMB_TIMING) },
      { scale: withTiming(value ? 1 : 2 / 3, THUMB_TIMING) },
    ],
  }));
  const trackColors = value
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };
  const thumbColor = value ? colors.onPrimary : colors.outline;

  return (
    <ListRow role="switch" aria-checked={value} onPress={() => onChange(!value)} {...rowProps}>
      <View style={[styles.track, trackColors]}>
        <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, padding: 2, borderWidth: 2, borderRadius: RADIUS.pill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
});
