import { range } from 'lodash-es';

import { describeLocalFile } from '@dev/headless/headlessEnvironment';
import { seedLanguagePack } from '@dev/sample/seedLanguagePack';
import { SYNTHETIC_PACK_PATHS } from '@dev/standInServers/packRegistry';
import { START_LOCATOR } from '@formats/locator';
import { createTestEpub } from '@test/books';
import { addBook, startServices } from '@test/services';

import { createReaderController } from '../../reading/readerController';
import { listInstalledPacks } from '../installedPacks';
import { downloadPack, importPack } from '../installPack';
import { attachInterlinear } from '../interlinear';
import { chooseTargetLanguage, getTranslationLanguage } from '../languages';

const SPANISH = { source: 'en', target: 'es' };

/** Its translator page appends the id of the loaded pack to each text. */
async function startWithFakeEngine() {
  const services = await startServices();
  let modelId = null;
  const page = {
    isEngineSupported: async () => true,
    getLoadedModelId: async () => modelId,
    unloadModel: async () => (modelId = null),
    stageModelFile: async () => '',
    loadStagedModel: jest.fn(async id => (modelId = id)),
    translateTexts: jest.fn(async texts =>
      texts.map(text => `${text} ${modelId.split('/').at(-1)}`),
    ),
  };
  services.translator.page.store.setState({ page });
  await seedLanguagePack(services);
  return { ...services, page };
}

it.each([
  ['en-GB', 'en'],
  ['fra', 'fr'],
  ['no', 'nb'],
  ['zh-CN', 'zh'],
  ['zh-TW', 'zh_hant'],
])('maps the tag %s to %s', (tag, expected) => {
  expect(getTranslationLanguage(tag)).toBe(expected);
});

it('defaults the target language to that of an installed pack', () => {
  expect(chooseTargetLanguage('en', null, [{ source: 'en', target: 'pl' }])).toBe('pl');
});

describe('the translator', () => {
  it('pivots through English', async () => {
    const services = await startWithFakeEngine();
    await seedLanguagePack(services, { source: 'fr', target: 'en' });
    expect(
      await services.translator.translateSentences(['Oui.'], { source: 'fr', target: 'es' }),
    ).toEqual(['Oui. fr-en en-es']);
  });

  it('loads a model once for consecutive requests', async () => {
    const { translator, page } = await startWithFakeEngine();
    await Promise.all(['One.', 'Two.'].map(text => translator.translateSentences([text], SPANISH)));
    expect(page.loadStagedModel).toHaveBeenCalledTimes(1);
  });

  it('reports a WebView without WebAssembly', async () => {
    const { translator, page } = await startWithFakeEngine();
    page.isEngineSupported = async () => false;
    await expect(translator.translateSentences(['One.'], SPANISH)).rejects.toMatchObject({
      code: 'engine-unsupported',
    });
  });
});

describe('installing a pack', () => {
  const context = { signal: new AbortController().signal, reportProgress() {} };

  it('rejects a pair that the registry lacks', async () => {
    await expect(
      downloadPack({ source: 'ur', target: 'en' }, context, await startServices()),
    ).rejects.toMatchObject({ code: 'pack-unpublished' });
  });

  it('rejects a pack that exceeds the free space', async () => {
    const services = await startServices();
    jest.spyOn(services.fileSystem, 'getFreeSpaceBytes').mockResolvedValue(100);
    await expect(downloadPack(SPANISH, context, services)).rejects.toMatchObject({
      code: 'no-space',
    });
  });

  it('leaves no pack when it is cancelled', async () => {
    const services = await startServices();
    const controller = new AbortController();
    await expect(
      downloadPack(
        SPANISH,
        { signal: controller.signal, reportProgress: () => controller.abort() },
        services,
      ),
    ).rejects.toThrow();
    expect(await listInstalledPacks(services.fileSystem)).toEqual([]);
  });

  it('rejects a model without its other files', async () => {
    const files = [describeLocalFile(SYNTHETIC_PACK_PATHS.model)];
    await expect(importPack({ pack: SPANISH, files }, await startServices())).rejects.toMatchObject(
      { code: 'pack-incomplete' },
    );
  });
});

describe('interlinear text', () => {
  /** Shows sentence 10, and waits until it and the following text are translated. */
  async function translateOnePage() {
    const services = await startWithFakeEngine();
    const body = `<p>${range(500)
      .map(index => `Line ${index} ends.`)
      .join(' ')}</p>`;
    const book = await addBook(services, createTestEpub({ chapters: [{ title: 'One', body }] }));
    const publication = await services.publications.openPublication(book);
    const reader = createReaderController(
      { book, publication, position: START_LOCATOR, target: null },
      services,
    );
    const offset = (await publication.loadSection(0)).text.indexOf('Line 10 ');
    const detach = attachInterlinear(reader, SPANISH, jest.fn(), services);
    reader.viewerListener.reportLocation(
      { start: { sectionIndex: 0, offset }, end: { sectionIndex: 0, offset: offset + 5 } },
      'layout',
    );
    await new Promise(resolve =>
      reader.store.subscribe(state => state.interlinearRevision === 3 && resolve()),
    );
    detach();
    return { services, reader, offset };
  }

  it('translates the visible text before the following text', async () => {
    const { services } = await translateOnePage();
    const [[visibleTexts], [followingTexts]] = services.page.translateTexts.mock.calls.slice(-2);
    expect([visibleTexts, followingTexts[0]]).toEqual([['Line 10 ends.'], 'Line 11 ends.']);
  });

  it('reads earlier translations from the cache', async () => {
    const { services, reader, offset } = await translateOnePage();
    attachInterlinear(reader, SPANISH, jest.fn(), services);
    expect(
      await reader.store
        .getState()
        .loadInterlinearSentences(0, { startOffset: offset, endOffset: offset + 5 }),
    ).toMatchObject([{ translation: 'Line 10 ends. en-es' }]);
  });
});
