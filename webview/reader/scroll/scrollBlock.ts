import type { LayoutSettings, ReaderSlice } from '@platform/rpc/readerPage';

import { fitWideContent } from '../content/fitWideContent';
import { SliceView } from '../content/SliceView';
import { getContentHeight, getSideMargin } from '../layout';

export interface ScrollBlock {
  element: HTMLElement;
  view: SliceView;
  /** Puts the block into the scroller's flow. Until then it is laid out but takes no space. */
  showBlock(): void;
}

export async function createScrollBlock(
  slice: ReaderSlice,
  settings: LayoutSettings,
  scroller: HTMLElement,
): Promise<ScrollBlock> {
  const element = document.createElement('div');
  element.style.cssText = 'position:fixed;width:100%;opacity:0;pointer-events:none';
  scroller.append(element);

  const view = new SliceView(slice, settings, element);
  if (slice.fixedPageSize) {
    const scale = innerWidth / slice.fixedPageSize.width;
    view.scaleFixedPage(slice.fixedPageSize, scale);
    element.style.height = `${slice.fixedPageSize.height * scale}px`;
  } else {
    const width = innerWidth - 2 * getSideMargin(settings, innerWidth);
    view.setPageSize({ width, height: getContentHeight(settings) });
    view.host.classList.add('horizontal');
    Object.assign(view.host.style, { width: `${width}px`, marginInline: 'auto' });
    element.classList.toggle('section-end', view.isSectionEnd);
  }
  await view.waitForResources();
  if (!slice.fixedPageSize) {
    fitWideContent(view.root);
  }

  const showBlock = (): void =>
    void Object.assign(element.style, { position: '', opacity: '', pointerEvents: '' });
  return { element, view, showBlock };
}

export function disposeScrollBlock({ element, view }: ScrollBlock): void {
  view.unmountView();
  element.remove();
}
