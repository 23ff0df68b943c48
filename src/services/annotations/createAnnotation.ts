import type { Database } from '@database/database';
import {
  insertAnnotation,
  listSectionHighlights,
  type Annotation,
} from '@database/queries/annotations';
import type { Book } from '@database/queries/books';
import type { HighlightColor } from '@database/tables/annotations';
import { compareLocators, type Locator } from '@formats/locator';
import type { Publication } from '@formats/publication';
import type { Crypto } from '@platform/crypto';
import type { TextSelection } from '@platform/viewer';
import { getMessage } from '@strings/messages';

import type { DataChanges } from '../dataChanges';
import { buildSearchText, setHighlightColor } from './editAnnotation';
import { storeLocator } from '../publication/locators';
import { summarizePosition } from '../publication/progress';

interface OpenBook {
  book: Book;
  publication: Publication;
}

interface CreateAnnotationDependencies {
  crypto: Crypto;
  database: Database;
  dataChanges: DataChanges;
}

const DEFAULT_HIGHLIGHT_COLOR = 'yellow';
const BOOKMARK_EXCERPT_PATTERN = /^.{0,100}\S{0,20}/u;
const BOOKMARK_SOURCE_LENGTH = 400;

async function createAnnotation(
  { book, publication }: OpenBook,
  start: Locator,
  content: Pick<Annotation, 'type' | 'text' | 'color' | 'locatorEnd'>,
  { crypto, database, dataChanges }: CreateAnnotationDependencies,
): Promise<Annotation> {
  const locatorStart = await storeLocator(publication, start);
  const { chapter, page, progress } = summarizePosition(publication.getIndex(), start);
  const values = {
    ...content,
    id: crypto.createUuid(),
    bookId: book.id,
    locatorStart,
    note: null,
    chapterTitle: page ? getMessage('notes.page', page) : (chapter?.title ?? ''),
    progress,
    searchText: buildSearchText(content.text, null),
    createdAt: Date.now(),
  };
  await insertAnnotation(database, values);
  dataChanges.notifyChange('annotations');
  return { ...values, bookTitle: book.title, bookAuthor: book.author };
}

/**
 * Highlights `selection`, or returns the highlight that already has its range. A null `color` keeps
 * the colour of that highlight.
 */
export async function createHighlight(
  openBook: OpenBook,
  { range: { start, end }, text }: Pick<TextSelection, 'range' | 'text'>,
  color: HighlightColor | null,
  dependencies: CreateAnnotationDependencies,
): Promise<Annotation> {
  const { sectionIndex } = start;
  const highlights = await listSectionHighlights(
    dependencies.database,
    openBook.book.id,
    sectionIndex,
    sectionIndex,
  );
  const existing = highlights.find(
    highlight => highlight.text === text && compareLocators(highlight.locatorStart, start) === 0,
  );
  if (existing) {
    return color ? setHighlightColor(existing, color, dependencies) : existing;
  }
  const locatorEnd = await storeLocator(openBook.publication, end);
  return createAnnotation(
    openBook,
    start,
    { type: 'highlight', text, color: color ?? DEFAULT_HIGHLIGHT_COLOR, locatorEnd },
    dependencies,
  );
}

export async function createBookmark(
  openBook: OpenBook,
  locator: Locator,
  dependencies: CreateAnnotationDependencies,
): Promise<Annotation> {
  const section = await openBook.publication.loadSection(locator.sectionIndex);
  const source = section.text
    .slice(locator.offset, locator.offset + BOOKMARK_SOURCE_LENGTH)
    .replace(/\s+/g, ' ')
    .trim();
  const [excerpt] = BOOKMARK_EXCERPT_PATTERN.exec(source)!;
  const text = excerpt === source ? excerpt : `${excerpt}…`;
  return createAnnotation(
    openBook,
    locator,
    { type: 'bookmark', text, color: null, locatorEnd: null },
    dependencies,
  );
}
