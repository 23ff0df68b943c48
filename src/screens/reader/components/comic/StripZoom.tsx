import { clamp } from 'lodash-es';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useReader } from '../../hooks/useReader';

const MAX_SCALE = 3;
const DOUBLE_TAP_SCALE = 2;
const DOUBLE_TAP_DELAY_MS = 250;
const DRAG_THRESHOLD = 8;

interface StripZoomProps {
  width: number;
  /** Called during a zoom with the distance to scroll, so that its focal point stays in place. */
  onScrollBy(distance: number): void;
  onZoomEnd(scale: number): void;
  children: ReactNode;
}

/** Scales a vertical scroll view from its top edge, and pans it sideways. */
export function StripZoom({
  width,
  onScrollBy,
  onZoomEnd,
  children,
}: StripZoomProps): ReactElement {
  const { store, viewerListener } = useReader();
  const zoom = useSharedValue({ scale: 1, translateX: 0 });

  function applyZoom(scale: number, translateX: number): void {
    zoom.set({ scale, translateX: clamp(translateX, width * (1 - scale), 0) });
  }

  function zoomAround(x: number, y: number, requestedScale: number): void {
    const { scale, translateX } = zoom.get();
    const newScale = clamp(requestedScale, 1, MAX_SCALE);
    applyZoom(newScale, x - ((x - translateX) * newScale) / scale);
    onScrollBy(y / scale - y / newScale);
  }

  function finishZoom(scale: number): void {
    store.setState({ isZoomed: scale > 1 });
    onZoomEnd(scale);
  }

  const gesture = Gesture.Race(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(event =>
        zoomAround(event.focalX, event.focalY, zoom.get().scale * event.scaleChange),
      )
      .onEnd(() => finishZoom(zoom.get().scale)),
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onBegin(() => viewerListener.reportTouch())
      .onChange(event => applyZoom(zoom.get().scale, zoom.get().translateX + event.changeX)),
    Gesture.Exclusive(
      Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(2)
        .maxDelay(DOUBLE_TAP_DELAY_MS)
        .onStart(event => {
          const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
          zoomAround(event.x, event.y, scale);
          finishZoom(scale);
        }),
      Gesture.Tap()
        .runOnJS(true)
        .maxDistance(DRAG_THRESHOLD)
        .onStart(() => viewerListener.reportTap({ isInCenter: true, word: null })),
    ),
  );

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: zoom.get().translateX }, { scale: zoom.get().scale }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, transformOrigin: 'top left' },
});
