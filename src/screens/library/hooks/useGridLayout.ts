import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@theme/tokens';

const MIN_COLUMN_COUNT = 3;
const PREFERRED_COLUMN_WIDTH = 130;

/** Half of the gap between two covers. */
export const GRID_CELL_PADDING = SPACING.md / 2;
export const GRID_EDGE_PADDING = SPACING.lg - GRID_CELL_PADDING;

export function useGridLayout(): { columnCount: number; coverWidth: number } {
  const { left, right } = useSafeAreaInsets();
  const gridWidth = useSafeAreaFrame().width - left - right - 2 * GRID_EDGE_PADDING;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / PREFERRED_COLUMN_WIDTH));
  return { columnCount, coverWidth: gridWidth / columnCount - 2 * GRID_CELL_PADDING };
}
