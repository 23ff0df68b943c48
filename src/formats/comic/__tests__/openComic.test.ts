import { buildCbz } from '@dev/books/buildComic';
import { restoreLocator } from '@services/publication/locators';
import { getProgress } from '@services/publication/progress';
import { importContent, openContent } from '@test/openContent';

import { listPageNames } from '../pageOrder';

const IMAGE = Buffer.from('image');
const PAGES = { '1.jpg': IMAGE, '2.jpg': IMAGE, '3.jpg': IMAGE, '4.jpg': IMAGE };

function openComic(fieldsXml = '') {
  const comicInfo = Buffer.from(`<ComicInfo>${fieldsXml}</ComicInfo>`);
  return openContent('a.cbz', buildCbz({ ...PAGES, 'ComicInfo.xml': comicInfo }));
}

it('orders pages naturally and skips other entries', () => {
  const names = ['ch10/1.jpg', 'ch2/10.jpg', 'ch2.5/1.jpg', 'ch2/1.jpg', 'ch2/2.JPG'];

  expect(listPageNames(['__MACOSX/ch2/._1.jpg', 'Thumbs.db', ...names])).toEqual([
    'ch2/1.jpg',
    'ch2/2.JPG',
    'ch2/10.jpg',
    'ch2.5/1.jpg',
    'ch10/1.jpg',
  ]);
});

it('reads ComicInfo.xml', async () => {
  const { book } = await openComic('<Series>Boat</Series><Number>7</Number><Writer>Noor</Writer>');

  expect(book).toMatchObject({ title: 'Boat #7', author: 'Noor', series: 'Boat', seriesIndex: 7 });
});

it('reads a manga from right to left', async () => {
  const { publication } = await openComic('<Manga>YesAndRightToLeft</Manga>');

  expect(publication.structure.readingDirection).toBe('rtl');
});

it('counts progress in pages', async () => {
  const { publication } = await openComic();

  expect(getProgress(publication.getIndex(), { sectionIndex: 1, offset: 0 })).toBe(0.5);
});

it('restores a position inside a page', async () => {
  const { publication } = await openComic();

  const locator = await restoreLocator(publication, { sectionIndex: 2, offset: 4500, quote: '' });

  expect(locator).toEqual({ sectionIndex: 2, offset: 4500 });
});

it('leaves out an entry whose name leaves the directory', async () => {
  const { publication } = await openContent('a.cbz', buildCbz({ ...PAGES, '../0.jpg': IMAGE }));

  expect(publication.sectionCount).toBe(4);
});

it('refuses an archive without images', async () => {
  const result = await importContent('a.cbz', buildCbz({ 'readme.txt': IMAGE }));

  expect(result).toMatchObject({ errorCode: 'empty-book' });
});

it('refuses an encrypted zip archive', async () => {
  const bytes = Buffer.from(buildCbz(PAGES));
  const centralFlagsOffset = bytes.indexOf('PK\x01\x02') + 8;
  bytes[centralFlagsOffset] |= 1;

  expect(await importContent('a.cbz', bytes)).toMatchObject({ errorCode: 'encrypted-archive' });
});
