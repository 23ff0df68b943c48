import { range } from 'lodash-es';

import { findBook } from '@database/queries/books';
import { getBookKind } from '@formats/bookFormat';
import { getBookOpenErrorCode, type BookOpenErrorCode } from '@formats/bookOpenError';
import type { Publication } from '@formats/publication';
import type { Services } from '@services/createServices';

import { describeLocalFile } from './headlessEnvironment';

const IMPORT_STATUSES: Partial<Record<BookOpenErrorCode, string>> = {
  'drm-protected': 'drm-protected',
  'encrypted-archive': 'password-required',
  'password-required': 'password-required',
};

async function listPageNames(publication: Publication): Promise<string[]> {
  const sections = await Promise.all(range(publication.sectionCount).map(publication.loadSection));
  return sections.flatMap(section => section.resourcePaths);
}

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
    series: book.series,
    hasCover: book.coverPath !== null,
    tocEntryCount: publication.structure.tableOfContents.length,
    sectionCount: publication.sectionCount,
    pageCount: publication.structure.isPageBased ? publication.sectionCount : null,
    hasTextLayer: book.format === 'pdf' ? !publication.structure.isScan : undefined,
    pageNames: getBookKind(book.format) === 'comic' ? await listPageNames(publication) : undefined,
    text: (await publication.loadSectionTexts()).join('\n'),
  };
}

function describeFailure(error: unknown): Record<string, unknown> {
  const errorCode = getBookOpenErrorCode(error);
  const importStatus = IMPORT_STATUSES[errorCode] ?? 'parse-error';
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
