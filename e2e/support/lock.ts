import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';

export async function setLock(app: AppDriver, kind: 'PIN' | 'Password', credential: string) {
  await app.tapControl('tab', 'More');
  await app.tapButton(/^App lock/);
  await app.tapControl('radio', new RegExp(`^${kind}`));
  await app.page.getByLabel(kind, { exact: true }).fill(credential);
  await app.page.getByLabel(/^Repeat/).fill(credential);
  await app.tapButton('Set lock');
  await expect(app.getButton(/^Change/)).toBeVisible();
}

export async function enterPin(app: AppDriver, pin: string) {
  for (const digit of pin) {
    await app.tapButton(digit);
  }
  await app.tapButton('Unlock');
}

export async function spendTimeInBackground(app: AppDriver, durationMs: number) {
  await app.callDevice('setForeground', false);
  await app.page.clock.setSystemTime(Date.now() + durationMs);
  await app.callDevice('setForeground', true);
}
