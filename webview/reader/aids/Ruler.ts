import { clamp } from 'lodash-es';

import type { Locator } from '@formats/locator';

import { findOffsetAtPoint, getTextRects, type Point } from '../content/textGeometry';
import { getLineHeight } from '../layout';
import type { Navigator } from '../Navigator';

const INITIAL_HEIGHT_FRACTION = 0.4;

/** Tints one line of the page. */
export class Ruler {
  private readonly navigator: Navigator;
  private readonly element: HTMLElement = document.createElement('div');
  private point: Point | null = null;

  constructor(navigator: Navigator) {
    this.navigator = navigator;
    this.element.className = 'ruler';
    navigator.events.on('location', () => this.snapToText());
  }

  get isEnabled(): boolean {
    return this.element.isConnected;
  }

  setEnabled(isEnabled: boolean): void {
    if (!isEnabled) {
      this.element.remove();
    } else if (!this.isEnabled) {
      document.body.append(this.element);
      this.snapToText();
    }
  }

  containsPoint({ y }: Point): boolean {
    const { top, bottom } = this.element.getBoundingClientRect();
    return y >= top && y <= bottom;
  }

  /** Moves the band to the line at `point`, or to `point` itself between lines. */
  moveToPoint(point: Point): void {
    if (!this.isEnabled) {
      return;
    }
    this.point = point;
    const { settings } = this.navigator.context;
    const height = getLineHeight(settings);
    const top = clamp(
      this.findLineCenter(point, height / 4) - height / 2,
      settings.insets.top,
      innerHeight - settings.insets.bottom - height,
    );
    Object.assign(this.element.style, { height: `${height}px`, transform: `translateY(${top}px)` });
  }

  moveToLocator({ sectionIndex, offset }: Locator): void {
    const views = this.isEnabled ? (this.navigator.layout?.getVisibleViews() ?? []) : [];
    const [rect] = views
      .filter(view => view.slice.sectionIndex === sectionIndex)
      .flatMap(view => getTextRects(view.index, offset, offset + 1));
    if (rect) {
      this.moveToPoint({ x: rect.left + rect.width / 2, y: rect.top + rect.height / 2 });
    }
  }

  private snapToText(): void {
    this.moveToPoint(this.point ?? { x: innerWidth / 3, y: innerHeight * INITIAL_HEIGHT_FRACTION });
  }

  private findLineCenter(point: Point, tolerance: number): number {
    for (const view of this.navigator.layout?.getVisibleViews() ?? []) {
      const offset = findOffsetAtPoint(view, point, tolerance);
      const rect =
        offset === null ? undefined : getTextRects(view.index, offset, offset + 1).at(-1);
      if (rect) {
        return rect.top + rect.height / 2;
      }
    }
    return point.y;
  }
}
