import sharp from 'sharp';

import { createTestEpub } from '@test/books';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import type { ReaderDriver } from './support/ReaderDriver';
import { readSharedFile } from './support/sharedFiles';

function getStoredTotals(app: AppDriver) {
  return app.queryDatabase(
    'SELECT total(active_ms) / 60000 AS minutes, total(pages_read) AS pageCount, total(words_read) AS wordCount FROM daily_totals',
  )[0];
}

/** The clock stands still between calls, so the speed of the machine changes no total. */
async function advanceClock({ page }: AppDriver, minutes: number) {
  await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + minutes * 60_000);
}

async function openBookAt(app: AppDriver, reader: ReaderDriver, time: string) {
  await app.page.clock.setFixedTime(time);
  await app.launchApp();
  await reader.importAndOpen(createTestEpub());
}

/** Turns one page a minute. */
async function readPages(app: AppDriver, reader: ReaderDriver, pageCount: number) {
  for (let index = 0; index < pageCount; index++) {
    const expectedCount = Number(getStoredTotals(app).pageCount) + 1;
    await advanceClock(app, 1);
    await reader.tapScreen(0.9, 0.5);
    await expect
      .poll(() => getStoredTotals(app).pageCount, { intervals: [30] })
      .toBe(expectedCount);
  }
}

test(
  '21 active minutes complete the goal and start a streak',
  { tag: '@acceptance' },
  async ({ app, reader, page }) => {
    await openBookAt(app, reader, '2026-03-10T12:00:00');
    await readPages(app, reader, 21);
    await reader.leaveReader();
    await app.tapControl('tab', 'Stats');
    await expect(page.getByLabel('21 of 20 min')).toBeVisible();
    await expect(page.getByText("Today's goal is done")).toBeVisible();
    await expect(page.getByText('1-day streak')).toBeVisible();
    await app.tapControl('tab', 'Calendar');
    await expect(app.getButton('10 March: Goal met')).toBeVisible();
  },
);

test('the background, a jump and termination do not change the totals', async ({ app, reader }) => {
  await openBookAt(app, reader, '2026-03-10T08:00:00');
  await readPages(app, reader, 10);
  await app.callDevice('setForeground', false);
  await advanceClock(app, 8 * 60);
  await app.callDevice('setForeground', true);
  await readPages(app, reader, 5);
  const [chapterNumber, wordIndex] = (await reader.getFirstWord()).match(/\d+/g)!.map(Number);
  await reader.goToChapter('Part 5');
  await reader.expectVisibleText('c5w0');
  await app.launchApp();
  expect(getStoredTotals(app)).toEqual({
    minutes: 15,
    pageCount: 15,
    wordCount: (chapterNumber - 1) * 1000 + wordIndex,
  });
});

test('minutes around midnight keep their dates after a change of zone and daylight saving', async ({
  app,
  reader,
  page,
}) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/Berlin' });
  await openBookAt(app, reader, '2026-03-06T23:50:00+01:00');
  await readPages(app, reader, 30);

  await app.stopApp();
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/New_York' });
  await page.clock.setFixedTime('2026-03-08T12:00:00-04:00');
  await app.launchApp();
  await app.tapControl('tab', 'Stats');
  await expect(page.getByText('1-day streak')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Goal met on 1 day' })).toBeVisible();
  await app.tapControl('tab', 'Calendar');
  await app.tapButton('6 March: Some reading');
  await expect(page.getByLabel('Minutes: 10')).toBeVisible();
  await app.tapButton('7 March: Goal met');
  await expect(page.getByLabel('Minutes: 20')).toBeVisible();
});

test('the goal accepts only 5 to 600 minutes', async ({ app, page }) => {
  await app.tapControl('tab', 'Stats');
  await expect(page.getByLabel('0 of 20 min')).toBeVisible();
  await app.tapControl('tab', 'More');
  await app.tapButton('Reading goal 20 min a day');
  await page.getByRole('textbox').fill('601');
  await app.tapButton('Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 5 to 600.');
  await page.getByRole('textbox').fill('5');
  await app.tapButton('Save');
  await app.tapControl('tab', 'Stats');
  await expect(page.getByLabel('0 of 5 min')).toBeVisible();
});

test.describe('with the sample library', () => {
  test.use({ hasSampleLibrary: true });

  test('a milestone is announced until it has been seen', async ({ app, page }) => {
    await app.tapControl('tab', 'Stats');
    await app.tapButton(/^New milestone/);
    await expect(page.getByLabel('7 days in a row: Reached')).toBeVisible();
    await app.tapControl('tab', 'Overview');
    await expect(page.getByText('11-day streak')).toBeVisible();
    await expect(app.getButton(/^New milestone/)).toBeHidden();
  });

  test('Year in Review shares the chosen year as an image', async ({ app, page }) => {
    const year = String(new Date().getFullYear() - 1);
    await app.tapControl('tab', 'Stats');
    await app.tapButton(/^Year in Review/);
    await app.tapButton(/^\d{4}$/);
    await app.tapControl('radio', year);
    await expect(page.getByText(`My ${year} in books`)).toBeVisible();
    await app.tapButton('Share as image');
    expect(await sharp(await readSharedFile(app)).metadata()).toMatchObject({
      format: 'png',
      width: 390,
    });
  });
});
