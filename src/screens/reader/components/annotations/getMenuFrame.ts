import { clamp } from 'lodash-es';

import type { ViewerRect } from '@platform/viewer';

const MAX_WIDTH = 400;
const GAP_ABOVE = 14;
/** Clears Android's selection handles, which hang below the text. */
const GAP_BELOW = 30;

/** Places a menu above `anchor`, or else below it, or else in the middle of `bounds`. */
export function getMenuFrame(
  anchor: ViewerRect,
  height: number,
  bounds: ViewerRect,
): { top: number; left: number; width: number } {
  const width = Math.min(MAX_WIDTH, bounds.right - bounds.left);
  const fittingTop = [anchor.top - GAP_ABOVE - height, anchor.bottom + GAP_BELOW].find(
    top => top >= bounds.top && top + height <= bounds.bottom,
  );
  return {
    width,
    top: fittingTop ?? (bounds.top + bounds.bottom - height) / 2,
    left: clamp((anchor.left + anchor.right - width) / 2, bounds.left, bounds.right - width),
  };
}
