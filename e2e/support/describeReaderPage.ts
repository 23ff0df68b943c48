import { readFileSync, writeFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { findBook } from '@database/queries/books';
import { createHeadlessEnvironment, describeLocalFile } from '@dev/headless/headlessEnvironment';
import { START_LOCATOR } from '@formats/locator';
import { createServices } from '@services/createServices';
import { createReaderController } from '@services/reading/readerController';
import { attachReaderPage, createReaderHostFunctions } from '@services/reading/readerPageHost';
import { listSentenceRanges } from '@services/text/sentenceRanges';
import { createNumberedChapters, createTestEpub } from '@test/books';

import type { BrowserEngine } from './browserEngine';
import { connectToFilePage } from './connectToFilePage';
import { measureScreen } from './measureScreen';

const SETTINGS = {
  layout: {
    mode: 'paged',
    pageAnimation: 'none',
    fontFamily: '"Literata Variable"',
    fontSize: 18,
    lineSpacing: 1.6,
    margin: 24,
    alignment: 'justified',
    insets: { top: 48, bottom: 48, horizontal: 0 },
  },
  colors: { background: '#faf8f3', text: '#24211c', dimmedText: '#bbbbbb', accent: '#2f55c8' },
  autoScrollSpeed: null,
};

async function openBookInEngine(engine: BrowserEngine) {
  const chapters = createNumberedChapters(2, 700);
  chapters[0].body = `<img src="icon.png" width="80"/>${chapters[0].body}`;
  const resources = { 'icon.png': readFileSync('assets/icon.png') };
  const bookPath = test.info().outputPath('book.epub');
  writeFileSync(bookPath, createTestEpub({ chapters, resources }).bytes);

  const services = await createServices(createHeadlessEnvironment(test.info().outputPath('data')));
  const { bookId } = await services.importer.importSingleFile(describeLocalFile(bookPath));
  const book = await findBook(services.database, bookId);
  const publication = await services.publications.openPublication(book);
  const reader = createReaderController(
    { book, publication, position: START_LOCATOR, target: null },
    services,
  );
  const hostFunctions = createReaderHostFunctions(reader, services.fileSystem, console.error);
  const { page, closePage } = await connectToFilePage(engine, services, 'reader', hostFunctions);
  attachReaderPage(page, reader, SETTINGS, services.fileSystem);
  await expect.poll(() => reader.store.getState().location).not.toBeNull();
  return { reader, closePage };
}

/** Declares the tests that the reader page must pass from `file://` in every engine. */
export function describeReaderPage(launchEngine: () => Promise<BrowserEngine>) {
  const currentRoot = `document.querySelector('[aria-hidden="false"] > .slice').shadowRoot`;
  let engine: BrowserEngine;
  let opened: Awaited<ReturnType<typeof openBookInEngine>>;
  const getState = () => opened.reader.store.getState();
  const readScreen = () =>
    engine.evaluateExpression<ReturnType<typeof measureScreen>>(`(${measureScreen})()`);

  test.beforeEach(async () => {
    engine = await launchEngine();
    opened = await openBookInEngine(engine);
  });
  test.afterEach(() => opened.closePage());

  async function expectEachWordOnce() {
    const screens = [await readScreen()];
    while (!getState().location.isAtBookEnd) {
      const { location, viewer } = getState();
      viewer.turnPage(1);
      await expect.poll(() => getState().location, { intervals: [30] }).not.toBe(location);
      screens.push(await readScreen());
    }

    const expectedWords = (await opened.reader.publication.loadSectionTexts())
      .join('')
      .match(/\w+/g);
    expect(screens.flatMap(screen => screen.text.match(/\w+/g))).toEqual(expectedWords);
    expect(screens.map(screen => screen.clippedText).join('')).toBe('');
  }

  test('the reader page shows each word once, unclipped', expectEachWordOnce);

  test('the reader page shows each word once beside translations', async () => {
    const { publication, store } = opened.reader;
    const texts = await publication.loadSectionTexts();
    const translation = 'palabra '.repeat(30);
    store.setState({
      loadInterlinearSentences: async (sectionIndex, range) =>
        listSentenceRanges(texts[sectionIndex], range, 'en').map(sentence => ({
          ...sentence,
          translation,
        })),
    });
    const { location, viewer } = getState();
    const interlinear = { layout: 'sideBySide', revision: 1 };
    viewer.applySettings({ ...SETTINGS, layout: { ...SETTINGS.layout, interlinear } });
    await expect.poll(() => getState().location).not.toBe(location);

    await expectEachWordOnce();
  });

  test("the reader page loads its font and the book's image", async () => {
    const result = await engine.evaluateExpression(`({
      imageWidth: ${currentRoot}.querySelector('img').naturalWidth,
      hasFont: [...document.fonts].some(font => font.status === 'loaded'),
    })`);

    expect(result).toEqual({ imageWidth: 1024, hasFont: true });
  });

  test('the reader page reports a selection', async () => {
    await engine.evaluateExpression(`(text => getSelection().setBaseAndExtent(text, 5, text, 14))(
      ${currentRoot}.querySelector('p').firstChild)`);

    await expect.poll(() => getState().selection?.text).toBe('c1w1 c1w2');
  });
}
