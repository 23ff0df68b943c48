import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsForeground } from '@hooks/useIsForeground';
import { useServices } from '@hooks/useServices';
import { trackReader } from '@services/stats/trackReader';

import { useReader } from './useReader';

/** Counts reading time while the page is on screen. */
export function useReadingSession(): void {
  const { sessionTracker } = useServices();
  const reader = useReader();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useEffect(
    () => (isFocused && isForeground ? trackReader(reader, sessionTracker) : undefined),
    [isFocused, isForeground, reader, sessionTracker],
  );
}
