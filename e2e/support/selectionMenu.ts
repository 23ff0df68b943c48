import { expect } from '@playwright/test';

import type { ReaderDriver } from './ReaderDriver';

/** Selects again if the page replaced its first, short view between finding the text and selecting it. */
export async function openSelectionMenu(reader: ReaderDriver, firstText: string, lastText: string) {
  const body = reader.frame.locator('css:light=body');
  await expect(async () => {
    await reader.selectText(firstText, lastText);
    expect(await body.evaluate(() => getSelection()!.type)).toBe('Range');
  }).toPass();
  await expect(body.page().getByRole('menu', { name: 'Selected text' })).toBeVisible();
}
