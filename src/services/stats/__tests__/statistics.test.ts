import { incrementDailyTotal, measureStreaks } from '@database/queries/dailyTotals';
import { upsertReadingSession } from '@database/queries/readingSessions';
import { updateReadingState } from '@database/queries/readingStates';
import { createTestEpub } from '@test/books';
import { addBook, startServices } from '@test/services';

import { deleteBook } from '../../library/deleteBook';
import { addDays, getLocalDate } from '../../localDates';
import { countWords } from '../countWords';
import { loadReadingSpeed, loadStatsOverview } from '../loadStatsOverview';
import { loadYearReview } from '../loadYearReview';
import { listMilestones } from '../milestones';
import { setDailyGoal } from '../setDailyGoal';

let services;
beforeEach(async () => {
  services = await startServices();
});

function addReading(date, minutes, deviceId = services.database.deviceId) {
  const activeMs = minutes * 60_000;
  return incrementDailyTotal(
    { ...services.database, deviceId },
    {
      date,
      goalMinutes: 20,
      activeMs,
      textReadingMs: activeMs,
      pagesRead: minutes,
      wordsRead: minutes * 300,
    },
  );
}

it.each([
  ['no reading', {}, 0, 0],
  ['a run that includes today', { '02-28': 20, '03-01': 20, '03-02': 20 }, 3, 3],
  ['a today that is below the goal', { '02-28': 20, '03-01': 20, '03-02': 5 }, 2, 2],
  ['a missed yesterday', { '02-27': 20, '02-28': 20 }, 0, 2],
  ['a day below the goal', { '02-27': 20, '02-28': 20, '03-01': 19, '03-02': 20 }, 1, 2],
])(
  'measures the streaks of %s',
  async (_description, minutesByDay, currentDayCount, longestDayCount) => {
    for (const [day, minutes] of Object.entries(minutesByDay)) {
      await addReading(`2026-${day}`, minutes);
    }
    expect(await measureStreaks(services.database, '2026-03-02')).toEqual({
      currentDayCount,
      longestDayCount,
    });
  },
);

it('sums the minutes of two devices toward the goal', async () => {
  await addReading('2026-03-02', 12);
  await addReading('2026-03-02', 8, 'other-device');
  expect((await measureStreaks(services.database, '2026-03-02')).currentDayCount).toBe(1);
});

it('applies a new goal to today and not to yesterday', async () => {
  const today = getLocalDate();
  await addReading(addDays(today, -1), 25);
  await addReading(today, 25);
  await setDailyGoal(60, services);
  const { recentDays } = await loadStatsOverview(today, services);
  expect(recentDays.slice(-2).map(day => day.goalMinutes)).toEqual([20, 60]);
});

it('still counts a finished book after it is deleted', async () => {
  const book = await addBook(services, createTestEpub());
  await updateReadingState(services.database, book.id, {
    status: 'finished',
    finishedAt: Date.now(),
  });
  await deleteBook(book, services);
  expect((await loadStatsOverview(getLocalDate(), services)).recentFinishedBookCount).toBe(1);
});

it('reaches milestones by the finished books and the longest streak', () => {
  const milestones = listMilestones(10, { currentDayCount: 0, longestDayCount: 29 });
  expect(milestones.filter(({ isReached }) => isReached).map(({ id }) => id)).toEqual([
    'books-1',
    'books-10',
    'streak-7',
  ]);
});

it.each([
  [4, 240],
  [5, 300],
])(
  'after %d measured minutes estimates with %d words per minute',
  async (minutes, expectedSpeed) => {
    await addReading('2026-03-02', minutes);
    expect(await loadReadingSpeed(services.database, '2026-03-02')).toBe(expectedSpeed);
  },
);

it('limits Year in Review to the chosen year', async () => {
  const book = await addBook(services, createTestEpub());
  const startedAt = new Date(2025, 7, 1, 20).getTime();
  await upsertReadingSession(services.database, {
    id: 'session',
    bookId: book.id,
    startedAt,
    endedAt: startedAt + 60_000,
    pagesRead: 1,
    wordsRead: 1,
  });
  for (const [date, minutes] of [
    ['2025-08-01', 90],
    ['2025-12-30', 20],
    ['2025-12-31', 20],
    ['2026-01-01', 200],
  ]) {
    await addReading(date, minutes);
  }
  expect(await loadYearReview(services.database, 2025)).toMatchObject({
    totals: { pagesRead: 130 },
    longestStreakDayCount: 2,
    bestMonth: '2025-08',
    dayPeriod: 'evening',
    topBooks: [{ title: 'Test Book' }],
  });
});

it.each([
  ['', 0],
  ['Some years ago—never mind\nhow long', 7],
  ['山路を登りながらこう考えた', 8],
])('counts the words of %j', (text, expectedCount) => {
  expect(countWords(text)).toBe(expectedCount);
});
