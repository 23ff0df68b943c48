import { getContentHeight, getLineHeight } from '../layout';
import type { Navigator } from '../Navigator';
import { ScrollLayout } from '../scroll/ScrollLayout';

/** Speed 4 is about 240 words a minute on a phone. */
const LINES_PER_MINUTE_PER_SPEED_STEP = 8;
/** A longer gap between frames means that the app was in the background. */
const MAX_FRAME_DURATION_MS = 250;

/** Scrolls steadily. In paged mode a line sweeps down the page, which turns when it arrives. */
export class AutoScroller {
  private readonly navigator: Navigator;
  private readonly line: HTMLElement = document.createElement('div');
  private speed: number | null = null;
  private frameRequestId = 0;
  /** Pixels advanced since the page was shown, or not yet applied to the scroller. */
  private distance = 0;

  constructor(navigator: Navigator) {
    this.navigator = navigator;
    this.line.className = 'auto-scroll-line';
    navigator.events.on('location', () => {
      if (!(navigator.layout instanceof ScrollLayout)) {
        this.distance = 0;
      }
    });
  }

  get isRunning(): boolean {
    return this.speed !== null;
  }

  setSpeed(speed: number | null): void {
    this.speed = speed;
    this.line.remove();
    cancelAnimationFrame(this.frameRequestId);
    if (speed !== null) {
      this.requestFrame(speed, performance.now());
    }
  }

  private requestFrame(speed: number, previousTimeMs: number): void {
    this.frameRequestId = requestAnimationFrame(() => {
      const timeMs = performance.now();
      const minutes = Math.min(timeMs - previousTimeMs, MAX_FRAME_DURATION_MS) / 60_000;
      const lineCount = minutes * speed * LINES_PER_MINUTE_PER_SPEED_STEP;
      this.advanceByPixels(lineCount * getLineHeight(this.navigator.context.settings));
      this.requestFrame(speed, timeMs);
    });
  }

  private advanceByPixels(pixelCount: number): void {
    const { layout, context } = this.navigator;
    this.distance += pixelCount;
    if (layout instanceof ScrollLayout) {
      // WebKit truncates scrollTop to whole pixels.
      layout.scrollByPixels(Math.floor(this.distance));
      this.distance %= 1;
    } else if (this.distance >= getContentHeight(context.settings)) {
      this.distance = 0;
      this.navigator.turnPage(1);
    } else {
      this.line.style.transform = `translateY(${context.settings.insets.top + this.distance}px)`;
      if (!this.line.isConnected) {
        document.body.append(this.line);
      }
    }
  }
}
