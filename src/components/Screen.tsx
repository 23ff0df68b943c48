import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

import { useAppTheme } from '@theme/appTheme';
import { FAB_CLEARANCE, SPACING } from '@theme/tokens';

import { SnackbarHost } from './SnackbarHost';

interface ScreenProps {
  children: ReactNode;
  /** The bottom bar covers the bottom inset itself. */
  hasBottomBar?: boolean;
}

/** The root of a screen in a navigator. */
export function Screen({ children, hasBottomBar = false }: ScreenProps): ReactElement {
  return (
    <ScreenSurface hasBottomBar={hasBottomBar}>
      {children}
      <SnackbarHost bottomOffset={hasBottomBar ? FAB_CLEARANCE - SPACING.xl : 0} />
    </ScreenSurface>
  );
}

/** A full-size background whose content is clear of the system bars and the keyboard. */
export function ScreenSurface({ children, hasBottomBar = false }: ScreenProps): ReactElement {
  const { colors } = useAppTheme();
  const edges: Edge[] = ['top', 'left', 'right'];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.surface }]}
    >
      <SafeAreaView edges={hasBottomBar ? edges : [...edges, 'bottom']} style={styles.fill}>
        <View style={styles.fill}>{children}</View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
