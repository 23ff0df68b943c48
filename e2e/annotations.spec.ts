import fc from 'fast-check';
import { range } from 'lodash-es';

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
import {
  getDrawnTexts,
  getDrawnTextsByStyle,
  highlightText,
  openWithHighlight,
} from './support/highlights';
import { openSelectionMenu } from './support/selectionMenu';

function getStoredAnnotations(app: AppDriver) {
  return app.queryDatabase('SELECT text, color, note FROM annotations WHERE deleted_at IS NULL');
}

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

test('a highlight that lies wholly in a page-turn zone can be tapped', async ({ app, reader }) => {
  await reader.importAndOpen(createTestEpub());
  await highlightText(app, reader, 'c1w0', 'c1w0');

  await reader.tapText('c1w0');

  await expect(app.getButton('Delete')).toBeVisible();
});

test('a side tap on a longer highlight turns the page', async ({ app, reader }) => {
  await reader.importAndOpen(createTestEpub());
  await highlightText(app, reader, 'c1w0', 'c1w40');
  const { y } = await reader.findTextCenter('c1w20');

  await app.page.touchscreen.tap(320, y);

  await expect.poll(() => reader.getFirstWord()).not.toBe('c1w0');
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
