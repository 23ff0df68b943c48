import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTestEpub } from '@test/books';

import { AppDriver, type TestFile } from './support/AppDriver';
import { expect } from './support/fixtures';
import { readSharedFile } from './support/sharedFiles';
import { openSetting, returnToLibrary, test } from './support/sync';

async function createBackupFile(app: AppDriver) {
  await app.pickFiles([createTestEpub({ title: 'Backed Up' })]);
  await expect(app.getBooks()).toHaveCount(1);
  await openSetting(app, 'Backup and restore');
  await app.tapButton(/^Share a backup/);
  return { name: 'backup.zip', bytes: await readSharedFile(app) };
}

function pickBackup(app: AppDriver, file: TestFile) {
  return app.pickFiles([file], app.getButton(/^Restore from a backup/));
}

test(
  'a confirmed restore makes the library match the backup',
  { tag: '@acceptance' },
  async ({ app, library, page, reader }) => {
    const backup = await createBackupFile(app);
    await returnToLibrary(app);
    await library.chooseBookAction('Backed Up', 'Delete');
    await library.confirmDialog('Delete');
    await expect(app.getBooks()).toHaveCount(0);
    await app.pickFiles([createTestEpub({ title: 'Added Later' })]);
    await library.expectTitles(['Added Later']);

    await openSetting(app, 'Backup and restore');
    await pickBackup(app, backup);
    await expect(page.getByRole('alertdialog', { name: 'Restore this backup?' })).toContainText(
      '1 book',
    );
    await Promise.all([page.waitForEvent('load', { timeout: 90_000 }), app.tapButton('Restore')]);

    await library.expectTitles(['Backed Up']);
    await reader.openBook('Backed Up');
    await reader.expectVisibleText('c1w0');
  },
);

test("a restore during playback stops the speech and keeps the backup's position", async ({
  app,
  page,
  reader,
}) => {
  const backup = await createBackupFile(app);
  await returnToLibrary(app);
  await reader.openBook('Backed Up');
  await reader.goToChapter('Part 3');
  await reader.tapTool('Listen');
  await expect(app.getButton('Pause')).toBeVisible();
  await reader.leaveReader();
  await openSetting(app, 'Backup and restore');
  await pickBackup(app, backup);

  await Promise.all([page.waitForEvent('load', { timeout: 90_000 }), app.tapButton('Restore')]);

  await reader.openBook('Backed Up');
  await reader.expectVisibleText('c1w0');
  await expect(app.getButton('Pause')).toBeHidden();
});

test('a backup is saved to a chosen directory', async ({ app, page }) => {
  await openSetting(app, 'Backup and restore');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.tapButton(/^Save a backup/),
  ]);

  expect(download.suggestedFilename()).toMatch(/^Deckle-backup-[\d-]+\.zip$/);
  await expect(page.getByText(/^Last backup/).last()).toBeVisible();
});

test('a file that is not a backup is refused', async ({ app, page }) => {
  await openSetting(app, 'Backup and restore');

  await pickBackup(app, createTestEpub());

  await expect(page.getByText('That isn’t a Deckle backup')).toBeVisible();
});

test('the recovery screen restores a backup', async ({ app, context }) => {
  const backup = await createBackupFile(app);
  const damagedApp = new AppDriver(await context.newPage(), `${app.profileName}-damaged`);
  mkdirSync(join(damagedApp.dataDirectory, 'database'), { recursive: true });
  writeFileSync(join(damagedApp.dataDirectory, 'database/deckle.db'), 'damaged'.repeat(100));
  await damagedApp.launchApp();

  await pickBackup(damagedApp, backup);
  await damagedApp.tapButton('Restore');

  await expect(damagedApp.getBook('Backed Up')).toBeVisible({ timeout: 90_000 });
  await damagedApp.deleteProfile();
});

test('setting a lock offers a backup', async ({ app }) => {
  await openSetting(app, 'App lock');
  await app.tapControl('radio', /^PIN/);

  await app.tapButton('Back up first');

  await expect(app.getButton(/^Save a backup/)).toBeVisible();
});
