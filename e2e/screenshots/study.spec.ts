import { writeFileSync } from 'node:fs';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openSelectionMenu } from '../support/selectionMenu';
import { readSharedFile } from '../support/sharedFiles';

test('empty notes and statistics', async ({ app, page }) => {
  await app.tapControl('tab', 'Notes');
  await captureScreen(page, 'notes-empty');
  await app.tapControl('tab', 'Flashcards');
  await captureScreen(page, 'flashcards-empty');
  await app.tapControl('tab', 'Stats');
  await captureScreen(page, 'stats-empty');
  await app.tapButton(/^Year in Review/);
  await captureScreen(page, 'year-empty');
});

test.describe('with the sample library', () => {
  test.use({ hasSampleLibrary: true });

  test('annotations in the reader', async ({ app, reader, page }) => {
    await app.tapControl('tab', 'Notes');
    await app.tapButton(/^whenever it is a damp/);
    await reader.waitForPage();
    await openSelectionMenu(reader, 'coffin warehouses', 'funeral');
    await captureScreen(page, 'selection-menu');
    await app.tapButton('Note');
    await page.getByRole('textbox').fill('He jokes about it, but he means it.');
    await captureScreen(page, 'note-dialog');
    await app.tapButton('Done');
    await reader.tapText('funeral');
    await captureScreen(page, 'highlight-menu');
    await app.callDevice('pressBack');
    await reader.tapTool('Contents');
    await page.getByRole('dialog').getByRole('tab', { name: 'Highlights' }).tap();
    await captureScreen(page, 'drawer-highlights');
  });

  test('notes and quote cards', async ({ app, page }) => {
    await app.tapControl('tab', 'Notes');
    await captureScreen(page, 'notes');
    await app.tapButton('Colour');
    await captureScreen(page, 'notes-filter');
    await app.tapControl('radio', 'Pink');
    await app.getButton('Options for this note').first().tap();
    await captureScreen(page, 'notes-options');
    await app.tapButton('Quote');
    const sizesByTemplate = {
      Paper: 'Square',
      Ink: 'Portrait',
      Bookplate: 'Story',
      Dawn: 'Portrait',
      Marker: 'Square',
      Noir: 'Story',
    };
    for (const [template, size] of Object.entries(sizesByTemplate)) {
      await app.tapControl('radio', template);
      await app.tapControl('radio', size);
      await captureScreen(page, `quote-${template.toLowerCase()}`);
    }
    await app.tapControl('radio', 'Marker');
    await app.tapButton('Share image');
    writeFileSync('screenshots/shared-quote.png', await readSharedFile(app));
  });

  test('flashcards', async ({ app, page }) => {
    await app.tapControl('tab', 'Notes');
    await app.tapControl('tab', /^Flashcards/);
    await captureScreen(page, 'flashcards');
    await app.tapButton('Review');
    await app.tapButton('Show answer');
    await captureScreen(page, 'review-answer');
    await app.tapButton(/^Easy/);
    for (const grade of [/^Good/, /^Hard/, /^Good/]) {
      await app.tapButton('Show answer');
      await app.tapButton(grade);
    }
    await app.tapButton('Edit card');
    await captureScreen(page, 'flashcard-edit');
    await app.tapButton('Save');
    await app.tapButton('Show answer');
    await captureScreen(page, 'review-passage');
    await app.tapButton(/^Again/);
    await captureScreen(page, 'review-summary');
  });

  test('statistics', async ({ app, page }) => {
    await app.tapControl('tab', 'Stats');
    await captureScreen(page, 'stats');
    await app.tapControl('tab', 'Calendar');
    await app.tapButton('Previous month');
    await captureScreen(page, 'stats-calendar');
    await app.tapControl('tab', 'Milestones');
    await captureScreen(page, 'stats-milestones');
    await app.tapControl('tab', 'Overview');
    await app.tapButton('Reading goal');
    await captureScreen(page, 'stats-goal');
    await app.tapButton('Cancel');
    await app.tapButton(/^Year in Review/);
    await captureScreen(page, 'year');
    await app.tapButton('Share as image');
    writeFileSync('screenshots/shared-year.png', await readSharedFile(app));
  });
});
