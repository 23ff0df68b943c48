import { openContent } from '@test/openContent';

const openMarkdown = text => openContent('notes.md', text);

async function renderMarkdown(text) {
  return (await (await openMarkdown(text)).publication.loadSection(0)).xhtml;
}

it('reads front matter as metadata', async () => {
  const { book } = await openMarkdown(
    '---\ntitle: 1984\nauthor: [Ann, Bob]\nlang: en\nseries: Notes\nseries_index: 2\n---\nText',
  );

  expect(book).toMatchObject({
    title: '1984',
    author: 'Ann, Bob',
    language: 'en',
    series: 'Notes',
    seriesIndex: 2,
  });
});

it('does not show front matter', async () => {
  expect((await openMarkdown('---\ntitle: Tea\n---\nText')).lines).toEqual(['Text']);
});

it('keeps text between two leading rules', async () => {
  expect((await openMarkdown('---\nA motto\n\n---\nText')).lines).toContain('A motto');
});

it('takes the title from a first-level heading', async () => {
  expect((await openMarkdown('# On *Tea*\n\nText')).book.title).toBe('On Tea');
});

it('lists nested headings, but not comments in code', async () => {
  const { contents } = await openMarkdown('## A\n\n#### B\n\n```\n# comment\n```\n\nC\n---');

  expect(contents).toEqual(['A', '  B', 'C']);
});

it('keeps the whitespace of code', async () => {
  expect((await openMarkdown('```\nif a:\n    b < c\n```')).lines).toEqual(['if a:', '    b < c']);
});

it('renders a table', async () => {
  expect(await renderMarkdown('| A |\n| - |\n| 1 |')).toMatch(/<table>.*<th>A.*<td>1/s);
});

it('links to a heading in a later section', async () => {
  const xhtml = await renderMarkdown(`[end](#the-end) ${'word '.repeat(1000)}\n\n# The End`);

  expect(xhtml).toContain('data-section-index="1" data-anchor-id="the-end"');
});

it('removes scripts and remote images', async () => {
  const xhtml = await renderMarkdown('<script>alert(1)</script>\n\n![](https://example.com/a.png)');

  expect(xhtml).not.toMatch(/alert|example/);
});
