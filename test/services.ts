import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';

import { findBook } from '@database/queries/books';
import { createSimulatedDevice } from '@dev/adapters/simulatedDevice';
import { createHeadlessEnvironment, describeLocalFile } from '@dev/headless/headlessEnvironment';
import { createServices, type Services } from '@services/createServices';
import { getImportedBookId } from '@services/import/importFile';

interface TestFile {
  name: string;
  bytes: Uint8Array;
}

const rootDirectory = mkdtempSync(join(tmpdir(), 'deckle-test-'));
afterAll(() => rmSync(rootDirectory, { recursive: true, force: true }));

export function createTestDirectory() {
  return mkdtempSync(join(rootDirectory, 'directory-'));
}

/** Starts the real services on the Node adapters. Reusing a `dataDirectory` is a relaunch. */
export async function startServices(dataDirectory = createTestDirectory()) {
  const device = createSimulatedDevice();
  const services = await createServices(createHeadlessEnvironment(dataDirectory, device));
  return { ...services, dataDirectory, device };
}

export function writeExternalFile({ name, bytes }: TestFile) {
  const path = join(createTestDirectory(), name);
  writeFileSync(path, bytes);
  return describeLocalFile(path);
}

export function importTestFile(services: Services, file: TestFile) {
  return services.importer.importSingleFile(writeExternalFile(file));
}

/** Imports `file` and returns its book. It throws the cause if the import fails. */
export async function addBook(services: Services, file: TestFile) {
  const bookId = getImportedBookId(await importTestFile(services, file));
  return (await findBook(services.database, bookId))!;
}

export async function openTestBook(file: TestFile) {
  const services = await startServices();
  const book = await addBook(services, file);
  return { services, book, publication: await services.publications.openPublication(book) };
}

/** Lists the files that belong to books: originals, covers, caches and temporary copies. */
export function listBookFiles(dataDirectory: string) {
  return readdirSync(dataDirectory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => relative(dataDirectory, join(entry.parentPath, entry.name)))
    .filter(path => /^temporary|[\da-f]{64}/.test(path))
    .sort();
}
