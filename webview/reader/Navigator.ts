import { Mutex } from 'async-mutex';
import { isEqual } from 'lodash-es';
import mitt from 'mitt';

import { isLocatorInRange, type Locator } from '@formats/locator';
import type { LayoutSettings } from '@platform/rpc/readerPage';
import type { LocationCause, Placement, TurnDirection, ViewerLocation } from '@platform/viewer';

import { loadReadingFont } from './content/loadReadingFont';
import type { Layout, LayoutContext } from './layout';
import { PagedLayout } from './paged/PagedLayout';
import { ScrollLayout } from './scroll/ScrollLayout';

export interface LocationEvent {
  location: ViewerLocation;
  cause: LocationCause;
}

/** Owns the layout, and runs the operations that change the visible text one at a time. */
export class Navigator {
  readonly events = mitt<{ location: LocationEvent; error: unknown }>();
  /** Null until the first page is laid out. */
  layout: Layout | null = null;
  context: LayoutContext;
  private readonly abortController = new AbortController();
  /** Aborted when the book is closed. */
  readonly signal = this.abortController.signal;
  private readonly mutex = new Mutex();
  /** The text that a new layout puts first. Only the user's own moves change it. */
  private anchor: Locator;
  private appliedLayoutInputs: unknown;

  constructor(context: LayoutContext, locator: Locator) {
    this.context = context;
    this.anchor = locator;
    window.addEventListener('resize', () => this.updateLayout(this.context.settings), {
      signal: this.signal,
    });
  }

  closeBook(): void {
    this.abortController.abort();
    this.events.all.clear();
    this.mutex.cancel();
    this.layout?.disposeLayout();
    this.layout = null;
  }

  /** Lays the text out again if `settings` or the viewport differ from the current layout's. */
  updateLayout(settings: LayoutSettings): void {
    this.context = { ...this.context, settings };
    this.enqueueOperation(async () => {
      await loadReadingFont(this.context.settings);
      const { context, anchor } = this;
      const layoutInputs = [context.settings, innerWidth, innerHeight];
      if (
        innerWidth === 0 ||
        innerHeight === 0 ||
        isEqual(layoutInputs, this.appliedLayoutInputs)
      ) {
        return;
      }
      const layout =
        context.settings.mode === 'paged'
          ? await PagedLayout.createLayout(context, anchor)
          : await ScrollLayout.createLayout(context, anchor, () => this.emitLocation('move'));
      if (this.signal.aborted) {
        layout.disposeLayout();
        return;
      }
      this.layout?.disposeLayout();
      this.layout = layout;
      this.appliedLayoutInputs = layoutInputs;
      this.emitLocation('layout');
    });
  }

  goToLocator(locator: Locator, placement: Placement): void {
    if (!this.layout) {
      // The first section may be damaged, and the rest of the book still readable.
      this.anchor = locator;
      this.updateLayout(this.context.settings);
    }
    this.enqueueOperation(async () => {
      await this.layout?.showLocator(locator, placement);
      this.emitLocation('jump');
    });
  }

  revealLocator(locator: Locator, onVisible: () => void): void {
    this.enqueueOperation(async () => {
      if (this.layout && !isLocatorInRange(locator, this.layout.getLocation())) {
        await this.layout.showLocator(locator, 'within');
        this.emitLocation('reveal');
      }
      onVisible();
    });
  }

  turnPage(direction: TurnDirection): void {
    this.enqueueOperation(async () => {
      if (await this.layout?.turnPage(direction)) {
        this.emitLocation('move');
      }
    });
  }

  /** Converts a side of the screen, 1 for the right, to the direction of the page on that side. */
  getDirectionForSide(side: 1 | -1): TurnDirection {
    const isRightForward = this.context.book.readingDirection === 'ltr';
    return (side === 1) === isRightForward ? 1 : -1;
  }

  private enqueueOperation(operation: () => Promise<void>): void {
    this.mutex.runExclusive(operation).catch(error => this.events.emit('error', error));
  }

  private emitLocation(cause: LocationCause): void {
    if (!this.layout) {
      return;
    }
    const location = this.layout.getLocation();
    if (cause !== 'layout') {
      this.anchor = location.start;
    }
    this.events.emit('location', { location, cause });
  }
}
