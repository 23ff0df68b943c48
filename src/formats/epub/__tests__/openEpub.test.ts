import { createHash } from 'node:crypto';

import { mapKeys, mapValues } from 'lodash-es';

import { createEpubFiles, EPUB_IDENTIFIER, zipFiles } from '@dev/epub/buildEpub';
import { createEncryptionXml, createEpubOptions, createTestEpub } from '@test/books';
import { openTestBook } from '@test/services';

const CHAPTERS = [
  {
    title: 'Salt & Stone',
    body: '<p>One\u00a0café<br/>two</p><h3 id="end">Three</h3>',
    subheadings: [{ title: 'The\u00a0End', id: 'end' }],
  },
];

function openEpubFiles(files) {
  return openTestBook({ name: 'book.epub', bytes: zipFiles(files) });
}

function createReplacer(searchText, replacement) {
  return files => mapValues(files, content => content.replaceAll(searchText, replacement));
}

describe.each([2, 3])('EPUB %i', version => {
  it.each([
    ['valid markup', files => files],
    ['a bare ampersand', createReplacer('&amp;', '&')],
    ['an undeclared entity', createReplacer('\u00a0', '&nbsp;')],
    ['an unclosed br', createReplacer('<br/>', '<br>')],
    ['a byte-order mark', createReplacer('<?xml', '\ufeff<?xml')],
    ['references in another letter case', createReplacer('="chapter-1', '="Chapter-1')],
    ['UTF-16', files => mapValues(files, text => Buffer.from(`\ufeff${text}`, 'utf16le'))],
    ['an enclosing directory', files => mapKeys(files, (_, path) => `My Book/${path}`)],
  ])('reads the title, contents and text with %s', async (_description, alterFiles) => {
    const options = createEpubOptions({ title: 'Ebb & Flow', chapters: CHAPTERS, version });

    const { book, publication } = await openEpubFiles(alterFiles(createEpubFiles(options)));

    expect(book.title).toBe('Ebb & Flow');
    expect(await publication.loadSectionTexts()).toEqual(['One\u00a0café\ntwo\nThree\n']);
    expect(publication.structure.tableOfContents).toEqual([
      { title: 'Salt & Stone', depth: 0, target: { sectionIndex: 0, anchorId: null } },
      { title: 'The\u00a0End', depth: 1, target: { sectionIndex: 0, anchorId: 'end' } },
    ]);
  });
});

it.each([
  ['<dc:identifier>urn:isbn:978-0-306-40615-7</dc:identifier>', { isbn: '9780306406157' }],
  ['<dc:creator opf:role="trl">A Translator</dc:creator>', { author: 'Ada Writer' }],
  ['<dc:description>&lt;p&gt;A tale.&lt;/p&gt;</dc:description>', { description: 'A tale.' }],
  [
    '<meta name="calibre:series" content="Tides"/><meta name="calibre:series_index" content="2"/>',
    { series: 'Tides', seriesIndex: 2 },
  ],
])('reads the metadata %s', async (metadataXml, expectedFields) => {
  const { book } = await openTestBook(createTestEpub({ metadataXml }));

  expect(book).toMatchObject(expectedFields);
});

it('keeps the line breaks of a class that preserves whitespace', async () => {
  const chapters = [{ title: 'Poem', body: '<div class="verse">One\n  two</div>' }];
  const css = 'div.verse { white-space: pre-wrap }';

  const { publication } = await openTestBook(createTestEpub({ chapters, css }));

  expect(await publication.loadSectionTexts()).toEqual(['One\n  two\n']);
});

it('loads stylesheets that import each other once each', async () => {
  const resources = { 'base.css': '@import "style.css"; b{color:blue}' };
  const css = '@import url(base.css); i{color:red}';

  const { publication } = await openTestBook(createTestEpub({ resources, css }));

  const { stylesheets } = await publication.loadSection(0);
  expect(stylesheets).toEqual(['b{color:blue}', 'i{color:red}']);
});

it('restores an obfuscated font', async () => {
  const font = Uint8Array.from({ length: 2000 }, (_, index) => index);
  const key = createHash('sha1').update(EPUB_IDENTIFIER).digest();
  const obfuscated = font.map((byte, index) => (index < 1040 ? byte ^ key[index % 20] : byte));
  const { services, publication } = await openEpubFiles({
    ...createEpubFiles(createEpubOptions({ resources: { 'font.ttf': obfuscated } })),
    'META-INF/encryption.xml': createEncryptionXml(
      'http://www.idpf.org/2008/embedding',
      'book/font.ttf',
    ),
  });

  await publication.prepareResources(['book/font.ttf']);

  const fontPath = `${publication.resourceDirectory}/book/font.ttf`;
  expect(await services.fileSystem.readBytes(fontPath)).toEqual(font);
});
