import fc from 'fast-check';
import { range } from 'lodash-es';
import sharp from 'sharp';

import { insertAnnotation, listAnnotations } from '@database/queries/annotations';
import { listBooks } from '@database/queries/books';
import { buildCbz } from '@dev/books/buildComic';
import { runWithServices } from '@dev/headless/runWithServices';
import { seedLanguagePack } from '@dev/sample/seedLanguagePack';
import { createHighlight } from '@services/annotations/createAnnotation';
import { createTestEpub } from '@test/books';
import { createNumberedPages } from '@test/comics';

import type { AppDriver } from './support/AppDriver';
import { expectComicPage, importAndOpenComic } from './support/comics';
import { expect, test } from './support/fixtures';
import type { ReaderDriver } from './support/ReaderDriver';
import { openSelectionMenu } from './support/selectionMenu';
import { readSharedFile } from './support/sharedFiles';

function getStoredAnnotations(app: AppDriver) {
  return app.queryDatabase('SELECT text, color, note FROM annotations WHERE deleted_at IS NULL');
}

/** Returns the distinct texts that the page draws as decorations, without white space. */
function getDrawnTextsByStyle(reader: ReaderDriver) {
  return reader.frame
    .locator('css:light=body')
    .evaluate(() =>
      [...CSS.highlights.values()].map(highlight =>
        [
          ...new Set([...highlight].map(drawnRange => String(drawnRange).replace(/\s/g, ''))),
        ].sort(),
      ),
    );
}

async function getDrawnTexts(reader: ReaderDriver) {
  return [...new Set((await getDrawnTextsByStyle(reader)).flat())].sort();
}

async function openWithHighlight(app: AppDriver, reader: ReaderDriver) {
  await reader.importAndOpen(createTestEpub());
  await openSelectionMenu(reader, 'c1w1', 'c1w3');
  await app.tapControl('radio', 'Green');
  await expect.poll(() => getDrawnTexts(reader)).toEqual(['c1w1c1w2c1w3']);
  await expect(app.page.getByRole('menu', { name: 'Selected text' })).toBeHidden();
  // Until the page has cleared its selection, a tap does only that.
  const body = reader.frame.locator('css:light=body');
  await expect.poll(() => body.evaluate(() => getSelection()!.type)).not.toBe('Range');
}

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

test('a selection across a page and paragraphs becomes one highlight', async ({ app, reader }) => {
  await reader.importAndOpen(createTestEpub());
  const words = (await reader.getVisibleText()).split(' ');
  await expect(reader.getContent('body')).toContainText('c1w999');
  await openSelectionMenu(reader, 'c1w38', 'c1w39');
  await reader.selectText('c1w38', words.at(-1));
  await expect.poll(() => reader.getFirstWord()).toBe(`c1w${words.length}`);
  const getMenuY = async () => (await app.getButton('Copy').boundingBox())!.y;
  const previousMenuY = await getMenuY();
  await reader.selectText('c1w38', `c1w${words.length + 3}`);
  // The menu moves up to the first line once the page has reported the longer selection.
  await expect.poll(getMenuY).toBeLessThan(previousMenuY);
  await app.tapControl('radio', 'Blue');

  const getStoredWords = () =>
    getStoredAnnotations(app).map(({ text }) => String(text).match(/\w+/g));
  await expect
    .poll(getStoredWords)
    .toEqual([range(38, words.length + 4).map(index => `c1w${index}`)]);
  expect((await reader.measureScreen()).clippedText).toBe('');
});

test('200 overlapping highlights cover their own text under bionic, interlinear and read-aloud marks', async ({
  app,
  reader,
}) => {
  test.slow();
  const body = range(12)
    .map(
      index =>
        `<p>Whale${index} 🐋 <em>caf<b>é</b> 👩‍👩‍👧 naïve</em> sea<sup>${index}</sup> &amp; <span>𝒜 ship</span>.</p>`,
    )
    .join('');
  await reader.importAndOpen(createTestEpub({ chapters: [{ title: 'Marks', body }] }));
  await app.stopApp();
  const expectedTexts = await runWithServices(app.dataDirectory, async services => {
    const [book] = await listBooks(services.database);
    const publication = await services.publications.openPublication(book);
    const characters = [...(await publication.loadSection(0)).text];
    const getLocator = (index: number) => ({
      sectionIndex: 0,
      offset: characters.slice(0, index).join('').length,
    });
    const spans = fc.sample(
      fc.tuple(fc.nat(characters.length - 70), fc.integer({ min: 3, max: 60 })),
      { seed: 7, numRuns: 200 },
    );
    await seedLanguagePack(services);
    const texts = new Set<string>();
    for (const [index, length] of spans) {
      const text = characters.slice(index, index + length).join('');
      const selection = {
        text,
        range: { start: getLocator(index), end: getLocator(index + length) },
      };
      await createHighlight({ book, publication }, selection, 'yellow', services);
      texts.add(text.replace(/\s/g, ''));
    }
    return [...texts].sort();
  });

  const [{ id: bookId }] = app.queryDatabase('SELECT id FROM books');
  for (const interlinearBookIds of [[], [bookId]]) {
    await app.launchWithPreferences('language', { interlinearBookIds });
    for (const isBionicEnabled of [false, true]) {
      await app.launchWithPreferences('reader', { isBionicEnabled });
      await reader.openBook('Test Book');
      await expect(reader.getContent('interlinear-row').first()).toBeAttached({
        attached: interlinearBookIds.length > 0,
      });
      await expect.poll(() => getDrawnTexts(reader)).toEqual(expectedTexts);

      await app.callDevice('stopSpeechClock');
      await reader.tapTool('Listen');
      await expect.poll(async () => (await getDrawnTextsByStyle(reader)).length).toBeGreaterThan(1);
      await expect.poll(() => getDrawnTextsByStyle(reader)).toContainEqual(expectedTexts);
    }
  }
});

test('a tapped highlight can be recoloured', async ({ app, reader }) => {
  await openWithHighlight(app, reader);
  await reader.tapText('c1w2');
  await app.tapControl('radio', 'Pink');
  await expect.poll(() => getStoredAnnotations(app)).toMatchObject([{ color: 'pink' }]);
});

test('Undo restores a deleted highlight', async ({ app, reader }) => {
  await openWithHighlight(app, reader);
  await reader.tapText('c1w2');
  await app.tapButton('Delete');
  await expect.poll(() => getDrawnTexts(reader)).toEqual([]);
  await app.tapButton('Undo');
  await expect.poll(() => getDrawnTexts(reader)).toEqual(['c1w1c1w2c1w3']);
});

test('a half-typed note survives process termination', async ({ app, reader, page }) => {
  await reader.importAndOpen(createTestEpub());
  await openSelectionMenu(reader, 'c1w1', 'c1w3');
  await app.tapButton('Note');
  await page.getByRole('textbox', { name: 'Your note' }).pressSequentially('Half a tho');
  await expect.poll(() => getStoredAnnotations(app)).toMatchObject([{ note: 'Half a tho' }]);
  await app.launchApp();
  await app.tapControl('tab', 'Notes');
  await expect(page.getByText('Half a tho')).toBeVisible();
});

test('Copy puts the selection on the clipboard', async ({ app, reader }) => {
  await reader.importAndOpen(createTestEpub());
  await openSelectionMenu(reader, 'c1w1', 'c1w3');
  await app.tapButton('Copy');
  await expect.poll(() => app.getDeviceState()).toMatchObject({ clipboardText: 'c1w1 c1w2 c1w3' });
});

test('the drawer opens a bookmarked page', async ({ app, reader }) => {
  await reader.importAndOpen(createTestEpub());
  await reader.turnPage();
  const firstWord = await reader.getFirstWord();
  await reader.tapTool('Add bookmark');
  await expect(app.getButton('Remove bookmark')).toBeVisible();
  await reader.goToChapter('Part 4');
  await reader.tapTool('Contents');
  await app.tapControl('tab', 'Bookmarks');
  await app.tapButton(new RegExp(`^${firstWord} `));
  await expect.poll(() => reader.getFirstWord()).toBe(firstWord);
});

test('Notes opens a bookmarked comic page', async ({ app, reader, page }) => {
  await importAndOpenComic(app, {
    name: 'Comic.cbz',
    bytes: buildCbz(await createNumberedPages(4)),
  });
  await reader.tapScreen(0.9, 0.5);
  await expectComicPage(page, 2);
  await reader.tapTool('Add bookmark');
  await expect(app.getButton('Remove bookmark')).toBeVisible();
  await app.launchApp();
  await app.tapControl('tab', 'Notes');
  await app.tapButton(/^Bookmark Page 2/);
  await expectComicPage(page, 2);
});

test('a long quotation fits above the title of its card', async ({ app, reader, page }) => {
  await reader.importAndOpen(createTestEpub());
  await openSelectionMenu(reader, 'c1w0', 'c1w70');
  await app.tapButton('Quote');
  const card = page.getByTestId('quote-card');
  await expect(async () => {
    const quote = (await card.getByText('c1w70').boundingBox())!;
    expect(quote.y + quote.height).toBeLessThan(
      (await card.getByText('Test Book').boundingBox())!.y,
    );
  }).toPass();
});

test.describe('with the sample library', () => {
  test.use({ hasSampleLibrary: true });

  test('a search result in Notes opens its passage', async ({ app, reader, page }) => {
    await app.tapControl('tab', 'Notes');
    await page.getByRole('searchbox', { name: 'Search notes' }).fill('KOKOVOKO');
    await expect(app.getButton('Make flashcard')).toHaveCount(1);
    await app.tapButton(/^It is not down/);
    await reader.waitForPage();
    await reader.expectVisibleText('true places never are');
  });

  test('Notes loads its next page of annotations on scrolling', async ({ app, page }) => {
    await app.stopApp();
    await runWithServices(app.dataDirectory, async ({ database }) => {
      const [annotation] = await listAnnotations(database, {});
      for (const index of range(110)) {
        await insertAnnotation(database, { ...annotation, id: `copy-${index}` });
      }
    });
    await app.launchApp();
    await app.tapControl('tab', 'Notes');
    await app.getButton('Make flashcard').first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      expect(await app.getButton(/^people who will lie/).count()).toBe(1);
    }).toPass({ intervals: [200] });
  });

  test('an export holds the filtered annotations', async ({ app }) => {
    await app.tapControl('tab', 'Notes');
    await app.tapButton('Book');
    await app.tapControl('radio', /^Moby-Dick/);
    await app.tapButton('Colour');
    await app.tapControl('radio', 'Blue');
    await app.tapButton('Export as CSV');
    const [, ...rows] = String(await readSharedFile(app)).split('\r\n');
    expect(rows).toEqual([expect.stringContaining('"Ignorance is the parent of fear"')]);
  });

  test('a quote card is shared as an image of the chosen size', async ({ app }) => {
    await app.tapControl('tab', 'Notes');
    await app.getButton('Options for this note').first().tap();
    await app.tapButton('Quote');
    await app.tapControl('radio', 'Story');
    await app.tapButton('Share image');
    expect(await sharp(await readSharedFile(app)).metadata()).toMatchObject({
      format: 'png',
      width: 360,
      height: 640,
    });
  });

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
