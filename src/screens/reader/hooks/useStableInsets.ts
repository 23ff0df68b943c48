import { useState } from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';

/**
 * Returns insets that change only with the window size. Android's also change when the system
 * bars appear with the chrome, which must not move the page.
 */
export function useStableInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const frameKey = `${width}x${height}`;
  const [snapshot, setSnapshot] = useState({ frameKey, insets });
  if (snapshot.frameKey !== frameKey) {
    setSnapshot({ frameKey, insets });
  }
  return snapshot.insets;
}
