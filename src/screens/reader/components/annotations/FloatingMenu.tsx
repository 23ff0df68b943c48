import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@hooks/useBackButton';
import type { ViewerRect } from '@platform/viewer';
import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SHADOW, SPACING } from '@theme/tokens';

import { getMenuFrame } from './getMenuFrame';

interface FloatingMenuProps {
  label: string;
  /** The text that the menu must not cover. */
  anchor: ViewerRect;
  onDismiss(): void;
  children: ReactNode;
}

export function FloatingMenu({
  label,
  anchor,
  onDismiss,
  children,
}: FloatingMenuProps): ReactElement {
  const { colors } = useAppTheme();
  const screen = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useBackButton(onDismiss);

  const bounds = {
    top: insets.top + SPACING.sm,
    bottom: screen.height - insets.bottom - SPACING.sm,
    left: insets.left + SPACING.sm,
    right: screen.width - insets.right - SPACING.sm,
  };
  return (
    <View
      role="menu"
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[
        styles.menu,
        getMenuFrame(anchor, height, bounds),
        { backgroundColor: colors.card, borderColor: colors.surfaceVariant },
        height === 0 && styles.unmeasured,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.floating,
  },
  // Until its height is known, it lies under the finger that opened it.
  unmeasured: { opacity: 0, pointerEvents: 'none' },
});
