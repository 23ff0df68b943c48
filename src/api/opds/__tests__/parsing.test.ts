import { parseOpds1 } from '../parseOpds1';
import { parseOpds2 } from '../parseOpds2';
import { fillSearchTemplate } from '../searchTemplate';

const BASE_URL = 'https://books.test/opds/';

const parseEntry = xml =>
  parseOpds1(`<feed><entry><title>T</title>${xml}</entry></feed>`, BASE_URL).entries[0];

test('an http link to the same host is upgraded in an https feed', () => {
  const entry = parseEntry('<link type="application/atom+xml" href="http://books.test/opds/new"/>');

  expect(entry.navigationUrl).toBe('https://books.test/opds/new');
});

test('a book that can only be bought is not a navigation entry', () => {
  const entry =
    parseEntry(`<link rel="http://opds-spec.org/acquisition/buy" type="text/html" href="buy"/>
    <link rel="related" type="application/atom+xml" href="more"/>`);

  expect(entry).toMatchObject({ navigationUrl: null, acquisitions: [] });
});

test('a file: link is not an acquisition', () => {
  const entry = parseEntry(
    '<link rel="http://opds-spec.org/acquisition" type="text/plain" href="file:///notes.txt"/>',
  );

  expect(entry.acquisitions).toEqual([]);
});

test('an OPDS 2.0 publication in a group is read', () => {
  const publication = {
    metadata: { title: { fr: 'Candide' }, author: ['Voltaire', { name: 'Anon' }] },
    links: [{ href: '1', rel: ['download'], type: 'application/epub+zip' }],
    images: [{ href: '1.jpg' }],
  };
  const feed = { metadata: { title: 'Home' }, groups: [{ publications: [publication] }] };

  expect(parseOpds2(JSON.stringify(feed), BASE_URL).entries).toMatchObject([
    {
      title: 'Candide',
      author: 'Voltaire, Anon',
      coverUrl: `${BASE_URL}1.jpg`,
      acquisitions: [{ url: `${BASE_URL}1`, format: 'epub' }],
    },
  ]);
});

test.each([
  ['/search/{searchTerms}', '/search/%C3%A9%20%26'],
  ['/s?q={searchTerms}&p={startPage?}&a={atom:author?}', '/s?q=%C3%A9%20%26&p=1&a='],
  ['/search{?query,title}', '/search?query=%C3%A9%20%26'],
])('the search template %s is filled', (template, expected) => {
  expect(fillSearchTemplate(template, 'é &')).toBe(expected);
});
