import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsRendered } from '@hooks/useIsRendered';
import { useAppTheme } from '@theme/appTheme';
import { SHADOW, TRANSITION_DURATION_MS } from '@theme/tokens';

interface SlidingBarProps {
  edge: 'top' | 'bottom';
  isVisible: boolean;
  children: ReactNode;
}

/** A bar that slides in over the page. While it is hidden, its children are not mounted. */
export function SlidingBar(props: SlidingBarProps): ReactElement | null {
  return useIsRendered(props.isVisible) ? <AnimatedBar {...props} /> : null;
}

function AnimatedBar({ edge, isVisible, children }: SlidingBarProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const hiddenOffsetPercent = edge === 'top' ? -105 : 105;
  const offsetPercent = useSharedValue<number>(hiddenOffsetPercent);

  useEffect(() => {
    const targetPercent = isVisible ? 0 : hiddenOffsetPercent;
    offsetPercent.set(withTiming(targetPercent, { duration: TRANSITION_DURATION_MS }));
  }, [hiddenOffsetPercent, isVisible, offsetPercent]);

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${offsetPercent.get()}%` }],
  }));
  const surfaceStyle = {
    backgroundColor: colors.card,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    ...(edge === 'top' ? { paddingTop: insets.top } : { paddingBottom: insets.bottom }),
  };
  // The controls above the bottom bar drop as it starts to leave, and so uncover the text at once.
  const isOutOfFlow = edge === 'top' || !isVisible;

  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[styles.bar, isOutOfFlow && styles[edge], surfaceStyle, slideStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: { boxShadow: SHADOW.floating },
  top: { position: 'absolute', top: 0, right: 0, left: 0 },
  bottom: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});
