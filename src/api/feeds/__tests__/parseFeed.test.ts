import { parseFeed } from '../parseFeed';
import { parseFeedDate } from '../parseFeedDate';

const FEED_URL = 'https://blog.test/feed.xml';

const parseRssItem = xml =>
  parseFeed(`<rss><channel><item>${xml}</item></channel></rss>`, FEED_URL).items[0];

test('content:encoded is preferred to the description', () => {
  const item = parseRssItem(
    '<description>Short</description><content:encoded><![CDATA[<p>Long</p>]]></content:encoded>',
  );

  expect(item.content).toBe('<p>Long</p>');
});

test('a guid that is a URL stands in for the link', () => {
  expect(parseRssItem('<guid>https://blog.test/1</guid>').link).toBe('https://blog.test/1');
});

test('media:title is not the title', () => {
  expect(parseRssItem('<media:title>Photo</media:title><title>Post</title>').title).toBe('Post');
});

test('a prefixed Atom feed is read, with links relative to xml:base', () => {
  const xml = `<a:feed xml:base="/posts/"><a:entry><a:title type="html">A &amp;amp; &lt;i>B&lt;/i></a:title>
    <a:link rel="edit" href="edit"/><a:link href="1"/></a:entry></a:feed>`;

  expect(parseFeed(xml, FEED_URL).items).toMatchObject([
    { title: 'A & B', link: 'https://blog.test/posts/1' },
  ]);
});

test.each([
  ['Tue, 7 Jul 2026 14:30:00 CEST', '2026-07-07T12:30:00Z'],
  ['07 July 26 14:30 -0330', '2026-07-07T18:00:00Z'],
  ['2026-07-07T14:30:00+02:00', '2026-07-07T12:30:00Z'],
])('the date %s is %s', (text, expected) => {
  expect(parseFeedDate(text)).toBe(Date.parse(expected));
});

test('an unreadable date is null', () => {
  expect(parseFeedDate('soon')).toBeNull();
});
