import { clamp, sum } from 'lodash-es';

import { compareLocators, type Locator } from '@formats/locator';
import type { Chapter, PublicationIndex } from '@formats/publication';

/** Returns the number of characters in the book before `locator`. */
export function getCharacterPosition(
  { sectionLengths }: PublicationIndex,
  { sectionIndex, offset }: Locator,
): number {
  return sum(sectionLengths.slice(0, sectionIndex)) + offset;
}

export function getProgress(index: PublicationIndex, locator: Locator): number {
  if (index.isPageBased) {
    return (locator.sectionIndex + 1) / index.sectionLengths.length;
  }
  const totalLength = sum(index.sectionLengths);
  return totalLength === 0 ? 0 : clamp(getCharacterPosition(index, locator) / totalLength, 0, 1);
}

export function getLocatorAtProgress(
  { sectionLengths, isPageBased }: PublicationIndex,
  progress: number,
): Locator {
  if (isPageBased) {
    const pageNumber = Math.max(1, Math.round(progress * sectionLengths.length));
    return { sectionIndex: pageNumber - 1, offset: 0 };
  }
  let offset = Math.round(progress * sum(sectionLengths));
  let sectionIndex = 0;
  while (sectionIndex < sectionLengths.length - 1 && offset >= sectionLengths[sectionIndex]) {
    offset -= sectionLengths[sectionIndex++];
  }
  return { sectionIndex, offset };
}

export function findChapterAt({ chapters }: PublicationIndex, locator: Locator): Chapter | null {
  return chapters.findLast(chapter => compareLocators(chapter.start, locator) <= 0) ?? null;
}

export function findChapterBefore(
  { chapters }: PublicationIndex,
  locator: Locator,
): Chapter | null {
  return chapters.findLast(chapter => compareLocators(chapter.start, locator) < 0) ?? null;
}

export function findChapterAfter({ chapters }: PublicationIndex, locator: Locator): Chapter | null {
  return chapters.find(chapter => compareLocators(chapter.start, locator) > 0) ?? null;
}

export interface PositionSummary {
  progress: number;
  chapter: Chapter | null;
  hasChapters: boolean;
  /** In a book without chapters, this is `bookRemainingLength`. */
  chapterRemainingLength: number;
  bookRemainingLength: number;
  /** Null unless the book is page-based. */
  page: { number: number; total: number } | null;
}

export function summarizePosition(index: PublicationIndex, locator: Locator): PositionSummary {
  const position = getCharacterPosition(index, locator);
  const bookEnd = sum(index.sectionLengths);
  const nextChapter = findChapterAfter(index, locator);
  const chapterEnd = nextChapter ? getCharacterPosition(index, nextChapter.start) : bookEnd;
  return {
    progress: getProgress(index, locator),
    chapter: findChapterAt(index, locator),
    hasChapters: index.chapters.length > 0,
    chapterRemainingLength: Math.max(0, chapterEnd - position),
    bookRemainingLength: Math.max(0, bookEnd - position),
    page: index.isPageBased
      ? { number: locator.sectionIndex + 1, total: index.sectionLengths.length }
      : null,
  };
}
