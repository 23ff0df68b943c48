import { expect, type Locator } from '@playwright/test';

import type { AppDriver } from './AppDriver';

/** Operates the Library and the screens that open from it. */
export class LibraryDriver {
  private readonly app: AppDriver;

  constructor(app: AppDriver) {
    this.app = app;
  }

  /** Expects exactly these books in this order, on the screen or inside `container`. */
  async expectTitles(titles: string[], container: Locator = this.app.page.locator('body')) {
    // A recycling list does not keep its elements in visual order.
    const readTitles = () =>
      container
        .getByRole('button', { name: /% read$|series of \d+ books$/ })
        .evaluateAll(elements =>
          elements
            .map(element => ({ label: element.ariaLabel!, box: element.getBoundingClientRect() }))
            .sort(
              (first, second) => first.box.top - second.box.top || first.box.left - second.box.left,
            )
            .map(({ label }) => label.split(', ')[0]),
        );
    await expect.poll(readTitles).toEqual(titles);
  }

  getShelf(name: string) {
    return this.app.page.getByRole('group', { name, exact: true });
  }

  getField(name: string) {
    return this.app.page.getByRole('textbox', { name, exact: true });
  }

  async openShelf(name: string) {
    await this.getShelf(name).getByText(name, { exact: true }).tap();
  }

  async openOptions(tabName: 'Filter' | 'Sort' | 'Display') {
    await this.app.tapButton('Filter, sort and display');
    await this.waitForSheet();
    await this.app.tapControl('tab', tabName);
  }

  async waitForSheet() {
    await expect(this.app.page.getByRole('dialog')).toBeInViewport({ ratio: 0.5 });
  }

  async chooseBookAction(title: string, actionName: string) {
    await this.app.longPressElement(this.app.getBook(title));
    await this.waitForSheet();
    await this.app.tapButton(actionName);
  }

  async chooseMenuItem(menuName: string, itemName: string) {
    await this.app.tapButton(menuName);
    await this.app.page.getByRole('menuitem', { name: itemName }).tap();
  }

  async submitName(name: string) {
    await this.getField('Name').fill(name);
    await this.getField('Name').press('Enter');
  }

  async confirmDialog(buttonName: string) {
    await this.app.page.getByRole('alertdialog').getByRole('button', { name: buttonName }).tap();
  }

  async searchLibrary(query: string) {
    await this.app.page.getByRole('searchbox', { name: 'Search library' }).fill(query);
  }
}
