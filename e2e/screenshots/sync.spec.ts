import { captureScreen } from '../support/captureScreen';
import { expect } from '../support/fixtures';
import { ReaderDriver } from '../support/ReaderDriver';
import { readSharedFile } from '../support/sharedFiles';
import {
  fillAccount,
  launchWithNote,
  openSetting,
  returnToLibrary,
  setUpSync,
  test,
} from '../support/sync';

test.use({ hasSampleLibrary: true });

test('Backup and restore', async ({ app, page }) => {
  await openSetting(app, 'App lock');
  await app.tapControl('radio', /^PIN/);
  await captureScreen(page, 'backup-offer');
  await app.tapButton('Back up first');
  await captureScreen(page, 'backup');
  await app.tapButton(/^Share a backup/);
  const backup = { name: 'backup.zip', bytes: await readSharedFile(app) };
  await app.pickFiles([backup], app.getButton(/^Restore from a backup/));
  await expect(app.getButton('Restore')).toBeVisible();
  await captureScreen(page, 'backup-confirm');
});

test('Cloud sync', async ({ app, otherApp, page, reader, syncUrl }) => {
  await launchWithNote(app, 'Compare with the lighthouse log in chapter two.');
  await openSetting(app, 'Cloud sync');
  await captureScreen(page, 'sync-off');
  await app.tapButton('Set up sync');
  await fillAccount(app, syncUrl);
  await app.tapButton('Test connection');
  await captureScreen(page, 'sync-account');
  await app.tapButton('Save');
  await expect(page.getByText('Up to date')).toBeVisible({ timeout: 60_000 });

  await setUpSync(otherApp, syncUrl);
  await launchWithNote(otherApp, 'The whole book argues the opposite.');
  await launchWithNote(app, 'Compare with the lighthouse log, and with her last letter.');
  await setUpSync(app, syncUrl);
  await setUpSync(otherApp, syncUrl, 'Notes to review');
  await captureScreen(otherApp.page, 'sync-conflict');

  await otherApp.callDevice('setOnline', false);
  await otherApp.tapButton('Keep both');
  await otherApp.tapButton('Sync now');
  await captureScreen(otherApp.page, 'sync-error');
  await returnToLibrary(otherApp);
  await captureScreen(otherApp.page, 'sync-library');
  await otherApp.getBooks().first().tap();
  await captureScreen(otherApp.page, 'sync-download-error');

  await otherApp.callDevice('setOnline', true);
  await otherApp.tapButton('Retry');
  await new ReaderDriver(otherApp).waitForPage();
  await returnToLibrary(app);
  await app.getBooks().first().tap();
  await reader.waitForPage();
  await reader.turnPage();
  await reader.leaveReader();
  await openSetting(app, 'Cloud sync');
  await expect(page.getByText('Up to date')).toBeVisible();
  await captureScreen(page, 'sync-idle');
  await otherApp.callDevice('setForeground', true);
  await expect(otherApp.getButton(/^Other phone/)).toBeVisible();
  await captureScreen(otherApp.page, 'sync-position');
});
