import { clamp } from 'lodash-es';

/** A text whose lines are wider than this has one paragraph per line. Widths are in columns. */
const MAX_WRAP_WIDTH = 130;
const MIN_WRAP_WIDTH = 36;
/** Verse is rarely this wide, so a full line of this width continues even before a capital. */
const MIN_PROSE_WIDTH = 56;
/** A line of this width continues before a lower-case word, even if it is not full. */
const MIN_CONTINUED_WIDTH = 52;
/** Texts that were wrapped by hand, or edited later, have lines that end early. */
const FULL_LINE_FRACTION = 0.85;
const WRAP_WIDTH_PERCENTILE = 0.9;
const SAMPLE_LINE_COUNT = 2000;
const MIN_STANZA_LINE_COUNT = 4;

const WIDE_CHARACTER_PATTERN = /[\u2e80-\u9fff\uff00-\uff60]/;
const WIDE_RUN_PATTERN = new RegExp(`${WIDE_CHARACTER_PATTERN.source}+`, 'g');

/** A Chinese or Japanese character takes two columns. */
export function getLineWidth(line: string): number {
  return 2 * line.length - line.replace(WIDE_RUN_PATTERN, '').length;
}

/** Returns the column at which the text is hard-wrapped, or null if it is not. */
export function detectWrapWidth(lines: string[]): number | null {
  const textLines = lines.filter(line => line !== '');
  const stride = Math.ceil(textLines.length / SAMPLE_LINE_COUNT);
  const widths = textLines
    .filter((_, index) => index % stride === 0)
    .map(getLineWidth)
    .sort((first, second) => first - second);
  const width = widths[Math.floor(widths.length * WRAP_WIDTH_PERCENTILE)];
  return width <= MAX_WRAP_WIDTH ? width : null;
}

function endsWithWideCharacter(line: string): boolean {
  return WIDE_CHARACTER_PATTERN.test(line.slice(-1));
}

/** True if `line` ends only because the first word of `nextLine` did not fit on it. */
function isSoftBreak(line: string, nextLine: string, wrapWidth: number): boolean {
  const [nextWord] = nextLine.trimStart().split(' ', 1);
  const isNextIndented = nextLine.search(/\S/) > line.search(/\S/);
  if (isNextIndented || /^([*•]|\d{1,2}[.)])$/.test(nextWord)) {
    return false;
  }
  const fullWidth = wrapWidth * FULL_LINE_FRACTION;
  if (endsWithWideCharacter(line)) {
    return (
      getLineWidth(line) >= Math.max(fullWidth, MIN_PROSE_WIDTH) && !/[。！？」』]$/.test(line)
    );
  }
  const minWidth = /^\p{Ll}/u.test(nextWord)
    ? clamp(fullWidth, MIN_WRAP_WIDTH, MIN_CONTINUED_WIDTH)
    : Math.max(fullWidth, MIN_PROSE_WIDTH);
  return line.length + 1 + nextWord.length >= minWidth;
}

function isCapitalizedVerse(lines: string[]): boolean {
  return (
    lines.length >= MIN_STANZA_LINE_COUNT &&
    lines.every(line => /^\P{L}*\p{Lu}/u.test(line) && /\p{Ll}/u.test(line))
  );
}

/** Joins the hard-wrapped lines of a block, which has no blank lines, and keeps other breaks. */
export function unwrapLines(lines: string[], wrapWidth: number | null): string[] {
  if (wrapWidth === null || isCapitalizedVerse(lines)) {
    return lines;
  }
  const unwrappedLines: string[] = [];
  lines.forEach((line, index) => {
    if (index > 0 && isSoftBreak(lines[index - 1], line, wrapWidth)) {
      const isCjkBreak =
        endsWithWideCharacter(lines[index - 1]) && WIDE_CHARACTER_PATTERN.test(line[0]);
      const separator = isCjkBreak ? '' : ' ';
      unwrappedLines[unwrappedLines.length - 1] += separator + line.trimStart();
    } else {
      unwrappedLines.push(line);
    }
  });
  return unwrappedLines;
}
