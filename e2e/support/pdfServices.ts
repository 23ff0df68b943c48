import { writeFileSync } from 'node:fs';

import { test as baseTest } from '@playwright/test';

import { findBook } from '@database/queries/books';
import { createSimulatedDevice, type SimulatedDevice } from '@dev/adapters/simulatedDevice';
import { describeLocalFile } from '@dev/headless/headlessEnvironment';
import { runWithServices } from '@dev/headless/runWithServices';
import type { Services } from '@services/createServices';

import type { TestFile } from './AppDriver';

/** The app's services in Node, without screens. pdf.js needs a browser, so Jest cannot run them. */
export const test = baseTest.extend<{ device: SimulatedDevice; services: Services }>({
  device: ({ browserName: _browserName }, provide) => provide(createSimulatedDevice()),
  services: ({ device }, provide, testInfo) =>
    runWithServices(testInfo.outputPath('data'), provide, device),
});

export function writeTestFile({ name, bytes }: TestFile) {
  const path = test.info().outputPath(name);
  writeFileSync(path, bytes);
  return describeLocalFile(path);
}

export async function openBookById(services: Services, bookId: string) {
  const book = (await findBook(services.database, bookId))!;
  return { book, publication: await services.publications.openPublication(book) };
}

/** A string is a path on this machine. */
export async function importAndOpenBook(
  services: Services,
  file: TestFile | string,
  password?: string,
) {
  const source = typeof file === 'string' ? describeLocalFile(file) : writeTestFile(file);
  const result = await services.importer.importSingleFile({ ...source, password });
  if (!('bookId' in result)) {
    throw result.error;
  }
  return openBookById(services, result.bookId);
}
