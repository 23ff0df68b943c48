import { range } from 'lodash-es';

import { countBooks } from '@database/queries/bookListing';
import { createHeadlessEnvironment } from '@dev/headless/headlessEnvironment';
import { createNumberedChapters, createTestEpub } from '@test/books';
import { createNumberedRecords, insertBookRecords } from '@test/library';
import {
  addBook,
  createTestDirectory,
  listBookFiles,
  startServices,
  writeExternalFile,
} from '@test/services';

import { createServices } from '../../createServices';
import { savePosition } from '../../reading/savePosition';
import { DATABASE_PATH } from '../../storage/paths';

const FILE = createTestEpub({ metadataXml: '<dc:subject>Sea</dc:subject>' });

/** Returns the statement and written-row counts of an import and of a page turn. */
async function measureDatabaseWork(bookCount: number) {
  const environment = createHeadlessEnvironment(createTestDirectory());
  const connection = await environment.sqlDriver.openConnection(DATABASE_PATH);
  const executeStatement = jest.fn(connection.executeStatement);
  const sqlDriver = { openConnection: async () => ({ ...connection, executeStatement }) };
  const services = await createServices({ ...environment, sqlDriver });
  const [bookId] = await insertBookRecords(services.database, createNumberedRecords(bookCount));
  const countWrittenRows = async () =>
    Number(await connection.executeStatement('select total_changes()', []));

  async function measureAction(runAction: () => Promise<unknown>) {
    const initialRowCount = await countWrittenRows();
    executeStatement.mockClear();
    await runAction();
    return {
      statementCount: executeStatement.mock.calls.length,
      rowCount: (await countWrittenRows()) - initialRowCount,
    };
  }

  const locator = { sectionIndex: 1, offset: 5, quote: '' };
  return {
    import: await measureAction(() => addBook(services, FILE)),
    pageTurn: await measureAction(() => savePosition(services.database, bookId, locator, 0.3)),
  };
}

it('does the same database work with 10 and with 10,000 books', async () => {
  const smallLibraryWork = await measureDatabaseWork(10);

  expect(smallLibraryWork.pageTurn.rowCount).toBe(1);
  expect(await measureDatabaseWork(10_000)).toEqual(smallLibraryWork);
}, 180_000);

it('completes a terminated batch import without duplicates or orphan files', async () => {
  const chapters = createNumberedChapters(1, 10);
  const files = range(19).map(index =>
    writeExternalFile(createTestEpub({ title: `Book ${index}`, chapters })),
  );
  files.push(writeExternalFile({ name: 'Corrupt.epub', bytes: FILE.bytes.slice(0, 300) }));
  const { fileSystem, importer, dataDirectory } = await startServices();
  const { moveEntry } = fileSystem;
  let moveCount = 0;
  await new Promise<void>(reportTermination => {
    // The tenth import stops for good after storing its file and before committing its row.
    jest.spyOn(fileSystem, 'moveEntry').mockImplementation(async (sourcePath, targetPath) => {
      await moveEntry(sourcePath, targetPath);
      if (targetPath.endsWith('.epub') && ++moveCount === 10) {
        await new Promise(() => reportTermination());
      }
    });
    void importer.importFiles(files);
  });

  const relaunched = await startServices(dataDirectory);
  await relaunched.importer.importFiles(files);

  expect(await countBooks(relaunched.database, {})).toBe(19);
  expect(listBookFiles(dataDirectory)).toHaveLength(19);
});
