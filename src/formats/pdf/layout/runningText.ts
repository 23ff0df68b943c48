import { takeWhile } from 'lodash-es';

import { getBounds, getHeight, type Box } from '../geometry';
import type { PageText, TextRun } from '../pageContent';
import { groupRows, isOnSameRow } from './rows';
import { getDominantFontSize } from './statistics';

export interface NearbyPage extends PageText {
  /** This page's index minus that of the page under analysis. */
  distance: number;
}

interface Row {
  runs: TextRun[];
  text: string;
  box: Box;
}

const MARGIN_HEIGHT_FRACTION = 0.22;
const MAX_ROW_COUNT_PER_MARGIN = 2;
/** Larger text at the top of successive pages is a chapter's or a slide's title. */
const MAX_FONT_SIZE_RATIO = 1.2;
const PAGE_NUMBER_PATTERN = /^[-–—[( ]*([Pp]age )?(\d{1,4}|[ivx]{1,6})( ?(of|\/) ?\d+)?[-–—\]) ]*$/;
const NUMBER_PATTERN = /\d+/g;
const OUTER_NUMBER_PATTERN = /^\d+(?= )|(?<= )\d+$/g;

/** Returns the rows of the top margin and those of the bottom margin, each from the edge inward. */
function listMarginRows({ runs, pageBox }: PageText): Row[][] {
  const marginHeight = MARGIN_HEIGHT_FRACTION * getHeight(pageBox);
  const rows = groupRows(runs.filter(run => run.rotation === 0)).map(row => ({
    runs: row,
    text: row.map(run => run.text.trim()).join(' '),
    box: getBounds(row.map(run => run.box)),
  }));
  return [
    rows.filter(({ box }) => box.bottom < pageBox.top + marginHeight),
    rows.filter(({ box }) => box.top > pageBox.bottom - marginHeight).reverse(),
  ].map(marginRows => marginRows.slice(0, MAX_ROW_COUNT_PER_MARGIN));
}

function listNumbers(text: string, pattern: RegExp): number[] {
  return (text.match(pattern) ?? []).map(Number);
}

/** True for equal texts apart from a page number, and for any texts that start or end with one. */
function isRepetition(text: string, otherText: string, distance: number): boolean {
  if (text.replace(NUMBER_PATTERN, '0') === otherText.replace(NUMBER_PATTERN, '0')) {
    const otherNumbers = listNumbers(otherText, NUMBER_PATTERN);
    return listNumbers(text, NUMBER_PATTERN).every((number, index) =>
      [0, distance].includes(otherNumbers[index] - number),
    );
  }
  const otherNumbers = listNumbers(otherText, OUTER_NUMBER_PATTERN);
  return listNumbers(text, OUTER_NUMBER_PATTERN).some(number =>
    otherNumbers.includes(number + distance),
  );
}

/** Returns the runs of `page` without its running header, running footer and page number. */
export function removeRunningText(
  page: PageText,
  nearbyPages: NearbyPage[],
  bodyFontSize: number,
): TextRun[] {
  const nearbyRows = nearbyPages.flatMap(nearbyPage =>
    listMarginRows(nearbyPage)
      .flat()
      // A row that is all the text of its page is that page's content.
      .filter(row => row.runs.length < nearbyPage.runs.length)
      .map(row => ({ ...row, distance: nearbyPage.distance })),
  );

  function isRunningRow({ runs, text, box }: Row): boolean {
    const isRepeated = nearbyRows.some(
      other => isOnSameRow(box, other.box) && isRepetition(text, other.text, other.distance),
    );
    return (
      getDominantFontSize(runs) <= MAX_FONT_SIZE_RATIO * bodyFontSize &&
      (isRepeated || PAGE_NUMBER_PATTERN.test(text))
    );
  }

  const runningRows = listMarginRows(page).flatMap(rows => takeWhile(rows, isRunningRow));
  const runningRuns = new Set(runningRows.flatMap(row => row.runs));
  return page.runs.filter(run => !runningRuns.has(run));
}
