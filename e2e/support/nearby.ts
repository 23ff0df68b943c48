import { randomUUID } from 'node:crypto';

import { AppDriver } from './AppDriver';
import { test as appTest, expect } from './fixtures';

export async function openNearby(app: AppDriver) {
  await app.tapControl('tab', 'More');
  await app.tapButton(/^Share nearby/);
}

export async function getOwnAddress({ page }: AppDriver) {
  await expect(page.getByTestId('own-address')).toContainText(':');
  return page.getByTestId('own-address').innerText();
}

async function chooseMobyDick(app: AppDriver) {
  await app.longPressElement(app.getBook('Moby-Dick'));
  await app.tapButton('Share nearby');
}

export async function offerMobyDick(sender: AppDriver, receiver: AppDriver) {
  await chooseMobyDick(sender);
  await sender.tapButton(new RegExp(`${await getOwnAddress(receiver)}$`));
  await expect(receiver.getButton('Accept')).toBeVisible();
}

/** `app` has the sample library. `receiver` is a second phone, with Share nearby open. */
export const test = appTest.extend<{ receiver: AppDriver }>({
  hasSampleLibrary: true,
  async receiver({ context }, provide) {
    const receiver = new AppDriver(await context.newPage(), `test-${randomUUID()}`);
    await receiver.launchApp();
    await openNearby(receiver);
    await provide(receiver);
    await receiver.deleteProfile();
  },
});
