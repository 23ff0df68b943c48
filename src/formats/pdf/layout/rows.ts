import { sortBy } from 'lodash-es';

import { getHeight, intersectBoxes, type Box } from '../geometry';

const MIN_OVERLAP_FRACTION = 0.5;
/** Text this much larger than a superscript is its base. Larger text may span several rows. */
const MAX_BASE_HEIGHT_RATIO = 1.8;

/** Groups the items that share a baseline, with their superscripts and subscripts, top to bottom. */
export function groupRows<Item extends { box: Box }>(items: Item[]): Item[][] {
  const rows: { baseBox: Box; items: Item[] }[] = [];
  for (const item of sortBy(items, ({ box }) => box.top + box.bottom)) {
    const row = rows.at(-1);
    if (row && isOnSameRow(row.baseBox, item.box)) {
      const heightRatio = getHeight(item.box) / getHeight(row.baseBox);
      row.items.push(item);
      if (heightRatio > 1 && heightRatio < MAX_BASE_HEIGHT_RATIO) {
        row.baseBox = item.box;
      }
    } else {
      rows.push({ baseBox: item.box, items: [item] });
    }
  }
  return rows.map(row => sortBy(row.items, ({ box }) => box.left + box.right));
}

export function isOnSameRow(first: Box, second: Box): boolean {
  const minHeight = Math.min(getHeight(first), getHeight(second));
  return getHeight(intersectBoxes(first, second)) >= MIN_OVERLAP_FRACTION * minHeight;
}
