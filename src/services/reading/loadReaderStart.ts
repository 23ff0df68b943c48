import type { Database } from '@database/database';
import { findBook } from '@database/queries/books';
import { BookOpenError } from '@formats/bookOpenError';
import type { Locator, StoredLocator } from '@formats/locator';
import type { Publication } from '@formats/publication';

import type { ReaderStart } from './readerController';
import { restoreLocator } from '../publication/locators';
import type { Publications } from '../publication/publications';

/** Short enough that the passage is on the first page at the largest font size. */
const MAX_CONTEXT_LENGTH = 100;

/** Moves `passage` back to the start of its paragraph or sentence, if that is near. */
async function includeContext(publication: Publication, passage: StoredLocator): Promise<Locator> {
  const { sectionIndex, offset } = await restoreLocator(publication, passage);
  const { text } = await publication.loadSection(sectionIndex);
  const context = `\n${text}`.slice(Math.max(0, offset - MAX_CONTEXT_LENGTH), offset + 1);
  const sentenceStart = /(?:\n|[.!?][”’"]? |。)([^\n]*)$/.exec(context)?.[1] ?? '';
  return { sectionIndex, offset: offset - sentenceStart.length };
}

export async function loadReaderStart(
  bookId: string,
  passage: StoredLocator | undefined,
  { database, publications }: { database: Database; publications: Publications },
): Promise<ReaderStart> {
  const book = await findBook(database, bookId);
  if (!book) {
    throw new BookOpenError('missing-file', `No book has id ${bookId}`);
  }
  const publication = await publications.openPublication(book);
  return {
    book,
    publication,
    position: await restoreLocator(publication, book.locator),
    target: passage ? await includeContext(publication, passage) : null,
  };
}
