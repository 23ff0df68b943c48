import { createTestEpub } from '@test/books';
import { listBookFiles, openTestBook, startServices } from '@test/services';

import { deleteBook } from '../../library/deleteBook';
import { getBookCacheDirectory } from '../../storage/paths';

const CHAPTERS = [
  { title: 'One', body: '<p>First</p>' },
  {
    title: 'Two',
    body: '<p>Second</p><p id="b">Third</p>',
    subheadings: [{ title: 'B', id: 'b' }],
  },
];

async function reopenAfterRelaunch(dataDirectory, book) {
  const services = await startServices(dataDirectory);
  jest.spyOn(services.zipArchive, 'listEntries');
  return { services, publication: await services.publications.openPublication(book) };
}

let opened;
beforeEach(async () => {
  opened = await openTestBook(createTestEpub({ chapters: CHAPTERS }));
});

it('has exact lengths and chapter offsets once all sections are converted', async () => {
  await opened.publication.convertAllSections();

  const { sectionLengths, chapters } = opened.publication.getIndex();
  expect(sectionLengths).toEqual([6, 13]);
  expect(chapters.at(-1).start).toEqual({ sectionIndex: 1, offset: 7 });
});

it('reads a cached section without opening the book file', async () => {
  await opened.publication.loadSection(1);
  const { services, publication } = await reopenAfterRelaunch(
    opened.services.dataDirectory,
    opened.book,
  );

  await publication.loadSection(1);

  expect(services.zipArchive.listEntries).not.toHaveBeenCalled();
});

it('converts a section again when its cache file is truncated', async () => {
  const sectionPath = `${getBookCacheDirectory(opened.book.sha256)}/sections/0.json`;
  await opened.services.fileSystem.writeFile(sectionPath, '{"xhtml":"<ht');

  expect(await opened.publication.loadSection(0)).toMatchObject({ text: 'First\n' });
});

it('leaves no file when the book is deleted during its conversion', async () => {
  const conversion = opened.publication.convertAllSections();

  await Promise.allSettled([conversion, deleteBook(opened.book, opened.services)]);

  expect(listBookFiles(opened.services.dataDirectory)).toEqual([]);
});
