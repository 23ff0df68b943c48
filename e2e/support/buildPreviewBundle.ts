import { chromium } from '@playwright/test';

import { PREVIEW_ORIGIN } from '@dev/addresses';
import { getChromiumLaunchOptions } from '@dev/headless/chromium';

const BUILD_TIMEOUT_MS = 900_000;

/** Loads the preview once, so that Metro's first build does not count against a test's timeout. */
export default async function buildPreviewBundle() {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  await page.goto(`${PREVIEW_ORIGIN}/?production&profile=warm-up`, { timeout: BUILD_TIMEOUT_MS });
  await browser.close();
}
