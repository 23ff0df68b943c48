import type { TurnDirection } from '@platform/viewer';

import type { PagedView } from './PagedView';
import type { Page, PageLoader } from './PageLoader';

interface NeighborSlot {
  promise: Promise<Page | null>;
  /** Undefined while loading, and null at the end of the book. */
  page?: Page | null;
}

/** The current page, with the laid-out views before and after its own. */
export class PageCursor {
  page: Page;
  private readonly loader: PageLoader;
  private readonly neighbors = new Map<TurnDirection, NeighborSlot>();
  /** A copy of the current view, for animations that move two of its pages independently. */
  private twin: PagedView | null = null;

  constructor(page: Page, loader: PageLoader) {
    this.page = page;
    this.loader = loader;
  }

  /** Returns the adjacent page if it is laid out already. */
  peekPage(direction: TurnDirection): Page | null {
    const { view } = this.page;
    const index = this.page.index + direction;
    if (index >= 0 && index < view.pageCount) {
      return { view: this.twin ?? view, index };
    }
    return this.neighbors.get(direction)?.page ?? null;
  }

  /** Lays out the view that precedes or follows the current one, unless that has begun. */
  loadNeighbor(direction: TurnDirection): Promise<Page | null> {
    const existingSlot = this.neighbors.get(direction);
    if (existingSlot) {
      return existingSlot.promise;
    }
    const slot: NeighborSlot = { promise: this.loader.loadAdjacentPage(this.page.view, direction) };
    this.neighbors.set(direction, slot);
    slot.promise.then(
      page => (slot.page = page),
      () => this.neighbors.get(direction) === slot && this.neighbors.delete(direction),
    );
    return slot.promise;
  }

  hasNeighbor(direction: TurnDirection): boolean {
    return this.neighbors.has(direction);
  }

  hasTwin(): boolean {
    return this.twin !== null;
  }

  setTwin(twin: PagedView | null): void {
    this.twin?.disposeView();
    this.twin = twin;
  }

  /** Moves to a page that `peekPage` or `loadNeighbor` returned for `direction`. */
  moveToPage(page: Page, direction: TurnDirection): void {
    const previousPage = this.page;
    this.page = page;
    if (page.view === this.twin) {
      this.twin = previousPage.view;
    } else if (page.view !== previousPage.view) {
      const oppositeDirection = direction === 1 ? -1 : 1;
      this.setTwin(null);
      this.neighbors.delete(direction);
      this.disposeNeighbor(oppositeDirection);
      const slot = { promise: Promise.resolve(previousPage), page: previousPage };
      this.neighbors.set(oppositeDirection, slot);
    }
  }

  /**
   * Drops the following view if it does not start where the current one ends, which happens after
   * turning back from a view that was opened in the middle of a section.
   */
  dropOverlappingNeighbor(): void {
    const { view } = this.page;
    const nextSlice = this.neighbors.get(1)?.page?.view.content.slice;
    const isSameSection = nextSlice?.sectionIndex === view.content.slice.sectionIndex;
    if (isSameSection && nextSlice.visibleStartOffset !== view.endOffset) {
      this.disposeNeighbor(1);
    }
  }

  /** Replaces the current view with one that has the same start and more pages. */
  replaceView(view: PagedView): void {
    this.page.view.disposeView();
    this.page = { view, index: this.page.index };
    this.setTwin(null);
    this.disposeNeighbor(1);
  }

  disposeCursor(): void {
    this.page.view.disposeView();
    this.setTwin(null);
    this.disposeNeighbor(1);
    this.disposeNeighbor(-1);
  }

  private disposeNeighbor(direction: TurnDirection): void {
    // A failed load has no view to dispose.
    this.neighbors.get(direction)?.promise.then(
      page => page?.view.disposeView(),
      () => {},
    );
    this.neighbors.delete(direction);
  }
}
