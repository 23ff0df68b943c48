import {
  countMatchesByBook,
  listMatchingPassages,
  type BookMatchCount,
} from '@database/passageIndex/queries';
import { createStoredLocator, type StoredLocator } from '@formats/locator';

import type { PassageIndex } from './passageIndex';
import { findPhrase, parsePhrase } from './terms';
import { createSnippet, type Snippet } from '../search/searchPublication';

export interface PassageMatch {
  /** The start of the first matching word. */
  locator: StoredLocator;
  chapterTitle: string;
  snippet: Snippet;
}

/** Lists the indexed books that contain the words of `query` in that order. */
export async function searchIndexedBooks(
  query: string,
  passageIndex: PassageIndex,
): Promise<BookMatchCount[]> {
  const phrase = parsePhrase(query);
  return phrase ? countMatchesByBook(await passageIndex.getDatabase(), phrase) : [];
}

/** Returns the first `limit` matches of `query` in one book, at most one for each passage. */
export async function searchBookPassages(
  query: string,
  bookId: string,
  limit: number,
  passageIndex: PassageIndex,
): Promise<PassageMatch[]> {
  const phrase = parsePhrase(query);
  if (!phrase) {
    return [];
  }
  const passages = await listMatchingPassages(
    await passageIndex.getDatabase(),
    phrase,
    bookId,
    limit,
  );
  return passages.flatMap(({ sectionIndex, startOffset, chapterTitle, text }) => {
    const range = findPhrase(text, phrase);
    if (!range) {
      return [];
    }
    const { quote } = createStoredLocator({ sectionIndex, offset: range.startOffset }, text);
    return {
      locator: { sectionIndex, offset: startOffset + range.startOffset, quote },
      chapterTitle,
      snippet: createSnippet(text, range.startOffset, range.endOffset),
    };
  });
}
