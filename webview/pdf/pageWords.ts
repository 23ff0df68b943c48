import { compareLocators, type Locator, type LocatorRange } from '@formats/locator';
import {
  getBounds,
  getHeight,
  getWidth,
  intersectBoxes,
  rotateBox,
  type Box,
} from '@formats/pdf/geometry';
import { isOnSameRow } from '@formats/pdf/layout/rows';
import { getTextDirection } from '@formats/pdf/layout/scripts';
import type { WordPlacement } from '@formats/pdf/layout/words';
import type { TextRange } from '@formats/section';

import type { PdfSource } from '../pdfjs/PdfSource';

/** A printed word, with its position in the publication's text. */
export interface PageWord extends TextRange, WordPlacement {
  sectionIndex: number;
  sectionText: string;
}

/** In line heights. A wider gap is the gutter between two columns. */
const MAX_MERGED_GAP = 1.5;

async function loadSectionWords(source: PdfSource, sectionIndex: number): Promise<PageWord[]> {
  const { text, words } = await source.reflowPage(sectionIndex);
  return words.map(word => ({ ...word, sectionIndex, sectionText: text }));
}

/** The first words of a page belong to the previous section if they end a paragraph of it. */
export async function loadPageWords(source: PdfSource, pageIndex: number): Promise<PageWord[]> {
  const earlierWords = pageIndex > 0 ? await loadSectionWords(source, pageIndex - 1) : [];
  return [...earlierWords, ...(await loadSectionWords(source, pageIndex))].filter(
    word => word.pageIndex === pageIndex && word.startOffset < word.endOffset,
  );
}

export async function findWordAtLocator(
  source: PdfSource,
  { sectionIndex, offset }: Locator,
): Promise<PageWord | undefined> {
  return (await loadSectionWords(source, sectionIndex)).find(word => word.endOffset > offset);
}

export function getWordText({ sectionText, startOffset, endOffset }: PageWord): string {
  return sectionText.slice(startOffset, endOffset);
}

/** Returns the x coordinate of `offset` in the upright word, whose characters are taken as equally wide. */
function getOffsetX(word: PageWord, offset: number): number {
  const box = rotateBox(word.box, word.rotation);
  const distance =
    (getWidth(box) * (offset - word.startOffset)) / (word.endOffset - word.startOffset);
  return getTextDirection(getWordText(word)) === 'rtl' ? box.right - distance : box.left + distance;
}

/** Returns one box for each line of `range`, in the page's coordinates. */
export function getRangeBoxes(words: PageWord[], { start, end }: LocatorRange): Box[] {
  const lines: { box: Box; rotation: number }[] = [];
  for (const word of words) {
    const { sectionIndex, startOffset, endOffset, rotation } = word;
    if (
      compareLocators({ sectionIndex, offset: endOffset }, start) <= 0 ||
      compareLocators({ sectionIndex, offset: startOffset }, end) >= 0
    ) {
      continue;
    }
    const edges = [
      sectionIndex === start.sectionIndex ? Math.max(startOffset, start.offset) : startOffset,
      sectionIndex === end.sectionIndex ? Math.min(endOffset, end.offset) : endOffset,
    ].map(offset => getOffsetX(word, offset));
    const box = {
      ...rotateBox(word.box, rotation),
      left: Math.min(...edges),
      right: Math.max(...edges),
    };
    const line = lines.at(-1);
    if (line?.rotation === rotation && isAdjacent(line.box, box)) {
      line.box = getBounds([line.box, box]);
    } else {
      lines.push({ box, rotation });
    }
  }
  return lines.map(({ box, rotation }) => rotateBox(box, -rotation));
}

function isAdjacent(lineBox: Box, box: Box): boolean {
  const gap = -getWidth(intersectBoxes(lineBox, box));
  return isOnSameRow(lineBox, box) && gap < MAX_MERGED_GAP * getHeight(box);
}
