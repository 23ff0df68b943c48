import { getBounds, getWidth } from '../geometry';
import type { Line } from './lines';
import { endsSentence, isUnspacedCharacter, startsInLowerCase } from './scripts';
import { getQuantile } from './statistics';

/** The private-use range holds the bullets of the Symbol and Wingdings fonts. */
export const BULLET_PATTERN = /^[•◦▪▫‣∙●○■□➢\uf020-\uf0ff]/;
const LIST_LABEL_PATTERN = /^(\(?(\d{1,2}|[a-z]|[ivx]{1,4})\)|\d{1,2}\.|\[\d{1,3}\]|[-*]) /;
const CONTENTS_ENTRY_PATTERN = /(\. ?){4,}\s*\w{1,4}$/;

const MAX_FONT_SIZE_RATIO = 1.15;
const MIN_INDENT_EM = 0.6;
const MAX_INDENT_EM = 4.5;
/** A space, and a margin for the error in the estimated edges. */
const FIT_TOLERANCE_EM = 0.6;
const FLUSH_TOLERANCE_EM = 0.15;
const UNSPACED_WORD_WIDTH_EM = 2;
const MIN_CELL_GAP_EM = 2;
const MAX_SPACING_RATIO = 1.2;
/** An inline formula widens the spacing in the middle of a sentence. */
const MAX_MID_SENTENCE_SPACING_RATIO = 1.5;
const MIN_JUSTIFIED_FRACTION = 0.8;
const MIN_JUSTIFIED_LINE_COUNT = 4;

/** How the paragraphs of a page are set. */
export interface Typesetting {
  /** The distance between the baselines of a paragraph. */
  lineSpacingEm: number;
  isJustified: boolean;
}

export function isListItemStart({ text }: Line): boolean {
  return BULLET_PATTERN.test(text) || LIST_LABEL_PATTERN.test(text);
}

function getFirstWordWidth({ words, text, fontSize }: Line): number {
  // The line may start with a bracket.
  if ([...text.slice(0, 2)].some(isUnspacedCharacter)) {
    return UNSPACED_WORD_WIDTH_EM * fontSize;
  }
  const parts = words.slice(0, words.findIndex(word => word.separator !== '') + 1);
  return getWidth(getBounds(parts.map(word => word.box)));
}

/** True if `line` was broken because the first word of `next` did not fit in `remainingWidth`. */
function isWrapped(line: Line, next: Line, remainingWidth: number = line.remainingWidth): boolean {
  return remainingWidth < getFirstWordWidth(next) + FIT_TOLERANCE_EM * line.fontSize;
}

function isFlush({ remainingWidth, fontSize }: Line): boolean {
  return remainingWidth < FLUSH_TOLERANCE_EM * fontSize;
}

function isIndent(distance: number, fontSize: number): boolean {
  return distance > MIN_INDENT_EM * fontSize && distance < MAX_INDENT_EM * fontSize;
}

/** Justification widens all the spaces of a line, and a table only those between its cells. */
function isTableRow({ words, text, fontSize }: Line): boolean {
  const gaps = words.slice(1).flatMap((word, index) => {
    return words[index].separator === ' ' ? word.box.left - words[index].box.right : [];
  });
  const hasCellGap =
    gaps.every(gap => gap > 0) &&
    Math.max(...gaps) - Math.min(...gaps) > MIN_CELL_GAP_EM * fontSize;
  return hasCellGap || CONTENTS_ENTRY_PATTERN.test(text);
}

function hasSameStyle(line: Line, next: Line): boolean {
  const sizeRatio = Math.max(line.fontSize / next.fontSize, next.fontSize / line.fontSize);
  return sizeRatio <= MAX_FONT_SIZE_RATIO && line.isBold === next.isBold;
}

function getSpacingEm(line: Line, next: Line): number {
  return (next.baseline - line.baseline) / Math.max(line.fontSize, next.fontSize);
}

export function measureTypesetting(columns: Line[][]): Typesetting {
  const wrappedPairs = columns
    .flatMap(lines => lines.slice(1).map((next, index) => ({ line: lines[index], next })))
    .filter(({ line, next }) => hasSameStyle(line, next) && isWrapped(line, next));
  const midSentenceLines = wrappedPairs
    .map(({ line }) => line)
    .filter(line => !endsSentence(line.text));
  const flushCount = midSentenceLines.filter(isFlush).length;
  return {
    lineSpacingEm: getQuantile(
      wrappedPairs.map(({ line, next }) => getSpacingEm(line, next)),
      0.5,
    ),
    isJustified:
      flushCount >=
      Math.max(MIN_JUSTIFIED_LINE_COUNT, MIN_JUSTIFIED_FRACTION * midSentenceLines.length),
  };
}

/** Decides whether `next`, the line below `paragraph` in the same column, belongs to it. */
function continuesInColumn(paragraph: Line[], next: Line, { lineSpacingEm }: Typesetting): boolean {
  const line = paragraph[paragraph.length - 1];
  const spacingRatio = getSpacingEm(line, next) / lineSpacingEm;
  const isInListItem = isListItemStart(paragraph[0]);
  const isAfterPunctuation = endsSentence(line.text) || /[:—”]$/.test(line.text);
  const startsListItem =
    BULLET_PATTERN.test(next.text) ||
    (isListItemStart(next) && (isInListItem || isAfterPunctuation));
  if (startsListItem || (isTableRow(line) && !isListItemStart(line))) {
    return false;
  }

  if (!isAfterPunctuation && startsInLowerCase(next.text) && !isListItemStart(next)) {
    // A quotation or an abstract is narrower than its column, so its own lines give the width.
    const right = Math.max(next.box.right, ...paragraph.map(({ box }) => box.right));
    const remainingWidth = Math.min(line.remainingWidth, right - line.box.right);
    return spacingRatio <= MAX_MID_SENTENCE_SPACING_RATIO && remainingWidth < getWidth(line.box);
  }

  const previous = paragraph.at(-2);
  const isAlignedWithPrevious =
    !!previous &&
    Math.abs(previous.box.right - line.box.right) < FLUSH_TOLERANCE_EM * line.fontSize;
  // The first line of a paragraph may be indented itself, so the column's edge is the reference.
  const indent = previous ? next.indent - line.indent : next.indent;
  const isHangingIndent = isInListItem && !previous;
  return (
    spacingRatio <= MAX_SPACING_RATIO &&
    hasSameStyle(line, next) &&
    (isWrapped(line, next) || isAlignedWithPrevious) &&
    !(isAfterPunctuation && isIndent(indent, next.fontSize) && !isHangingIndent)
  );
}

/** Groups the lines of one column. */
export function groupParagraphs(lines: Line[], typesetting: Typesetting): Line[][] {
  const paragraphs: Line[][] = [];
  for (const line of lines) {
    const paragraph = paragraphs.at(-1);
    if (paragraph && continuesInColumn(paragraph, line, typesetting)) {
      paragraph.push(line);
    } else {
      paragraphs.push([line]);
    }
  }
  return paragraphs;
}

/** Decides whether `next`, the first line of a column or a page, continues `paragraph`. */
export function continuesAfterBreak(
  paragraph: Line[],
  next: Line,
  { isJustified }: Typesetting,
): boolean {
  const line = paragraph[paragraph.length - 1];
  if (!hasSameStyle(line, next) || isListItemStart(next) || isTableRow(line)) {
    return false;
  }
  if (!endsSentence(line.text) && startsInLowerCase(next.text)) {
    return true;
  }
  if (isIndent(next.indent, next.fontSize) || !isWrapped(line, next)) {
    return false;
  }
  if (isJustified) {
    return isFlush(line);
  }
  return !endsSentence(line.text) || isIndent(paragraph[0].indent, line.fontSize);
}
