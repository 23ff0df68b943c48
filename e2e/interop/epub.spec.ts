import { inspectBook } from '@dev/headless/inspectBook';
import { runWithServices } from '@dev/headless/runWithServices';

import { getCorpusPath, listCorpusEntries } from './corpus';
import { expect, test } from '../support/fixtures';
import { measureScreen } from '../support/measureScreen';

const BOOK_RANGE = { min: 0, max: 1 };

function removeInvisibleCharacters(text: string) {
  return text.replace(/[\s\u00ad\u200b\u2060]/g, '');
}

for (const { path, expected } of listCorpusEntries('epub')) {
  if (expected.importStatus === 'success') {
    test(`${path} shows an unclipped page in its middle`, async ({ app, page, reader }) => {
      await reader.importAndOpen(getCorpusPath(path));

      await reader.showChrome();
      await app.setSlider('Position in book', 0.45, BOOK_RANGE);
      await expect.poll(() => reader.getStoredState().progress).toBeGreaterThan(0);
      await app.tapButton('Stay here');
      await reader.tapScreen(0.5, 0.5);
      await expect(page.getByText('Contents', { exact: true })).toBeHidden();

      await page.screenshot({ path: `screenshots/corpus/${path}.png` });
      expect((await reader.measureScreen()).clippedText).toBe('');
      await expect(reader.frame.locator('parsererror')).toHaveCount(0);
    });
  }
}

test('Pride and Prejudice shows every character once, unclipped', async ({ app, reader }) => {
  const path = getCorpusPath('epub/pride-and-prejudice.epub');
  const { text } = await runWithServices(test.info().outputPath(), services =>
    inspectBook(path, services),
  );
  await app.launchWithPreferences('reader', { pageAnimation: 'none' });
  await reader.importAndOpen(path);

  // The loop runs in the page, because a round trip for each of 900 pages would take minutes.
  const head = reader.frame.locator('head');
  const frame = await (await head.elementHandle())!.ownerFrame();
  await frame!.evaluate(`window.measureScreen = ${measureScreen}`);
  const screens = await frame!.evaluate(async lastWords => {
    const measuredScreens = [window.measureScreen()];
    const getPageKey = () => {
      const slice = document.querySelector<HTMLElement>('.sheet[aria-hidden="false"] > .slice')!;
      return slice.style.transform + slice.shadowRoot!.textContent.slice(0, 200);
    };
    while (!measuredScreens.at(-1).text.endsWith(lastWords)) {
      const previousKey = getPageKey();
      document.dispatchEvent(new KeyboardEvent('keydown', { key: 'PageDown' }));
      while (getPageKey() === previousKey) {
        await new Promise(resolve => setTimeout(resolve));
      }
      const { text: pageText, clippedText } = window.measureScreen();
      measuredScreens.push({ text: pageText, clippedText });
    }
    return measuredScreens;
  }, String(text).trimEnd().slice(-12));

  // The publisher's CSS hides these three headings.
  const expectedText = String(text).replace(
    /^Pride and Prejudice\nBy Jane Austen\.|^(Imprint|Colophon)$/gm,
    '',
  );
  const shownText = screens.map(screen => screen.text).join('');
  const splitIntoLines = (value: string) => removeInvisibleCharacters(value).split('.');
  expect(splitIntoLines(shownText)).toEqual(splitIntoLines(expectedText));
  expect(screens.map(screen => screen.clippedText).join('')).toBe('');
});
