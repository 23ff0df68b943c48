import { sortBy, sumBy, uniq } from 'lodash-es';

import { compareLocators, type Locator } from '@formats/locator';
import type { Publication } from '@formats/publication';

import { splitTerms } from '../passageSearch/terms';
import type { ReaderController } from '../reading/readerController';
import { foldText } from '../search/foldText';
import { createCheckpoint } from '../tasks/cancellation';

const MAX_CONTEXT_LENGTH = 4000;
/** These scripts take about one token per character, and on-device models hold 4,096 tokens. */
const MAX_CJK_CONTEXT_LENGTH = 2000;
const CJK_PATTERN = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]{2}/;
const PASSAGE_LENGTH = 650;
const PASSAGE_SEPARATOR = '\n…\n';
const MAX_QUERY_TERM_COUNT = 24;

/** Returns the end of the visible page. A look ahead, such as a search result, does not count. */
export function getSpoilerBoundary({ store, isPositionProvisional }: ReaderController): Locator {
  const { location, position, returnStack } = store.getState();
  const pageEnd = location?.end ?? position;
  const origin = isPositionProvisional()
    ? returnStack.findLast(entry => !entry.isProvisional)?.locator
    : null;
  return origin && compareLocators(origin, pageEnd) < 0 ? origin : pageEnd;
}

/**
 * Returns the text before `boundary`, by section index. It is the assistant's only access to the
 * book, so nothing that derives from it can be a spoiler.
 */
export async function loadReadTexts(
  publication: Publication,
  boundary: Locator,
  signal?: AbortSignal,
): Promise<string[]> {
  const texts = await publication.loadSectionTexts(signal);
  return texts
    .slice(0, boundary.sectionIndex + 1)
    .map((text, sectionIndex) =>
      sectionIndex === boundary.sectionIndex ? text.slice(0, boundary.offset) : text,
    );
}

/** Returns the read text from `start` on. */
export function getTextFrom(readTexts: string[], start: Locator): string {
  return readTexts.slice(start.sectionIndex).join('\n').slice(start.offset).trim();
}

/** Returns how many characters of the book one request may carry. */
export function getMaxContextLength(sampleText: string): number {
  return CJK_PATTERN.test(sampleText) ? MAX_CJK_CONTEXT_LENGTH : MAX_CONTEXT_LENGTH;
}

/** Splits at line breaks where possible, then at the ends of sentences, then at spaces. */
export function splitIntoParts(text: string, maxLength: number): string[] {
  const parts: string[] = [];
  for (let offset = 0; offset < text.length;) {
    const candidate = text.slice(offset, offset + maxLength);
    const breakIndex = ['\n', '. ', '。', ' ']
      .map(separator => candidate.lastIndexOf(separator))
      .find(index => index > maxLength / 2);
    const isLast = offset + maxLength >= text.length;
    const part =
      isLast || breakIndex === undefined ? candidate : candidate.slice(0, breakIndex + 1);
    parts.push(part.trim());
    offset += part.length;
  }
  return parts.filter(part => part !== '');
}

/**
 * Selects the latest passage and those that share the rarest terms with `query`, and joins them in
 * reading order. The result has at most `maxLength` characters.
 */
export async function selectContext(
  readTexts: string[],
  query: string,
  maxLength: number,
  signal?: AbortSignal,
): Promise<string> {
  const checkpoint = createCheckpoint(signal);
  const queryTerms = uniq(splitTerms(query)).slice(0, MAX_QUERY_TERM_COUNT);
  const passageCountsByTerm = new Map<string, number>();
  const passages: { index: number; text: string; terms: string[] }[] = [];
  for (const sectionText of readTexts) {
    for (const text of splitIntoParts(sectionText, PASSAGE_LENGTH)) {
      const foldedText = foldText(text);
      const terms = queryTerms.filter(term => foldedText.includes(term));
      terms.forEach(term =>
        passageCountsByTerm.set(term, (passageCountsByTerm.get(term) ?? 0) + 1),
      );
      passages.push({ index: passages.length, text, terms });
    }
    await checkpoint();
  }

  // Squaring the inverse document frequency lets one rare name outweigh several common words.
  const getTermWeight = (term: string): number =>
    Math.log(passages.length / (passageCountsByTerm.get(term) ?? 1)) ** 2;
  const rankedPassages = sortBy(
    passages,
    passage => passage.index !== passages.length - 1,
    passage => -sumBy(passage.terms, getTermWeight),
    passage => -passage.index,
  );
  let remainingLength = maxLength;
  const selectedPassages = rankedPassages.filter(({ text }) => {
    remainingLength -= text.length + PASSAGE_SEPARATOR.length;
    return remainingLength >= 0;
  });
  return sortBy(selectedPassages, passage => passage.index)
    .map(passage => passage.text)
    .join(PASSAGE_SEPARATOR);
}
