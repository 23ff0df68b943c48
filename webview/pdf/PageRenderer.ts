import { debounce, sortBy } from 'lodash-es';

import type { PdfHostFunctions } from '@platform/rpc/pdfPage';
import type { Decoration } from '@platform/viewer';

import { waitForPaint } from './elements';
import type { PageScroller } from './PageScroller';
import type { PageView } from './PageView';

/** The visible part is sharpened once scrolling and zooming have paused for this long. */
const SETTLE_DELAY_MS = 90;

/** Fills the scroller's views: the visible pictures first, then the next pages, then the text. */
export class PageRenderer {
  private readonly decorationsByGroup = new Map<string, Decoration[]>();
  private readonly reportedViews = new WeakSet<PageView>();
  private isRunning = false;
  private isStale = false;

  constructor(
    private readonly scroller: PageScroller,
    private readonly host: PdfHostFunctions,
  ) {
    const refineAfterPause = debounce(() => this.refineVisiblePages(), SETTLE_DELAY_MS);
    scroller.events.on('change', () => {
      void this.renderMountedPages();
      void refineAfterPause();
    });
  }

  setDecorations(group: string, decorations: Decoration[]): void {
    this.decorationsByGroup.set(group, decorations);
    this.scroller.views.forEach(view => view.textLayer?.drawDecorations(group, decorations));
  }

  async renderCurrentPage(): Promise<PageView> {
    const [view] = this.sortByPriority(this.scroller.views);
    await this.renderPage(view);
    return view;
  }

  private sortByPriority(views: PageView[]): PageView[] {
    const { pageIndex } = this.scroller;
    return sortBy(views, [view => Math.abs(view.pageIndex - pageIndex), view => -view.pageIndex]);
  }

  private renderPage(view: PageView): Promise<void> {
    return this.runForView(view, async () => {
      const aspectRatio = await view.loadAspectRatio();
      if (this.scroller.views.includes(view)) {
        this.scroller.setAspectRatio(view.pageIndex, aspectRatio);
        await view.renderWholePage(this.scroller.zoom.scale);
      }
    });
  }

  /** Renders one page at a time, and starts again from the current page after each change. */
  private async renderMountedPages(): Promise<void> {
    this.isStale = true;
    if (this.isRunning) {
      return;
    }
    this.isRunning = true;
    while (this.isStale) {
      await waitForPaint();
      this.isStale = false;
      for (const view of this.sortByPriority(this.scroller.views)) {
        if (!this.isStale) {
          await this.renderPage(view);
        }
      }
    }
    this.isRunning = false;
  }

  private async refineVisiblePages(): Promise<void> {
    // The page's first word must be reported after its location, which waits for a paint too.
    await waitForPaint();
    this.scroller.updateInertPages();
    for (const view of this.sortByPriority(this.scroller.getVisibleViews())) {
      await this.renderPage(view);
      await this.runForView(view, () => view.renderVisiblePart());
      await this.runForView(view, () => this.loadText(view));
    }
  }

  private async loadText(view: PageView): Promise<void> {
    const isLoaded = view.textLayer !== null;
    const textLayer = await view.loadTextLayer();
    if (!isLoaded) {
      this.decorationsByGroup.forEach((decorations, group) =>
        textLayer.drawDecorations(group, decorations),
      );
    }
    const firstWord = textLayer.words.at(0);
    if (firstWord && view.pageIndex === this.scroller.pageIndex) {
      this.host.reportTextStart({
        sectionIndex: firstWord.sectionIndex,
        offset: firstWord.startOffset,
      });
    }
  }

  /** Skips a destroyed view. A failure is reported once, when the user has reached the page. */
  private async runForView(view: PageView, task: () => Promise<void>): Promise<void> {
    try {
      if (this.scroller.views.includes(view)) {
        await task();
      }
    } catch (error) {
      if (view.pageIndex === this.scroller.pageIndex && !this.reportedViews.has(view)) {
        this.reportedViews.add(view);
        this.host.reportError(String(error), view.pageIndex);
      }
    }
  }
}
