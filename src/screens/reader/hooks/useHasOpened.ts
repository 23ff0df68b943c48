import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useReaderState } from './useReader';

/**
 * False until the user has seen the first page, or its failure. A preloaded reader therefore has
 * no side effects, and nothing but the viewer renders before that page.
 */
export function useHasOpened(): boolean {
  const isFocused = useIsFocused();
  const isViewerSettled = useReaderState(state => state.location !== null || state.isChromeVisible);
  const [hasOpened, setHasOpened] = useState(false);
  if (isFocused && isViewerSettled && !hasOpened) {
    setHasOpened(true);
  }
  return hasOpened;
}
