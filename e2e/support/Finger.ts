import type { CDPSession, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const STEP_COUNT = 8;
/** A quick tap by a person. Playwright's own taps take no time. */
const TAP_DURATION_MS = 60;

/** Sends real touch input, which Playwright offers only for taps. */
export class Finger {
  private readonly page: Page;
  private session?: CDPSession;
  private position: Point = { x: 0, y: 0 };

  constructor(page: Page) {
    this.page = page;
  }

  async pressAt(point: Point) {
    this.position = point;
    await this.dispatchTouch('touchStart', [point]);
  }

  async moveTo(target: Point) {
    const { x, y } = this.position;
    for (let step = 1; step <= STEP_COUNT; step++) {
      const fraction = step / STEP_COUNT;
      this.position = { x: x + (target.x - x) * fraction, y: y + (target.y - y) * fraction };
      await this.dispatchTouch('touchMove', [this.position]);
    }
  }

  async releaseTouch() {
    await this.dispatchTouch('touchEnd', []);
  }

  async tapAt(point: Point) {
    await this.pressAt(point);
    await this.page.waitForTimeout(TAP_DURATION_MS);
    await this.releaseTouch();
  }

  async swipeBetween(start: Point, end: Point) {
    await this.pressAt(start);
    await this.moveTo(end);
    await this.releaseTouch();
  }

  /** Moves two fingers, each from `startRadius` to `endRadius` away from the centre. */
  async pinchAround({ x, y }: Point, startRadius: number, endRadius: number) {
    for (let step = 0; step <= STEP_COUNT; step++) {
      const radius = startRadius + ((endRadius - startRadius) * step) / STEP_COUNT;
      const points = [-radius, radius].map(distance => ({ x: x + distance, y }));
      await this.dispatchTouch(step === 0 ? 'touchStart' : 'touchMove', points);
    }
    await this.releaseTouch();
  }

  async dispatchTouch(type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: Point[]) {
    this.session ??= await this.page.context().newCDPSession(this.page);
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
