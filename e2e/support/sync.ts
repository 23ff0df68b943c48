import { randomUUID } from 'node:crypto';

import { runWithServices } from '@dev/headless/runWithServices';
import { WEBDAV_HOSTNAME, WEBDAV_PASSWORD } from '@dev/standInServers/webDav';
import { addNote } from '@test/sync';

import { AppDriver } from './AppDriver';
import { expect, test as baseTest } from './fixtures';

export const test = baseTest.extend<{ otherApp: AppDriver; syncUrl: string }>({
  /** A second phone, freshly installed. */
  async otherApp({ context }, provide) {
    const app = new AppDriver(await context.newPage(), `test-${randomUUID()}`);
    await app.launchApp();
    await provide(app);
    await app.deleteProfile();
  },
  syncUrl: ({ app }, provide) => provide(`https://${WEBDAV_HOSTNAME}/${app.profileName}`),
});

export async function openSetting(app: AppDriver, title: string) {
  await app.tapControl('tab', 'More');
  await app.tapButton(new RegExp(`^${title}`));
}

export async function returnToLibrary(app: AppDriver) {
  await app.tapButton('Back');
  await app.tapControl('tab', 'Library');
}

export async function fillAccount(app: AppDriver, url: string, password = WEBDAV_PASSWORD) {
  await app.page.getByLabel('Address').fill(url);
  await app.page.getByLabel('Username').fill('ada');
  await app.page.getByLabel('Password').fill(password);
}

export async function setUpSync(app: AppDriver, url: string, expectedStatus = 'Up to date') {
  await openSetting(app, 'Cloud sync');
  await app.tapButton('Set up sync');
  await fillAccount(app, url);
  await app.tapButton('Save');
  await expect(app.getButton('Sync now')).toBeEnabled({ timeout: 60_000 });
  await expect(app.page.getByText(expectedStatus).last()).toBeVisible();
}

/** Restarts the app with a note on its first book. The note has the same id on every phone. */
export async function launchWithNote(app: AppDriver, note: string) {
  await app.stopApp();
  const [{ id }] = app.queryDatabase('SELECT id FROM books ORDER BY id');
  await runWithServices(app.dataDirectory, async services => {
    await services.sync.setAccount(null);
    await addNote(services, String(id), 'note-id', note);
  });
  await app.launchApp();
}
