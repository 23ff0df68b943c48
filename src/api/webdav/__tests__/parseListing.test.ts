import { parseListing } from '../parseListing';

const MODIFIED_AT = Date.UTC(2026, 2, 10, 12);

function createListing({
  prefix = 'd:',
  href = '/dav/a.zip',
  date = 'Tue, 10 Mar 2026 12:00:00 GMT',
}) {
  const xml = `<multistatus><response><href>${href}</href><propstat><prop>
    <getcontentlength>12</getcontentlength><getetag>W/"1"</getetag>
    <getlastmodified>${date}</getlastmodified></prop></propstat></response></multistatus>`;
  return xml.replace(/<\/?/g, bracket => bracket + prefix);
}

it.each([
  ['an RFC 1123 date', {}],
  ['an ISO date', { date: '2026-03-10T12:00:00Z' }],
  ['another prefix', { prefix: 'lp1:' }],
  ['no prefix', { prefix: '' }],
  ['an absolute href', { href: 'https://dav.example/my%20files/a.zip' }],
])('parses a listing with %s', (_name, variant) => {
  expect(parseListing(createListing(variant))).toEqual([
    { name: 'a.zip', sizeBytes: 12, modifiedAt: MODIFIED_AT },
  ]);
});

it('accepts a missing date', () => {
  expect(parseListing(createListing({ date: '' }))).toEqual([
    { name: 'a.zip', sizeBytes: 12, modifiedAt: null },
  ]);
});

it('rejects a truncated listing', () => {
  expect(() => parseListing(createListing({}).slice(0, -20))).toThrow('no closing tag');
});

it('rejects a web page', () => {
  expect(() => parseListing('<html><body>Sign in</body></html>')).toThrow('no multistatus');
});
