import type { SliceView } from './SliceView';
import type { TextEntry, TextIndex } from './TextIndex';

export interface Point {
  x: number;
  y: number;
}

/** Returns whether a character's rectangle is past a boundary, or null to ignore the character. */
type RectClassifier = (rect: DOMRect) => boolean | null;

interface Probe {
  offset: number;
  isPastBoundary: boolean;
}

export function getTextRects(index: TextIndex, startOffset: number, endOffset: number): DOMRect[] {
  const rects = index.createRange(startOffset, endOffset)?.getClientRects() ?? [];
  return [...rects].filter(rect => rect.width > 0 && rect.height > 0);
}

/** Classifies the first rendered character of `entry` from `startOffset` on. */
function probeEntry(
  index: TextIndex,
  { node, endOffset }: TextEntry,
  startOffset: number,
  classifyRect: RectClassifier,
): Probe | null {
  for (let offset = startOffset; offset < endOffset; offset++) {
    if (node instanceof Text && /[ \n\udc00-\udfff]/.test(index.getText(offset, offset + 1))) {
      continue;
    }
    // After a hyphenation, Chromium's first rectangle is the hyphen on the previous line.
    const rect = getTextRects(index, offset, offset + 1).at(-1);
    if (rect) {
      const isPastBoundary = classifyRect(rect);
      return isPastBoundary === null ? null : { offset, isPastBoundary };
    }
    if (getTextRects(index, offset, endOffset).length === 0) {
      return null;
    }
  }
  return null;
}

function probeFrom(index: TextIndex, startOffset: number, classify: RectClassifier): Probe | null {
  for (let offset = startOffset; offset < index.endOffset;) {
    const entry = index.getEntry(offset);
    const probe = probeEntry(index, entry, offset, classify);
    if (probe) {
      return probe;
    }
    offset = entry.endOffset;
  }
  return null;
}

/** Finds the first rendered character past a boundary, by binary search, or the slice's end. */
export function findBoundaryOffset(index: TextIndex, classifyRect: RectClassifier): number {
  let boundaryOffset = index.endOffset;
  let low = index.startOffset;
  let high = index.endOffset;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const probe = probeFrom(index, middle, classifyRect);
    if (probe && !probe.isPastBoundary) {
      low = probe.offset + 1;
    } else {
      boundaryOffset = probe?.offset ?? boundaryOffset;
      high = middle;
    }
  }
  return boundaryOffset;
}

/**
 * Returns the offset of the character at `point`, or null on blank space. `caretRangeFromPoint`
 * is not used because it does not enter shadow trees.
 */
export function findOffsetAtPoint(
  { root, index }: SliceView,
  { x, y }: Point,
  verticalTolerance: number,
): number | null {
  const containsPoint = (startOffset: number, endOffset: number): boolean =>
    getTextRects(index, startOffset, endOffset).some(
      ({ left, right, top, bottom }) =>
        x >= left && x <= right && y >= top - verticalTolerance && y <= bottom + verticalTolerance,
    );

  const element = root.elementFromPoint(x, y);
  const entry = index.entries.find(
    ({ node, startOffset, endOffset }) =>
      node instanceof Text && element?.contains(node) && containsPoint(startOffset, endOffset),
  );
  if (!entry) {
    return null;
  }
  let { startOffset: low, endOffset: high } = entry;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (containsPoint(low, middle)) {
      high = middle;
    } else {
      low = middle;
    }
  }
  return low;
}
