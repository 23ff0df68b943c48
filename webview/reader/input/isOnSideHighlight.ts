import { containsPoint, type Box } from '@formats/pdf/geometry';
import { getTapZone } from '@platform/tapZones';

import type { Point } from '../content/textGeometry';

/** A highlight that extends less far than this out of a page-turn zone is hard to tap there. */
const MIN_TAPPABLE_WIDTH_PX = 24;

function isInSideZone({ left, right }: Box): boolean {
  return (
    getTapZone((right - MIN_TAPPABLE_WIDTH_PX) / innerWidth, 0) === 'left' ||
    getTapZone((left + MIN_TAPPABLE_WIDTH_PX) / innerWidth, 0) === 'right'
  );
}

/** True on a highlight that lies wholly in the page-turn zones, so that no other tap reaches it. */
export function isOnSideHighlight({ x, y }: Point, boxesByHighlight: Box[][]): boolean {
  return boxesByHighlight.some(
    boxes => boxes.some(box => containsPoint(box, x, y)) && boxes.every(isInSideZone),
  );
}
