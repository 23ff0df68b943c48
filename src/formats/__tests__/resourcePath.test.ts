import { resolveReference } from '../resourcePath';

it.each([
  ['next.xhtml#top', { path: 'book/text/next.xhtml', fragment: 'top' }],
  ['#note', { path: 'book/text/one.xhtml', fragment: 'note' }],
  ['../images/caf%C3%A9 1.png?size=2', { path: 'book/images/café 1.png', fragment: null }],
  ['100%.png', { path: 'book/text/100%.png', fragment: null }],
  ['/cover.png', { path: 'cover.png', fragment: null }],
])('resolves %s', (href, expectedReference) => {
  expect(resolveReference(href, 'book/text/one.xhtml')).toEqual(expectedReference);
});

it.each([
  '../../../deckle.db',
  '%2e%2e/%2e%2e/%2e%2e/deckle.db',
  '..\\..\\..\\deckle.db',
  'https://example.test/a.png',
  '//example.test/a.png',
  ' file:///data/a.png',
])('refuses %s, which is outside the book', href => {
  expect(resolveReference(href, 'book/text/one.xhtml')).toBeNull();
});
