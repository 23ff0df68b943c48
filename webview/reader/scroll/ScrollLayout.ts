import { throttle } from 'lodash-es';

import type { Locator } from '@formats/locator';
import type { ReaderSlice, SliceRequest } from '@platform/rpc/readerPage';
import type { Placement, TurnDirection, ViewerLocation } from '@platform/viewer';

import type { SliceView } from '../content/SliceView';
import { findBoundaryOffset, getTextRects } from '../content/textGeometry';
import {
  estimateScreenLength,
  getLineHeight,
  isMotionReduced,
  SECTION_END_OFFSET,
  type Layout,
  type LayoutContext,
} from '../layout';
import { createScrollBlock, disposeScrollBlock, type ScrollBlock } from './scrollBlock';

const BLOCK_LENGTH = 12_000;
/** Text is kept laid out for at least this many screens in each direction. */
const BUFFER_SCREEN_COUNT = 3;
const EVICTION_SCREEN_COUNT = 12;
const REPORT_INTERVAL_MS = 300;
const SCROLL_IDLE_DELAY_MS = 150;
/** Where on the screen a locator is put for the `within` placement. */
const CONTEXT_FRACTION = 0.25;

/** Stacks consecutive slices in one scroller, continuously across sections. */
export class ScrollLayout implements Layout {
  private readonly context: LayoutContext;
  private readonly scroller: HTMLElement = document.createElement('div');
  private blocks: ScrollBlock[] = [];
  private isFilling = false;
  private idleTimer: number | undefined;
  /** The last scroll position that the layout set itself. Its scroll event is not a user's move. */
  private ownScrollTop = 0;
  private readonly reportMove: ReturnType<typeof throttle>;

  static async createLayout(
    context: LayoutContext,
    locator: Locator,
    onMove: () => void,
  ): Promise<ScrollLayout> {
    const layout = new ScrollLayout(context, onMove);
    await layout.showLocator(locator, 'top');
    return layout;
  }

  private constructor(context: LayoutContext, onMove: () => void) {
    this.context = context;
    this.reportMove = throttle(onMove, REPORT_INTERVAL_MS, { leading: false });
    const { top, bottom } = context.settings.insets;
    this.scroller.className = 'scroller';
    this.scroller.style.inset = `${top}px 0 ${bottom}px`;
    this.scroller.addEventListener('scroll', () => this.handleScroll());
    document.body.append(this.scroller);
  }

  async showLocator(locator: Locator, placement: Placement): Promise<void> {
    this.reportMove.cancel();
    const block = this.findBlock(locator) ?? (await this.restartAt(locator));
    const { index, slice } = block.view;
    const [rect] = locator.offset > 0 ? getTextRects(index, locator.offset, slice.endOffset) : [];
    const blockTop = block.element.getBoundingClientRect().top;
    const contextHeight = placement === 'top' ? 0 : this.scroller.clientHeight * CONTEXT_FRACTION;
    const scrollTop = block.element.offsetTop + (rect ? rect.top - blockTop : 0) - contextHeight;

    this.setScrollTop(scrollTop);
    while (this.scroller.scrollHeight <= scrollTop + this.scroller.clientHeight) {
      if (!(await this.addBlock(1))) {
        break;
      }
    }
    this.setScrollTop(scrollTop);
    this.scheduleIdleFill();
  }

  async turnPage(direction: TurnDirection): Promise<boolean> {
    const distance = this.scroller.clientHeight - 2 * getLineHeight(this.context.settings);
    const behavior = isMotionReduced() ? 'instant' : 'smooth';
    const canScroll = this.getBufferHeight(direction) >= 1;
    this.scroller.scrollBy({ top: direction * distance, behavior });
    return canScroll;
  }

  scrollByPixels(distance: number): void {
    this.scroller.scrollTop += distance;
  }

  getLocation(): ViewerLocation {
    const { top, bottom } = this.scroller.getBoundingClientRect();
    return {
      start: this.getLocatorAt(top),
      end: this.getLocatorAt(bottom),
      isAtBookEnd: this.getBufferHeight(1) < 1 && this.getAdjacentRequest(1) === null,
    };
  }

  /** Returns the start of the first line whose centre is below `y`. */
  getLocatorAt(y: number): Locator {
    for (const { view, element } of this.blocks) {
      if (element.getBoundingClientRect().bottom > y + 1) {
        const offset = findBoundaryOffset(view.index, rect => (rect.top + rect.bottom) / 2 > y);
        if (offset < view.index.endOffset) {
          return view.getLocator(offset);
        }
      }
    }
    const { view } = this.getEdgeBlock(1);
    return view.getLocator(view.index.endOffset);
  }

  getVisibleViews(): SliceView[] {
    return this.blocks.map(block => block.view);
  }

  disposeLayout(): void {
    clearTimeout(this.idleTimer);
    this.reportMove.cancel();
    this.blocks.forEach(disposeScrollBlock);
    this.scroller.remove();
  }

  private findBlock({ sectionIndex, offset }: Locator): ScrollBlock | undefined {
    return this.blocks.find(
      ({ view: { slice, index } }) =>
        slice.sectionIndex === sectionIndex &&
        offset >= index.startOffset &&
        offset < index.endOffset,
    );
  }

  private async restartAt(locator: Locator): Promise<ScrollBlock> {
    const length = estimateScreenLength(this.context.settings);
    const block = await this.loadBlock({ locator, placement: 'within', length });
    this.blocks.forEach(disposeScrollBlock);
    this.blocks = [block];
    block.showBlock();
    return block;
  }

  private handleScroll(): void {
    if (this.scroller.scrollTop === this.ownScrollTop) {
      return;
    }
    this.ownScrollTop = NaN;
    this.reportMove();
    void this.fillBuffer(1);
    this.scheduleIdleFill();
  }

  // Setting scrollTop stops a fling on iOS, so the text above changes only once scrolling rests.
  private scheduleIdleFill(): void {
    clearTimeout(this.idleTimer);
    this.idleTimer = window.setTimeout(async () => {
      this.evictDistantBlocks(1);
      this.evictDistantBlocks(-1);
      await this.fillBuffer(1);
      await this.fillBuffer(-1);
    }, SCROLL_IDLE_DELAY_MS);
  }

  private async fillBuffer(direction: TurnDirection): Promise<void> {
    if (this.isFilling) {
      return;
    }
    this.isFilling = true;
    const minHeight = BUFFER_SCREEN_COUNT * this.scroller.clientHeight;
    try {
      let hasMoreText = true;
      while (hasMoreText && this.getBufferHeight(direction) < minHeight) {
        hasMoreText = await this.addBlock(direction);
      }
    } finally {
      this.isFilling = false;
    }
  }

  /** Returns false at the end of the book, and if a jump replaced the blocks in the meantime. */
  private async addBlock(direction: TurnDirection): Promise<boolean> {
    const edgeBlock = this.getEdgeBlock(direction);
    const request = this.getAdjacentRequest(direction);
    if (!request) {
      return false;
    }
    const block = await this.loadBlock(request);
    if (edgeBlock !== this.getEdgeBlock(direction) || !this.scroller.isConnected) {
      disposeScrollBlock(block);
      return false;
    }

    const { scrollTop } = this.scroller;
    block.showBlock();
    if (direction === 1) {
      this.blocks.push(block);
    } else {
      this.blocks.unshift(block);
      this.scroller.prepend(block.element);
      this.setScrollTop(scrollTop + block.element.getBoundingClientRect().height);
    }
    return true;
  }

  private evictDistantBlocks(direction: TurnDirection): void {
    const maxHeight = EVICTION_SCREEN_COUNT * this.scroller.clientHeight;
    const block = this.getEdgeBlock(direction);
    const { height } = block.element.getBoundingClientRect();
    if (this.getBufferHeight(direction) - height > maxHeight) {
      const { scrollTop } = this.scroller;
      this.blocks = this.blocks.filter(other => other !== block);
      disposeScrollBlock(block);
      this.setScrollTop(direction === 1 ? scrollTop : scrollTop - height);
      this.evictDistantBlocks(direction);
    }
  }

  private getAdjacentRequest(direction: TurnDirection): SliceRequest | null {
    const { slice } = this.getEdgeBlock(direction).view;
    const request = direction === 1 ? getRequestAfter(slice) : getRequestBefore(slice);
    const { sectionIndex } = request.locator;
    return sectionIndex >= 0 && sectionIndex < this.context.book.sectionCount ? request : null;
  }

  private async loadBlock(request: SliceRequest): Promise<ScrollBlock> {
    const slice = await this.context.loadSlice(request);
    return createScrollBlock(slice, this.context.settings, this.scroller);
  }

  private getEdgeBlock(direction: TurnDirection): ScrollBlock {
    return this.blocks[direction === 1 ? this.blocks.length - 1 : 0];
  }

  private getBufferHeight(direction: TurnDirection): number {
    const { scrollTop, scrollHeight, clientHeight } = this.scroller;
    return direction === 1 ? scrollHeight - clientHeight - scrollTop : scrollTop;
  }

  private setScrollTop(scrollTop: number): void {
    this.scroller.scrollTop = scrollTop;
    this.ownScrollTop = this.scroller.scrollTop;
  }
}

function getRequestAfter({ sectionIndex, endOffset, sectionLength }: ReaderSlice): SliceRequest {
  const locator =
    endOffset < sectionLength
      ? { sectionIndex, offset: endOffset }
      : { sectionIndex: sectionIndex + 1, offset: 0 };
  return { locator, placement: 'top', length: BLOCK_LENGTH };
}

// Every block starts at a split point, so a length of 1 ends the slice exactly there.
function getRequestBefore({ sectionIndex, visibleStartOffset }: ReaderSlice): SliceRequest {
  const locator =
    visibleStartOffset > 0
      ? { sectionIndex, offset: visibleStartOffset - 1 }
      : { sectionIndex: sectionIndex - 1, offset: SECTION_END_OFFSET };
  return { locator, placement: 'within', length: 1 };
}
