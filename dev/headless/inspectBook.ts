import { findBook } from '@database/queries/books';
import { getBookOpenErrorCode } from '@formats/bookOpenError';
import type { Services } from '@services/createServices';

import { describeLocalFile } from './headlessEnvironment';

async function describeBook(
  bookId: string,
  { database, publications }: Services,
): Promise<Record<string, unknown>> {
  const book = (await findBook(database, bookId))!;
  const publication = await publications.openPublication(book);
  return {
    importStatus: 'success',
    format: book.format,
    title: book.title,
    author: book.author,
    language: book.language,
    hasCover: book.coverPath !== null,
    tocEntryCount: publication.structure.tableOfContents.length,
    sectionCount: publication.sectionCount,
    text: (await publication.loadSectionTexts()).join('\n'),
  };
}

function describeFailure(error: unknown): Record<string, unknown> {
  const errorCode = getBookOpenErrorCode(error);
  const importStatus = errorCode === 'drm-protected' ? errorCode : 'parse-error';
  return { importStatus, errorCode, error: String(error) };
}

/** Runs the app's importer and text extraction on a local file. */
export async function inspectBook(
  path: string,
  services: Services,
): Promise<Record<string, unknown>> {
  const result = await services.importer.importSingleFile(describeLocalFile(path));
  if ('bookId' in result) {
    return describeBook(result.bookId, services).catch(describeFailure);
  }
  return describeFailure(result.status === 'failed' ? result.error : result.status);
}
