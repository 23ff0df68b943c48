import type { TextRange } from '@formats/section';

import { splitSentences } from './sentences';

/** Lists the complete sentences of `text` that overlap `range`. No sentence spans two lines. */
export function listSentenceRanges(text: string, range: TextRange, language: string): TextRange[] {
  const firstLineStart = text.lastIndexOf('\n', range.startOffset) + 1;
  const lastLineEnd = text.indexOf('\n', range.endOffset - 1);
  const lines = text.slice(firstLineStart, lastLineEnd === -1 ? undefined : lastLineEnd);
  return [...lines.matchAll(/[^\n]+/g)]
    .flatMap(line =>
      splitSentences(line[0], language).map(({ startOffset, endOffset }) => ({
        startOffset: firstLineStart + line.index + startOffset,
        endOffset: firstLineStart + line.index + endOffset,
      })),
    )
    .filter(
      sentence => sentence.endOffset > range.startOffset && sentence.startOffset < range.endOffset,
    );
}

/** Returns null if `offset` is between two sentences. */
export function findSentenceAt(text: string, offset: number, language: string): string | null {
  const range = listSentenceRanges(
    text,
    { startOffset: offset, endOffset: offset + 1 },
    language,
  ).at(0);
  return range ? text.slice(range.startOffset, range.endOffset) : null;
}
