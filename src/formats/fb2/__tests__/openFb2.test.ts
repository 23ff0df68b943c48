import { zipSync } from 'fflate';

import { buildFb2 } from '@dev/books/buildFb2';
import { getFootnoteText } from '@services/publication/footnoteText';
import { importContent, openContent } from '@test/openContent';

const openFb2 = options => openContent('book.fb2', buildFb2(options));
const createSection = (title, content) =>
  `<section><title><p>${title}</p></title>${content}</section>`;

it('reads the authors, annotation and series', async () => {
  const { book } = await openFb2({
    titleInfo: `<author><first-name>Vera</first-name><last-name>Lind</last-name></author>
      <author><nickname>Owl</nickname></author><annotation><p>One.</p><p>Two.</p></annotation>
      <sequence name="Seasons" number="3"/>`,
    body: '<p>Text</p>',
  });

  expect(book).toMatchObject({
    author: 'Vera Lind, Owl',
    description: 'One.\nTwo.',
    series: 'Seasons',
    seriesIndex: 3,
  });
});

it('lists nested sections', async () => {
  const body = createSection(
    'Part',
    createSection('A', '<p>1</p>') + createSection('B', '<p>2</p>'),
  );

  expect((await openFb2({ body })).contents).toEqual(['Part', '  A', '  B']);
});

it('lists only the first paragraph of a title that holds a whole chapter', async () => {
  const body = createSection(`One</p><p>${'word '.repeat(200)}`, '');

  expect((await openFb2({ body })).contents).toEqual(['One']);
});

it.each([
  ['a poem', '<poem><stanza><v>One</v><v>Two</v></stanza></poem>'],
  ['an epigraph', '<epigraph><p>One</p><text-author>Two</text-author></epigraph>'],
  ['a table', '<table><tr><th>One</th><td>Two</td></tr></table>'],
])('keeps the lines of %s', async (_name, body) => {
  expect((await openFb2({ body })).lines).toEqual(['One', 'Two']);
});

describe('a note', () => {
  const options = {
    body: '<p>Text<a l:href="#n1" type="note">1</a></p>',
    notes: '<section id="n1"><p>One.</p><p>Two.</p></section><section><p>Other.</p></section>',
  };

  it('is linked as a note reference', async () => {
    const { xhtml } = await (await openFb2(options)).publication.loadSection(0);

    expect(xhtml).toMatch(/noteref.*data-section-index="1" data-anchor-id="n1"/);
  });

  it('has all of its paragraphs in the popup', async () => {
    const section = await (await openFb2(options)).publication.loadSection(1);

    expect(getFootnoteText(section, 'n1')).toBe('One.\nTwo.');
  });
});

it('extracts an image under a generated name, whatever its id', async () => {
  const { publication, services } = await openFb2({
    body: '<image l:href="#../../a.png"/>',
    imagesById: { '../../a.png': Buffer.from('image') },
  });

  await publication.prepareResources((await publication.loadSection(0)).resourcePaths);

  expect(await services.fileSystem.readText(`${publication.resourceDirectory}/0.png`)).toBe(
    'image',
  );
});

it('opens a zipped file', async () => {
  const bytes = zipSync({ 'a.fb2': Buffer.from(buildFb2({ body: '<p>Text</p>' })) });

  expect((await openContent('a.fb2.zip', bytes)).lines).toEqual(['Text']);
});

it('refuses a file that ends inside its body', async () => {
  const [truncatedXml] = buildFb2({ body: '<p>Text</p>' }).split('</body>');

  expect(await importContent('a.fb2', truncatedXml)).toMatchObject({ errorCode: 'corrupt-file' });
});

it('names the nesting limit', async () => {
  await expect(openFb2({ body: '<section>'.repeat(600) })).rejects.toMatchObject({
    code: 'nesting-depth-limit',
  });
});
