import express from 'express';
import { range } from 'lodash-es';

import { formatOpml } from '@api/feeds/opml';
import { findBook } from '@database/queries/books';
import { listFeedItems } from '@database/queries/feedItems';
import { listFeeds } from '@database/queries/feeds';
import { listReadLaterBooks } from '@database/queries/readLater';
import { startLoopbackServer } from '@dev/standInServers/registry';
import { startServices, writeExternalFile } from '@test/services';
import { syncInOrder } from '@test/sync';
import { startSyncedPair } from '@test/syncedDevices';

import { deleteBook } from '../../library/deleteBook';
import { markAllRead } from '../readMarks';
import { refreshFeeds } from '../refreshFeeds';
import { saveArticle } from '../saveArticle';
import { addFeed, importOpml, removeFeed } from '../subscriptions';

const listItems = ({ database }) => listFeedItems(database, null, { offset: 0, limit: 500 });

async function subscribeToBlog() {
  const services = await startServices();
  await addFeed('blogs.test/type', services);
  return { services, item: (await listItems(services))[0] };
}

/** `feed.items` can be changed between refreshes. */
async function subscribeToItems(items) {
  const feed = { items, statuses: [] };
  const app = express().get('/', (_request, response) => {
    response
      .type('xml')
      .send(`<rss><channel><item>${feed.items.join('</item><item>')}</item></channel></rss>`);
    feed.statuses.push(response.statusCode);
  });
  const services = await startServices();
  await addFeed(await startLoopbackServer(app), services);
  return { services, feed, item: (await listItems(services))[0] };
}

async function saveAndOpen(item, services) {
  const { result } = await saveArticle(item, services);
  const book = await findBook(services.database, result.bookId);
  const publication = await services.publications.openPublication(book);
  return { book, note: result.note, publication, section: await publication.loadSection(0) };
}

const writeOpml = xml => writeExternalFile({ name: 'feeds.opml', bytes: Buffer.from(xml) });

describe('subscriptions', () => {
  test("a site's address leads to its feed", async () => {
    const { services } = await subscribeToBlog();

    expect(await listFeeds(services.database)).toMatchObject([
      { title: 'Type Notes', url: 'https://blogs.test/type/feed.xml' },
    ]);
  });

  test('a page without a feed is refused', async () => {
    const origin = await startLoopbackServer((_request, response) => response.end('<html></html>'));

    await expect(addFeed(origin, await startServices())).rejects.toMatchObject({
      code: 'not-a-feed',
    });
  });

  test('an address with a password is refused', async () => {
    await expect(
      addFeed('https://me:secret@blogs.test/type', await startServices()),
    ).rejects.toMatchObject({ code: 'credentials-in-url' });
  });

  test('a removed feed can be added again', async () => {
    const { services, item } = await subscribeToBlog();
    await removeFeed(item.feedId, services);
    expect(await listItems(services)).toEqual([]);

    await addFeed('blogs.test/type', services);

    expect(await listItems(services)).toHaveLength(2);
  });

  test('a feed that two devices added is one feed after sync', async () => {
    const { first, second } = await startSyncedPair();
    await addFeed('blogs.test/type', first);
    await addFeed('blogs.test/field', first);
    await addFeed('blogs.test/type', second);

    await syncInOrder(first, second);

    expect(await listFeeds(second.database)).toMatchObject([
      { title: 'Field Journal' },
      { title: 'Type Notes' },
    ]);
  });

  test('an exported OPML file imports with its text intact', async () => {
    const subscriptions = [{ title: '"A" & <B>', url: 'https://blogs.test/?a=1&b=2' }];
    const services = await startServices();

    await importOpml(writeOpml(formatOpml(subscriptions)), services);

    expect(await listFeeds(services.database)).toMatchObject(subscriptions);
  });

  test('an import counts new feeds and unusable addresses', async () => {
    const { services } = await subscribeToBlog();
    const urls = ['https://blogs.test/type/feed.xml', 'feed://blogs.test/new', 'file:///feed.xml'];

    const counts = await importOpml(
      writeOpml(formatOpml(urls.map(url => ({ title: '', url })))),
      services,
    );

    expect(counts).toEqual({ addedCount: 1, skippedCount: 1 });
  });

  test('a file that is not OPML is named', async () => {
    await expect(importOpml(writeOpml('Hello'), await startServices())).rejects.toMatchObject({
      code: 'not-opml',
    });
  });
});

describe('refreshing', () => {
  test('an unchanged feed is answered with 304', async () => {
    const { services, feed } = await subscribeToItems(['<title>One</title>']);

    await refreshFeeds(0, services);

    expect(feed.statuses).toEqual([200, 304]);
  });

  test('only new items are unread', async () => {
    const { services, feed } = await subscribeToItems([
      '<title>One</title><pubDate>2020-01-01</pubDate>',
    ]);
    await markAllRead(null, services);
    feed.items.unshift('<title>Two</title>');

    await refreshFeeds(0, services);

    expect(await listItems(services)).toMatchObject([
      { title: 'Two', isRead: false },
      { title: 'One', isRead: true },
    ]);
  });

  test('a feed keeps its newest 200 items', async () => {
    const { services } = await subscribeToItems(range(250).map(index => `<title>${index}</title>`));

    expect((await listItems(services)).map(item => Number(item.title))).toEqual(range(200));
  });

  test('a failing feed does not stop the others', async () => {
    const services = await startServices();
    const subscriptions = ['gone', 'type'].map(title => ({
      title,
      url: `https://blogs.test/${title}/feed.xml`,
    }));
    await importOpml(writeOpml(formatOpml(subscriptions)), services);

    expect(await refreshFeeds(0, services)).toMatchObject([
      { feed: { title: 'gone' }, error: { code: 'not-found' } },
    ]);
    expect(await listItems(services)).toHaveLength(2);
  });
});

describe('saving an article', () => {
  test('it becomes a book in Read-Later', async () => {
    const { services, item } = await subscribeToBlog();

    await saveArticle(item, services);

    expect(await listReadLaterBooks(services.database)).toMatchObject([
      { title: item.title, author: 'Type Notes', format: 'html', language: 'en' },
    ]);
  });

  test("it has the page's text without the site's navigation", async () => {
    const { services, item } = await subscribeToBlog();

    const { section } = await saveAndOpen(item, services);

    expect(section.text).toContain('The indent costs one letter.');
    expect(section.text).not.toMatch(/Subscribe now|All rights/);
  });

  test('it keeps its images', async () => {
    const { services, item } = await subscribeToBlog();

    const { section } = await saveAndOpen(item, services);

    expect(section.resourcePaths).toEqual(['embedded-0.jpg']);
  });

  test("offline, it has the feed's content", async () => {
    const { services, item } = await subscribeToBlog();
    services.device.setOnline(false);

    const { section, note } = await saveAndOpen(item, services);

    expect(section.text).toContain('A short history of the smallest piece');
    expect(note).toBe("It has the feed's own text.");
  });

  test('markup in its title stays text', async () => {
    const { services, item } = await subscribeToItems([
      '<title>&lt;/title> &lt;b></title><description>Text</description>',
    ]);

    expect((await saveAndOpen(item, services)).book.title).toBe('</title> <b>');
  });

  test('its scripts and remote images do not reach the reader', async () => {
    const content = '<p onclick="run()">Text</p><script>run()</script><img src="/missing.png">';
    const { services, item } = await subscribeToItems([
      `<description><![CDATA[${content}]]></description>`,
    ]);

    const { section } = await saveAndOpen(item, services);

    expect(section.xhtml).not.toMatch(/run\(|missing\.png/);
  });

  test('without a page or content, the task fails with the cause', async () => {
    const { services, item } = await subscribeToItems(['<title>Empty</title><link>/gone</link>']);

    expect(await saveArticle(item, services)).toMatchObject({
      status: 'failed',
      error: { code: 'not-found' },
    });
  });

  test('the item is unsaved again when its book is deleted', async () => {
    const { services, item } = await subscribeToBlog();
    const { book } = await saveAndOpen(item, services);
    expect((await listItems(services))[0].savedBookId).toBe(book.id);

    await deleteBook(book, services);

    expect((await listItems(services))[0].savedBookId).toBeNull();
  });
});
