import dayjs from 'dayjs';
import { clamp, keyBy, range } from 'lodash-es';

import type { Database } from '@database/database';
import { countBookFinishes } from '@database/queries/bookFinishes';
import {
  findFirstReadingDate,
  listDailyTotals,
  measureStreaks,
  type DailyTotal,
  type Streaks,
} from '@database/queries/dailyTotals';

import { addDays } from '../localDates';
import { listMilestones, type Milestone } from './milestones';
import { EMPTY_TOTALS, getWordsPerMinute, MS_PER_MINUTE, sumTotals } from './readingTotals';
import { GOAL_PREFERENCES } from '../preferences/goalPreferences';
import type { Preferences } from '../preferences/preferences';
import { DEFAULT_WORDS_PER_MINUTE } from '../reading/readingTime';

export interface StatsOverview {
  today: DailyTotal;
  /** One total for each of the last 30 dates, today last. */
  recentDays: DailyTotal[];
  recentFinishedBookCount: number;
  streaks: Streaks;
  milestones: Milestone[];
  /** The year that Year in Review opens with. In January it is the year that has just ended. */
  reviewYear: number;
}

const RECENT_DAY_COUNT = 30;
const MIN_SPEED_SAMPLE_MS = 5 * MS_PER_MINUTE;
// A speed outside these limits comes from skimming or from a book left open.
const MIN_WORDS_PER_MINUTE = 50;
const MAX_WORDS_PER_MINUTE = 1000;

export async function loadStatsOverview(
  today: string,
  { database, preferences }: { database: Database; preferences: Preferences },
): Promise<StatsOverview> {
  const firstDate = addDays(today, 1 - RECENT_DAY_COUNT);
  const [totals, streaks, finishedBookCount, recentFinishedBookCount, firstReadingDate] =
    await Promise.all([
      listDailyTotals(database, firstDate, today),
      measureStreaks(database, today),
      countBookFinishes(database),
      countBookFinishes(database, dayjs(firstDate).valueOf()),
      findFirstReadingDate(database),
    ]);
  const totalsByDate = keyBy(totals, 'date');
  const goalMinutes = preferences.getPreference(GOAL_PREFERENCES).dailyMinutes;
  const recentDays = range(RECENT_DAY_COUNT)
    .map(index => addDays(firstDate, index))
    .map(date => totalsByDate[date] ?? { ...EMPTY_TOTALS, date, goalMinutes });

  return {
    today: recentDays[RECENT_DAY_COUNT - 1],
    recentDays,
    recentFinishedBookCount,
    streaks,
    milestones: listMilestones(finishedBookCount, streaks),
    reviewYear: Math.max(
      dayjs(today).subtract(1, 'month').year(),
      dayjs(firstReadingDate ?? today).year(),
    ),
  };
}

/** Returns the words per minute for time estimates: the last 30 days, or a default until measured. */
export async function loadReadingSpeed(database: Database, today: string): Promise<number> {
  const totals = sumTotals(
    await listDailyTotals(database, addDays(today, 1 - RECENT_DAY_COUNT), today),
  );
  const measuredSpeed =
    totals.textReadingMs >= MIN_SPEED_SAMPLE_MS ? getWordsPerMinute(totals) : null;
  return clamp(
    measuredSpeed ?? DEFAULT_WORDS_PER_MINUTE,
    MIN_WORDS_PER_MINUTE,
    MAX_WORDS_PER_MINUTE,
  );
}
