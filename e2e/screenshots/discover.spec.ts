import { captureScreen } from '../support/captureScreen';
import {
  ARTICLE_TITLE,
  openFeeds,
  submitCatalogAddress,
  tapFeedsMenuItem,
} from '../support/discover';
import { test } from '../support/fixtures';

test('empty states and the catalog editor', async ({ app, page }) => {
  await openFeeds(app);
  await captureScreen(page, 'feeds-empty');
  await app.tapControl('tab', 'Catalogs');
  await captureScreen(page, 'catalogs-empty');
  await submitCatalogAddress(app, 'blogs.test/type');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'catalog-editor');
});

test.describe('with the sample library', () => {
  test.use({ hasSampleLibrary: true });

  test('a catalog', async ({ app, page }) => {
    await app.tapControl('tab', 'Discover');
    await captureScreen(page, 'catalogs');
    await app.tapButton(/^Home library/);
    await page.getByRole('listitem').last().locator('img').waitFor();
    await captureScreen(page, 'catalog');
    await app.tapButton(/^The Salt Orchard/);
    await captureScreen(page, 'catalog-book');
  });

  test('feeds and a saved article', async ({ app, page }) => {
    await openFeeds(app);
    await tapFeedsMenuItem(app, 'Manage feeds');
    await captureScreen(page, 'feeds-manage');
    await app.tapButton('Back');
    await page.getByText(ARTICLE_TITLE).tap();
    await captureScreen(page, 'feed-item');
    await app.tapButton('Save for later');
    await app.getButton('Open in the reader').waitFor();
    await app.tapButton('Back');
    await app.callDevice('setOnline', false);
    await captureScreen(page, 'feeds');
    await app.getButton(`Open saved article ${ARTICLE_TITLE}`).press('Enter');
    await page
      .getByTitle('Book page')
      .contentFrame()
      .getByText(/Early printers/)
      .waitFor();
    await captureScreen(page, 'feed-article');
  });
});
