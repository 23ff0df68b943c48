import { chromium, expect } from '@playwright/test';

import { PREVIEW_ORIGIN } from '@dev/addresses';
import { getChromiumLaunchOptions } from '@dev/headless/chromium';

const BUILD_TIMEOUT_MS = 900_000;

/** Loads the preview once, so that Metro's first build does not count against a test's timeout. */
export default async function buildPreviewBundle() {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  const bundleResponse = page.waitForResponse(/index\.bundle/, { timeout: BUILD_TIMEOUT_MS });
  await page.goto(`${PREVIEW_ORIGIN}/?production&profile=warm-up`, { timeout: BUILD_TIMEOUT_MS });
  const status = (await bundleResponse).status();
  await browser.close();
  expect(status, 'Metro must build the preview bundle').toBe(200);
}
