import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePreferenceField } from '@hooks/usePreferences';
import { LIBRARY_PREFERENCES } from '@services/preferences/libraryPreferences';
import { SPACING } from '@theme/tokens';

const PHONE_WIDTH = 390;

/** Half of the gap between two covers. */
export const GRID_CELL_PADDING = SPACING.md / 2;
export const GRID_EDGE_PADDING = SPACING.lg - GRID_CELL_PADDING;

export function useGridLayout(): { columnCount: number; coverWidth: number } {
  const { left, right } = useSafeAreaInsets();
  const phoneColumnCount = usePreferenceField(LIBRARY_PREFERENCES, 'columnCount');
  const gridWidth = useSafeAreaFrame().width - left - right - 2 * GRID_EDGE_PADDING;
  const columnCount = Math.floor(phoneColumnCount * Math.max(1, gridWidth / PHONE_WIDTH));
  return { columnCount, coverWidth: gridWidth / columnCount - 2 * GRID_CELL_PADDING };
}
