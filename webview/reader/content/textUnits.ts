import type { LocatorRange } from '@formats/locator';
import type { TextSelection, ViewerRect } from '@platform/viewer';

import type { SliceView } from './SliceView';
import { getTextRects } from './textGeometry';

const wordSegmenter = new Intl.Segmenter(undefined, { granularity: 'word' });

/** Returns the line of the plain text that contains `offset`, with its line feed. */
export function getParagraphRange(view: SliceView, offset: number): LocatorRange {
  const { index } = view;
  const textBefore = index.getText(index.startOffset, offset);
  const lineFeedDistance = index.getText(offset, index.endOffset).indexOf('\n');
  return {
    start: view.getLocator(index.startOffset + textBefore.lastIndexOf('\n') + 1),
    end: view.getLocator(lineFeedDistance === -1 ? index.endOffset : offset + lineFeedDistance + 1),
  };
}

export function findWordAt(view: SliceView, offset: number): TextSelection | null {
  const { start, end } = getParagraphRange(view, offset);
  const segments = wordSegmenter.segment(view.index.getText(start.offset, end.offset));
  const word = segments.containing(offset - start.offset);
  if (!word?.isWordLike) {
    return null;
  }
  const wordStart = start.offset + word.index;
  return describeText(view, wordStart, wordStart + word.segment.length);
}

export function describeText(
  view: SliceView,
  startOffset: number,
  endOffset: number,
): TextSelection {
  return {
    range: { start: view.getLocator(startOffset), end: view.getLocator(endOffset) },
    text: view.index.getText(startOffset, endOffset),
    rect: getVisibleBounds(getTextRects(view.index, startOffset, endOffset)),
  };
}

function getVisibleBounds(rects: DOMRect[]): ViewerRect {
  const visibleRects = rects.filter(
    rect => rect.right > 0 && rect.left < innerWidth && rect.bottom > 0 && rect.top < innerHeight,
  );
  return {
    top: Math.min(innerHeight, ...visibleRects.map(rect => rect.top)),
    bottom: Math.max(0, ...visibleRects.map(rect => rect.bottom)),
    left: Math.min(innerWidth, ...visibleRects.map(rect => rect.left)),
    right: Math.max(0, ...visibleRects.map(rect => rect.right)),
  };
}
