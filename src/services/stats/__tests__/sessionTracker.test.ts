import { setImmediate as waitForImmediate } from 'node:timers/promises';

import { listDailyTotals } from '@database/queries/dailyTotals';
import { listSessionIntervals } from '@database/queries/readingSessions';
import { START_LOCATOR } from '@formats/locator';
import { createTestEpub } from '@test/books';
import { openTestBook } from '@test/services';

import { deleteBook } from '../../library/deleteBook';
import { createReaderController } from '../../reading/readerController';
import { getWordsPerMinute, sumTotals } from '../readingTotals';
import { trackReader } from '../trackReader';

let book, publication, services, tracker, nowMs;

beforeEach(async () => {
  ({ book, publication, services } = await openTestBook(createTestEpub()));
  tracker = services.sessionTracker;
  nowMs = new Date(2026, 2, 10, 12).getTime();
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
});
afterEach(() => jest.restoreAllMocks());

/** Reports activity now, and then every 10 seconds. */
async function repeatActivity(
  durationSeconds,
  recordActivity = () => tracker.recordReading(book.id),
) {
  await recordActivity();
  for (let seconds = 0; seconds < durationSeconds; seconds += 10) {
    nowMs += 10_000;
    await recordActivity();
  }
}

const loadDays = () => listDailyTotals(services.database, '2026-01-01', '2026-12-31');
const loadTotals = async () => sumTotals(await loadDays());

async function loadSessionSeconds() {
  const sessions = await listSessionIntervals(services.database, 1, Number.MAX_SAFE_INTEGER);
  return sessions.map(({ startedAt, endedAt }) => (endedAt - startedAt) / 1000);
}

it.each([
  [29, []],
  [30, [30]],
])('stores %d seconds of activity as the sessions %j', async (seconds, expectedSeconds) => {
  await tracker.recordReading(book.id);
  nowMs += seconds * 1000;
  await tracker.stopReading();
  expect(await loadSessionSeconds()).toEqual(expectedSeconds);
});

it.each([
  [120, [240]],
  [121, [60, 60]],
  [-3600, [60, 60]],
])(
  'stores two minutes around a gap of %d seconds as the sessions %j',
  async (gapSeconds, expectedSeconds) => {
    await repeatActivity(60);
    nowMs += gapSeconds * 1000;
    await repeatActivity(60);
    expect(await loadSessionSeconds()).toEqual(expectedSeconds);
  },
);

it('does not count the idle gap before the reader is closed', async () => {
  await repeatActivity(60);
  nowMs += 600_000;
  await tracker.stopReading();
  expect((await loadTotals()).activeMs).toBe(60_000);
});

it('splits the time between two activities at midnight', async () => {
  nowMs = new Date(2026, 2, 10, 23, 59, 35).getTime();
  await repeatActivity(60);
  expect(await loadDays()).toMatchObject([
    { date: '2026-03-10', activeMs: 25_000 },
    { date: '2026-03-11', activeMs: 35_000 },
  ]);
});

it('saves a page that is turned directly after a saved touch', async () => {
  await repeatActivity(60);
  await tracker.recordReading(book.id, { pageCount: 1, wordCount: 200 });
  expect((await loadTotals()).pagesRead).toBe(1);
});

it('saves the time of a failed write with the next one', async () => {
  jest.spyOn(services.database, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await repeatActivity(60);
  expect((await loadTotals()).activeMs).toBe(60_000);
});

it('counts listening toward the goal but not toward the speed', async () => {
  await repeatActivity(60);
  await tracker.recordReading(book.id, { pageCount: 1, wordCount: 200 });
  await repeatActivity(300, () => tracker.recordListening(book.id));
  expect(await loadTotals()).toMatchObject({ activeMs: 360_000, textReadingMs: 60_000 });
});

it('continues a listening session after the reader is closed', async () => {
  await repeatActivity(20, () => tracker.recordListening(book.id));
  await tracker.stopReading();
  nowMs += 20_000;
  await tracker.stopListening();
  expect(await loadSessionSeconds()).toEqual([40]);
});

it('leaves a session without words out of the speed', async () => {
  await repeatActivity(120, () => tracker.recordReading(book.id, { pageCount: 1, wordCount: 0 }));
  expect(getWordsPerMinute(await loadTotals())).toBeNull();
});

it("deletes a book's sessions and keeps the daily totals", async () => {
  await repeatActivity(60);
  await deleteBook(book, services);
  expect([await loadSessionSeconds(), (await loadTotals()).activeMs]).toEqual([[], 60_000]);
});

it.each([
  [
    'two page turns',
    [
      ['move', 100],
      ['move', 200],
    ],
    2,
    200,
  ],
  [
    'a page that is read twice',
    [
      ['move', 100],
      ['move', 0],
      ['move', 100],
    ],
    1,
    100,
  ],
  [
    'a page turn after a jump',
    [
      ['jump', 700],
      ['move', 800],
    ],
    1,
    100,
  ],
  [
    'scrolling',
    [
      ['jump', 100],
      ['move', 170],
      ['move', 240],
      ['move', 310],
    ],
    2,
    210,
  ],
])('counts the pages and words of %s', async (_description, steps, pagesRead, wordsRead) => {
  const { text } = await publication.loadSection(0);
  const getLocator = wordIndex => ({ sectionIndex: 0, offset: text.indexOf(`c1w${wordIndex}`) });
  const reader = createReaderController(
    { book, publication, position: START_LOCATOR, target: null },
    services,
  );
  trackReader(reader, tracker);
  for (const [cause, wordIndex] of [['layout', 0], ...steps]) {
    nowMs += 30_000;
    reader.viewerListener.reportLocation(
      { start: getLocator(wordIndex), end: getLocator(wordIndex + 100), isAtBookEnd: false },
      cause,
    );
    await waitForImmediate();
  }
  await tracker.stopReading();
  expect(await loadTotals()).toMatchObject({ pagesRead, wordsRead });
});
