import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePreferenceField } from '@hooks/usePreferences';
import { READER_PREFERENCES, WARMTH_RANGE } from '@services/preferences/readerPreferences';
import { setColorAlpha } from '@theme/palette';

const AMBER = '#ff9100';
const MAX_ALPHA = 0.55;

/** Filters blue light out of everything beneath it. Multiplying keeps black pixels black. */
export function WarmLightOverlay(): ReactElement | null {
  const warmth = usePreferenceField(READER_PREFERENCES, 'warmth');
  if (warmth === 0) {
    return null;
  }
  const backgroundColor = setColorAlpha(AMBER, (MAX_ALPHA * warmth) / WARMTH_RANGE.max);
  return <View style={[styles.overlay, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, mixBlendMode: 'multiply', pointerEvents: 'none' },
});
