import { expect } from '@playwright/test';

import { createTestEpub } from '@test/books';

import type { AppDriver } from './AppDriver';
import type { ReaderDriver } from './ReaderDriver';
import { openSelectionMenu } from './selectionMenu';

/** Returns the distinct texts that the page draws as decorations, without white space. */
export function getDrawnTextsByStyle(reader: ReaderDriver) {
  return reader.frame
    .locator('css:light=body')
    .evaluate(() =>
      [...CSS.highlights.values()].map(highlight =>
        [
          ...new Set([...highlight].map(drawnRange => String(drawnRange).replace(/\s/g, ''))),
        ].sort(),
      ),
    );
}

export async function getDrawnTexts(reader: ReaderDriver) {
  return [...new Set((await getDrawnTextsByStyle(reader)).flat())].sort();
}

export async function highlightText(
  app: AppDriver,
  reader: ReaderDriver,
  firstText: string,
  lastText: string,
) {
  await openSelectionMenu(reader, firstText, lastText);
  await app.tapControl('radio', 'Green');
  await expect.poll(() => getDrawnTexts(reader)).toEqual([expect.stringMatching(`^${firstText}`)]);
  await expect(app.page.getByRole('menu', { name: 'Selected text' })).toBeHidden();
  // Until the page has cleared its selection, a tap does only that.
  const body = reader.frame.locator('css:light=body');
  await expect.poll(() => body.evaluate(() => getSelection()!.type)).not.toBe('Range');
}

export async function openWithHighlight(app: AppDriver, reader: ReaderDriver) {
  await reader.importAndOpen(createTestEpub());
  await highlightText(app, reader, 'c1w1', 'c1w3');
  expect(await getDrawnTexts(reader)).toEqual(['c1w1c1w2c1w3']);
}
