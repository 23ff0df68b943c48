import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { create } from 'zustand';

import { useAppTheme } from '@theme/appTheme';
import { CONTENT_COLUMN_STYLE, MIN_TOUCH_TARGET, RADIUS, SHADOW, SPACING } from '@theme/tokens';

import { Button } from './Button';

const DISPLAY_DURATION_MS = 5000;

interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress(): void };
}

const useSnackbarStore = create<{ message: SnackbarMessage | null }>(() => ({ message: null }));

/** Shows `text` at the bottom of the focused screen, in place of any earlier message. */
export function showSnackbar(text: string, action?: SnackbarMessage['action']): void {
  useSnackbarStore.setState({ message: { text, action } });
  AccessibilityInfo.announceForAccessibility(text);
}

function hideSnackbar(): void {
  useSnackbarStore.setState({ message: null });
}

/** Each screen has one, so that the message takes that screen's theme and avoids its bars. */
export function SnackbarHost({ bottomOffset }: { bottomOffset: number }): ReactElement | null {
  const { colors } = useAppTheme();
  const message = useSnackbarStore(state => state.message);
  const isFocused = useIsFocused();

  useEffect(() => {
    const timer = message ? setTimeout(hideSnackbar, DISPLAY_DURATION_MS) : undefined;
    return () => clearTimeout(timer);
  }, [message]);

  if (!message || !isFocused) {
    return null;
  }
  const { text, action } = message;
  const bottom = bottomOffset + SPACING.md;
  return (
    <View style={[styles.frame, { bottom }]}>
      <Animated.View
        role="status"
        entering={FadeIn}
        style={[styles.snackbar, { backgroundColor: colors.inverseSurface }]}
      >
        <Text variant="bodyMedium" style={[styles.text, { color: colors.inverseOnSurface }]}>
          {text}
        </Text>
        {action && (
          <Button
            label={action.label}
            color={colors.inversePrimary}
            onPress={() => {
              hideSnackbar();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', right: SPACING.md, left: SPACING.md, pointerEvents: 'box-none' },
  snackbar: {
    ...CONTENT_COLUMN_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.chip,
    boxShadow: SHADOW.floating,
    pointerEvents: 'box-none',
  },
  text: {
    flex: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    pointerEvents: 'none',
  },
});
