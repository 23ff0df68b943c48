import type { TextSelection } from '@platform/viewer';

import { mountedViews, type SliceView } from '../content/SliceView';
import { describeText } from '../content/textUnits';

declare global {
  interface ShadowRoot {
    /** Chromium only. */
    getSelection?(): Selection;
  }
  interface Selection {
    /** The signature of Safari 17, which later versions still accept. */
    getComposedRanges(shadowRoot: ShadowRoot): StaticRange[];
  }
}

function getSelectedRange({ root }: SliceView): AbstractRange | null {
  const selection = root.getSelection?.();
  const ranges = selection
    ? Array.from({ length: selection.rangeCount }, (_, index) => selection.getRangeAt(index))
    : (document.getSelection()?.getComposedRanges(root) ?? []);
  const isInsideView = (range: AbstractRange): boolean =>
    root.contains(range.startContainer) && root.contains(range.endContainer);
  return ranges.find(range => !range.collapsed && isInsideView(range)) ?? null;
}

export function hasTextSelection(): boolean {
  return document.getSelection()?.type === 'Range';
}

/** Returns the selected text without its surrounding whitespace. */
export function readTextSelection(): TextSelection | null {
  for (const view of hasTextSelection() ? mountedViews : []) {
    const range = getSelectedRange(view);
    if (range) {
      const start = view.index.getOffset(range.startContainer, range.startOffset);
      const end = view.index.getOffset(range.endContainer, range.endOffset);
      const text = view.index.getText(start, end);
      const trimmedStart = end - text.trimStart().length;
      const trimmedEnd = start + text.trimEnd().length;
      return trimmedStart < trimmedEnd ? describeText(view, trimmedStart, trimmedEnd) : null;
    }
  }
  return null;
}

export function clearTextSelection(): void {
  document.getSelection()?.removeAllRanges();
}
