import { debounce, isEqual } from 'lodash-es';

import { getBounds, intersectBoxes } from '@formats/pdf/geometry';
import type { TextSelection } from '@platform/viewer';

import { getViewportBox } from './elements';
import type { PageScroller } from './PageScroller';
import type { PageExcerpt } from './TextLayer';

const REPORT_DELAY_MS = 120;

export function describeExcerpt(
  excerpt: PageExcerpt,
  { views }: PageScroller,
): TextSelection | null {
  const boxes = views.flatMap(
    view => view.textLayer?.getBoxes(excerpt.range).map(box => view.toViewportBox(box)) ?? [],
  );
  return boxes.length > 0
    ? { ...excerpt, rect: intersectBoxes(getBounds(boxes), getViewportBox()) }
    : null;
}

function readSelection(scroller: PageScroller): TextSelection | null {
  const selection = document.getSelection();
  if (selection?.type !== 'Range') {
    return null;
  }
  const parts = scroller.views.flatMap(
    view => view.textLayer?.listSelectedParts(selection.getRangeAt(0)) ?? [],
  );
  if (parts.length === 0) {
    return null;
  }
  const range = { start: parts[0].range.start, end: parts[parts.length - 1].range.end };
  const text = parts.map(part => part.text).join('');
  return describeExcerpt({ range, text: text.trim() }, scroller);
}

/** Reports the selection when it changes, and when it moves on the screen. */
export function trackSelection(
  scroller: PageScroller,
  onChange: (selection: TextSelection | null) => void,
): void {
  let reportedSelection: TextSelection | null = null;
  const reportSelection = debounce(() => {
    const selection = readSelection(scroller);
    if (!isEqual(selection, reportedSelection)) {
      reportedSelection = selection;
      onChange(selection);
    }
  }, REPORT_DELAY_MS);

  document.addEventListener('selectionchange', reportSelection);
  scroller.events.on('change', reportSelection);
}
