import { sumBy } from 'lodash-es';

import type { DailyTotal, ReadingTotals } from '@database/queries/dailyTotals';

export const MS_PER_MINUTE = 60_000;

export const EMPTY_TOTALS: ReadingTotals = {
  activeMs: 0,
  textReadingMs: 0,
  pagesRead: 0,
  wordsRead: 0,
};

export function sumTotals(totals: ReadingTotals[]): ReadingTotals {
  return {
    activeMs: sumBy(totals, 'activeMs'),
    textReadingMs: sumBy(totals, 'textReadingMs'),
    pagesRead: sumBy(totals, 'pagesRead'),
    wordsRead: sumBy(totals, 'wordsRead'),
  };
}

/** Rounds down, so that the minutes shown never meet a goal that the time does not. */
export function getActiveMinutes({ activeMs }: Pick<ReadingTotals, 'activeMs'>): number {
  return Math.floor(activeMs / MS_PER_MINUTE);
}

export function isGoalMet(total: DailyTotal): boolean {
  return getActiveMinutes(total) >= total.goalMinutes;
}

/** Returns null if no text was read. */
export function getWordsPerMinute({ wordsRead, textReadingMs }: ReadingTotals): number | null {
  return textReadingMs > 0 ? Math.round((wordsRead * MS_PER_MINUTE) / textReadingMs) : null;
}
