import { range } from 'lodash-es';

import { buildCbz } from '@dev/books/buildComic';
import { buildFb2 } from '@dev/books/buildFb2';
import { buildKf8, buildMobi6 } from '@dev/books/buildKindleBook';
import { importContent, openContent } from '@test/openContent';
import { startServices } from '@test/services';

const BYTES = Buffer.from('content');
const MEBIBYTE = 2 ** 20;

it.each([
  ['1000042', 'mobi', buildMobi6('<p>A</p>')],
  ['a.mobi', 'azw3', buildKf8([{ title: 'A', body: '<p>A</p>' }])],
  ['a.xml', 'fb2', buildFb2({ body: '<p>A</p>' })],
  ['a.cbr', 'cbz', buildCbz({ '1.jpg': BYTES })],
  ['1000042', 'cbz', buildCbz({ '1.jpg': BYTES })],
  ['1000042', 'txt', 'Plain words'],
])('detects "%s" as %s by its content', async (name, format, content) => {
  expect((await openContent(name, content)).book.format).toBe(format);
});

it.each([
  ['a.docx', buildCbz({ '[Content_Types].xml': BYTES, '1.png': BYTES, '2.png': BYTES })],
  ['login', '<!doctype html><p>Sign in</p>'],
  ['photo', '\x89PNG\r\n\x1a\n\0\0\0'],
])('refuses "%s" as unsupported', async (name, content) => {
  expect(await importContent(name, content)).toMatchObject({ errorCode: 'unsupported-format' });
});

describe('limits', () => {
  it.each([
    ['a.cbz', 2048, 'file-size-limit'],
    ['a.azw3', 500, 'kindle-size-limit'],
    ['a.txt', 100, 'document-size-limit'],
  ])('refuses %s above %d MiB without reading it', async (name, limit, errorCode) => {
    const { importer } = await startServices();

    const file = { name, uri: 'file:///missing', sizeBytes: limit * MEBIBYTE + 1 };

    expect(await importer.importSingleFile(file)).toMatchObject({ errorCode });
  });

  it('refuses an archive of 50,001 entries', async () => {
    const bytes = buildCbz(Object.fromEntries(range(50_001).map(index => [`${index}.jpg`, BYTES])));

    expect(await importContent('a.cbz', bytes)).toMatchObject({ errorCode: 'entry-count-limit' });
  });

  it('refuses an archive that expands beyond the limit', async () => {
    const bytes = Buffer.from(buildCbz({ '1.jpg': BYTES }));
    const centralSizeOffset = bytes.indexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(300 * MEBIBYTE, centralSizeOffset);

    expect(await importContent('a.cbz', bytes)).toMatchObject({ errorCode: 'expanded-size-limit' });
  });
});
