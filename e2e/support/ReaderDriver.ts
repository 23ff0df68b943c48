import { expect, type Page } from '@playwright/test';

import type { AppDriver, TestFile } from './AppDriver';
import { measureScreen } from './measureScreen';

export class ReaderDriver {
  private readonly app: AppDriver;
  private readonly page: Page;

  constructor(app: AppDriver) {
    this.app = app;
    this.page = app.page;
  }

  get frame() {
    return this.page.frameLocator('iframe[title="Book page"]');
  }

  /** Finds elements of the book in the section that is on screen. */
  getContent(selector: string) {
    return this.frame.locator('.sheet[aria-hidden="false"], .scroller').locator(selector);
  }

  /** Imports a file into an empty library and opens it. A string is a path on this machine. */
  async importAndOpen(file: TestFile | string) {
    await this.app.pickFiles([file]);
    await this.app.tapButton('Open');
    await this.waitForPage();
  }

  async openBook(title: string) {
    await this.app.getBook(title).tap();
    await this.waitForPage();
  }

  async waitForPage() {
    await expect(this.getContent('body').first()).toBeAttached();
    await expect(this.page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
  }

  /** Measures once no page animation is running and no second layout is being prepared. */
  async measureScreen() {
    const body = this.frame.locator('css:light=body');
    await body.evaluate(async () => {
      const isSettled = () =>
        document.getAnimations().length === 0 &&
        document.querySelectorAll('.pages, .scroller').length === 1;
      while (!isSettled()) {
        await new Promise(requestAnimationFrame);
      }
    });
    return body.evaluate(measureScreen);
  }

  async getVisibleText() {
    return (await this.measureScreen()).text;
  }

  async getFirstWord() {
    return (await this.getVisibleText()).split(' ')[0];
  }

  async expectVisibleText(text: string) {
    await expect.poll(() => this.getVisibleText()).toContain(text);
  }

  /** Returns the screen position of the first word of `text`. */
  async findTextCenter(text: string) {
    await this.expectVisibleText(text);
    const screen = await this.measureScreen();
    return screen.centers[screen.text.indexOf(text)];
  }

  async tapText(text: string) {
    const { x, y } = await this.findTextCenter(text);
    await this.page.touchscreen.tap(x, y);
  }

  /** Selects from `firstText` to `lastText`, as a long press and the selection handles do. */
  async selectText(firstText: string, lastText = firstText) {
    await this.getContent('body')
      .filter({ hasText: firstText })
      .evaluate(
        (body, [first, last]) => {
          const findPoint = (offset: number, bias: number): [Node, number] => {
            const walker = document.createTreeWalker(body, NodeFilter.SHOW_TEXT);
            while (offset + bias > (walker.nextNode() as Text).length) {
              offset -= (walker.currentNode as Text).length;
            }
            return [walker.currentNode, offset];
          };
          const start = body.textContent.indexOf(first);
          const end = body.textContent.indexOf(last, start) + last.length;
          getSelection()!.setBaseAndExtent(...findPoint(start, 1), ...findPoint(end, 0));
        },
        [firstText, lastText],
      );
  }

  /** `x` and `y` are fractions of the screen. */
  async tapScreen(x: number, y: number) {
    const { width, height } = this.page.viewportSize()!;
    await this.page.touchscreen.tap(width * x, height * y);
  }

  async turnPage(side: 'left' | 'right' = 'right') {
    const previousText = await this.getVisibleText();
    await this.tapScreen(side === 'right' ? 0.9 : 0.15, 0.5);
    await expect.poll(() => this.getVisibleText(), { intervals: [30] }).not.toBe(previousText);
  }

  async showChrome() {
    if (!(await this.page.getByRole('toolbar').isVisible())) {
      await this.app.tapButton('Show reading controls');
    }
    await expect(this.page.getByRole('toolbar')).toBeInViewport({ ratio: 0.99 });
  }

  /** Shows the chrome and taps one of its buttons. */
  async tapTool(name: string) {
    await this.showChrome();
    await this.app.tapButton(name);
  }

  async tapMenuItem(name: string) {
    await this.tapTool('More options');
    await this.app.tapControl('menuitem', name);
  }

  async openDisplayTab(name: 'Text' | 'Layout' | 'Comfort') {
    await this.tapTool('Display');
    await this.waitForSheet();
    await this.app.tapControl('tab', name);
    await this.waitForSheet();
  }

  async waitForSheet() {
    await expect(this.page.getByRole('dialog')).toBeInViewport({ ratio: 0.5 });
    await this.page.getByRole('dialog').hover({ trial: true });
  }

  async closePanel() {
    await this.app.callDevice('pressBack');
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async goToChapter(title: string | RegExp) {
    await this.tapTool('Contents');
    await expect(this.page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
    await this.page.getByRole('dialog').getByText(title, { exact: true }).tap();
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async leaveReader() {
    await this.tapTool('Back');
    await expect(this.page.locator('iframe[title="Book page"]')).toBeHidden();
  }

  /** The reading state of the most recently read book. */
  getStoredState() {
    const [{ locator, progress, status }] = this.app.queryDatabase(
      'SELECT locator, progress, status FROM reading_states ORDER BY last_read_at DESC',
    );
    return { locator: JSON.parse(String(locator)), progress: Number(progress), status };
  }
}
