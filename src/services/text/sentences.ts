import segmentText from 'sentencex';

import type { TextRange } from '@formats/section';

import { getPrimaryLanguage } from './language';

const QUOTATION_MARK_PATTERN = /["“”„«»「」『』‘]|['’](?!\p{L})/gu;
const CLOSING_MARKS_PATTERN = /^(?:["'’”“」』]|\s?»)*/;
const LOWER_CASE_START_PATTERN = /^\P{L}*\p{Ll}/u;
/** sentencex takes quadratic time, so a longer paragraph is given to it in windows. */
const WINDOW_LENGTH = 2000;
/** A boundary this near to the end of a window may depend on the text that was cut off. */
const WINDOW_MARGIN = 100;

/** Returns the offset after each sentence except the last. */
function findBoundariesInWindow(paragraph: string, language: string): number[] {
  // sentencex does not split inside a quotation, so a whole speech would be one sentence.
  const unquoted = paragraph.replace(QUOTATION_MARK_PATTERN, ' ');
  const boundaries: number[] = [];
  let offset = 0;
  for (const segment of segmentText(getPrimaryLanguage(language), unquoted).slice(0, -1)) {
    const segmentOffset = unquoted.indexOf(segment.trim(), offset);
    if (segmentOffset === -1) {
      continue;
    }
    offset = segmentOffset + segment.trim().length;
    offset += CLOSING_MARKS_PATTERN.exec(paragraph.slice(offset))?.[0].length ?? 0;
    if (!LOWER_CASE_START_PATTERN.test(paragraph.slice(offset))) {
      boundaries.push(offset);
    }
  }
  return boundaries;
}

function findBoundaries(paragraph: string, language: string): number[] {
  const boundaries: number[] = [];
  let startOffset = 0;
  while (startOffset < paragraph.length) {
    const endOffset = startOffset + WINDOW_LENGTH;
    const offsets = findBoundariesInWindow(paragraph.slice(startOffset, endOffset), language).map(
      offset => startOffset + offset,
    );
    if (endOffset >= paragraph.length) {
      return [...boundaries, ...offsets];
    }
    const certainOffsets = offsets.filter(
      offset => offset > startOffset && offset < endOffset - WINDOW_MARGIN,
    );
    boundaries.push(...certainOffsets);
    startOffset = certainOffsets.at(-1) ?? endOffset - 2 * WINDOW_MARGIN;
  }
  return boundaries;
}

/** Splits one line of plain text. Every character except whitespace is in exactly one range. */
export function splitSentences(paragraph: string, language: string): TextRange[] {
  const boundaries = [0, ...findBoundaries(paragraph, language), paragraph.length];
  return boundaries.slice(1).flatMap((end, index) => {
    const text = paragraph.slice(boundaries[index], end);
    const startOffset = end - text.trimStart().length;
    return text.trim() === '' ? [] : { startOffset, endOffset: startOffset + text.trim().length };
  });
}
