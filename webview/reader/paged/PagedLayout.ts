import { clamp } from 'lodash-es';

import type { Locator } from '@formats/locator';
import type { PageAnimation } from '@platform/rpc/readerPage';
import type { Placement, TurnDirection, ViewerLocation } from '@platform/viewer';

import type { SliceView } from '../content/SliceView';
import { hasTextSelection } from '../input/domSelection';
import { isMotionReduced, type Layout, type LayoutContext } from '../layout';
import { PageCursor } from './PageCursor';
import type { PagedView } from './PagedView';
import { PageLoader, type Page } from './PageLoader';
import { PageTransition } from './PageTransition';

/** Long enough for the page to be painted, and for the next step of a slider to arrive first. */
const PREFETCH_DELAY_MS = 120;

export class PagedLayout implements Layout {
  private readonly context: LayoutContext;
  private readonly container: HTMLElement = document.createElement('div');
  private readonly loader: PageLoader;
  private readonly animation: PageAnimation;
  private cursor!: PageCursor;
  private transition: PageTransition | null = null;
  private prefetchTimer: number | undefined;

  static async createLayout(context: LayoutContext, locator: Locator): Promise<PagedLayout> {
    const layout = new PagedLayout(context);
    layout.startAtPage(await layout.loader.loadPage(locator, 'top'));
    return layout;
  }

  private constructor(context: LayoutContext) {
    this.context = context;
    this.loader = new PageLoader(context, this.container);
    this.animation = isMotionReduced() ? 'none' : context.settings.pageAnimation;
    this.container.className = 'pages';
    document.body.append(this.container);
  }

  async showLocator(locator: Locator, placement: Placement): Promise<void> {
    this.endTransition();
    const { view } = this.cursor.page;
    const { sectionIndex, visibleStartOffset } = view.content.slice;
    const isInView =
      locator.sectionIndex === sectionIndex &&
      locator.offset >= visibleStartOffset &&
      locator.offset < view.endOffset;
    if (placement === 'within' && isInView) {
      this.cursor.page = { view, index: view.findPageIndex(locator.offset) };
      this.showCurrentPage();
      return;
    }
    const page = await this.loader.loadPage(locator, placement);
    this.cursor.disposeCursor();
    this.startAtPage(page);
  }

  async turnPage(direction: TurnDirection): Promise<boolean> {
    if (!this.isDragging(direction)) {
      this.endTransition();
    }
    if (hasTextSelection()) {
      // The selection is in the current view, so the twin cannot show its next page.
      this.cursor.setTwin(null);
    }
    const from = this.cursor.page;
    const to = this.cursor.peekPage(direction) ?? (await this.cursor.loadNeighbor(direction));
    if (from !== this.cursor.page) {
      return this.turnPage(direction);
    }
    if (!to) {
      return false;
    }

    this.cursor.moveToPage(to, direction);
    from.view.sheet.ariaHidden = String(from.view !== to.view);
    to.view.sheet.ariaHidden = 'false';
    if (this.animation === 'none') {
      this.showCurrentPage();
    } else {
      this.transition ??= this.createTransition(from, to, direction);
      void this.finishTransition(this.transition, 1);
    }
    return true;
  }

  /** Moves the page with the finger, by `fraction` of the screen width. */
  dragPage(direction: TurnDirection, fraction: number): void {
    if (!this.isDragging(direction)) {
      this.endTransition();
      const to = this.animation === 'none' ? null : this.cursor.peekPage(direction);
      this.transition = to && this.createTransition(this.cursor.page, to, direction);
    }
    this.transition?.drawFraction(clamp(fraction, 0, 1));
  }

  cancelDrag(): void {
    if (this.transition?.options.from === this.cursor.page) {
      void this.finishTransition(this.transition, 0);
    }
  }

  /** True if a turn stays in the current view, where a selection can continue. */
  canTurnWithinView(direction: TurnDirection): boolean {
    const { view, index } = this.cursor.page;
    return index + direction >= 0 && index + direction < view.pageCount;
  }

  getLocation(): ViewerLocation {
    const { view, index } = this.cursor.page;
    const { content } = view;
    const isLastSection = content.slice.sectionIndex === this.context.book.sectionCount - 1;
    return {
      start: content.getLocator(view.getPageStartOffset(index)),
      end: content.getLocator(view.getPageStartOffset(index + 1)),
      isAtBookEnd: isLastSection && content.isSectionEnd && index === view.pageCount - 1,
    };
  }

  getVisibleViews(): SliceView[] {
    return [this.cursor.page.view.content];
  }

  disposeLayout(): void {
    clearTimeout(this.prefetchTimer);
    this.transition = null;
    this.cursor.disposeCursor();
    this.container.remove();
  }

  private startAtPage(page: Page): void {
    this.cursor = new PageCursor(page, this.loader);
    this.showCurrentPage();
  }

  private showCurrentPage(): void {
    const { view, index } = this.cursor.page;
    view.sheet.ariaHidden = 'false';
    view.showPage(index);
    this.cursor.dropOverlappingNeighbor();
    this.schedulePrefetch(PREFETCH_DELAY_MS);
  }

  private isDragging(direction: TurnDirection): boolean {
    const options = this.transition?.options;
    return options?.from === this.cursor.page && options.isForward === (direction === 1);
  }

  private createTransition(from: Page, to: Page, direction: TurnDirection): PageTransition {
    const screenDirection = this.context.book.readingDirection === 'rtl' ? direction : -direction;
    const isForward = direction === 1;
    return new PageTransition({ from, to, animation: this.animation, isForward, screenDirection });
  }

  private async finishTransition(transition: PageTransition, fraction: 0 | 1): Promise<void> {
    await transition.animateToFraction(fraction);
    if (this.transition === transition) {
      this.endTransition();
    }
  }

  private endTransition(): void {
    if (this.transition) {
      this.transition.clearStyles();
      this.transition = null;
      this.showCurrentPage();
    }
  }

  private schedulePrefetch(delayMs: number): void {
    clearTimeout(this.prefetchTimer);
    this.prefetchTimer = window.setTimeout(async () => {
      // A section that fails to load is reported when the user turns to it.
      const hasMoreSteps = await this.runPrefetchStep().catch(() => false);
      if (hasMoreSteps && this.container.isConnected) {
        this.schedulePrefetch(0);
      }
    }, delayMs);
  }

  /** Lays out one view ahead. Returns false when nothing is left to prepare for now. */
  private async runPrefetchStep(): Promise<boolean> {
    const { cursor, loader } = this;
    const { view } = cursor.page;
    if (!this.isIdleOn(view)) {
      return false;
    }
    if (loader.canExtendView(view)) {
      this.adoptView(view, await loader.loadExtendedView(view), extendedView => {
        cursor.replaceView(extendedView);
        this.showCurrentPage();
      });
    } else if (this.needsTwin(view) && !cursor.hasTwin()) {
      this.adoptView(view, await loader.cloneView(view), twin => cursor.setTwin(twin));
    } else if (!cursor.hasNeighbor(1)) {
      await cursor.loadNeighbor(1);
    } else if (!cursor.hasNeighbor(-1)) {
      await cursor.loadNeighbor(-1);
    } else {
      // The next turn reports the end of the next page, which takes a search through the text.
      view.getPageStartOffset(cursor.page.index + 2);
      return false;
    }
    return true;
  }

  /** Installs `newView`, unless the user has moved on from `sourceView` while it was laid out. */
  private adoptView(
    sourceView: PagedView,
    newView: PagedView,
    installView: (view: PagedView) => void,
  ): void {
    if (this.isIdleOn(sourceView)) {
      installView(newView);
    } else {
      newView.disposeView();
    }
  }

  private isIdleOn(view: PagedView): boolean {
    const isCurrent = this.cursor.page.view === view && view.sheet.isConnected;
    return isCurrent && !this.transition && !hasTextSelection();
  }

  private needsTwin(view: PagedView): boolean {
    const canSlideColumns = this.animation === 'slide' && view.flow !== 'downward';
    return view.pageCount > 1 && this.animation !== 'none' && !canSlideColumns;
  }
}
