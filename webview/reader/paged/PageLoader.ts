import { clamp } from 'lodash-es';

import type { Locator } from '@formats/locator';
import type { Placement, TurnDirection } from '@platform/viewer';

import { estimateScreenLength, SECTION_END_OFFSET, type LayoutContext } from '../layout';
import { PagedView } from './PagedView';

export interface Page {
  view: PagedView;
  index: number;
}

/** The character count of a view that is prepared ahead. Most chapters are shorter. */
const FULL_VIEW_LENGTH = 32_000;
/** Formulas have an element for almost every character, so they get shorter views. */
const FULL_VIEW_ELEMENT_COUNT = 3000;

/** Lays out views. Layout time grows with the text, so a page that is needed now gets little. */
export class PageLoader {
  private readonly context: LayoutContext;
  private readonly container: HTMLElement;

  constructor(context: LayoutContext, container: HTMLElement) {
    this.context = context;
    this.container = container;
  }

  /** Lays out just enough text to complete the page at `locator`. */
  loadPage(locator: Locator, placement: Placement): Promise<Page> {
    return this.loadPageWithLength(locator, placement, estimateScreenLength(this.context.settings));
  }

  /** Loads the page after the last page of `view`, or the one before its first. */
  async loadAdjacentPage(view: PagedView, direction: TurnDirection): Promise<Page | null> {
    const page = await this.loadPageBeside(view, direction);
    const slice = page?.view.content.slice;
    if (!page || slice?.sectionLength !== 0 || slice.fixedPageSize) {
      return page;
    }
    // A PDF page is an empty section if it is blank or only ends the previous page's paragraph.
    const pageBeyond = await this.loadAdjacentPage(page.view, direction);
    if (pageBeyond) {
      page.view.disposeView();
    }
    return pageBeyond ?? page;
  }

  private async loadPageBeside(view: PagedView, direction: TurnDirection): Promise<Page | null> {
    const { sectionIndex, visibleStartOffset } = view.content.slice;
    if (direction === -1) {
      const previous =
        visibleStartOffset > 0
          ? { sectionIndex, offset: visibleStartOffset - 1 }
          : { sectionIndex: sectionIndex - 1, offset: SECTION_END_OFFSET };
      return previous.sectionIndex >= 0 ? this.loadPage(previous, 'within') : null;
    }
    const next = view.content.isSectionEnd
      ? { sectionIndex: sectionIndex + 1, offset: 0 }
      : { sectionIndex, offset: view.endOffset };
    const isInBook = next.sectionIndex < this.context.book.sectionCount;
    return isInBook ? this.loadPageWithLength(next, 'top', this.getFullLength(view)) : null;
  }

  canExtendView({ content }: PagedView): boolean {
    return (
      !content.isSectionEnd &&
      content.textLength < FULL_VIEW_LENGTH &&
      content.elementCount < FULL_VIEW_ELEMENT_COUNT / 2
    );
  }

  /** Returns a longer view that begins with the same pages as `view`. */
  async loadExtendedView(view: PagedView): Promise<PagedView> {
    const start = view.content.getLocator(view.content.index.startOffset);
    return (await this.loadPageWithLength(start, 'top', this.getFullLength(view))).view;
  }

  cloneView({ content }: PagedView): Promise<PagedView> {
    return PagedView.createView(content.slice, this.context.settings, this.container);
  }

  /** Returns the character count of a full view whose markup is as dense as that of `view`. */
  private getFullLength({ content }: PagedView): number {
    const length = Math.ceil((FULL_VIEW_ELEMENT_COUNT * content.textLength) / content.elementCount);
    return clamp(length, estimateScreenLength(this.context.settings), FULL_VIEW_LENGTH);
  }

  private async loadPageWithLength(
    locator: Locator,
    placement: Placement,
    length: number,
  ): Promise<Page> {
    const slice = await this.context.loadSlice({ locator, placement, length });
    const view = await PagedView.createView(slice, this.context.settings, this.container);
    if (view.content.isSectionEnd || view.endOffset > locator.offset || !view.sheet.isConnected) {
      return { view, index: view.findPageIndex(locator.offset) };
    }
    view.disposeView();
    return this.loadPageWithLength(locator, placement, 2 * (slice.endOffset - locator.offset));
  }
}
