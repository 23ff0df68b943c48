import dayjs from 'dayjs';
import { groupBy, range, sortBy, sumBy } from 'lodash-es';

import type { Database } from '@database/database';
import { countHighlightsCreated } from '@database/queries/annotations';
import { countBookFinishes } from '@database/queries/bookFinishes';
import { findBook, type Book } from '@database/queries/books';
import {
  findFirstReadingDate,
  listDailyTotals,
  measureStreaks,
  type ReadingTotals,
} from '@database/queries/dailyTotals';
import { listSessionIntervals, type SessionInterval } from '@database/queries/readingSessions';

import { sumTotals } from './readingTotals';

type DayPeriod = 'morning' | 'afternoon' | 'evening' | 'night';

export interface YearReview {
  year: number;
  /** From the current year back to the first one with reading. */
  availableYears: number[];
  totals: ReadingTotals;
  finishedBookCount: number;
  highlightCount: number;
  longestStreakDayCount: number;
  /** `YYYY-MM`. Null in a year without reading. */
  bestMonth: string | null;
  /** Null if the year has no sessions. */
  dayPeriod: DayPeriod | null;
  /** The books with the most reading time, the longest first. */
  topBooks: Book[];
}

const TOP_BOOK_COUNT = 5;
const DAY_PERIOD_START_HOURS: [DayPeriod, number][] = [
  ['morning', 5],
  ['afternoon', 12],
  ['evening', 17],
  ['night', 22],
];

function getDayPeriod({ startedAt }: SessionInterval): DayPeriod {
  const hour = new Date(startedAt).getHours();
  return DAY_PERIOD_START_HOURS.findLast(([, startHour]) => hour >= startHour)?.[0] ?? 'night';
}

function getSessionDurationMs({ startedAt, endedAt }: SessionInterval): number {
  return endedAt - startedAt;
}

/** Groups `items` by key, and returns the keys with the longest total duration first. */
function rankKeys<Item, Key extends string>(
  items: Item[],
  getKey: (item: Item) => Key,
  getDurationMs: (item: Item) => number,
): Key[] {
  const groups = Object.values(groupBy(items, getKey));
  return sortBy(groups, group => -sumBy(group, getDurationMs)).map(([item]) => getKey(item));
}

export async function loadYearReview(database: Database, year: number): Promise<YearReview> {
  const [firstDate, lastDate] = [`${year}-01-01`, `${year}-12-31`];
  const [startMs, endMs] = [new Date(year, 0).getTime(), new Date(year + 1, 0).getTime()];
  const days = await listDailyTotals(database, firstDate, lastDate);
  const sessions = await listSessionIntervals(database, startMs, endMs);
  const topBookIds = rankKeys(sessions, session => session.bookId, getSessionDurationMs).slice(
    0,
    TOP_BOOK_COUNT,
  );
  const topBooks = await Promise.all(topBookIds.map(bookId => findBook(database, bookId)));
  const firstYear = dayjs((await findFirstReadingDate(database)) ?? firstDate).year();

  return {
    year,
    availableYears: range(dayjs().year(), firstYear - 1, -1),
    totals: sumTotals(days),
    finishedBookCount: await countBookFinishes(database, startMs, endMs),
    highlightCount: await countHighlightsCreated(database, startMs, endMs),
    longestStreakDayCount: (await measureStreaks(database, lastDate, firstDate)).longestDayCount,
    bestMonth:
      rankKeys(
        days,
        day => day.date.slice(0, 'YYYY-MM'.length),
        day => day.activeMs,
      ).at(0) ?? null,
    dayPeriod: rankKeys(sessions, getDayPeriod, getSessionDurationMs).at(0) ?? null,
    topBooks: topBooks.filter(book => book !== null),
  };
}
