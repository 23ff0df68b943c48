import { findBook } from '@database/queries/books';
import { describeLocalFile } from '@dev/headless/headlessEnvironment';
import type { Services } from '@services/createServices';

import { getCorpusPath } from '../interop/corpus';

/** Imports a book of the corpus, and returns the plain text of its sections. */
export async function loadCorpusTexts(
  { database, importer, publications }: Services,
  path: string,
) {
  const { bookId } = await importer.importSingleFile(describeLocalFile(getCorpusPath(path)));
  const publication = await publications.openPublication(await findBook(database, bookId));
  return publication.loadSectionTexts();
}
