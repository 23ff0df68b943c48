import { memoize } from 'lodash-es';

import type { PageSize } from '@formats/section';
import type { LayoutSettings, ReaderSlice } from '@platform/rpc/readerPage';

import { fitWideContent } from '../content/fitWideContent';
import { SliceView } from '../content/SliceView';
import { findBoundaryOffset } from '../content/textGeometry';
import { getContentHeight, getSideMargin } from '../layout';

const TWO_COLUMN_MIN_WIDTH = 640;
const TWO_COLUMN_MIN_MARGIN = 16;

/** The direction in which the columns of a view follow each other on screen. */
type ColumnFlow = 'rightward' | 'leftward' | 'downward';

/** The view is hidden meanwhile, so that the browser computes the style of the body alone. */
function readBodyFlow({ host, root }: SliceView): { writingMode: string; direction: string } {
  host.style.display = 'none';
  const { writingMode, direction } = getComputedStyle(root.querySelector('body')!);
  host.style.display = '';
  return { writingMode, direction };
}

/** A slice that is laid out in CSS columns on an opaque sheet, with one screen per page. */
export class PagedView {
  readonly sheet: HTMLElement = document.createElement('div');
  readonly content: SliceView;
  /** Excludes the incomplete last page of a slice that ends before its section does. */
  pageCount = 1;
  flow: ColumnFlow = 'rightward';
  private stride = 0;

  static async createView(
    slice: ReaderSlice,
    settings: LayoutSettings,
    container: HTMLElement,
  ): Promise<PagedView> {
    const view = new PagedView(slice, settings, container);
    await view.content.waitForResources();
    if (!slice.fixedPageSize) {
      view.paginateContent();
    }
    return view;
  }

  private constructor(slice: ReaderSlice, settings: LayoutSettings, container: HTMLElement) {
    this.sheet.className = 'sheet';
    this.sheet.ariaHidden = 'true';
    this.content = new SliceView(slice, settings, this.sheet);
    container.append(this.sheet);
    if (slice.fixedPageSize) {
      this.fitFixedPage(slice.fixedPageSize, settings);
    } else {
      this.applyColumns(settings);
    }
  }

  /** The offset at which the view that follows this one starts. */
  get endOffset(): number {
    return this.getPageStartOffset(this.pageCount);
  }

  /** Returns the end of the slice if no text is rendered from page `pageIndex` on. */
  readonly getPageStartOffset = memoize((pageIndex: number): number => {
    const { index, host, slice } = this.content;
    if (pageIndex === 0 || slice.fixedPageSize) {
      return pageIndex === 0 ? index.startOffset : index.endOffset;
    }
    const origin = host.getBoundingClientRect();
    return findBoundaryOffset(index, rect => {
      const rectPageIndex = Math.floor(this.getDistanceFromOrigin(rect, origin) / this.stride);
      // Publishers hide text by positioning it far before the first page.
      return rectPageIndex < 0 ? null : rectPageIndex >= pageIndex;
    });
  });

  /** Returns the last page if `offset` is past the end of the view. */
  findPageIndex(offset: number): number {
    let low = 0;
    let high = this.pageCount - 1;
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (this.getPageStartOffset(middle) <= offset) {
        low = middle;
      } else {
        high = middle - 1;
      }
    }
    return low;
  }

  /** Returns the transform of the content that shows `pagePosition`, which may be fractional. */
  getPageTransform(pagePosition: number): string {
    const distance = pagePosition * this.stride;
    if (this.flow === 'downward') {
      return `translateY(${-distance}px)`;
    }
    return `translateX(${this.flow === 'leftward' ? distance : -distance}px)`;
  }

  showPage(pageIndex: number): void {
    this.content.host.style.transform = this.getPageTransform(pageIndex);
  }

  disposeView(): void {
    this.content.unmountView();
    this.sheet.remove();
  }

  private fitFixedPage(pageSize: PageSize, settings: LayoutSettings): void {
    const availableHeight = getContentHeight(settings);
    const scale = Math.min(innerWidth / pageSize.width, availableHeight / pageSize.height);
    this.content.scaleFixedPage(pageSize, scale);
    Object.assign(this.content.host.style, {
      left: `${(innerWidth - pageSize.width * scale) / 2}px`,
      top: `${settings.insets.top + (availableHeight - pageSize.height * scale) / 2}px`,
    });
  }

  private applyColumns(settings: LayoutSettings): void {
    const { host, html } = this.content;
    // Only a document's own body passes these two properties up to the viewport.
    const { writingMode, direction } = readBodyFlow(this.content);
    Object.assign(host.style, { writingMode, direction });
    Object.assign(html.style, { writingMode, direction });

    const isVertical = writingMode.startsWith('vertical');
    const isWide = innerWidth >= TWO_COLUMN_MIN_WIDTH && innerWidth > innerHeight;
    const columnCount = settings.isTwoColumnEnabled && isWide && !isVertical ? 2 : 1;
    const minMargin = columnCount === 2 ? TWO_COLUMN_MIN_MARGIN : 0;
    // Vertical lines do not grow with the width, and side-by-side text has two in each row.
    const hasWideLines = !isVertical && !settings.interlinear;
    const lineSpan = hasWideLines ? innerWidth / columnCount : 0;
    const margin = Math.max(minMargin, getSideMargin(settings, lineSpan));
    const columnWidth = innerWidth / columnCount - 2 * margin;
    const height = getContentHeight(settings);

    const horizontalFlow = direction === 'rtl' ? 'leftward' : 'rightward';
    this.flow = isVertical ? 'downward' : horizontalFlow;
    this.stride = isVertical ? innerHeight : innerWidth;
    this.content.setPageSize({ width: columnWidth, height });
    // WebKit does not paginate with column-count: 1, so the column width is set instead.
    Object.assign(host.style, {
      top: `${settings.insets.top}px`,
      left: `${margin}px`,
      width: `${innerWidth - 2 * margin}px`,
      height: `${height}px`,
      columnWidth: `${isVertical ? height : columnWidth}px`,
      columnGap: `${isVertical ? innerHeight - height : 2 * margin}px`,
    });
  }

  private paginateContent(): void {
    const { host, index, root, isSectionEnd } = this.content;
    if (this.flow !== 'downward') {
      fitWideContent(root);
    }
    const extent = this.flow === 'downward' ? host.scrollHeight : host.scrollWidth;
    let pageCount = Math.max(1, Math.ceil((extent - 1) / this.stride));
    while (pageCount > 1 && this.getPageStartOffset(pageCount - 1) === index.endOffset) {
      pageCount -= 1;
    }
    this.pageCount = isSectionEnd ? pageCount : pageCount - 1;
  }

  /** Measures from the edge of the screen on which the first page is shown to the rect's centre. */
  private getDistanceFromOrigin(rect: DOMRect, origin: DOMRect): number {
    const halfStride = this.stride / 2;
    if (this.flow === 'downward') {
      return (rect.top + rect.bottom - origin.top - origin.bottom) / 2 + halfStride;
    }
    const centerDistance = (rect.left + rect.right - origin.left - origin.right) / 2;
    return (this.flow === 'leftward' ? -centerDistance : centerDistance) + halfStride;
  }
}
