import type { Page } from '@playwright/test';
import { range } from 'lodash-es';

import { buildCbr, buildCbz } from '@dev/books/buildComic';
import { createBandedImage, createNumberedPages } from '@test/comics';

import type { AppDriver } from './support/AppDriver';
import { expectComicPage, getComicPage, importAndOpenComic } from './support/comics';
import { expect, test } from './support/fixtures';

async function measurePageWidth(page: Page) {
  return (await getComicPage(page, 1).boundingBox())!.width / page.viewportSize()!.width;
}

async function waitForStoredPosition(app: AppDriver) {
  const sql = 'SELECT 1 FROM reading_states WHERE locator IS NOT NULL';
  await expect.poll(() => app.queryDatabase(sql)).toHaveLength(1);
}

async function restartAndOpen(app: AppDriver, title: string) {
  await app.launchApp();
  await app.getBook(title).tap();
}

test.describe('a paged comic', () => {
  test.beforeEach(async ({ app }) => {
    const bytes = buildCbr(await createNumberedPages(10));
    await importAndOpenComic(app, { name: 'Comic.cbr', bytes });
  });

  test('preloads the next page', async ({ page }) => {
    await expect(getComicPage(page, 2)).toHaveJSProperty('naturalWidth', 800);
  });

  test('turns with a swipe and counts progress in pages', async ({ app, page, reader }) => {
    await app.finger.swipeBetween({ x: 370, y: 400 }, { x: 50, y: 400 });

    await expectComicPage(page, 2);
    await waitForStoredPosition(app);
    expect(reader.getStoredState().progress).toBe(0.2);
  });

  test('remembers right to left, and mirrors the tap zones', async ({ app, page, reader }) => {
    await reader.tapTool('Left to right');
    await reader.waitForSheet();
    await app.tapControl('radio', /^Right to left/);
    await expect(page.getByRole('dialog')).toBeHidden();
    await restartAndOpen(app, 'Comic');
    await expectComicPage(page, 1);

    await reader.tapScreen(0.15, 0.5);

    await expectComicPage(page, 2);
  });

  test('zooms with a double tap', async ({ page }) => {
    await page.mouse.dblclick(200, 400);

    await expect.poll(() => measurePageWidth(page)).toBeCloseTo(3);
  });

  test('zooms with a pinch', async ({ app, page }) => {
    await app.finger.pinchAround({ x: 200, y: 400 }, 40, 120);

    await expect.poll(() => measurePageWidth(page)).toBeGreaterThan(1.5);
  });

  test('goes to a page from the thumbnail grid', async ({ app, page, reader }) => {
    await reader.tapTool('Pages');

    await app.tapButton('Page 8');

    await expectComicPage(page, 8);
  });

  test('seeks by page', async ({ app, page, reader }) => {
    await reader.showChrome();

    await app.setSlider('Position in book', 7, { min: 1, max: 10 });

    await expect(page.getByText('Page 7 of 10')).toBeVisible();
    await expectComicPage(page, 7);
  });

  test('keeps its page when it becomes a long strip', async ({ app, page, reader }) => {
    await reader.tapTool('Page 5');
    await reader.tapTool('Left to right');
    await reader.waitForSheet();

    await app.tapControl('radio', /^Long strip/);

    await expect.poll(async () => (await getComicPage(page, 5).boundingBox())?.y).toBe(0);
    await expectComicPage(page, 6);
  });
});

test.describe('an image of 800 × 30,000 px', () => {
  const BAND_COUNT = 30;

  /** Returns the position of the top of the screen, in bands from the top of the image. */
  async function measureTopBand(page: Page) {
    const { y, height } = (await getComicPage(page, 1).boundingBox())!;
    return (-y / height) * BAND_COUNT;
  }

  test.beforeEach(async ({ app }) => {
    const bytes = buildCbz({ '1.png': await createBandedImage(range(BAND_COUNT), 1000) });
    await importAndOpenComic(app, { name: 'Strip.cbz', bytes });
  });

  test('fills the width, and zooms with a double tap', async ({ page }) => {
    await expect.poll(() => measurePageWidth(page)).toBe(1);

    await page.mouse.dblclick(200, 400);

    await expect.poll(() => measurePageWidth(page)).toBe(2);
  });

  test('shows the same band after a rotation and a restart', async ({ app, page }) => {
    const { width, height } = page.viewportSize()!;
    const bandHeight = (1000 * width) / 800;
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 17 * bandHeight);
    await expect.poll(() => measureTopBand(page)).toBeGreaterThan(3);
    await waitForStoredPosition(app);
    const band = await measureTopBand(page);

    await page.setViewportSize({ width: height, height: width });
    await expect.poll(() => measurePageWidth(page)).toBe(1);
    await expect.poll(() => measureTopBand(page)).toBeCloseTo(band, 1);

    await restartAndOpen(app, 'Strip');
    await expect.poll(() => measureTopBand(page)).toBeCloseTo(band, 1);
  });
});
