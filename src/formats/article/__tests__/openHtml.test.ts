import { importTestFile, openTestBook, startServices } from '@test/services';

const createFile = html => ({ name: 'page.html', bytes: Buffer.from(html) });

test('an empty file is refused', async () => {
  const result = await importTestFile(await startServices(), createFile(' \n'));

  expect(result).toMatchObject({ status: 'failed', errorCode: 'empty-book' });
});

test('each heading has an anchor at its first character', async () => {
  const { publication } = await openTestBook(
    createFile('<h1>One</h1><p>Text</p><h2 class="a">Two</h2>'),
  );

  const { anchors, text } = await publication.loadSection(0);

  expect(anchors.map(({ startOffset }) => text.slice(startOffset, startOffset + 3))).toEqual([
    'One',
    'Two',
  ]);
});
