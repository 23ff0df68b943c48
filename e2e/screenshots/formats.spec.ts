import { buildCbz } from '@dev/books/buildComic';

import { captureScreen } from '../support/captureScreen';
import { expectComicPage } from '../support/comics';
import { expect, test } from '../support/fixtures';

test.describe('samples', () => {
  test.use({ hasSampleLibrary: true });

  test('comic', async ({ app, page, reader }) => {
    await page.getByPlaceholder('Search library').fill('Paper Boat');
    await app.getBook('Paper Boat').tap();
    await expectComicPage(page, 1);
    await reader.tapTool('Next page');
    await captureScreen(page, 'comic-chrome');
    for (const tool of ['Pages', 'Display']) {
      await reader.tapTool(tool);
      await captureScreen(page, `comic-${tool.toLowerCase()}`);
      await reader.closePanel();
    }
    await reader.tapTool('Left to right');
    await captureScreen(page, 'comic-mode');
    await app.tapControl('radio', /^Long strip/);
    await captureScreen(page, 'comic-strip');
  });

  for (const [format, title] of [
    ['txt', 'The Ferry'],
    ['markdown', 'Notes on Tea'],
    ['fb2', 'Birch Songs'],
  ]) {
    test(format, async ({ page, reader }) => {
      await page.getByPlaceholder('Search library').fill(title);
      await reader.openBook(title);
      if (format === 'txt') {
        await reader.turnPage();
      }
      await captureScreen(page, `format-${format}`);
    });
  }
});

test('damaged comic page', async ({ app, page }) => {
  await app.pickFiles([{ name: 'a.cbz', bytes: buildCbz({ '1.jpg': Buffer.from('text') }) }]);
  await app.tapButton('Open');
  await expect(page.getByText("Can't show this page")).toBeVisible();
  await captureScreen(page, 'comic-damaged');
});
