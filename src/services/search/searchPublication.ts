import type { LocatorRange } from '@formats/locator';
import type { Publication } from '@formats/publication';

import { createOffsetMapper, foldText } from './foldText';
import { createCheckpoint } from '../tasks/cancellation';

export interface Snippet {
  before: string;
  match: string;
  after: string;
}

export interface SearchMatch {
  range: LocatorRange;
  snippet: Snippet;
}

export const MAX_MATCH_COUNT = 2000;
const CONTEXT_BEFORE_LENGTH = 40;
const CONTEXT_AFTER_LENGTH = 80;

export interface SearchableSection {
  text: string;
  foldedText: string;
}

/** Folds the whole text once, so that each query is a plain substring search. */
export async function loadSearchableSections(
  publication: Publication,
  signal?: AbortSignal,
): Promise<SearchableSection[]> {
  const awaitCheckpoint = createCheckpoint(signal);
  const sections: SearchableSection[] = [];
  for (const text of await publication.loadSectionTexts(signal)) {
    await awaitCheckpoint();
    sections.push({ text, foldedText: foldText(text) });
  }
  return sections;
}

export function createSnippet(text: string, startOffset: number, endOffset: number): Snippet {
  const before = text.slice(Math.max(0, startOffset - CONTEXT_BEFORE_LENGTH), startOffset);
  const after = text.slice(endOffset, endOffset + CONTEXT_AFTER_LENGTH);
  const isAtParagraphStart = before.includes('\n') || startOffset <= CONTEXT_BEFORE_LENGTH;
  const isAtParagraphEnd = after.includes('\n') || after.length < CONTEXT_AFTER_LENGTH;
  return {
    before: isAtParagraphStart
      ? before.slice(before.lastIndexOf('\n') + 1)
      : `…${before.replace(/^\S*\s/, '')}`,
    match: text.slice(startOffset, endOffset).replaceAll('\n', ' '),
    after: isAtParagraphEnd ? after.split('\n')[0] : `${after.replace(/\s\S*$/, '')}…`,
  };
}

/** Returns the first `MAX_MATCH_COUNT` occurrences of `query`, in reading order. */
export function findMatches(sections: SearchableSection[], query: string): SearchMatch[] {
  const foldedQuery = foldText(query).replace(/ +/g, ' ').trim();
  if (foldedQuery === '') {
    return [];
  }
  const matches: SearchMatch[] = [];
  for (const [sectionIndex, section] of sections.entries()) {
    let foldedOffset = section.foldedText.indexOf(foldedQuery);
    if (foldedOffset === -1) {
      continue;
    }
    const getSourceOffset = createOffsetMapper(section.text);
    while (foldedOffset !== -1) {
      const start = { sectionIndex, offset: getSourceOffset(foldedOffset) };
      const end = { sectionIndex, offset: getSourceOffset(foldedOffset + foldedQuery.length) };
      const snippet = createSnippet(section.text, start.offset, end.offset);
      if (matches.push({ range: { start, end }, snippet }) === MAX_MATCH_COUNT) {
        return matches;
      }
      foldedOffset = section.foldedText.indexOf(foldedQuery, foldedOffset + foldedQuery.length);
    }
  }
  return matches;
}
