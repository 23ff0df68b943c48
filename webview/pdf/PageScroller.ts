import { clamp, difference, range } from 'lodash-es';
import mitt from 'mitt';

import { getHeight, getWidth } from '@formats/pdf/geometry';
import {
  MAX_PDF_ZOOM_SCALE,
  type PdfDocumentOptions,
  type PdfPageSettings,
  type PdfZoom,
} from '@platform/rpc/pdfPage';

import { appendElement, waitForPaint } from './elements';
import { layOutContinuous, layOutPaged, type PageLayout } from './pageLayout';
import { PageView } from './PageView';
import type { PdfSource } from '../pdfjs/PdfSource';
import type { Point } from '../reader/content/textGeometry';

/** A point of a page, as fractions of the page's size. */
export interface Anchor extends Point {
  pageIndex: number;
}

type ScrollerEvents = {
  /** The pages or their positions on screen have changed. */
  change: undefined;
  /** The user has scrolled another page to the top. */
  pageScrolled: undefined;
};

const ORIGIN: Point = { x: 0, y: 0 };
const PRELOADED_PAGE_COUNT_BEFORE = 1;
const PRELOADED_PAGE_COUNT_AFTER = 2;
/** In continuous mode, the current page is the one at this fraction of the screen's height. */
const READING_LINE_FRACTION = 0.2;

/** Positions the pages in a scrolling element, and keeps a view for those on and near the screen. */
export class PageScroller {
  readonly events = mitt<ScrollerEvents>();
  readonly element = appendElement(document.body, 'scroller');
  readonly content = appendElement(this.element, 'pages');
  /** 1 if later pages are on the right. */
  readonly forwardSide: 1 | -1;
  /** In page order. */
  views: PageView[] = [];
  zoom: PdfZoom;
  private layout: PageLayout;
  private readonly aspectRatios: number[];
  /** The last position that this class set or saw, by which it tells the user's scrolling. */
  private scrollPosition = ORIGIN;

  /** A page that has not been loaded is taken to have `aspectRatio`. */
  constructor(
    readonly source: PdfSource,
    { readingDirection, zoom }: PdfDocumentOptions,
    public settings: PdfPageSettings,
    public pageIndex: number,
    aspectRatio: number,
  ) {
    this.forwardSide = readingDirection === 'rtl' ? -1 : 1;
    this.zoom = zoom;
    this.aspectRatios = Array(source.pageCount).fill(aspectRatio);
    this.layout = this.layOutPages();
    this.element.addEventListener('scroll', () => this.handleScroll());
    window.addEventListener('resize', () => this.refreshLayout());
  }

  /** True while one page is shown and all of it fits the screen. */
  get isFitted(): boolean {
    return this.settings.isPaged && this.zoom.scale === 1;
  }

  applySettings(settings: PdfPageSettings): void {
    const { isPaged, isCropped } = this.settings;
    this.settings = settings;
    if (settings.isCropped !== isCropped) {
      this.views.splice(0).forEach(view => view.destroyView());
    }
    if (settings.isCropped !== isCropped || settings.isPaged !== isPaged) {
      this.showPage(this.pageIndex);
    }
  }

  /** Scrolls to the top of the page, and keeps the zoom and the horizontal position. */
  showPage(pageIndex: number): void {
    this.pageIndex = pageIndex;
    this.layout = this.layOutPages();
    this.scrollToPosition({ x: this.getPanX(), y: this.layout.getFrame(pageIndex).top });
  }

  setAspectRatio(pageIndex: number, aspectRatio: number): void {
    if (this.aspectRatios[pageIndex] === aspectRatio) {
      this.mountViews();
    } else {
      const anchor = this.getAnchor(ORIGIN);
      this.aspectRatios[pageIndex] = aspectRatio;
      this.refreshLayout(anchor);
    }
  }

  /** Returns the part of the document that is at `point` on the screen. */
  getAnchor(point: Point): Anchor {
    const [x, y] = [point.x + this.scrollPosition.x, point.y + this.scrollPosition.y];
    const pageIndex = this.layout.findPageIndexAt(y);
    const frame = this.layout.getFrame(pageIndex);
    return {
      pageIndex,
      x: (x - frame.left) / getWidth(frame),
      y: (y - frame.top) / getHeight(frame),
    };
  }

  /** Zooms so that `anchor` is at `point` on the screen. */
  zoomAround(scale: number, anchor: Anchor, point: Point): void {
    this.zoom = { ...this.zoom, scale: clamp(scale, 1, MAX_PDF_ZOOM_SCALE) };
    this.layout = this.layOutPages();
    const position = this.getAnchorPosition(anchor);
    this.scrollToPosition({ x: position.x - point.x, y: position.y - point.y });
    this.recordPan();
  }

  scrollByDistance(distance: Point): void {
    const { x, y } = this.scrollPosition;
    this.scrollToPosition({ x: x + distance.x, y: y + distance.y });
    this.recordPan();
  }

  /** Hides the pages beside the screen from selection and screen readers. It restyles every word. */
  updateInertPages(): void {
    for (const view of this.views) {
      view.element.inert = this.isOffScreen(view);
    }
  }

  getVisibleViews(): PageView[] {
    const [firstIndex, lastIndex] = this.getVisibleIndexes();
    return this.views.filter(({ pageIndex }) => pageIndex >= firstIndex && pageIndex <= lastIndex);
  }

  private isOffScreen({ pageIndex }: PageView): boolean {
    return this.settings.isPaged && pageIndex !== this.pageIndex;
  }

  private getVisibleIndexes(): number[] {
    return [0, innerHeight].map(y => this.layout.findPageIndexAt(this.scrollPosition.y + y));
  }

  private getAnchorPosition({ pageIndex, x, y }: Anchor): Point {
    const frame = this.layout.getFrame(pageIndex);
    return { x: frame.left + x * getWidth(frame), y: frame.top + y * getHeight(frame) };
  }

  private getPanX(): number {
    return this.zoom.panFraction * (this.layout.width - innerWidth);
  }

  private recordPan(): void {
    const panFraction = this.scrollPosition.x / Math.max(1, this.layout.width - innerWidth);
    this.zoom = { ...this.zoom, panFraction: clamp(panFraction, 0, 1) };
  }

  private layOutPages(): PageLayout {
    const input = {
      aspectRatios: this.aspectRatios,
      viewport: { width: innerWidth, height: innerHeight },
      zoomScale: this.zoom.scale,
    };
    const layout = this.settings.isPaged
      ? layOutPaged(input, this.pageIndex, this.forwardSide)
      : layOutContinuous(input);
    this.element.classList.toggle('fitted', this.isFitted);
    this.content.style.width = `${layout.width}px`;
    this.content.style.height = `${layout.height}px`;
    return layout;
  }

  /** Keeps `anchor` at the top of the screen. */
  private refreshLayout(anchor: Anchor = this.getAnchor(ORIGIN)): void {
    this.layout = this.layOutPages();
    this.scrollToPosition({ x: this.getPanX(), y: this.getAnchorPosition(anchor).y });
  }

  private scrollToPosition({ x, y }: Point): void {
    const { element } = this;
    // On iOS, setting the position stops a fling even if the position does not change.
    if (Math.hypot(x - element.scrollLeft, y - element.scrollTop) >= 1) {
      element.scrollTo(x, y);
    }
    this.scrollPosition = { x: element.scrollLeft, y: element.scrollTop };
    this.mountViews();
    this.events.emit('change');
  }

  private handleScroll(): void {
    const { scrollLeft: x, scrollTop: y } = this.element;
    if (x === this.scrollPosition.x && y === this.scrollPosition.y) {
      return;
    }
    this.scrollPosition = { x, y };
    this.recordPan();
    // The last pages cannot be scrolled up to the reading line.
    const isAtEnd = y + innerHeight >= this.layout.height - 1;
    const pageIndex = this.layout.findPageIndexAt(
      y + (isAtEnd ? 1 : READING_LINE_FRACTION) * innerHeight,
    );
    if (pageIndex !== this.pageIndex) {
      this.pageIndex = pageIndex;
      this.events.emit('pageScrolled');
    }
    this.mountViews();
    this.events.emit('change');
  }

  private mountViews(): void {
    const [firstIndex, lastIndex] = this.getVisibleIndexes();
    const pageIndexes = range(
      Math.max(0, firstIndex - PRELOADED_PAGE_COUNT_BEFORE),
      Math.min(this.source.pageCount, lastIndex + PRELOADED_PAGE_COUNT_AFTER + 1),
    );
    const keptViews = this.views.filter(view => pageIndexes.includes(view.pageIndex));
    for (const view of difference(this.views, keptViews)) {
      // Removing a page's words would delay the frame that shows the next page.
      void waitForPaint().then(() => view.destroyView());
    }
    this.views = pageIndexes.map(
      pageIndex =>
        keptViews.find(view => view.pageIndex === pageIndex) ??
        this.createView(pageIndex, keptViews),
    );
    for (const view of this.views) {
      view.setFrame(this.layout.getFrame(view.pageIndex));
      view.element.classList.toggle('off-screen', this.isOffScreen(view));
    }
  }

  /** A selection runs in document order, so the elements are kept in page order. */
  private createView(pageIndex: number, siblings: PageView[]): PageView {
    const view = new PageView(this.content, this.source, pageIndex, this.settings.isCropped);
    siblings.find(sibling => sibling.pageIndex > pageIndex)?.element.before(view.element);
    return view;
  }
}
