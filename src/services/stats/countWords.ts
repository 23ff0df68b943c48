import type { LocatorRange } from '@formats/locator';
import type { Publication } from '@formats/publication';

import { CJK_CHARACTERS_PER_WORD } from '../reading/readingTime';

/** Kana and Han characters, which are written without spaces. Hermes has no `Intl.Segmenter`. */
const UNSPACED_CHARACTER_PATTERN = /[\u3001-\u30ff\u3400-\u9fff\uff01-\uff60]/g;
const WORD_PATTERN = /[^\s—]+/g;

export function countWords(text: string): number {
  const unspacedCount = text.match(UNSPACED_CHARACTER_PATTERN)?.length ?? 0;
  const wordCount = text.replace(UNSPACED_CHARACTER_PATTERN, ' ').match(WORD_PATTERN)?.length ?? 0;
  return wordCount + Math.round(unspacedCount / CJK_CHARACTERS_PER_WORD);
}

export async function countWordsInRange(
  publication: Publication,
  { start, end }: LocatorRange,
): Promise<number> {
  let wordCount = 0;
  for (let index = start.sectionIndex; index <= end.sectionIndex; index++) {
    const { text } = await publication.loadSection(index);
    const startOffset = index === start.sectionIndex ? start.offset : 0;
    const endOffset = index === end.sectionIndex ? end.offset : text.length;
    wordCount += countWords(text.slice(startOffset, endOffset));
  }
  return wordCount;
}
