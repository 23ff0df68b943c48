import type { Locator, LocatorRange } from '@formats/locator';
import type { Publication } from '@formats/publication';
import type { Section, TextRange } from '@formats/section';

import { splitSentences } from '../text/sentences';

export interface SpokenSentence {
  range: LocatorRange;
  /** Without note markers, ruby readings and invisible characters. */
  text: string;
  /** The offset in the section of each character of `text`. */
  sourceOffsets: number[];
}

/** Bounds the work for one sentence, and keeps an utterance within the engine's limit. */
const WINDOW_LENGTH = 1500;
const SPEAKABLE_PATTERN = /[\p{L}\p{N}]/u;
const SILENT_CHARACTER = '\u2060';
const SILENT_CHARACTER_PATTERN = /[\u00ad\u200b\u2060\ufeff]/;

/** Returns the text of `range`, with each auxiliary character replaced by `filler`. */
function maskAuxiliaryText(section: Section, range: TextRange, filler: string): string {
  let text = section.text.slice(range.startOffset, range.endOffset);
  for (const auxiliary of section.auxiliaryRanges) {
    const start = Math.max(auxiliary.startOffset, range.startOffset) - range.startOffset;
    const end = Math.min(auxiliary.endOffset, range.endOffset) - range.startOffset;
    if (start < end) {
      text = text.slice(0, start) + filler.repeat(end - start) + text.slice(end);
    }
  }
  return text;
}

function listSentenceRanges(section: Section, window: TextRange, language: string): TextRange[] {
  const text = maskAuxiliaryText(section, window, ' ');
  return splitSentences(text, language)
    .filter(range => SPEAKABLE_PATTERN.test(text.slice(range.startOffset, range.endOffset)))
    .map(range => ({
      startOffset: window.startOffset + range.startOffset,
      endOffset: window.startOffset + range.endOffset,
    }));
}

function createSentence(section: Section, sectionIndex: number, range: TextRange): SpokenSentence {
  const maskedText = maskAuxiliaryText(section, range, SILENT_CHARACTER);
  const sourceOffsets: number[] = [];
  let text = '';
  for (let index = 0; index < maskedText.length; index++) {
    if (!SILENT_CHARACTER_PATTERN.test(maskedText[index])) {
      text += maskedText[index];
      sourceOffsets.push(range.startOffset + index);
    }
  }
  const start = { sectionIndex, offset: range.startOffset };
  return { range: { start, end: { sectionIndex, offset: range.endOffset } }, text, sourceOffsets };
}

/** Returns the rest of the paragraph from `startOffset`, cut at a space if it is too long. */
function getWindowAfter(text: string, startOffset: number): TextRange {
  const [line] = text.slice(startOffset, startOffset + WINDOW_LENGTH).split('\n', 1);
  const length = line.length < WINDOW_LENGTH ? line.length + 1 : line.lastIndexOf(' ') + 1;
  return { startOffset, endOffset: Math.min(text.length, startOffset + (length || WINDOW_LENGTH)) };
}

function getWindowBefore(text: string, endOffset: number): TextRange {
  const paragraphStart = text.slice(0, endOffset - 1).lastIndexOf('\n') + 1;
  return { startOffset: Math.max(paragraphStart, endOffset - WINDOW_LENGTH), endOffset };
}

/** Returns the text from `locator` to the end of its sentence, or null at the end of the book. */
export async function findSentenceFrom(
  publication: Publication,
  locator: Locator,
  language: string,
): Promise<SpokenSentence | null> {
  for (
    let { sectionIndex, offset } = locator;
    sectionIndex < publication.sectionCount;
    sectionIndex++
  ) {
    const section = await publication.loadSection(sectionIndex);
    while (offset < section.text.length) {
      const window = getWindowAfter(section.text, offset);
      const [range] = listSentenceRanges(section, window, language);
      if (range) {
        return createSentence(section, sectionIndex, range);
      }
      offset = window.endOffset;
    }
    offset = 0;
  }
  return null;
}

/** Returns the last sentence that starts before `locator`, or null at the start of the book. */
export async function findSentenceBefore(
  publication: Publication,
  locator: Locator,
  language: string,
): Promise<SpokenSentence | null> {
  for (let { sectionIndex } = locator; sectionIndex >= 0; sectionIndex--) {
    const section = await publication.loadSection(sectionIndex);
    let offset = sectionIndex === locator.sectionIndex ? locator.offset : section.text.length;
    while (offset > 0) {
      const window = getWindowBefore(section.text, offset);
      const range = listSentenceRanges(section, window, language).at(-1);
      if (range) {
        return createSentence(section, sectionIndex, range);
      }
      offset = window.startOffset;
    }
  }
  return null;
}
