import { expect, test } from '@playwright/test';

import { findBook } from '@database/queries/books';
import { createHeadlessEnvironment, describeLocalFile } from '@dev/headless/headlessEnvironment';
import { createServices } from '@services/createServices';
import { getImportedBookId } from '@services/import/importFile';
import { extractComicPage } from '@services/publication/comicPages';

import { getCorpusPath, listCorpusEntries } from './corpus';
import { launchWebKit } from '../support/browserEngine';
import { connectToFilePage } from '../support/connectToFilePage';

test('WebKit extracts the last page of a CBR', async () => {
  const { path, expected } = listCorpusEntries('comic').find(
    entry => entry.expected.format === 'cbr',
  )!;
  const services = await createServices(createHeadlessEnvironment(test.info().outputPath()));
  const { database, importer, publications, workerPage } = services;
  const { page, closePage } = await connectToFilePage(
    await launchWebKit(),
    services,
    'worker',
    workerPage.hostFunctions,
  );
  workerPage.store.setState({ page });

  try {
    const bookId = getImportedBookId(
      await importer.importSingleFile(describeLocalFile(getCorpusPath(path))),
    );
    const publication = await publications.openPublication((await findBook(database, bookId))!);
    const pagePath = await extractComicPage(publication, expected.pageCount - 1);

    expect(await services.fileSystem.hashFile(pagePath)).toBe(expected.pages.at(-1).sha256);
  } finally {
    await closePage();
  }
});
