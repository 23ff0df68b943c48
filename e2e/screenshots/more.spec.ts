import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('More, Appearance and About', async ({ app, page }) => {
  await app.tapControl('tab', 'More');
  await captureScreen(page, 'more');
  await app.tapButton(/^Appearance/);
  await captureScreen(page, 'more-appearance');
  await app.tapButton('Back');
  await app.tapButton(/^About/);
  await captureScreen(page, 'more-about');
});

test('recovery', async ({ app, page }) => {
  await app.stopApp();
  await page.waitForTimeout(500);
  writeFileSync(join(app.dataDirectory, 'database/deckle.db'), 'not a database'.repeat(100));
  await app.launchApp();
  await captureScreen(page, 'recovery');
});
