import { expect } from '@playwright/test';

import type { AppDriver, TestFile } from './AppDriver';

/** Operates the fixed-page viewer. `title` names its iframe. */
export class PdfDriver {
  private readonly app: AppDriver;
  private readonly title: string;

  constructor(app: AppDriver, title = 'PDF page') {
    this.app = app;
    this.title = title;
  }

  get frame() {
    return this.app.page.frameLocator(`iframe[title="${this.title}"]`);
  }

  getPage(pageNumber: number) {
    return this.frame.locator(`.page[data-page-number="${pageNumber}"]`);
  }

  getWord(text: string) {
    return this.frame.getByText(text, { exact: true }).first();
  }

  /** A string is a path on this machine. */
  async importAndOpen(file: TestFile | string) {
    await this.app.pickFiles([file]);
    await this.app.tapButton('Open');
    await this.expectPage(1);
  }

  async expectPage(pageNumber: number) {
    await expect(this.getPage(pageNumber).locator('.whole-page canvas')).toBeInViewport();
    await expect(this.app.page.getByText(new RegExp(`^${pageNumber} / \\d+$`))).toBeAttached();
  }

  async tapWord(text: string) {
    const { x, y, width, height } = (await this.getWord(text).boundingBox())!;
    await this.app.page.touchscreen.tap(x + width / 2, y + height / 2);
  }

  async selectWords(firstText: string, lastText: string) {
    const last = await this.getWord(lastText).elementHandle();
    await this.getWord(firstText).evaluate(
      (first, end) => getSelection()!.setBaseAndExtent(first, 0, end, 1),
      last,
    );
    await expect(this.app.page.getByRole('menu', { name: 'Selected text' })).toBeVisible();
  }

  /** The width of the page as a multiple of the screen's. */
  async getZoomScale(pageNumber: number) {
    return (
      (await this.getPage(pageNumber).boundingBox())!.width / this.app.page.viewportSize()!.width
    );
  }

  /** Returns the width of the blank paper on each side of the page's picture, as a fraction of it. */
  measureSideMargins(pageNumber: number) {
    return this.getPage(pageNumber)
      .locator('.whole-page canvas')
      .evaluate((canvas: HTMLCanvasElement) => {
        const context = new OffscreenCanvas(canvas.width, canvas.height).getContext('2d')!;
        context.drawImage(canvas, 0, 0);
        const { data, width } = context.getImageData(0, 0, canvas.width, canvas.height);
        const hasInkByColumn = Array(width).fill(false);
        for (let index = 0; index < data.length; index += 4) {
          hasInkByColumn[(index / 4) % width] ||= data[index] < 200;
        }
        return [
          hasInkByColumn.indexOf(true) / width,
          hasInkByColumn.reverse().indexOf(true) / width,
        ];
      });
  }
}
