import { max, maxBy, partition, sortBy, uniqBy } from 'lodash-es';

import { getBounds, type Box } from '../geometry';
import { groupRows } from './rows';
import { getQuantile } from './statistics';
import type { Word } from './words';

interface Interval {
  left: number;
  right: number;
}

/** Words between two horizontal strips of blank space. */
interface Band {
  words: Word[];
  box: Box;
  /** The blank intervals, including the unbounded one at each end. */
  gaps: Interval[];
}

/** A vertical strip of blank space through the bands from `startIndex` to before `endIndex`. */
interface Gutter extends Interval {
  startIndex: number;
  endIndex: number;
}

const MIN_GUTTER_WIDTH_EM = 0.75;
/** Narrower text beside a gutter is a table's cell, a list's label or a page number. */
const MIN_COLUMN_WIDTH_EM = 7;
const MAX_WORD_GAP_EM = 1.5;
const MIN_TABLE_ROW_FRACTION = 0.7;
/** The spaces of justified text can line up over fewer rows than this. */
const MIN_COLUMN_ROW_COUNT = 3;

/** Returns the intervals that `words` cover, across gaps under `minGapWidth` and ordinary spaces. */
function listSegments(words: Word[], minGapWidth: number): Interval[] {
  const segments: Interval[] = [];
  for (const { box, fontSize } of sortBy(words, word => word.box.left)) {
    const segment = segments.at(-1);
    // A space in a large heading can be as wide as the gutter below it.
    if (
      segment &&
      box.left - segment.right < Math.max(minGapWidth, MIN_GUTTER_WIDTH_EM * fontSize)
    ) {
      segment.right = Math.max(segment.right, box.right);
    } else {
      segments.push({ left: box.left, right: box.right });
    }
  }
  return segments;
}

function createBand(words: Word[], minGapWidth: number): Band {
  const segments = listSegments(words, minGapWidth);
  const gaps = [...segments, null].map((segment, index) => ({
    left: segments[index - 1]?.right ?? -Infinity,
    right: segment?.left ?? Infinity,
  }));
  return { words, gaps, box: getBounds(words.map(word => word.box)) };
}

function splitBands(words: Word[], minGapWidth: number): Band[] {
  const groups: Word[][] = [];
  let bottom = -Infinity;
  for (const word of sortBy(words, ({ box }) => box.top)) {
    // The boxes of tightly set lines overlap, although their letters do not.
    if (word.box.top + word.fontSize / 4 > bottom) {
      groups.push([]);
    }
    groups[groups.length - 1].push(word);
    bottom = Math.max(bottom, word.box.bottom);
  }
  return groups.map(group => createBand(group, minGapWidth));
}

/** Extends a gap of `bands[bandIndex]` down and up for as long as it stays wide enough. */
function traceGutter(bands: Band[], bandIndex: number, gap: Interval, minWidth: number): Gutter {
  let interval = gap;

  function narrowInterval(band: Band | undefined): boolean {
    const overlaps = band?.gaps.map(({ left, right }) => ({
      left: Math.max(left, interval.left),
      right: Math.min(right, interval.right),
    }));
    const widest = maxBy(overlaps, ({ left, right }) => right - left);
    if (!widest || widest.right - widest.left < minWidth) {
      return false;
    }
    interval = widest;
    return true;
  }

  let startIndex = bandIndex;
  let endIndex = bandIndex + 1;
  while (narrowInterval(bands[endIndex])) {
    endIndex++;
  }
  while (narrowInterval(bands[startIndex - 1])) {
    startIndex--;
  }
  return { ...interval, startIndex, endIndex };
}

/** Returns the tallest first. */
function listGutters(bands: Band[], minWidth: number): Gutter[] {
  const gutters = bands.flatMap((band, index) =>
    band.gaps.slice(1, -1).map(gap => traceGutter(bands, index, gap, minWidth)),
  );
  return sortBy(
    uniqBy(gutters, gutter => `${gutter.startIndex} ${gutter.endIndex} ${gutter.left}`),
    ({ startIndex, endIndex }) => bands[startIndex].box.top - bands[endIndex - 1].box.bottom,
  );
}

/** A short heading of the full-width text below the columns does not cross their gutter. */
function excludeTrailingHeading(gutter: Gutter, bands: Band[], fontSize: number): Gutter {
  const { startIndex, endIndex } = gutter;
  const isHeading =
    endIndex < bands.length &&
    endIndex - startIndex > 1 &&
    bands[endIndex - 1].box.right <= gutter.left &&
    bands[endIndex - 1].box.top - bands[endIndex - 2].box.bottom > fontSize;
  return isHeading ? { ...gutter, endIndex: endIndex - 1 } : gutter;
}

function isTextColumn(words: Word[], minRowCount: number, fontSize: number): boolean {
  const rows = groupRows(words).map(row => listSegments(row, MAX_WORD_GAP_EM * fontSize));
  const rowWidths = rows.map(segments => max(segments.map(({ left, right }) => right - left)) ?? 0);
  const isTable =
    rows.filter(segments => segments.length > 1).length > MIN_TABLE_ROW_FRACTION * rows.length;
  return (
    !isTable &&
    rows.length >= minRowCount &&
    getQuantile(rowWidths, 0.75) >= MIN_COLUMN_WIDTH_EM * fontSize
  );
}

/**
 * Splits a page's words into single-column regions, in reading order. It uses only geometry,
 * because the order in which a file draws its text is arbitrary.
 */
export function splitColumns(words: Word[], fontSize: number): Word[][] {
  const minGutterWidth = MIN_GUTTER_WIDTH_EM * fontSize;
  const bands = splitBands(words, minGutterWidth);
  const listWords = (startIndex: number, endIndex?: number): Word[] =>
    bands.slice(startIndex, endIndex).flatMap(band => band.words);

  for (const gutter of listGutters(bands, minGutterWidth)) {
    const { startIndex, endIndex } = excludeTrailingHeading(gutter, bands, fontSize);
    const [first, second] = partition(
      listWords(startIndex, endIndex),
      ({ box }) => box.left < gutter.right,
    );
    // On the last page of a text, the second column can have a single row.
    const isFullHeight = startIndex === 0 && endIndex === bands.length;
    if (
      isTextColumn(first, MIN_COLUMN_ROW_COUNT, fontSize) &&
      isTextColumn(second, isFullHeight ? 1 : MIN_COLUMN_ROW_COUNT, fontSize)
    ) {
      return [listWords(0, startIndex), first, second, listWords(endIndex)].flatMap(region =>
        splitColumns(region, fontSize),
      );
    }
  }
  return words.length > 0 ? [words] : [];
}
