import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useAppTheme } from '@theme/appTheme';
import { RADIUS } from '@theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  color?: string;
  style?: ViewProps['style'];
}

/** Hidden from screen readers: the text beside it must state the progress. */
export function ProgressBar({ progress, color, style }: ProgressBarProps): ReactElement {
  const { colors } = useAppTheme();
  const backgroundColor = color ?? colors.primary;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceVariant }, style]}>
      <View style={[styles.indicator, { width: `${progress * 100}%`, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, overflow: 'hidden', borderRadius: RADIUS.pill },
  indicator: { height: '100%', borderRadius: RADIUS.pill },
});
