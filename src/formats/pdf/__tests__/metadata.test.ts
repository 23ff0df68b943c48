import { readPdfMetadata } from '../metadata';

const INFO = { pageCount: 1, title: '', author: '', subject: '', keywords: '', language: '' };

it.each([
  '',
  'Untitled',
  'untitled-3',
  'Microsoft Word - draft',
  'thesis_final.docx',
  'C:\\scans\\a',
  '---',
])('discards the title %j', title => {
  expect(readPdfMetadata({ ...INFO, title }).title).toBeNull();
});

it.each(['1984', 'Learning Node.js', 'The Untitled Room'])('keeps the title %j', title => {
  expect(readPdfMetadata({ ...INFO, title }).title).toBe(title);
});

it('splits authors at semicolons and drops a terminating NUL', () => {
  expect(readPdfMetadata({ ...INFO, author: 'Hale, M.; Ada Writer\0' }).authors).toEqual([
    'Hale, M.',
    'Ada Writer',
  ]);
});

it('discards a language that is not a language tag', () => {
  expect(readPdfMetadata({ ...INFO, language: 'x-unknown' }).language).toBeNull();
});
