import sharp from 'sharp';

import { createNumberedParagraphs, createTestEpub } from '@test/books';

import { expect, test } from './support/fixtures';
import { getDrawnTexts } from './support/highlights';
import { openSelectionMenu } from './support/selectionMenu';

/** The two books differ in their words and their image, and have the same stylesheet and paths. */
async function createBook(title: string, imageWidth: number) {
  const image = sharp({
    create: { width: imageWidth, height: 10, channels: 3, background: 'red' },
  });
  const body = `<img src="image.png"/>${createNumberedParagraphs(title, 1000)}`;
  return createTestEpub({
    title,
    chapters: [{ title: 'One', body }],
    css: 'p{background:url(image.png) no-repeat}',
    resources: { 'image.png': await image.png().toBuffer() },
  });
}

test.describe('a book that is opened while another is preloaded', () => {
  test.beforeEach(async ({ app, page, reader }) => {
    await app.pickFiles([await createBook('Other', 20), await createBook('Recent', 40)]);
    await reader.openBook('Recent');
    await openSelectionMenu(reader, 'Recentw1', 'Recentw3');
    await app.tapControl('radio', 'Green');
    await expect.poll(() => getDrawnTexts(reader)).toHaveLength(1);
    await reader.leaveReader();
    await expect(reader.frame.locator('base[href]')).toBeAttached();
    await page.frame({ url: /reader\/index.html/ })!.evaluate('window.isPreloadedPage = true');

    await reader.openBook('Other');
  });

  test('is shown in the page that is already loaded', async ({ reader }) => {
    await reader.expectVisibleText('Otherw0');

    expect(await reader.frame.locator('head').evaluate(() => window.isPreloadedPage)).toBe(true);
  });

  test('shows its own images', async ({ reader }) => {
    await expect(reader.getContent('img')).toHaveJSProperty('naturalWidth', 20);
  });

  test('turns one page for a tap', async ({ reader }) => {
    const wordCount = (await reader.getVisibleText()).split(' ').length;

    await reader.turnPage();

    expect(await reader.getFirstWord()).toBe(`Otherw${wordCount}`);
  });

  test('stores its position under its own id', async ({ app, reader }) => {
    await reader.turnPage();

    await expect
      .poll(() =>
        app.queryDatabase(
          `SELECT title FROM books JOIN reading_states ON book_id = books.id
           WHERE locator LIKE '%Otherw%'`,
        ),
      )
      .toEqual([{ title: 'Other' }]);
  });
});
