import { expect } from '@playwright/test';
import { range } from 'lodash-es';

import { createNodeAdapters } from '@dev/adapters/node/nodeAdapters';
import { seedLanguagePack } from '@dev/sample/seedLanguagePack';
import { STAND_IN_API_KEY } from '@dev/standInServers/chatCompletions';
import { createTestEpub } from '@test/books';

import type { AppDriver } from './AppDriver';
import type { ReaderDriver } from './ReaderDriver';

const NUMBERED_SENTENCES = range(80).map(index => `The dog reads <i>book</i> n${index}.`);

export const STORY_BOOK = createTestEpub({
  chapters: [
    {
      title: 'Arrival',
      body: `<p>Inga was mortified by the delay. The cat reads a book.</p>
        <p>“Come in,” said Inga. Mr. Adeyemi nodded.</p><p>${NUMBERED_SENTENCES.join(' ')}</p>`,
    },
    { title: 'Departure', body: '<p>“I did it,” said Magnus. Inga sighed.</p>' },
  ],
});

/** Restarts the app with the synthetic English-to-Spanish pack installed. */
export async function launchWithSpanishPack(app: AppDriver) {
  await seedLanguagePack(createNodeAdapters(app.dataDirectory));
  await app.launchApp();
}

export async function fillEndpointForm(
  { page }: AppDriver,
  model: string,
  apiKey = STAND_IN_API_KEY,
) {
  await page.getByLabel('Address', { exact: true }).fill('https://assistant.test');
  await page.getByLabel('Model', { exact: true }).fill(model);
  await page.getByLabel('API key').fill(apiKey);
}

export async function openAssistant(reader: ReaderDriver) {
  await reader.tapTool('Assistant');
  await reader.waitForSheet();
}

/** Turns the stand-in endpoint on from the open book, and leaves the panel open. */
export async function connectAssistant(
  app: AppDriver,
  reader: ReaderDriver,
  model: string,
  apiKey?: string,
) {
  await openAssistant(reader);
  await app.tapButton('Use a custom endpoint');
  await fillEndpointForm(app, model, apiKey);
  await app.tapButton('Save');
  await expect(app.getButton('Save')).toBeHidden();
  await openAssistant(reader);
  await expect(app.page.getByText('Sends text to assistant.test')).toBeVisible();
}
