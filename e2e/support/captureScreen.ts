import { test, type Page } from '@playwright/test';

const SETTLE_DURATION_MS = 500;

/** Saves `screenshots/<size>/<name>-light.png` and `-dark.png`. */
export async function captureScreen(page: Page, name: string) {
  const sizeName = test.info().project.name.replace('screenshots-', '');
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await page.screenshot({ path: `screenshots/${sizeName}/${name}-${colorScheme}.png` });
  }
}
