import { findBook, listBooks } from '@database/queries/books';
import { createTestEpub } from '@test/books';
import {
  addBook,
  importTestFile,
  listBookFiles,
  startServices,
  writeExternalFile,
} from '@test/services';

import { deleteBook } from '../../library/deleteBook';
import { savePosition } from '../../reading/savePosition';

const LOCATOR = { sectionIndex: 1, offset: 0, quote: '' };

let services;
beforeEach(async () => {
  services = await startServices();
});

it('detects an EPUB by its content, whatever its extension', async () => {
  const book = await addBook(services, { ...createTestEpub(), name: 'download.bin' });

  expect(book.format).toBe('epub');
});

it('uses the file name when the book has no title', async () => {
  const book = await addBook(services, { ...createTestEpub({ title: '' }), name: 'Vol. 2.epub' });

  expect(book.title).toBe('Vol. 2');
});

it('imports a book whose cover is not an image, without a cover', async () => {
  const file = createTestEpub({ coverName: 'cover.png', resources: { 'cover.png': 'not a PNG' } });

  expect(await addBook(services, file)).toMatchObject({ coverPath: null });
});

it('keeps two books with the same identifier and title apart', async () => {
  const first = await addBook(services, createTestEpub({ css: 'p{margin:0}' }));
  const second = await addBook(services, createTestEpub({ css: 'p{margin:1em}' }));

  await savePosition(services.database, first.id, LOCATOR, 0.5);

  expect(await findBook(services.database, second.id)).toMatchObject({ progress: 0 });
});

it('imports one of two concurrent copies of a file', async () => {
  const results = await Promise.all([
    importTestFile(services, createTestEpub()),
    importTestFile(services, createTestEpub()),
  ]);

  expect(results.map(result => result.status)).toEqual(['imported', 'duplicate']);
});

it('imports a deleted book again as unread', async () => {
  const book = await addBook(services, createTestEpub());
  await savePosition(services.database, book.id, LOCATOR, 0.5);
  await deleteBook(book, services);

  const importedBook = await addBook(services, createTestEpub());

  expect(importedBook).toMatchObject({ id: book.id, title: 'Test Book', status: 'unread' });
});

it('restores the missing file of a book that is already in the library', async () => {
  const book = await addBook(services, createTestEpub());
  await services.fileSystem.deleteEntry(book.filePath);

  await importTestFile(services, createTestEpub());

  expect(listBookFiles(services.dataDirectory)).toEqual([book.filePath]);
});

it('refuses a file that is larger than the free space before copying it', async () => {
  jest.spyOn(services.fileSystem, 'getFreeSpaceBytes').mockResolvedValue(100);

  const result = await importTestFile(services, createTestEpub());

  expect(result).toMatchObject({ status: 'failed', errorCode: 'insufficient-storage' });
});

it('leaves no file when the disk fills up at the commit', async () => {
  jest.spyOn(services.database, 'runTransaction').mockRejectedValue(new Error('disk is full'));

  const result = await importTestFile(services, createTestEpub());

  expect(result.errorCode).toBe('insufficient-storage');
  expect(listBookFiles(services.dataDirectory)).toEqual([]);
});

it.each([
  ['fileSystem', 'readRange'],
  ['fileSystem', 'moveEntry'],
  ['database', 'runTransaction'],
])('leaves no book and no file after a kill at %s.%s', async (serviceName, methodName) => {
  await new Promise(resolve => {
    jest.spyOn(services[serviceName], methodName).mockImplementation(() => {
      resolve();
      return new Promise(() => {});
    });
    importTestFile(services, createTestEpub());
  });

  const { database } = await startServices(services.dataDirectory);

  expect(await listBooks(database)).toEqual([]);
  expect(listBookFiles(services.dataDirectory)).toEqual([]);
});

it('keeps the finished files of a cancelled batch', async () => {
  const files = ['One', 'Two', 'Three'].map(title => writeExternalFile(createTestEpub({ title })));
  services.dataChanges.addListener(() => {
    services.taskQueue.cancelTask(services.taskQueue.store.getState().tasks[0].id);
  });

  const results = await services.importer.importFiles(files);

  expect(results.map(result => result.status)).toEqual(['imported', 'cancelled', 'cancelled']);
});
