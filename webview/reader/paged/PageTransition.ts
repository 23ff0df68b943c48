import { pick } from 'lodash-es';

import type { PageAnimation } from '@platform/rpc/readerPage';

import type { Page } from './PageLoader';

const FULL_DURATION_MS = 240;
const MIN_DURATION_MS = 100;
const EASING = 'cubic-bezier(0.2, 0.6, 0.3, 1)';
const SHEET_SHADOW = '0 0 24px rgba(0, 0, 0, 0.3)';

interface TransitionOptions {
  from: Page;
  to: Page;
  animation: PageAnimation;
  isForward: boolean;
  /** -1 if the pages move to the left, 1 if they move to the right. */
  screenDirection: number;
}

type Frame = [element: HTMLElement, style: Record<string, string>][];

/** The movement from one page to another, driven first by the finger and then by an animation. */
export class PageTransition {
  readonly options: TransitionOptions;
  private fraction = 0;
  private animations: Animation[] = [];

  constructor(options: TransitionOptions) {
    this.options = options;
    const { from, to } = options;
    if (to.view !== from.view) {
      to.view.showPage(to.index);
    }
  }

  /** Draws the transition at `fraction`, from 0 to 1. */
  drawFraction(fraction: number): void {
    this.fraction = fraction;
    this.getFrame(fraction).forEach(([element, style]) => Object.assign(element.style, style));
  }

  /** Animates to either end on the compositor. Resolves when it finishes or is cleared. */
  async animateToFraction(fraction: 0 | 1): Promise<void> {
    this.drawFraction(this.fraction);
    const distance = Math.abs(fraction - this.fraction);
    const duration = Math.max(MIN_DURATION_MS, FULL_DURATION_MS * distance);
    this.animations = this.getFrame(fraction).map(([element, style]) =>
      element.animate(pick(style, 'transform', 'opacity'), {
        duration,
        easing: EASING,
        fill: 'forwards',
      }),
    );
    await Promise.allSettled(this.animations.map(animation => animation.finished));
  }

  /** Removes the styles of the sheets. The caller then shows the current page. */
  clearStyles(): void {
    this.animations.forEach(animation => animation.cancel());
    this.options.from.view.sheet.style.cssText = '';
    this.options.to.view.sheet.style.cssText = '';
  }

  private getFrame(fraction: number): Frame {
    const { from, to, animation, isForward, screenDirection } = this.options;
    if (to.view === from.view) {
      const transform = from.view.getPageTransform(from.index + (to.index - from.index) * fraction);
      return [[from.view.content.host, { transform }]];
    }

    const lower = { zIndex: '2', opacity: '1', transform: 'none' };
    const upper = { ...lower, zIndex: '3' };
    const exit = { transform: `translateX(${100 * screenDirection * fraction}%)` };
    const entry = { transform: `translateX(${100 * screenDirection * (fraction - 1)}%)` };
    let fromStyle: Record<string, string> = { ...lower, ...exit };
    let toStyle: Record<string, string> = { ...lower, ...entry };
    if (animation === 'fade') {
      fromStyle = lower;
      toStyle = { ...upper, opacity: String(fraction) };
    } else if (animation === 'cover') {
      fromStyle = isForward ? { ...upper, ...exit, boxShadow: SHEET_SHADOW } : lower;
      toStyle = isForward ? lower : { ...upper, ...entry, boxShadow: SHEET_SHADOW };
    }
    return [
      [from.view.sheet, fromStyle],
      [to.view.sheet, toStyle],
    ];
  }
}
