import { expect } from '@playwright/test';

import { HARDCOVER_TEST_TOKEN } from '@dev/standInServers/hardcover';

import type { AppDriver } from './AppDriver';

export async function openHardcoverSettings(app: AppDriver) {
  await app.tapControl('tab', 'More');
  await app.tapButton(/^Hardcover/);
}

export async function submitToken(app: AppDriver, token: string) {
  await app.page.getByLabel('Personal token').fill(token);
  await app.tapButton('Connect');
}

/** Starts on the Hardcover screen of the sample library. */
export async function connectAndFindMobyDick(app: AppDriver) {
  await submitToken(app, HARDCOVER_TEST_TOKEN);
  await expect(app.getButton('Disconnect')).toBeVisible();
  await app.tapButton('Back');
  await app.tapControl('tab', 'Library');
  await app.longPressElement(app.getBook('Moby-Dick'));
  await app.tapButton('Book details');
  await app.tapButton('More options');
  await app.tapControl('menuitem', 'Link to Hardcover');
  await expect(app.getButton(/1851/)).toBeVisible();
}
