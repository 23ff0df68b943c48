import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { RADIUS } from '@theme/tokens';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  /** `SkeletonBlock` elements in the shape of the content. */
  children: ReactNode;
  style?: ViewProps['style'];
}

/** It fades in from almost transparent, so that a fast load shows no flash. */
export function Skeleton({ children, style }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(0.15);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.8, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={getMessage('common.loading')}
      style={[{ opacity }, style]}
    >
      {children}
    </Animated.View>
  );
}

/** By default it has the height of a line of text. */
export function SkeletonBlock(style: ViewStyle): ReactElement {
  const { colors } = useAppTheme();
  const defaults = { height: 14, borderRadius: RADIUS.cover };
  return <View style={[defaults, { backgroundColor: colors.surfaceVariant }, style]} />;
}
