import { readFile } from 'node:fs/promises';

import { formatOpml } from '@api/feeds/opml';

import {
  ARTICLE_TITLE,
  openCatalog,
  openFeeds,
  submitCatalogAddress,
  tapFeedsMenuItem,
} from './support/discover';
import { expect, test } from './support/fixtures';
import { getDrawnTexts } from './support/highlights';
import { openSelectionMenu } from './support/selectionMenu';

test('an empty library leads to a catalog, and a download to the library', async ({
  app,
  page,
}) => {
  await app.tapButton('Browse catalogs');
  await submitCatalogAddress(app, 'catalog.test');
  await app.tapButton(/^Home library/);

  await app.tapButton('Download The Salt Orchard');

  await expect(page.getByRole('listitem').filter({ hasText: 'The Salt Orchard' })).toContainText(
    'Open',
  );
  expect(app.queryDatabase('SELECT title FROM books')).toEqual([{ title: 'The Salt Orchard' }]);
});

test('an address without a catalog is refused beside its field', async ({ app, page }) => {
  await app.tapControl('tab', 'Discover');

  await submitCatalogAddress(app, 'blogs.test/type');

  await expect(page.getByRole('alert')).toContainText('No catalog was found there');
});

test("a feed is added by its site's address", async ({ app, page }) => {
  await openFeeds(app);
  await app.tapButton('Add a feed');

  await page.getByRole('textbox', { name: 'Address' }).fill('blogs.test/type');
  await app.tapButton('Add');

  await expect(page.getByText(ARTICLE_TITLE)).toBeVisible();
});

test('the feeds of an OPML file are imported and fetched', async ({ app, page }) => {
  const opml = formatOpml([{ title: 'Type', url: 'https://blogs.test/type/feed.xml' }]);
  await openFeeds(app);

  await app.pickFiles(
    [{ name: 'feeds.opml', bytes: Buffer.from(opml) }],
    app.getButton('Import OPML'),
  );

  await expect(page.getByText(ARTICLE_TITLE)).toBeVisible();
});

test.describe('with the sample library', () => {
  test.use({ hasSampleLibrary: true });

  test('scrolling loads a catalog to its last page', async ({ app, page }) => {
    await openCatalog(app);

    await expect(async () => {
      await page.getByRole('listitem').last().scrollIntoViewIfNeeded();
      await expect(app.getButton('Download Slack Tide')).toBeAttached({ timeout: 500 });
    }).toPass();
  });

  test('a search result is downloaded in the chosen format', async ({ app, page }) => {
    await openCatalog(app);
    await app.tapButton('Search this catalog');
    await page.getByRole('searchbox', { name: 'Search this catalog' }).fill('é &');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('listitem')).toHaveCount(1);

    await app.tapButton(/^Café & Crumb/);
    await app.tapButton(/^TXT/);

    await expect(page.getByText('“Café & Crumb” is in your library').last()).toBeVisible();
    expect(app.queryDatabase("SELECT format FROM books WHERE title LIKE 'Caf%'")).toEqual([
      { format: 'txt' },
    ]);
  });

  test('a saved article opens in the reader with its image', async ({ app, page, reader }) => {
    await openFeeds(app);

    await app.tapButton(`Save ${ARTICLE_TITLE} for later`);
    await app.tapButton(`Open saved article ${ARTICLE_TITLE}`);

    await expect.poll(() => reader.getVisibleText()).toContain('Early printers');
    await expect(page.getByTitle('Book page').contentFrame().locator('img')).toHaveJSProperty(
      'naturalWidth',
      600,
    );
  });

  test.describe('in a saved article', () => {
    test.beforeEach(async ({ app, reader }) => {
      await openFeeds(app);
      await app.tapButton(`Save ${ARTICLE_TITLE} for later`);
      await app.tapButton(`Open saved article ${ARTICLE_TITLE}`);
      await reader.expectVisibleText('Early printers');
    });

    test('a selection becomes a highlight', async ({ app, reader }) => {
      await openSelectionMenu(reader, 'Early', 'printers');

      await app.tapControl('radio', 'Green');

      await expect.poll(() => getDrawnTexts(reader)).toEqual(['Earlyprinters']);
    });

    test('read-aloud starts at the title', async ({ page, reader }) => {
      await reader.tapTool('Listen');

      await expect
        .poll(() => page.evaluate('device.speech.state.utterances[0]?.text'))
        .toBe(ARTICLE_TITLE);
    });
  });

  test('offline, a stored item opens and is marked as read', async ({ app, page }) => {
    await app.callDevice('setOnline', false);
    await openFeeds(app);
    await expect(page.getByRole('alert')).toContainText("You're offline");
    await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(4);

    await page.getByText(ARTICLE_TITLE).tap();
    await app.tapButton('Back');

    await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(3);
  });

  test('an export omits a removed feed', async ({ app, page }) => {
    await openFeeds(app);
    await tapFeedsMenuItem(app, 'Manage feeds');
    await app.tapButton('Remove Field Journal');
    await app.tapButton('Remove');
    await app.tapButton('Back');

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      tapFeedsMenuItem(app, 'Export OPML'),
    ]);

    const opml = await readFile(await download.path(), 'utf8');
    expect(opml.match(/xmlUrl="[^"]+"/g)).toEqual(['xmlUrl="https://blogs.test/type/feed.xml"']);
  });
});
