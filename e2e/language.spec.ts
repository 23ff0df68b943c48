import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { range } from 'lodash-es';

import { SYNTHETIC_PACK_PATHS } from '@dev/standInServers/packRegistry';
import { createTestEpub } from '@test/books';
import { createPdfFromLines } from '@test/pdfs';

import { expect, test } from './support/fixtures';
import { launchWithSpanishPack, STORY_BOOK } from './support/language';
import { openSelectionMenu } from './support/selectionMenu';

test(
  'a selected sentence is translated to Spanish in airplane mode',
  { tag: '@acceptance' },
  async ({ app, page, reader }) => {
    await launchWithSpanishPack(app);
    await app.callDevice('setOnline', false);
    await reader.importAndOpen(STORY_BOOK);
    await openSelectionMenu(reader, 'The cat', 'book.');
    await app.tapButton('Translate');

    await expect(page.getByText('El gato lee un libro.')).toBeVisible();
    await expect(page.getByRole('dialog').getByRole('alert')).toBeHidden();
    expect(app.queryDatabase('SELECT host FROM network_log')).toEqual([]);
  },
);

test('a missing pack needs a connection, and translates once it is downloaded', async ({
  app,
  page,
  reader,
}) => {
  await app.callDevice('setOnline', false);
  await reader.importAndOpen(STORY_BOOK);
  await openSelectionMenu(reader, 'The cat', 'book.');
  await app.tapButton('Translate');
  await expect(page.getByText('Language pack needed — connect to download')).toBeVisible();

  await app.callDevice('setOnline', true);
  await app.tapButton('Download pack');
  await expect(page.getByText('El gato lee un libro.')).toBeVisible();
});

test('a tapped word is defined and can be pronounced', async ({ app, page, reader }) => {
  await reader.importAndOpen(STORY_BOOK);
  await reader.tapText('mortified');
  await expect(page.getByText('/ˈmɔrtəˌfaɪd/')).toBeVisible();
  await app.tapButton('Pronounce mortified');
  await expect
    .poll(() => page.evaluate('device.speech.state.utterances'))
    .toMatchObject([{ text: 'mortified' }]);
});

test("a word's card holds its translation, definition and sentence", async ({
  app,
  page,
  reader,
}) => {
  await launchWithSpanishPack(app);
  await reader.importAndOpen(STORY_BOOK);
  await openSelectionMenu(reader, 'cat', 'cat');
  await app.tapButton('Define');
  await expect(page.getByText('gato')).toBeVisible();
  await app.tapButton('Save as card');
  await expect
    .poll(() => app.queryDatabase('SELECT front, back, context FROM flashcards'))
    .toEqual([
      {
        front: 'cat',
        back: expect.stringMatching(/^gato\nfeline mammal/),
        context: 'The cat reads a book.',
      },
    ]);
});

test('Define, Translate and Ask work on a PDF page', async ({ app, page, pdf, reader }) => {
  await launchWithSpanishPack(app);
  await pdf.importAndOpen(
    await createPdfFromLines([
      ['Then Inga said that the cat was asleep.'],
      ['Then Magnus said no.'],
    ]),
  );
  await pdf.selectWords('cat', 'cat');
  await app.tapButton('Define');
  await expect(page.getByRole('dialog')).toContainText(/gato.*feline mammal/);
  await reader.closePanel();

  await pdf.selectWords('cat', 'cat');
  await app.tapButton('Ask');
  await app.tapButton('Characters');
  await expect(app.getButton(/^Chat with [A-Z]/)).toHaveAccessibleName('Chat with Inga');
});

test('a word of a French book goes to Translate', async ({ app, reader }) => {
  const chapters = [{ title: 'Un', body: '<p>La vieille bibliothèque est fermée.</p>' }];
  await reader.importAndOpen(createTestEpub({ language: 'fr', chapters }));
  await reader.tapText('bibliothèque');
  await expect(app.getButton('French')).toBeVisible();
});

test('with Tap to define off, a tap on a word shows the controls', async ({
  app,
  page,
  reader,
}) => {
  await reader.importAndOpen(STORY_BOOK);
  await reader.openDisplayTab('Comfort');
  await app.tapButton(/^Tap to define/);
  await app.tapControl('radio', 'Off');
  await reader.closePanel();
  await reader.tapText('mortified');
  await expect(page.getByRole('toolbar')).toBeInViewport();
});

test('the seven selection actions have 48 dp targets on a 360 dp screen', async ({
  page,
  reader,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await reader.importAndOpen(STORY_BOOK);
  await openSelectionMenu(reader, 'cat', 'cat');
  const widths = await page
    .getByRole('menu')
    .getByRole('button')
    .evaluateAll(buttons => buttons.map(button => button.clientWidth));
  expect(widths.filter(width => width >= 48)).toHaveLength(7);
});

test('a pack is imported from files and deleted', async ({ app, page }) => {
  const files = Object.values(SYNTHETIC_PACK_PATHS).map(path => ({
    name: basename(path).replace('.', '.iten.'),
    bytes: readFileSync(path),
  }));
  await app.tapControl('tab', 'More');
  await app.tapButton(/^Language packs/);
  await app.tapButton('More options');
  await app.pickFiles(files, page.getByRole('menuitem', { name: 'Import from files' }));
  await app.tapButton('Import');
  await app.tapButton('Delete Italian → English');
  await app.tapButton('Delete');
  await expect(page.getByText('No packs yet')).toBeVisible();
});

test.describe('interlinear text', () => {
  const TRANSLATED = 'interlinear-translation[aria-hidden="false"]';

  test.beforeEach(async ({ app, reader }) => {
    await launchWithSpanishPack(app);
    await reader.importAndOpen(STORY_BOOK);
  });

  test('shows a translation beside its sentence, or below it when stacked', async ({
    app,
    reader,
  }) => {
    const getDisplacement = () =>
      reader.getContent('[data-text="El gato lee un libro."]').evaluate(element => {
        const translation = element.getBoundingClientRect();
        const original = element.previousElementSibling!.getBoundingClientRect();
        return {
          x: Math.sign(translation.x - original.x),
          y: Math.sign(translation.y - original.y),
        };
      });
    await reader.tapTool('Interlinear');
    await expect.poll(getDisplacement).toEqual({ x: 1, y: 0 });
    await app.tapButton('English → Spanish');
    await app.tapControl('radio', 'Stacked');
    await expect.poll(getDisplacement).toEqual({ x: 0, y: 1 });
  });

  test('keeps the reading position when it is turned on and off', async ({ reader }) => {
    await reader.turnPage();
    const text = await reader.getVisibleText();
    await reader.tapTool('Interlinear');
    await expect(reader.getContent(TRANSLATED).first()).toBeVisible();
    expect((await reader.getVisibleText()).slice(0, 60)).toBe(text.slice(0, 60));
    await reader.tapTool('Interlinear');
    await expect.poll(() => reader.getVisibleText()).toBe(text);
  });

  test('shows every sentence once while paging', async ({ reader }) => {
    await reader.tapTool('Interlinear');
    await expect(reader.getContent(`interlinear-row:has-text("n79") ${TRANSLATED}`)).toBeAttached();
    let text = '';
    while (!text.includes('n79')) {
      text += await reader.getVisibleText();
      await reader.turnPage();
    }
    expect(text.match(/n\d+/g)).toEqual(range(80).map(index => `n${index}`));
  });
});
