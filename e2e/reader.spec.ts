import { readFileSync } from 'node:fs';

import { createNumberedChapters, createTestEpub } from '@test/books';

import { expect, test } from './support/fixtures';

const SIZE_RANGE = { min: 12, max: 36 };
const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };

test.describe('with a book open', () => {
  test.beforeEach(({ reader }) => reader.importAndOpen(createTestEpub()));

  test(
    'display settings apply at once and persist',
    { tag: '@acceptance' },
    async ({ app, reader }) => {
      async function expectChosenStyle() {
        const paragraph = reader.getContent('p').first();
        await expect(paragraph).toHaveCSS('color', 'rgb(67, 52, 34)');
        await expect(paragraph).toHaveCSS('font-size', '22px');
        await expect(paragraph).toHaveCSS('line-height', '39.6px');
      }

      await reader.openDisplayTab('Text');
      await app.tapControl('radio', 'Sepia');
      await app.setSlider('Size', 22, SIZE_RANGE);
      await app.setSlider('Line spacing', 1.8, { min: 1, max: 2.5 });
      await expectChosenStyle();

      await app.launchApp();
      await reader.openBook('Test Book');
      await expectChosenStyle();
    },
  );

  test('a tap on the left returns to the page before a tap on the right', async ({ reader }) => {
    const firstPageText = await reader.getVisibleText();

    await reader.turnPage('right');
    await reader.turnPage('left');

    expect(await reader.getVisibleText()).toBe(firstPageText);
  });

  test('the page follows the finger', async ({ app, reader }) => {
    await app.finger.pressAt({ x: 300, y: 400 });
    await app.finger.moveTo({ x: 220, y: 400 });

    await expect
      .poll(async () => (await reader.getContent('p').first().boundingBox())!.x)
      .toBe(24 - 80);
  });

  test('a swipe turns to the next word', async ({ app, reader }) => {
    const wordCount = (await reader.getVisibleText()).split(' ').length;

    await app.finger.swipeBetween({ x: 330, y: 400 }, { x: 100, y: 400 });

    await expect.poll(() => reader.getFirstWord()).toBe(`c1w${wordCount}`);
  });

  test('a centre tap toggles the chrome without moving the page', async ({ page, reader }) => {
    const screen = await reader.measureScreen();

    await reader.tapScreen(0.5, 0.5);
    await expect(page.getByRole('toolbar')).toBeVisible();
    expect(await reader.measureScreen()).toEqual(screen);

    await reader.tapScreen(0.5, 0.5);
    await expect(page.getByRole('toolbar')).toBeHidden();
  });

  test('the seek bar jumps by character count', async ({ app, reader }) => {
    await reader.showChrome();

    await app.setSlider('Position in book', 0.5, { min: 0, max: 1 });

    await reader.expectVisibleText('c3w5');
  });

  test('opening a book stores no position', async ({ reader }) => {
    await reader.leaveReader();

    expect(reader.getStoredState()).toEqual({ locator: null, progress: 0, status: 'unread' });
  });

  test('reaching the last page finishes the book', async ({ app, reader }) => {
    await reader.showChrome();

    await app.setSlider('Position in book', 1, { min: 0, max: 1 });

    await expect
      .poll(() => reader.getStoredState())
      .toMatchObject({ progress: 1, status: 'finished' });
  });

  test.describe('after reading into chapter 3', () => {
    let firstWord: string;
    let storedState: object;
    test.beforeEach(async ({ reader }) => {
      await reader.goToChapter('Part 3');
      await reader.turnPage();
      firstWord = await reader.getFirstWord();
      await expect.poll(() => reader.getStoredState().locator?.quote).toContain(firstWord);
      storedState = reader.getStoredState();
    });

    test('rotating 20 times keeps the word and the stored position', async ({ page, reader }) => {
      for (let count = 0; count < 20; count++) {
        const size = count % 2 === 0 ? LANDSCAPE : PORTRAIT;
        await page.setViewportSize(size);
        await expect(reader.getContent('.slice').last()).toHaveCSS('width', `${size.width - 48}px`);
        expect(await reader.getFirstWord()).toBe(firstWord);
      }

      expect(reader.getStoredState()).toEqual(storedState);
    });

    test('restyling keeps the word and the stored position', async ({ app, reader }) => {
      await reader.openDisplayTab('Text');
      for (const size of [12, 36, 12]) {
        await app.setSlider('Size', size, SIZE_RANGE);
        await expect(reader.getContent('body').last()).toHaveCSS('font-size', `${size}px`);
        expect(await reader.getFirstWord()).toBe(firstWord);
      }

      expect(reader.getStoredState()).toEqual(storedState);
    });

    test('toggling scroll mode keeps the word and the stored position', async ({ app, reader }) => {
      await reader.openDisplayTab('Layout');
      for (const [mode, selector] of [
        ['Scroll', '.scroller'],
        ['Paged', '.pages'],
      ]) {
        await app.tapControl('radio', mode);
        await expect(reader.frame.locator(selector)).toBeVisible();
        expect(await reader.getFirstWord()).toBe(firstWord);
      }

      expect(reader.getStoredState()).toEqual(storedState);
    });

    test('a terminated WebView returns at the same word', async ({ app, page, reader }) => {
      await Promise.all([page.waitForEvent('framedetached'), app.callDevice('terminateWebViews')]);
      await reader.waitForPage();

      expect(await reader.getFirstWord()).toBe(firstWord);
      expect(reader.getStoredState()).toEqual(storedState);
    });

    for (const exit of ['the Back button', 'process termination']) {
      test(`Continue reading returns to the same word after ${exit}`, async ({ app, reader }) => {
        await (exit === 'the Back button' ? reader.leaveReader() : app.launchApp());
        await expect(app.getBook('Test Book')).toHaveAccessibleName(/4\d% read$/);

        await app.tapButton(/^Continue reading Test Book Part 3/);

        await reader.waitForPage();
        expect(await reader.getFirstWord()).toBe(firstWord);
      });
    }
  });
});

test('the most recently read book comes first on the shelf', async ({ app, reader }) => {
  await app.pickFiles([createTestEpub({ title: 'Older' }), createTestEpub({ title: 'Newer' })]);
  await expect(app.getBooks()).toHaveCount(2);

  await reader.openBook('Older');
  await reader.turnPage();
  await reader.leaveReader();

  await expect(app.getBooks().first()).toHaveAccessibleName(/^Older/);
});

test('a nested contents entry opens at its heading', async ({ reader }) => {
  const [first, second] = createNumberedChapters(2, 600);
  const body = `${first.body}<h3 id="storm">Storm</h3>${second.body}`;
  const chapters = [{ title: 'Voyage', body, subheadings: [{ title: 'The storm', id: 'storm' }] }];
  await reader.importAndOpen(createTestEpub({ chapters }));

  await reader.goToChapter('The storm');

  await expect.poll(() => reader.getFirstWord()).toBe('Storm');
});

test('a chapter that is laid out in several parts shows each word once', async ({
  app,
  reader,
}) => {
  await app.launchWithPreferences('reader', {
    fontSize: 12,
    lineSpacing: 1,
    pageAnimation: 'none',
  });
  await reader.importAndOpen(createTestEpub({ chapters: createNumberedChapters(1, 6000) }));

  const pageTexts = [await reader.getVisibleText()];
  while (!pageTexts.at(-1)!.includes('c1w5999')) {
    await reader.turnPage();
    pageTexts.push(await reader.getVisibleText());
  }

  const expectedWords = Array.from({ length: 6000 }, (_, index) => `c1w${index}`);
  expect(pageTexts.join(' ').match(/\w+/g)).toEqual(expectedWords);
});

test("the Publisher font is the book's embedded font", async ({ app, reader }) => {
  const font = readFileSync(require.resolve('open-dyslexic/ttf/OpenDyslexic-Regular.ttf'));
  const css = '@font-face{font-family:Embedded;src:url(font.ttf)} p{font-family:Embedded}';
  await reader.importAndOpen(createTestEpub({ css, resources: { 'font.ttf': font } }));

  await reader.openDisplayTab('Text');
  await app.tapControl('radio', 'Publisher');

  const listLoadedFonts = () =>
    [...document.fonts].filter(face => face.status === 'loaded').map(face => face.family);
  await expect
    .poll(() => reader.frame.locator('head').evaluate(listLoadedFonts))
    .toContain('Embedded');
});

test('a book runs no script and sends no request', async ({ page, reader }) => {
  const requestedUrls: string[] = [];
  await page.route(/tracker/, route => {
    requestedUrls.push(route.request().url());
    return route.abort();
  });
  const body = `<p>Safe</p><script>document.title = 'ran'</script>
    <img src="https://tracker.test/a.png" onerror="document.title = 'ran'"/>
    <svg onload="document.title = 'ran'"><image href="https://tracker.test/b.png"/></svg>
    <iframe src="https://tracker.test/c"></iframe>`;
  const css = '@import "https://tracker.test/d.css"; p{background:url(https://tracker.test/e)}';

  await reader.importAndOpen(createTestEpub({ css, chapters: [{ title: 'One', body }] }));

  await reader.expectVisibleText('Safe');
  expect(await reader.frame.locator('head').evaluate(() => document.title)).toBe('Reader');
  expect(requestedUrls).toEqual([]);
});
