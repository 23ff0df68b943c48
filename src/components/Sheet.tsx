import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@hooks/useBackButton';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { MAX_CONTENT_WIDTH, RADIUS, SHADOW, SPACING, TRANSITION_DURATION_MS } from '@theme/tokens';

const SCRIM_OPACITY = 0.4;
const DRAG_THRESHOLD = 10;

/** True inside a sheet, where a text input must tell the sheet about the keyboard. */
export const IsInSheetContext = createContext(false);

interface SheetProps {
  label: string;
  onDismiss(): void;
  /** Without a scrim, changes to the content behind the sheet show in their true colours. */
  hasScrim?: boolean;
  /** A fixed height, for content that does its own scrolling. The screen's height limits it. */
  height?: number;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. It fits its content, and scrolls if needed. */
export function Sheet({
  label,
  onDismiss,
  hasScrim = true,
  height,
  children,
}: SheetProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { width, height: screenHeight } = useSafeAreaFrame();
  const topInset = insets.top + SPACING.xl;
  const isFixed = height !== undefined;
  const marginHorizontal = Math.max((width - MAX_CONTENT_WIDTH) / 2, insets.left, insets.right);
  useBackButton(onDismiss);

  const renderBackdrop = (props: BottomSheetBackdropProps): ReactElement => (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={hasScrim ? SCRIM_OPACITY : 1}
      // iOS delivers no touches to a view with zero opacity, so its colour is cleared instead.
      style={[props.style, !hasScrim && styles.clearBackdrop]}
      accessibilityLabel={getMessage('common.close')}
    />
  );

  const content = (
    <View
      role="dialog"
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      style={[{ paddingBottom: insets.bottom + SPACING.lg }, isFixed && styles.fixedContent]}
    >
      <IsInSheetContext value>{children}</IsInSheetContext>
    </View>
  );

  return (
    <Portal>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableOverDrag={false}
        overDragResistanceFactor={0}
        onClose={onDismiss}
        activeOffsetY={[-DRAG_THRESHOLD, DRAG_THRESHOLD]}
        animationConfigs={{ duration: TRANSITION_DURATION_MS }}
        keyboardBlurBehavior="restore"
        topInset={topInset}
        snapPoints={isFixed ? [Math.min(height, screenHeight - topInset)] : undefined}
        enableDynamicSizing={!isFixed}
        enableContentPanningGesture={!isFixed}
        backdropComponent={renderBackdrop}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        style={[styles.sheet, { marginHorizontal, backgroundColor: colors.card }]}
      >
        {isFixed ? (
          content
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {content}
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </Portal>
  );
}

function SheetHandle(): ReactElement {
  const { colors } = useAppTheme();
  return <View style={[styles.handle, { backgroundColor: colors.outlineVariant }]} />;
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: SHADOW.floating,
  },
  fixedContent: { flex: 1 },
  clearBackdrop: { backgroundColor: 'transparent' },
  handle: {
    alignSelf: 'center',
    width: 32,
    height: 4,
    marginTop: SPACING.md,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
