import { expect, type Page } from '@playwright/test';

import type { AppDriver, TestFile } from './AppDriver';

export function getComicPage(page: Page, pageNumber: number) {
  return page.locator(`img[alt="Page ${pageNumber}"]`);
}

export async function expectComicPage(page: Page, pageNumber: number) {
  await expect(getComicPage(page, pageNumber)).toBeInViewport();
  await expect(getComicPage(page, pageNumber)).not.toHaveJSProperty('naturalWidth', 0);
}

/** A string is a path on this machine. */
export async function importAndOpenComic(app: AppDriver, file: TestFile | string) {
  await app.pickFiles([file]);
  await app.tapButton('Open');
  await expectComicPage(app.page, 1);
}
