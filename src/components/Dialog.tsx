import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useBackButton } from '@hooks/useBackButton';
import { useAppTheme } from '@theme/appTheme';
import { RADIUS, SPACING } from '@theme/tokens';

import { SerifTitle } from './Typography';

const FADE_DURATION_MS = 150;

interface DialogProps {
  title: string;
  onDismiss(): void;
  /** `Button` elements, the confirming one last. */
  actions: ReactNode;
  children: ReactNode;
}

/** A modal dialog that is open while it is mounted. It stays above the keyboard. */
export function Dialog({ title, onDismiss, actions, children }: DialogProps): ReactElement {
  const { colors } = useAppTheme();
  useBackButton(onDismiss);

  return (
    <Portal>
      <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={styles.fill}>
        <Pressable
          accessible={false}
          onPress={() => onDismiss()}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <SafeAreaView style={[styles.fill, styles.center]}>
            <View
              role="alertdialog"
              aria-label={title}
              aria-modal
              onAccessibilityEscape={onDismiss}
              style={[styles.dialog, { backgroundColor: colors.card }]}
            >
              <SerifTitle role="heading" style={styles.title}>
                {title}
              </SerifTitle>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
              <View style={styles.actions}>{actions}</View>
            </View>
          </SafeAreaView>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: 'box-none' },
  center: { alignItems: 'center', justifyContent: 'center', margin: SPACING.xl },
  dialog: { flexShrink: 1, width: '100%', maxWidth: 420, borderRadius: RADIUS.sheet },
  title: { padding: SPACING.xl, paddingBottom: SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    padding: SPACING.lg,
  },
});
