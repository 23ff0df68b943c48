import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { expect, test } from '@playwright/test';

import { createHeadlessEnvironment, describeLocalFile } from '@dev/headless/headlessEnvironment';
import { SYNTHETIC_PACK_PATHS } from '@dev/standInServers/packRegistry';
import { createServices, type Services } from '@services/createServices';
import { listInstalledPacks } from '@services/translation/installedPacks';
import { downloadPack, importPack } from '@services/translation/installPack';
import { translatePassage } from '@services/translation/translator';

import type { BrowserEngine } from './browserEngine';
import { connectToFilePage } from './connectToFilePage';

const PACK = { source: 'en', target: 'es' };
const TASK_CONTEXT = { signal: new AbortController().signal, reportProgress() {} };
const GZIPPED_MODEL = readFileSync(SYNTHETIC_PACK_PATHS.model);

/** Declares the tests that the real Bergamot engine must pass from `file://` in every browser. */
export function describeTranslatorPage(launchEngine: () => Promise<BrowserEngine>) {
  let services: Services;
  let closePage: () => Promise<void>;

  function importWithModel(bytes: Uint8Array) {
    const model = test.info().outputPath('model.bin');
    writeFileSync(model, bytes);
    const files = Object.values({ ...SYNTHETIC_PACK_PATHS, model }).map(describeLocalFile);
    return importPack({ pack: PACK, files }, services);
  }

  test.beforeEach(async () => {
    services = await createServices(createHeadlessEnvironment(test.info().outputPath('data')));
    const { hostFunctions, store } = services.translator.page;
    const connection = await connectToFilePage(
      await launchEngine(),
      services,
      'translator',
      hostFunctions,
    );
    store.setState({ page: connection.page });
    closePage = connection.closePage;
  });
  test.afterEach(() => closePage());

  test('a downloaded pack translates two paragraphs', async () => {
    await downloadPack(PACK, TASK_CONTEXT, services);
    expect(
      await translatePassage('The cat reads a book.\nThe dog reads.', PACK, services.translator),
    ).toBe('El gato lee un libro.\nEl perro lee.');
  });

  test('a download with a wrong hash is not installed', async () => {
    await expect(
      downloadPack({ source: 'en', target: 'de' }, TASK_CONTEXT, services),
    ).rejects.toMatchObject({ code: 'pack-damaged' });
    expect(await listInstalledPacks(services.fileSystem)).toEqual([]);
  });

  test('a truncated model is rejected, and the installed pack still translates', async () => {
    await importWithModel(gunzipSync(GZIPPED_MODEL));
    for (const bytes of [GZIPPED_MODEL, gunzipSync(GZIPPED_MODEL)]) {
      await expect(importWithModel(bytes.subarray(0, bytes.length / 2))).rejects.toMatchObject({
        code: 'pack-damaged',
      });
    }
    expect(await translatePassage('The cat reads.', PACK, services.translator)).toBe(
      'El gato lee.',
    );
  });
}
