import { createTestEpub } from '@test/books';

import type { AppDriver } from './support/AppDriver';
import { expect } from './support/fixtures';
import { ReaderDriver } from './support/ReaderDriver';
import { openSelectionMenu } from './support/selectionMenu';
import {
  fillAccount,
  launchWithNote,
  openSetting,
  returnToLibrary,
  setUpSync,
  test,
} from './support/sync';

const BOOK_FILE = createTestEpub();

// Most of these tests launch the app twice or more.
test.slow();

async function importBook(app: AppDriver) {
  await app.pickFiles([BOOK_FILE]);
  await expect(app.getBooks()).toHaveCount(1);
}

async function connectPhones(url: string, ...apps: AppDriver[]) {
  for (const app of apps) {
    await setUpSync(app, url);
    await returnToLibrary(app);
  }
}

/** Brings `app` to the foreground, which syncs it, until the other phone's change has arrived. */
function syncUntil(app: AppDriver, assertChange: () => Promise<void>) {
  return expect(async () => {
    await app.callDevice('setForeground', true);
    await assertChange();
  }).toPass();
}

test('Test connection tells a wrong password from a right one', async ({ app, page, syncUrl }) => {
  await openSetting(app, 'Cloud sync');
  await app.tapButton('Set up sync');

  await fillAccount(app, syncUrl, 'wrong');
  await app.tapButton('Test connection');
  await expect(page.getByRole('alert')).toContainText(/Access was refused\s*The server didn't/);

  await fillAccount(app, syncUrl);
  await app.tapButton('Test connection');
  await expect(page.getByText('The connection works.')).toBeVisible();
});

test('another phone downloads a book when it is opened, with its position and highlight', async ({
  app,
  otherApp,
  reader,
  syncUrl,
}) => {
  await reader.importAndOpen(BOOK_FILE);
  await openSelectionMenu(reader, 'c1w1', 'c1w3');
  await app.tapControl('radio', 'Green');
  await reader.goToChapter('Part 3');
  await reader.expectVisibleText('c3w0');
  await reader.leaveReader();
  await connectPhones(syncUrl, app, otherApp);
  await expect(otherApp.getBook('Test Book').getByTestId('cloud-mark')).toBeVisible();

  const otherReader = new ReaderDriver(otherApp);
  await otherReader.openBook('Test Book');

  await otherReader.expectVisibleText('c3w0');
  await otherReader.leaveReader();
  await expect(otherApp.page.getByTestId('cloud-mark')).toHaveCount(0);
  await otherApp.tapControl('tab', 'Notes');
  await expect(otherApp.page.getByText('c1w1 c1w2 c1w3')).toBeVisible();
});

test('a newer position for the open book is offered, not forced', async ({
  app,
  otherApp,
  reader,
  syncUrl,
}) => {
  await importBook(app);
  await connectPhones(syncUrl, app, otherApp);
  const otherReader = new ReaderDriver(otherApp);
  await otherReader.openBook('Test Book');
  await reader.openBook('Test Book');
  await reader.goToChapter('Part 4');
  await reader.expectVisibleText('c4w0');
  await reader.leaveReader();

  const offer = otherApp.getButton(/^Other phone/);
  await syncUntil(otherApp, () => expect(offer).toBeVisible({ timeout: 2000 }));
  await otherReader.expectVisibleText('c1w0');

  await offer.tap();
  await otherReader.expectVisibleText('c4w0');
});

test('Delete warns that it applies to every phone, and does', async ({
  app,
  otherApp,
  library,
  page,
  syncUrl,
}) => {
  await importBook(app);
  await connectPhones(syncUrl, app, otherApp);
  await expect(otherApp.getBooks()).toHaveCount(1);

  await library.chooseBookAction('Test Book', 'Delete');
  await expect(page.getByText('This applies to every synced phone.')).toBeVisible();
  await library.confirmDialog('Delete');
  await expect(app.getBooks()).toHaveCount(0);
  await openSetting(app, 'Cloud sync');
  await app.tapButton('Sync now');

  await syncUntil(otherApp, () => expect(otherApp.getBooks()).toHaveCount(0, { timeout: 2000 }));
});

test('a book opens again after Remove download', async ({ app, library, reader, syncUrl }) => {
  await importBook(app);
  await connectPhones(syncUrl, app);

  await library.chooseBookAction('Test Book', 'Remove download');
  await expect(app.getBook('Test Book').getByTestId('cloud-mark')).toBeVisible();

  await reader.openBook('Test Book');
  await reader.expectVisibleText('c1w0');
});

test('a note that differs on two phones is shown as a conflict', async ({
  app,
  otherApp,
  syncUrl,
}) => {
  await importBook(app);
  await importBook(otherApp);
  await launchWithNote(app, 'Earlier text');
  await launchWithNote(otherApp, 'Later text');
  await setUpSync(app, syncUrl);

  await setUpSync(otherApp, syncUrl, 'Notes to review');
  await expect(otherApp.page.getByText('Earlier text')).toBeVisible();
  await otherApp.tapButton('Keep both');

  await expect(otherApp.page.getByText('Up to date')).toBeVisible();
  expect(otherApp.queryDatabase('SELECT note FROM annotations')).toEqual([
    { note: 'Later text\n\nEarlier text' },
  ]);
});

test('a sync that fails offline resumes when the network returns', async ({
  app,
  page,
  syncUrl,
}) => {
  await setUpSync(app, syncUrl);
  await app.callDevice('setOnline', false);
  await app.tapButton('Sync now');
  await expect(page.getByText('Connect to a network and try again.')).toBeVisible();

  await app.callDevice('setOnline', true);

  await expect(page.getByText('Up to date')).toBeVisible();
});
