import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { enterPin, setLock } from '../support/lock';

test('lock settings and the lock screen', async ({ app, page }) => {
  await setLock(app, 'PIN', '2468');
  await captureScreen(page, 'lock-settings');
  await app.tapButton('Change PIN');
  await captureScreen(page, 'lock-verify');
  await app.launchApp();
  await enterPin(app, '1111');
  await app.tapButton('2');
  await captureScreen(page, 'lock-pin');
});

test('Privacy', async ({ app, page }) => {
  app.queryDatabase(
    `INSERT INTO network_log VALUES ('openlibrary.org', 'metadata', 3, ${Date.now()}) RETURNING 1`,
  );
  await app.tapControl('tab', 'More');
  await app.tapButton(/^Privacy/);
  await captureScreen(page, 'privacy');
});
