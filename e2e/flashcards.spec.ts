import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { openWithHighlight } from './support/highlights';

async function openFlashcards(app: AppDriver) {
  await app.tapControl('tab', 'Notes');
  await app.tapControl('tab', /^Flashcards/);
}

test(
  'a card from a highlight is due after 1 day, then after 3',
  { tag: '@acceptance' },
  async ({ app, reader, page }) => {
    async function answerGood(date: string, expectedLabel: string) {
      await page.clock.setSystemTime(`${date}T12:00:00`);
      await app.launchApp();
      await openFlashcards(app);
      await app.tapButton('Review');
      await app.tapButton('Show answer');
      await app.tapButton(expectedLabel);
      await app.tapButton('Done');
      await expect(page.getByText('No cards due')).toBeVisible();
    }
    await page.clock.setSystemTime('2026-03-10T11:00:00');
    await openWithHighlight(app, reader);
    await reader.tapText('c1w2');
    await app.tapButton('Flashcard');
    await expect(page.getByText('Added to Flashcards')).toBeVisible();

    await answerGood('2026-03-10', 'Good 1 day');
    await expect(page.getByText('Next review: Tomorrow')).toBeVisible();
    await answerGood('2026-03-11', 'Good 3 days');
    await expect(page.getByText('Next review: 14 Mar')).toBeVisible();
  },
);

test.describe('with the sample library', () => {
  test.use({ hasSampleLibrary: true });

  test('undoing an answer brings back the card with its earlier schedule', async ({
    app,
    page,
  }) => {
    const getSchedules = () =>
      app.queryDatabase('SELECT ease, interval_days, due_at, reps FROM flashcards');
    const expectedSchedules = getSchedules();
    await openFlashcards(app);
    await app.tapButton('Review');
    await app.tapButton('Show answer');
    await app.tapButton('Easy 4 days');
    await expect(page.getByRole('heading', { name: '2 of 5' })).toBeVisible();
    await app.tapButton('Undo last answer');
    await expect(page.getByRole('heading', { name: '1 of 5' })).toBeVisible();
    expect(getSchedules()).toEqual(expectedSchedules);
  });

  test('an edit of a card survives a cancelled Close and shows in the list', async ({
    app,
    page,
  }) => {
    await openFlashcards(app);
    await app.tapButton(/^Ignorance/);
    await page.getByRole('textbox', { name: 'Back' }).fill('On first seeing Queequeg');
    await app.tapButton('Close');
    await app.tapButton('Cancel');
    await app.tapButton('Save');
    await expect(app.getButton(/^Ignorance.*On first seeing Queequeg/)).toBeVisible();
  });

  test('Undo restores a deleted card', async ({ app, page }) => {
    await openFlashcards(app);
    await app.getButton('Delete card').first().tap();
    await expect(page.getByRole('heading', { name: '5 cards' })).toBeVisible();
    await app.tapButton('Undo');
    await expect(page.getByRole('heading', { name: '6 cards' })).toBeVisible();
  });
});

test.describe('with more cards than the list first loads', () => {
  test.beforeEach(async ({ app }) => {
    app.queryDatabase(`
      WITH RECURSIVE numbers(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers LIMIT 150)
      INSERT INTO flashcards (id, front, back, ease, interval_days, due_at, reps, created_at, updated_at, device_id)
      SELECT n, 'Word ' || n || '.', '', 2.5, 1, '2099-01-01', 1, n, 0, 'test' FROM numbers RETURNING 1`);
    await app.launchApp();
    await openFlashcards(app);
  });

  test('a search finds the oldest card', async ({ page }) => {
    await page.getByRole('searchbox').fill('word 1.');

    await expect(page.getByText('Word 1.', { exact: true })).toBeVisible();
  });

  test('scrolling reaches the oldest card', async ({ page }) => {
    await page.getByText('Word 150.').hover();

    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(page.getByText('Word 1.', { exact: true })).toBeVisible({ timeout: 500 });
    }).toPass();
  });
});
