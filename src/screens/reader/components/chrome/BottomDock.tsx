import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN_STYLE, SPACING } from '@theme/tokens';

import { SlidingBar } from './SlidingBar';
import { useReader, useReaderState } from '../../hooks/useReader';
import { AutoScrollControls } from '../comfort/AutoScrollControls';
import { InterlinearChip } from '../language/InterlinearControls';
import { NextBookOffer } from '../navigation/NextBookOffer';
import { ReturnChip } from '../navigation/ReturnChip';
import { SyncedPositionChip } from '../navigation/SyncedPositionChip';
import { ReadAloudDock } from '../readAloud/ReadAloudDock';

/** The bottom bar, and the floating controls that sit above it while it is shown. */
export function BottomDock({ children }: { children: ReactNode }): ReactElement {
  const { store } = useReader();
  const isChromeVisible = useReaderState(state => state.isChromeVisible);
  const isSearchOpen = useReaderState(state => state.isSearchOpen);
  const insets = useSafeAreaInsets();
  const marginBottom = isChromeVisible ? SPACING.md : insets.bottom + SPACING.xs;

  return (
    <View style={styles.dock}>
      <View
        onLayout={event =>
          store.setState({ hasFloatingControls: event.nativeEvent.layout.height > 0 })
        }
        style={[styles.floatingControls, { marginBottom }]}
      >
        <SyncedPositionChip />
        {!isSearchOpen && (
          <>
            <NextBookOffer />
            <ReturnChip />
            <AutoScrollControls />
            <ReadAloudDock />
            <InterlinearChip />
          </>
        )}
      </View>
      <SlidingBar edge="bottom" isVisible={isChromeVisible}>
        <View style={styles.bar}>{children}</View>
      </SlidingBar>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  floatingControls: { alignItems: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
  bar: CONTENT_COLUMN_STYLE,
});
