import { importContent, openContent } from '@test/openContent';

const openText = text => openContent('book.txt', text);

it('reflows hard-wrapped prose', async () => {
  const { lines } = await openText(
    'The ferry did not run at low water, and everybody knew it except for\n' +
      'Owen, who stood at the end of the slip with his suitcase and looked\nat the mud.\n\nHe sat.',
  );

  expect(lines).toEqual([
    'The ferry did not run at low water, and everybody knew it except for Owen, who stood at the end of the slip with his suitcase and looked at the mud.',
    'He sat.',
  ]);
});

it('joins a line that ends early in the middle of a sentence', async () => {
  const { lines } = await openText(
    'The ferry did not run at low water, and everybody in the village knew that.\n\n' +
      '“Is it the tide?” he asked. “Nobody told me about\nthat at the station.”',
  );

  expect(lines[1]).toBe('“Is it the tide?” he asked. “Nobody told me about that at the station.”');
});

it('reflows hard-wrapped Chinese without adding spaces', async () => {
  const line = '山'.repeat(36);

  expect((await openText(`${line}\n${line}\n水。`)).lines).toEqual([`${line}${line}水。`]);
});

it.each([
  ['short verse', ['All night the roof let go its snow,', 'A sackful at a time.']],
  ['lower-case verse', ['the roof', 'lets go', 'its snow']],
  [
    'long verse',
    Array(4).fill('Over the mud and the marsh came the tide in the grey of the morning,'),
  ],
  ['a list', ['1. Warm the pot with water from the kettle and let it stand a while', '2. Pour']],
])('keeps the lines of %s', async (_name, lines) => {
  expect((await openText(lines.join('\n'))).lines).toEqual(lines);
});

it('shows markup as text', async () => {
  expect((await openText('<b>1 & 2</b>')).lines).toEqual(['<b>1 & 2</b>']);
});

it.each([
  'Chapter 12',
  'CHAPTER IV. The Rabbit',
  'Chapter Twenty-One: Home',
  'Prologue',
  'Глава первая',
  'ЧАСТЬ 2',
  '第十二回 灵根育孕',
  '第３話 旅立ち',
])('lists the heading "%s"', async heading => {
  expect((await openText(`\ufeffText.\n\n${heading}\n\nText.`)).contents).toEqual([heading]);
});

it.each([
  'Part of the roof fell.',
  'Глава повес, трибун трактирный,',
  'as we saw in\nChapter 3. There',
  '第一回合，他输了。',
])('does not list the prose "%s"', async prose => {
  expect((await openText(`\ufeffText.\n\n${prose}\n\nText.`)).contents).toEqual([]);
});

it('nests chapters under their part', async () => {
  const { contents } = await openText('Part I\n\nChapter 1\n\nA.\n\nPart II\n\nChapter 2\n\nB.');

  expect(contents).toEqual(['Part I', '  Chapter 1', 'Part II', '  Chapter 2']);
});

it('does not list a printed table of contents', async () => {
  const { contents } = await openText('Chapter 1\nChapter 2\n\nChapter 1\n\nA.\n\nChapter 2\n\nB.');

  expect(contents).toEqual(['Chapter 1', 'Chapter 2']);
});

it('splits a long text without headings into sections', async () => {
  const { publication } = await openText(`${'word '.repeat(200)}\n\n`.repeat(250));

  expect(publication.sectionCount).toBe(3);
});

it('renders Aozora readings as ruby', async () => {
  const { publication } = await openText('\ufeff大きい桃《もも》の木');

  expect((await publication.loadSection(0)).xhtml).toContain('<ruby>桃<rp>《</rp><rt>もも</rt>');
});

it('reads the title and author of a Project Gutenberg header', async () => {
  const { book } = await openText('Title: The Ferry\n\nAuthor: Owen Pryce\n\nText.');

  expect(book).toMatchObject({ title: 'The Ferry', author: 'Owen Pryce' });
});

it.each([
  ['empty-book', ' \n\n'],
  ['unknown-encoding', 'Binary data \0\0\0 and more of it'],
])('refuses a file as %s', async (errorCode, text) => {
  expect(await importContent('book.txt', text)).toMatchObject({ errorCode });
});
