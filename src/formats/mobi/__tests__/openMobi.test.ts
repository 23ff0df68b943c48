import { setTimeout as delay } from 'node:timers/promises';

import { range } from 'lodash-es';

import { buildKf8, buildMobi6, buildPalmDoc } from '@dev/books/buildKindleBook';
import { resolveLinkTarget } from '@services/publication/locators';
import { importContent, openContent } from '@test/openContent';

import { openMobi } from '../openMobi';

async function readTextAtFirstLink({ publication, texts }) {
  const { xhtml } = await publication.loadSection(0);
  const [, index, anchorId] = /data-section-index="(\d+)" data-anchor-id="(.*?)"/.exec(xhtml);
  const locator = await resolveLinkTarget(publication, { sectionIndex: Number(index), anchorId });
  return texts[locator.sectionIndex].slice(locator.offset).trim();
}

it('reads EXTH metadata', async () => {
  const exth = [
    [100, 'Ann'],
    [100, 'Bob'],
    [103, '<p>About</p>'],
    [524, 'de'],
  ];

  const { book } = await openContent('a.mobi', buildMobi6('<p>A</p>', { title: 'Käse', exth }));

  expect(book).toMatchObject({
    title: 'Käse',
    author: 'Ann, Bob',
    description: 'About',
    language: 'de',
  });
});

it('refuses an encrypted book as DRM-protected', async () => {
  const result = await importContent('a.mobi', buildMobi6('<p>A</p>', { encryptionType: 2 }));

  expect(result).toMatchObject({ errorCode: 'drm-protected' });
});

it('reads a plain PalmDOC file as text', async () => {
  const { lines } = await openContent('a.pdb', buildPalmDoc('Memo', 'Chapter 1\n\na <b> c'));

  expect(lines).toEqual(['Chapter 1', 'a <b> c']);
});

describe('MOBI 6', () => {
  const html =
    '<guide><reference type="toc" filepos=0 /></guide><a filepos=000211>Next</a>'.padEnd(183) +
    '<mbp:pagebreak/><p>Käse</p><p>Target</p>';

  it('resolves a link by its byte position', async () => {
    expect(await readTextAtFirstLink(await openContent('a.mobi', buildMobi6(html)))).toBe('Target');
  });

  it('reads the contents page when there is no index', async () => {
    expect((await openContent('a.mobi', buildMobi6(html))).contents).toEqual(['Next']);
  });

  it('makes no blank section of repeated page breaks', async () => {
    const bytes = buildMobi6('<p>A</p><mbp:pagebreak/> <mbp:pagebreak/><p>B</p><mbp:pagebreak/>');

    expect((await openContent('a.mobi', bytes)).texts).toEqual(['A\n', 'B\n']);
  });
});

describe('KF8', () => {
  const cjkChapters = range(6).map(index => ({
    title: `第${index}章`,
    body: `<h1>第${index}章</h1><p>${'山水'.repeat(1500)}</p>`,
  }));

  it('resolves a link to an offset in a fragment', async () => {
    const bytes = buildKf8([
      { title: 'A', body: '<a href="kindle:pos:fid:0001:off:000000000C">Next</a>' },
      { title: 'B', body: '<p>Käse</p><p>Target</p>' },
    ]);

    expect(await readTextAtFirstLink(await openContent('a.azw3', bytes))).toBe('Target');
  });

  it('applies the stylesheet flow', async () => {
    const bytes = buildKf8([{ title: 'A', body: '<p>A</p>' }], { css: 'p{font-style:italic}' });

    const { publication } = await openContent('a.azw3', bytes);

    expect((await publication.loadSection(0)).stylesheets).toEqual(['p{font-style:italic}']);
  });

  it('keeps characters that span records when sections load concurrently', async () => {
    const { book, services } = await openContent('a.azw3', buildKf8(cjkChapters));
    let readCount = 0;
    const readRange = (...parameters) =>
      delay((readCount++ * 7) % 5).then(() => services.fileSystem.readRange(...parameters));
    const parser = await openMobi(book, { fileSystem: { ...services.fileSystem, readRange } });

    const sections = await Promise.all(range(6).map(parser.convertSection));

    expect(sections.map(section => section.text)).toEqual(
      range(6).map(index => `第${index}章\n${'山水'.repeat(1500)}\n`),
    );
  });

  it('leads each contents entry to its heading', async () => {
    const { publication, texts } = await openContent('a.azw3', buildKf8(cjkChapters));

    const headings = publication
      .getIndex()
      .chapters.map(({ start }) => texts[start.sectionIndex].slice(start.offset).split('\n')[0]);

    expect(headings).toEqual(['第0章', '第1章', '第2章', '第3章', '第4章', '第5章']);
  });
});

it.each([
  ['a.mobi', options => buildMobi6('<img recindex="00002">', options)],
  [
    'a.azw3',
    options => buildKf8([{ title: 'A', body: '<img src="kindle:embed:0002"/>' }], options),
  ],
  ['a.prc', options => buildPalmDoc('Memo', '<html><img recindex="00002"></html>', options)],
])('extracts the image that %s refers to', async (name, buildBook) => {
  const images = [Buffer.from('first'), Buffer.from('second')];
  const { publication, services } = await openContent(name, buildBook({ images }));
  const { resourcePaths } = await publication.loadSection(0);

  await publication.prepareResources(resourcePaths);

  const path = `${publication.resourceDirectory}/${resourcePaths[0]}`;
  expect(await services.fileSystem.readText(path)).toBe('second');
});
