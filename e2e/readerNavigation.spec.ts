import { readFileSync } from 'node:fs';

import { createNumberedChapters, createTestEpub } from '@test/books';

import { expect, test } from './support/fixtures';

const OPENING_BODY = `<p>A claim<a epub:type="noteref" href="chapter-5.xhtml#note">[1]</a> about the
  café. See <a href="chapter-5.xhtml#glossary">terms</a> or <a href="https://example.test/a">online</a>.</p>
  <img src="map.png" alt="A map" style="width:90%"/>`;
const CLOSING_BODY = '<p id="note">The source of the claim.</p><p id="glossary">Cafe: a room.</p>';

test.beforeEach(async ({ reader }) => {
  const chapters = [
    { title: 'Opening', body: OPENING_BODY },
    ...createNumberedChapters(3, 1000),
    { title: 'Closing', body: CLOSING_BODY },
  ];
  const resources = { 'map.png': readFileSync('assets/icon.png') };
  await reader.importAndOpen(createTestEpub({ chapters, resources }));
});

test('a footnote opens over the page', async ({ page, reader }) => {
  await reader.tapText('[1]');

  await expect(page.getByRole('dialog', { name: 'Note' })).toContainText(
    /The source of the claim\.$/,
  );
  expect(await reader.getFirstWord()).toBe('A');
});

test('a link to the last page does not finish the book', async ({ reader }) => {
  await reader.tapText('terms');
  await reader.expectVisibleText('Cafe: a room.');

  await reader.leaveReader();

  expect(reader.getStoredState()).toMatchObject({ status: 'unread' });
});

test('the Back chip returns from a link', async ({ app, reader }) => {
  await reader.tapText('terms');
  await reader.expectVisibleText('Cafe: a room.');

  await app.tapButton('Back to 0%');

  await reader.expectVisibleText('A claim');
});

test('an external link asks before it opens', async ({ app, page, reader }) => {
  await reader.tapText('online');
  await expect(page.getByRole('alertdialog')).toContainText('https://example.test/a');
  expect(await app.getDeviceState()).toMatchObject({ openedUrls: [] });

  await page.getByRole('alertdialog').getByRole('button', { name: 'Open' }).tap();

  await expect
    .poll(() => app.getDeviceState())
    .toMatchObject({ openedUrls: ['https://example.test/a'] });
});

test('an image opens and zooms on a double tap', async ({ page, reader }) => {
  await reader.tapScreen(0.5, 0.3);
  const image = page.getByRole('dialog').getByRole('img', { name: 'A map' });
  await expect(image).toBeVisible();

  await page.mouse.dblclick(195, 422);

  await expect.poll(async () => (await image.boundingBox())!.width).toBeGreaterThan(800);
});

test('Recent positions leads back after a restart', async ({ app, reader }) => {
  await reader.goToChapter('Part 1');
  await reader.turnPage();
  const firstWord = await reader.getFirstWord();
  await reader.goToChapter('Part 3');
  await expect.poll(() => reader.getStoredState().locator.sectionIndex).toBe(3);
  await app.launchApp();
  await reader.openBook('Test Book');

  await reader.tapMenuItem('Recent positions');
  await app.tapButton(/Part 1.*Before a jump/);

  await expect.poll(() => reader.getFirstWord()).toBe(firstWord);
});

test('the time left in the chapter and the book is shown', async ({ page, reader }) => {
  await reader.tapTool('Next chapter');

  await expect(page.getByText('5 min left in chapter')).toBeVisible();
  await expect(page.getByText(/1[56] min left in book/)).toBeVisible();
});

test("seeking shows the chapter's name before the page moves", async ({ app, page, reader }) => {
  await reader.showChrome();
  const { x, y, width } = (await page.getByRole('slider').boundingBox())!;

  await app.finger.pressAt({ x: x + 30, y: y + 24 });
  await app.finger.moveTo({ x: x + width / 2, y: y + 24 });

  await expect(page.getByText('50% · Part 2')).toBeVisible();
  expect(await reader.getFirstWord()).toBe('A');
});

test.describe('searching for "CAFE"', () => {
  test.beforeEach(async ({ page, reader }) => {
    await reader.tapTool('Search in book');
    await page.getByRole('searchbox', { name: 'Search in book' }).fill('CAFE');
  });

  test('lists the matches by chapter', async ({ page }) => {
    await expect(page.getByRole('dialog')).toContainText(/2 matches.*Opening.*café.*Closing.*Cafe/);
  });

  test('steps to the next and the previous match', async ({ app, reader }) => {
    await app.tapButton(/café/);

    await app.tapButton('Next match');
    await reader.expectVisibleText('Cafe: a room.');

    await app.tapButton('Previous match');
    await reader.expectVisibleText('café');
  });
});
