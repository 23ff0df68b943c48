import fc from 'fast-check';
import { range } from 'lodash-es';

import { createNumberedChapters, createTestEpub } from '@test/books';
import { READING_FONT_NAMES } from '@theme/readingFonts';

import { expect, test } from './support/fixtures';

function createOneChapterEpub(body: string, options = {}) {
  return createTestEpub({ chapters: [{ title: 'One', body }], ...options });
}

test('a right-to-left book turns forward on the left', async ({ reader }) => {
  const words = range(600).map(index => `كلمة${index}`);
  const body = `<p>${words.join(' ')}</p>`;
  await reader.importAndOpen(
    createOneChapterEpub(body, { css: 'body{direction:rtl}', readingDirection: 'rtl' }),
  );
  const wordCount = (await reader.getVisibleText()).split(' ').length;

  await reader.turnPage('left');

  expect(await reader.getFirstWord()).toBe(words[wordCount]);
});

test('vertical text with ruby shows each character once', async ({ reader }) => {
  const body = range(90).map(index => `<p><ruby>山路<rt>やまみち</rt></ruby>を登る${index}。</p>`);
  const options = { css: 'html{-epub-writing-mode:vertical-rl}', readingDirection: 'rtl' };
  await reader.importAndOpen(createOneChapterEpub(body.join(''), options));

  let text = await reader.getVisibleText();
  while (!text.includes('89。')) {
    await reader.turnPage('left');
    text += await reader.getVisibleText();
  }

  expect(text.replaceAll(' ', '')).toBe(body.join('').replace(/<.+?>/g, ''));
});

for (const [kind, body] of [
  ['table', `<table><tr>${'<td>Longheading</td>'.repeat(7)}<td>END</td></tr></table>`],
  ['code block', `<pre>${'identifier_'.repeat(20)} END</pre>`],
  ['formula', `<math display="block">${'<mi>x</mi><mo>+</mo>'.repeat(20)}<mi>END</mi></math>`],
]) {
  test(`a wide ${kind} fits on its page`, async ({ reader }) => {
    await reader.importAndOpen(createOneChapterEpub(body));

    expect(await reader.measureScreen()).toMatchObject({
      text: expect.stringMatching(/END$/),
      clippedText: '',
    });
  });
}

test('a fixed-layout page is scaled to the screen', async ({ reader }) => {
  const body = '<svg viewBox="0 0 1200 1600"><rect width="1200" height="1600"/></svg>';
  const metadataXml = '<meta property="rendition:layout">pre-paginated</meta>';

  await reader.importAndOpen(createOneChapterEpub(body, { metadataXml }));

  expect(await reader.getContent('rect').boundingBox()).toMatchObject({ width: 390, height: 520 });
});

test("a dark theme overrides the publisher's dark text", async ({ page, reader }) => {
  await reader.importAndOpen(createOneChapterEpub('<p style="color:#111;background:#fff">Ink</p>'));

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(reader.getContent('p')).toHaveCSS('color', 'rgb(210, 210, 216)');
  await expect(reader.getContent('p')).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
});

test('a locator puts its word on the first line under any display settings', async ({
  app,
  reader,
}) => {
  const [{ body }] = createNumberedChapters(1, 8000);
  const plainText = body.replace(/<\/?p>/g, '');
  await reader.importAndOpen(createOneChapterEpub(body.replace(/w(\d*7)\b/g, '<i>w$1</i>')));
  const preferencesArbitrary = fc.record({
    font: fc.constantFrom(...READING_FONT_NAMES),
    fontSize: fc.integer({ min: 12, max: 36 }),
    lineSpacing: fc.integer({ min: 10, max: 25 }).map(tenths => tenths / 10),
    margin: fc.integer({ min: 0, max: 48 }),
    alignment: fc.constantFrom('left', 'justified'),
    mode: fc.constantFrom('paged', 'scroll'),
    isBionicEnabled: fc.boolean(),
    isFocusEnabled: fc.boolean(),
  });

  const property = fc.asyncProperty(
    preferencesArbitrary,
    fc.nat(7000),
    async (preferences, index) => {
      const offset = plainText.search(new RegExp(`c1w${index}\\b`));
      const locator = JSON.stringify({ sectionIndex: 0, offset, quote: '' });
      app.queryDatabase(`UPDATE reading_states SET locator = '${locator}' RETURNING 1`);

      await app.launchWithPreferences('reader', preferences);
      await reader.openBook('Test Book');

      const [firstWordCenter] = (await reader.measureScreen()).centers;
      expect((await reader.findTextCenter(`c1w${index}`)).y).toBeCloseTo(firstWordCenter.y, -1);
    },
  );
  await fc.assert(property, { seed: 20270109, numRuns: 12, unbiased: true, endOnFailure: true });
});
