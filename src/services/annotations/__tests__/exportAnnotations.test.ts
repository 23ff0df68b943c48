import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import MarkdownIt from 'markdown-it';
import Papa from 'papaparse';

import { openAnnotatableBook } from '@test/annotations';

import { saveNote } from '../editAnnotation';
import { exportAnnotations } from '../exportAnnotations';

async function exportNote(format, note) {
  const { database, services, highlightText } = await openAnnotatableBook(
    '<p>First, "one".</p><p>Then two.</p>',
  );
  await saveNote(database, await highlightText('First, "one".\nThen two.'), note);
  await exportAnnotations({}, format, services);
  return readFileSync(
    join(services.dataDirectory, services.device.state.sharedFiles[0].path),
    'utf8',
  );
}

const parseCsvRow = csv => Papa.parse(csv, { header: true }).data[0];

it('starts the CSV with a byte order mark', async () => {
  expect(await exportNote('csv', 'Note')).toMatch(/^\ufeff"Title","Author"/);
});

it('preserves commas, quotes, line breaks and emoji in CSV cells', async () => {
  expect(parseCsvRow(await exportNote('csv', 'Café 🐋'))).toMatchObject({
    Title: 'Test Book',
    Chapter: 'Loomings',
    Text: 'First, "one".\nThen two.',
    Note: 'Café 🐋',
  });
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=A1\nsecond line'])(
  'exports %j as text, not as a formula',
  async note => {
    expect(parseCsvRow(await exportNote('csv', note)).Note).toBe(`'${note}`);
  },
);

it('writes Markdown with the book, the chapter and the quoted paragraphs', async () => {
  expect(await exportNote('markdown', 'My note')).toContain(
    '# Test Book\n\nAda Writer\n\n## Loomings\n\n> First, "one".\n>\n> Then two.\n\nMy note\n\n',
  );
});

it.each(['# a', '- a', '1. a', '*a* _b_ `c`', '![a](http://b)', '<img src=a>', '&amp;', '---'])(
  'renders the note %j literally in Markdown',
  async note => {
    const markdown = new MarkdownIt({ html: true });
    expect(markdown.render(await exportNote('markdown', note))).toContain(
      `<p>${markdown.utils.escapeHtml(note)}</p>`,
    );
  },
);

it('opens no share sheet when no annotation matches', async () => {
  const { services, highlightText } = await openAnnotatableBook();
  await highlightText('Ishmael');
  await exportAnnotations({ color: 'pink' }, 'csv', services);
  expect(services.device.state.sharedFiles).toEqual([]);
});
