import type { BookDetails, BookKeys } from '@database/queries/books';

import { foldText } from '../search/foldText';

const IGNORED_TITLE_PREFIX_PATTERN = /^["'([]*((the|an?) (?=\S))?/;
const PADDED_NUMBER_LENGTH = 8;

/** A title sorts without a leading English article, and with its numbers in numeric order. */
export function createBookKeys({
  title,
  author,
  series,
}: Pick<BookDetails, 'title' | 'author' | 'series'>): BookKeys {
  const titleKey = foldText(title);
  return {
    titleKey,
    titleSortKey: titleKey
      .replace(IGNORED_TITLE_PREFIX_PATTERN, '')
      .replace(/\d+/g, digits => digits.padStart(PADDED_NUMBER_LENGTH, '0')),
    authorKey: foldText(author),
    seriesKey: foldText(series ?? ''),
  };
}
