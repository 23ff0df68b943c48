import dayjs from 'dayjs';
import { range } from 'lodash-es';

import { listBooks } from '@database/queries/books';
import { incrementDailyTotal } from '@database/queries/dailyTotals';
import { upsertReadingSession } from '@database/queries/readingSessions';
import { archivedFinishes } from '@database/tables/archivedFinishes';
import type { Services } from '@services/createServices';
import { getLocalDate } from '@services/localDates';
import { MS_PER_MINUTE } from '@services/stats/readingTotals';

const HISTORY_DAY_COUNT = 400;
const GOAL_MINUTES = 20;
const TODAY_MINUTES = 14;
const CURRENT_STREAK_DAY_COUNT = 11;
const DAYS_PER_BOOK = 19;
const WORDS_PER_PAGE = 210;

/** Irregular, but the same on every run. */
function getSampleMinutes(ageDays: number): number {
  const noise = Math.abs(Math.sin(ageDays * 12.9898) * 43758.5453) % 1;
  if (ageDays === 0) {
    return TODAY_MINUTES;
  }
  if (ageDays === CURRENT_STREAK_DAY_COUNT + 1) {
    return 0;
  }
  const isGoalMissed = ageDays > CURRENT_STREAK_DAY_COUNT && noise < 0.2;
  return Math.round(isGoalMissed ? Math.max(0, noise * 140 - 12) : GOAL_MINUTES + noise ** 2 * 40);
}

/** Adds more than a year of sessions, daily totals and finished books. */
export async function seedReadingHistory({ crypto, database }: Services): Promise<void> {
  const books = (await listBooks(database)).filter(book => book.progress > 0);
  await database.runTransaction(async transaction => {
    for (const ageDays of range(HISTORY_DAY_COUNT).filter(age => getSampleMinutes(age) > 0)) {
      const minutes = getSampleMinutes(ageDays);
      const activeMs = minutes * MS_PER_MINUTE;
      const startedAt = dayjs()
        .subtract(ageDays, 'day')
        .startOf('day')
        .hour(ageDays % 4 === 0 ? 7 : 20)
        .valueOf();
      const endedAt = startedAt + activeMs;
      const wordsRead = minutes * (235 + (ageDays % 27));
      const amounts = { wordsRead, pagesRead: Math.round(wordsRead / WORDS_PER_PAGE) };
      const bookId = books[Math.floor(ageDays / DAYS_PER_BOOK) % books.length].id;

      await upsertReadingSession(transaction, {
        ...amounts,
        id: crypto.createUuid(),
        bookId,
        startedAt,
        endedAt,
      });
      await incrementDailyTotal(transaction, {
        ...amounts,
        date: getLocalDate(startedAt),
        goalMinutes: GOAL_MINUTES,
        activeMs,
        textReadingMs: activeMs,
      });
    }

    const finishes = range(DAYS_PER_BOOK, HISTORY_DAY_COUNT, DAYS_PER_BOOK)
      .map(ageDays => dayjs().subtract(ageDays, 'day').valueOf())
      .map(finishedAt => ({
        id: String(finishedAt),
        finishedAt,
        updatedAt: finishedAt,
        deviceId: database.deviceId,
      }));
    await transaction.orm.insert(archivedFinishes).values(finishes);
  });
}
