import { maxBy } from 'lodash-es';

import type { Book } from '@database/queries/books';
import { BookOpenError } from '@formats/bookOpenError';
import { createEpubWriter } from '@formats/epub/epubWriter';
import type { EpubMetadata } from '@formats/epub/writeDocuments';
import { getTextDirection } from '@formats/pdf/layout/scripts';
import { REFLOW_CSS } from '@formats/pdf/pageSection';
import type { Publication } from '@formats/publication';
import type { Section } from '@formats/section';
import type { PlatformAdapters } from '@platform/adapters';
import type { Crypto } from '@platform/crypto';

import { planChapters } from './planChapters';
import { getBookIdForHash } from '../import/bookId';
import type { Publications } from '../publication/publications';
import { hashText } from '../storage/hashText';
import { createCheckpoint } from '../tasks/cancellation';
import type { TaskContext } from '../tasks/taskQueue';
import { resolveLanguage } from '../text/language';

export interface ReflowedEpubDependencies extends Pick<PlatformAdapters, 'crypto' | 'fileSystem'> {
  publications: Publications;
}

function hasText({ text }: Section): boolean {
  return text.trim() !== '';
}

/** The sections and their figures are cached, so a retry continues where the last run stopped. */
async function reflowPages(
  publication: Publication,
  { signal, reportProgress }: TaskContext,
): Promise<Section[]> {
  const awaitCheckpoint = createCheckpoint(signal);
  const pages: Section[] = [];
  for (let pageIndex = 0; pageIndex < publication.sectionCount; pageIndex++) {
    await awaitCheckpoint();
    reportProgress({ completedCount: pageIndex, totalCount: publication.sectionCount });
    const page = await publication.loadSection(pageIndex);
    await publication.prepareResources(page.resourcePaths);
    pages.push(page);
  }
  return pages;
}

function createMetadata(book: Book, pages: Section[], crypto: Crypto): EpubMetadata {
  const sampleText = maxBy(pages, page => page.text.length)?.text ?? '';
  return {
    identifier: `urn:uuid:${getBookIdForHash(hashText(`epub:${book.sha256}`, crypto))}`,
    title: book.title,
    author: book.author,
    language: resolveLanguage(book.language, sampleText),
    description: book.description,
    modifiedAt: book.addedAt,
    readingDirection: getTextDirection(sampleText) ?? 'ltr',
  };
}

/** Writes the Text view of a PDF as an EPUB. Returns the indexes of the pages kept as pictures. */
export async function writeReflowedEpub(
  book: Book,
  outputPath: string,
  context: TaskContext,
  { crypto, fileSystem, publications }: ReflowedEpubDependencies,
): Promise<number[]> {
  const publication = await publications.openPublication(book);
  const pages = publication.structure.isScan ? [] : await reflowPages(publication, context);
  if (!pages.some(hasText)) {
    throw new BookOpenError('no-text', `No page of "${book.filePath}" has text`);
  }

  const awaitCheckpoint = createCheckpoint(context.signal);
  const writer = await createEpubWriter(
    outputPath,
    createMetadata(book, pages, crypto),
    REFLOW_CSS,
    fileSystem,
  );
  if (book.coverPath) {
    await writer.addJpeg('cover.jpg', book.coverPath, 'cover-image');
  }
  for (const resourcePath of new Set(pages.flatMap(page => page.resourcePaths))) {
    await awaitCheckpoint();
    await writer.addJpeg(resourcePath, `${publication.resourceDirectory}/${resourcePath}`);
  }
  const { chapters, tableOfContents } = planChapters(
    pages,
    publication.structure.tableOfContents,
    book.title,
  );
  for (const { name, body } of chapters) {
    await awaitCheckpoint();
    await writer.addChapter(name, body);
  }
  await writer.finishBook(tableOfContents);

  return pages.flatMap((page, pageIndex) =>
    !hasText(page) && page.resourcePaths.length > 0 ? pageIndex : [],
  );
}
