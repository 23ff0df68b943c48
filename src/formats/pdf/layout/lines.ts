import { getBounds, getHeight, getWidth, intersectBoxes, type Box } from '../geometry';
import { groupRows } from './rows';
import { getTextDirection, isUnspacedCharacter, reverseEmbeddedText } from './scripts';
import { getDominantFontSize, getDominantValue, getQuantile } from './statistics';
import type { Word } from './words';

export interface Line {
  /** In logical order. */
  words: Word[];
  text: string;
  box: Box;
  baseline: number;
  fontSize: number;
  isBold: boolean;
  /** The distance from the edge of the column at which lines start. */
  indent: number;
  /** The unused width after the last word. */
  remainingWidth: number;
}

const MIN_SPACE_WIDTH_EM = 0.12;
/** Justified Chinese and Japanese have gaps between characters that are not spaces. */
const MIN_UNSPACED_SCRIPT_SPACE_WIDTH_EM = 0.8;
const MAX_SCRIPT_SIZE_RATIO = 0.85;
const MIN_SCRIPT_SHIFT_EM = 0.12;
const DESCENT_EM = 0.2;
const MAX_OVERPRINT_DISTANCE_EM = 0.1;
const FIGURE_MARGIN_EM = 1.5;
/** The column's edges disregard this fraction of its lines, such as one that overflows. */
const OUTLIER_FRACTION = 0.05;

function getBaseline({ box, fontSize }: Word): number {
  return box.bottom - DESCENT_EM * fontSize;
}

/** Some files imitate bold type by printing text twice. */
function isOverprint(word: Word, previous: Word | undefined): boolean {
  return (
    word.text === previous?.text &&
    Math.abs(word.box.left - previous.box.left) < MAX_OVERPRINT_DISTANCE_EM * word.fontSize
  );
}

function getSeparator(word: Word, next: Word | undefined): Word['separator'] {
  if (!next) {
    return '\n';
  }
  // Word prints the space after a Latin word in right-to-left text on the word's other side.
  if (getTextDirection(word.text.slice(-1)) === 'ltr' && getTextDirection(next.text[0]) === 'rtl') {
    return ' ';
  }
  const isUnspaced = isUnspacedCharacter(word.text.slice(-1)) && isUnspacedCharacter(next.text[0]);
  const minWidthEm = isUnspaced ? MIN_UNSPACED_SCRIPT_SPACE_WIDTH_EM : MIN_SPACE_WIDTH_EM;
  const distance = -getWidth(intersectBoxes(word.box, next.box));
  return distance >= minWidthEm * Math.max(word.fontSize, next.fontSize) ? ' ' : word.separator;
}

function getVerticalAlignment(
  word: Word,
  baseline: number,
  fontSize: number,
): Word['verticalAlignment'] {
  const shift = getBaseline(word) - baseline;
  const isSmall = word.fontSize <= MAX_SCRIPT_SIZE_RATIO * fontSize;
  if (isSmall && Math.abs(shift) >= MIN_SCRIPT_SHIFT_EM * fontSize) {
    return shift < 0 ? 'sup' : 'sub';
  }
}

function createLine(row: Word[], isRightToLeft: boolean): Omit<Line, 'indent' | 'remainingWidth'> {
  const fontSize = getDominantFontSize(row);
  const baseline = getDominantValue(row, getBaseline);
  const distinctWords = row.filter((word, index) => !isOverprint(word, row[index - 1]));
  const words = reverseEmbeddedText(distinctWords, isRightToLeft).map((word, index, ordered) => ({
    ...word,
    separator: getSeparator(word, ordered[index + 1]),
    verticalAlignment: getVerticalAlignment(word, baseline, fontSize),
  }));
  return {
    words,
    text: words
      .map(word => word.text + word.separator)
      .join('')
      .trimEnd(),
    box: getBounds(words.map(word => word.box)),
    baseline,
    fontSize,
    isBold: words.every(word => word.isBold),
  };
}

/** Builds the lines of one column. `figureBoxes` are in the coordinates of `Word.box`. */
export function buildLines(words: Word[], figureBoxes: Box[], isRightToLeft: boolean): Line[] {
  const lines = groupRows(words).map(row => createLine(row, isRightToLeft));
  const columnLeft = getQuantile(
    lines.map(line => line.box.left),
    OUTLIER_FRACTION,
  );
  const columnRight = getQuantile(
    lines.map(line => line.box.right),
    1 - OUTLIER_FRACTION,
  );

  return lines.map(line => {
    const figureEdges = figureBoxes
      .filter(
        box =>
          box.left >= line.box.right && getHeight(intersectBoxes(box, line.box)) > -line.fontSize,
      )
      .map(box => box.left - FIGURE_MARGIN_EM * line.fontSize);
    return {
      ...line,
      indent: line.box.left - columnLeft,
      remainingWidth: Math.min(columnRight, ...figureEdges) - line.box.right,
    };
  });
}
