import { clamp, minBy, sumBy } from 'lodash-es';

import { containsPoint, getWidth, rotateBox, type Box } from '../geometry';
import type { PageFont, TextRun } from '../pageContent';
import { getTextDirection, reverseEmbeddedText } from './scripts';

/** Characters of one run with no space between them. */
export interface Word {
  text: string;
  /** What follows the word. `\n` is the end of a printed line. */
  separator: '' | ' ' | '\n';
  /** Transformed so that lines are horizontal and are read toward increasing x. */
  box: Box;
  fontSize: number;
  isBold: boolean;
  isItalic: boolean;
  verticalAlignment?: 'sup' | 'sub';
  placement: WordPlacement;
}

/** Where a word is printed. */
export interface WordPlacement {
  pageIndex: number;
  box: Box;
  rotation: number;
}

const DEFAULT_CHARACTER_WIDTH_EM = 0.5;
const MIN_SPACE_WIDTH_EM = 0.15;
const MAX_SPACE_WIDTH_EM = 0.62;
const MIN_DROP_CAP_SIZE_RATIO = 1.8;

/** A run has only a total width, so its words are positioned by the font's character widths. */
export function splitRun(run: TextRun, pageIndex: number, font: PageFont | undefined): Word[] {
  const { fontSize, rotation } = run;
  const runBox = rotateBox(run.box, rotation);
  const runWidth = getWidth(runBox);
  const getCharacterWidth = (character: string): number =>
    fontSize * (font?.widthsByCharacter.get(character) || DEFAULT_CHARACTER_WIDTH_EM);
  const tokens = Array.from(run.text.matchAll(/(\S+)(\s?)/g), ([, text, space]) => ({
    text,
    separator: space ? (' ' as const) : ('' as const),
    width: sumBy([...text], getCharacterWidth),
  }));

  const spaceCount = tokens.length - 1;
  const naturalWidth = sumBy(tokens, token => token.width);
  const spaceWidth = clamp(
    (runWidth - naturalWidth) / Math.max(1, spaceCount),
    MIN_SPACE_WIDTH_EM * fontSize,
    MAX_SPACE_WIDTH_EM * fontSize,
  );
  const scale = Math.max(0, runWidth - spaceCount * spaceWidth) / naturalWidth;
  const isRightToLeft = getTextDirection(run.text) === 'rtl';

  let distance = 0;
  return reverseEmbeddedText(tokens, isRightToLeft).map(({ text, separator, width }) => {
    const left = isRightToLeft ? runBox.right - distance - width * scale : runBox.left + distance;
    const box = { ...runBox, left, right: left + width * scale };
    distance += width * scale + spaceWidth;
    return {
      text,
      separator,
      box,
      fontSize,
      isBold: font?.isBold ?? false,
      isItalic: font?.isItalic ?? false,
      placement: { pageIndex, box: rotateBox(box, -rotation), rotation },
    };
  });
}

/** Gives each initial that spans several lines the size and the line of the text that it begins. */
export function shrinkDropCaps(words: Word[], bodyFontSize: number): Word[] {
  const minFontSize = MIN_DROP_CAP_SIZE_RATIO * bodyFontSize;
  return words.map(word => {
    if (word.fontSize < minFontSize || !/^\p{P}?\p{Lu}$/u.test(word.text)) {
      return word;
    }
    const searchBox = { ...word.box, right: word.box.right + bodyFontSize };
    const neighbors = words.filter(
      ({ box, fontSize }) =>
        fontSize < minFontSize && containsPoint(searchBox, box.left, (box.top + box.bottom) / 2),
    );
    const next = minBy(neighbors, ({ box }) => box.top);
    if (!next) {
      return word;
    }
    const box = { ...next.box, left: word.box.left, right: next.box.left };
    return { ...word, box, fontSize: next.fontSize };
  });
}
