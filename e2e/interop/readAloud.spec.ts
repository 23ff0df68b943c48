import { mock } from 'node:test';

import { expect, test } from '@playwright/test';

import { listBooks } from '@database/queries/books';
import { createSimulatedDevice } from '@dev/adapters/simulatedDevice';
import { createHeadlessEnvironment, describeLocalFile } from '@dev/headless/headlessEnvironment';
import { hostWorkerPage } from '@dev/headless/hostWorkerPage';
import { createServices } from '@services/createServices';
import { speakUntil } from '@test/speech';

import { getCorpusPath } from './corpus';

test('a whole novel is spoken once, in order, with timers frozen', async () => {
  const device = createSimulatedDevice();
  const services = await createServices(
    createHeadlessEnvironment(test.info().outputPath(), device),
  );
  const closeWorkerPage = hostWorkerPage(services);
  await services.importer.importSingleFile(
    describeLocalFile(getCorpusPath('epub/the-great-gatsby.epub')),
  );
  await closeWorkerPage();
  const [book] = await listBooks(services.database);
  await services.readAloud.startListening(book);

  device.setForeground(false);
  mock.timers.enable({ apis: ['setTimeout', 'setInterval'] });
  await speakUntil(
    device.speech,
    () => services.readAloud.store.getState().playback?.status !== 'playing',
  );
  mock.timers.reset();

  const texts = await (await services.publications.openPublication(book)).loadSectionTexts();
  const listWords = (parts: string[]) => parts.join(' ').match(/[\p{L}\p{N}]+/gu);
  expect(listWords(device.speech.state.utterances.map(({ text }) => text))).toEqual(
    listWords(texts),
  );
});
