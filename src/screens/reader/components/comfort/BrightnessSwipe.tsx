import { clamp, round } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text } from 'react-native-paper';

import { Icon } from '@components/Icon';
import { ProgressBar } from '@components/ProgressBar';
import { useServices } from '@hooks/useServices';
import { BRIGHTNESS_RANGE } from '@services/preferences/readerPreferences';
import { formatPercent } from '@strings/formatting';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { useBrightness } from '../../hooks/useBrightness';
import { useReader, useReaderState } from '../../hooks/useReader';
import { FloatingPill } from '../chrome/FloatingPill';

const EDGE_WIDTH = 32;
const DRAG_THRESHOLD = 12;
/** The length of a swipe from the lowest level to the highest. */
const FULL_RANGE_DISTANCE = 400;
const HAPTIC_STEP_COUNT = 10;

/** The strip along the left edge. It covers the page, so it also passes page turns on. */
export function BrightnessSwipe(): ReactElement | null {
  const { haptics } = useServices();
  const { store, viewerListener } = useReader();
  const isZoomed = useReaderState(state => state.isZoomed);
  const { level, setLevel } = useBrightness();
  const [swipeStartLevel, setSwipeStartLevel] = useState<number | null>(null);

  function adjustLevel(translationY: number): void {
    const rawLevel = (swipeStartLevel ?? level) - translationY / FULL_RANGE_DISTANCE;
    const newLevel = round(clamp(rawLevel, BRIGHTNESS_RANGE.min, BRIGHTNESS_RANGE.max), 2);
    if (Math.floor(newLevel * HAPTIC_STEP_COUNT) !== Math.floor(level * HAPTIC_STEP_COUNT)) {
      haptics.playTick();
    }
    setLevel(newLevel);
  }

  function turnToLeftPage(): void {
    const { viewer, readingDirection } = store.getState();
    viewer?.turnPage(readingDirection === 'rtl' ? 1 : -1);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onBegin(() => viewerListener.reportTouch())
      .onStart(() => setSwipeStartLevel(level))
      .onUpdate(event => adjustLevel(event.translationY))
      .onFinalize(() => setSwipeStartLevel(null)),
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX(DRAG_THRESHOLD)
      .onEnd((_event, isSuccess) => isSuccess && turnToLeftPage()),
    Gesture.Tap()
      .runOnJS(true)
      .onStart(() => turnToLeftPage()),
  );

  if (isZoomed) {
    return null;
  }
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.edge} />
      </GestureDetector>
      {swipeStartLevel !== null && <BrightnessIndicator level={level} />}
    </>
  );
}

function BrightnessIndicator({ level }: { level: number }): ReactElement {
  return (
    <View role="status" aria-label={getMessage('display.brightness')} style={styles.indicator}>
      <FloatingPill>
        <View style={styles.indicatorContent}>
          <Icon name="brightness-6" />
          <ProgressBar progress={level} style={styles.level} />
          <Text variant="labelLarge" style={styles.percent}>
            {formatPercent(level)}
          </Text>
        </View>
      </FloatingPill>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: EDGE_WIDTH },
  indicator: { position: 'absolute', top: '14%', alignSelf: 'center', pointerEvents: 'none' },
  indicatorContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  level: { width: 120, height: 6 },
  percent: { minWidth: 36, textAlign: 'right' },
});
