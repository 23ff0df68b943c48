import type { Locator } from '@formats/locator';
import type { Box } from '@formats/pdf/geometry';
import { getPageLocation } from '@formats/pdf/pageLocation';
import type { PdfHostFunctions } from '@platform/rpc/pdfPage';
import type { LocationCause, Placement, TurnDirection } from '@platform/viewer';

import { waitForPaint } from './elements';
import type { PageRenderer } from './PageRenderer';
import type { PageScroller } from './PageScroller';
import { findWordAtLocator } from './pageWords';

const SCROLL_STEP_FRACTION = 0.9;
/** A word that is scrolled into view is put at these fractions of the screen. */
const REVEAL_POSITION = { x: 0.05, y: 0.3 };

/** Moves between pages and to words, and reports the location. */
export class PdfNavigator {
  /** Increased by every command, so that one that is still loading gives way to a later one. */
  private generation = 0;

  constructor(
    private readonly scroller: PageScroller,
    private readonly renderer: PageRenderer,
    private readonly host: PdfHostFunctions,
  ) {
    scroller.events.on('pageScrolled', () => this.reportLocation('move'));
  }

  reportLocation(cause: LocationCause): void {
    const { pageIndex, source } = this.scroller;
    const location = getPageLocation(pageIndex, source.pageCount);
    void waitForPaint().then(() => this.host.reportLocation(location, cause));
  }

  canTurnPage(direction: TurnDirection): boolean {
    const pageIndex = this.scroller.pageIndex + direction;
    return pageIndex >= 0 && pageIndex < this.scroller.source.pageCount;
  }

  turnPage(direction: TurnDirection): void {
    const { scroller } = this;
    this.generation += 1;
    if (!scroller.settings.isPaged) {
      scroller.element.scrollBy({
        top: direction * SCROLL_STEP_FRACTION * innerHeight,
        behavior: 'smooth',
      });
    } else if (this.canTurnPage(direction)) {
      scroller.showPage(scroller.pageIndex + direction);
      this.reportLocation('move');
    }
  }

  async showLocator(
    locator: Locator,
    placement: Placement,
    cause: 'jump' | 'reveal',
  ): Promise<void> {
    const { scroller } = this;
    const generation = ++this.generation;
    const isPageTop = locator.offset === 0 && placement === 'top';
    // The renderer reports a page whose text cannot be read.
    const word = isPageTop
      ? undefined
      : await findWordAtLocator(scroller.source, locator).catch(() => undefined);
    if (generation !== this.generation) {
      return;
    }

    const pageIndex = word?.pageIndex ?? locator.sectionIndex;
    if (cause === 'jump' || pageIndex !== scroller.pageIndex) {
      scroller.showPage(pageIndex);
      this.reportLocation(cause);
    }
    const view = await this.renderer.renderCurrentPage();
    if (word && generation === this.generation) {
      this.scrollIntoView(view.toViewportBox(word.box));
    }
  }

  private scrollIntoView({ left, top, right, bottom }: Box): void {
    const x = left < 0 || right > innerWidth ? left - REVEAL_POSITION.x * innerWidth : 0;
    const y = top < 0 || bottom > innerHeight ? top - REVEAL_POSITION.y * innerHeight : 0;
    if (x !== 0 || y !== 0) {
      this.scroller.scrollByDistance({ x, y });
    }
  }
}
