import {
  compareLocators,
  isLocatorInRange,
  START_LOCATOR,
  type Locator,
  type LocatorRange,
} from '@formats/locator';
import type { TurnDirection } from '@platform/viewer';

import { getParagraphRange } from '../content/textUnits';
import { setDecorations } from '../decorations';
import type { LocationEvent, Navigator } from '../Navigator';
import { ScrollLayout } from '../scroll/ScrollLayout';

const DECORATION_GROUP = 'focus';
const BOOK_END: Locator = { sectionIndex: Infinity, offset: 0 };
/** In scroll mode, the focused paragraph is the one at this fraction of the screen's height. */
const READING_LINE_FRACTION = 0.35;

/** Dims all text except the current paragraph. */
export class FocusMode {
  private readonly navigator: Navigator;
  /** Null while the mode is off. */
  private dimmedTextColor: string | null = null;
  private paragraph: LocatorRange | null = null;

  constructor(navigator: Navigator) {
    this.navigator = navigator;
    // Creating the group first keeps it beneath all other decorations.
    setDecorations(DECORATION_GROUP, []);
    navigator.events.on('location', event => this.followLocation(event));
  }

  setDimmedTextColor(dimmedTextColor: string | null): void {
    this.dimmedTextColor = dimmedTextColor;
    const locator = this.paragraph?.start ?? this.navigator.layout?.getLocation().start;
    this.paragraph = null;
    setDecorations(DECORATION_GROUP, []);
    if (locator) {
      this.focusLocator(locator);
    }
  }

  /** Returns true if the focus moved to another paragraph. */
  focusLocator(locator: Locator): boolean {
    if (!this.dimmedTextColor || (this.paragraph && isLocatorInRange(locator, this.paragraph))) {
      return false;
    }
    const end = { ...locator, offset: locator.offset + 1 };
    const views = this.navigator.layout?.getVisibleViews();
    const view = views?.find(candidate => candidate.createRange({ start: locator, end }));
    if (!view) {
      return false;
    }
    this.paragraph = getParagraphRange(view, locator.offset);
    const style = { textColor: this.dimmedTextColor };
    setDecorations(DECORATION_GROUP, [
      { id: 'before', range: { start: START_LOCATOR, end: this.paragraph.start }, style },
      { id: 'after', range: { start: this.paragraph.end, end: BOOK_END }, style },
    ]);
    return true;
  }

  /** Focuses the adjacent paragraph. Returns false if that is not on the screen. */
  stepParagraph(direction: TurnDirection): boolean {
    const location = this.paragraph && this.navigator.layout?.getLocation();
    if (!this.paragraph || !location) {
      return false;
    }
    const { start, end } = this.paragraph;
    const locator = direction === 1 ? end : { ...start, offset: start.offset - 1 };
    return isLocatorInRange(locator, location) && this.focusLocator(locator);
  }

  private followLocation({ location, cause }: LocationEvent): void {
    const { layout } = this.navigator;
    const hasTurnedBack =
      cause === 'move' && this.paragraph && compareLocators(location.end, this.paragraph.end) < 0;
    if (!this.dimmedTextColor) {
      return;
    }
    // Until the page's view has been extended, the paragraph's range may have been cut short.
    this.paragraph = null;
    if (layout instanceof ScrollLayout && cause === 'move') {
      this.focusLocator(layout.getLocatorAt(innerHeight * READING_LINE_FRACTION));
    } else if (hasTurnedBack) {
      this.focusLocator({ ...location.end, offset: location.end.offset - 1 });
    } else {
      this.focusLocator(location.start);
    }
  }
}
