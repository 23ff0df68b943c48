import { cpSync } from 'node:fs';

import { isEqual } from 'lodash-es';

import { listBooks } from '@database/queries/books';
import { createHeadlessEnvironment } from '@dev/headless/headlessEnvironment';
import { createBackupBytes, openBackupBytes, TEST_TASK } from '@test/backup';
import { createTestEpub } from '@test/books';
import { addBook, createTestDirectory, startServices } from '@test/services';
import { addNote, listNotes } from '@test/sync';

import { createServices } from '../../createServices';
import { GOAL_PREFERENCES } from '../../preferences/goalPreferences';
import { BOOKS_DIRECTORY } from '../../storage/paths';
import { restoreBackup } from '../restoreBackup';

async function createLibrary(title, dailyMinutes) {
  const services = await startServices();
  const book = await addBook(services, createTestEpub({ title }));
  await addBook(services, createTestEpub({ title: `${title} sequel` }));
  await addNote(services, book.id, title);
  services.preferences.setPreference(GOAL_PREFERENCES, { dailyMinutes, seenMilestoneIds: [] });
  return services;
}

/** Opens every book, so it rejects if a file is missing. It closes the database. */
async function describeLibrary(services) {
  const books = await listBooks(services.database);
  for (const book of books) {
    await (await services.publications.openPublication(book)).loadSection(0);
  }
  const description = {
    titles: books.map(({ title }) => title).sort(),
    files: await services.fileSystem.listDirectory(BOOKS_DIRECTORY),
    notes: await listNotes(services),
    goal: services.preferences.getPreference(GOAL_PREFERENCES),
  };
  await services.database.closeDatabase();
  return description;
}

/** After `allowedCount` writes, every write throws, as if the process had been killed. */
function createKillableEnvironment(dataDirectory, allowedCount) {
  const environment = createHeadlessEnvironment(dataDirectory);
  const { fileSystem, preferenceStore, zipArchive } = environment;
  let writeCount = 0;

  function limitWrites(adapter, ...methodNames) {
    for (const name of methodNames) {
      const callMethod = adapter[name];
      adapter[name] = (...parameters) => {
        if (++writeCount > allowedCount) {
          throw new Error(`Write count exceeds allowedCount ${allowedCount}`);
        }
        return callMethod(...parameters);
      };
    }
  }
  limitWrites(fileSystem, 'writeFile', 'copyFromUri', 'moveEntry', 'deleteEntry');
  limitWrites(preferenceStore, 'setValue');
  limitWrites(zipArchive, 'extractEntries');

  // A move deletes its target and then renames, so a kill can fall between the two.
  const { moveEntry } = fileSystem;
  fileSystem.moveEntry = async (sourcePath, targetPath) => {
    await fileSystem.deleteEntry(targetPath);
    await moveEntry(sourcePath, targetPath);
  };
  return { environment, wasKilled: () => writeCount > allowedCount };
}

async function restoreAndRestart(bytes, environment) {
  const services = await createServices(environment);
  try {
    await restoreBackup(await openBackupBytes(bytes, services), TEST_TASK, services);
  } finally {
    await services.database.closeDatabase();
  }
  await (await createServices(environment)).database.closeDatabase();
}

it('leaves the whole old library or the whole new one after a kill at each file operation', async () => {
  const oldServices = await createLibrary('Old', 10);
  const newServices = await createLibrary('New', 50);
  const bytes = await createBackupBytes(newServices);
  const libraries = {
    old: await describeLibrary(oldServices),
    new: await describeLibrary(newServices),
  };
  const outcomes = [];

  for (let allowedCount = 0, isComplete = false; !isComplete; allowedCount++) {
    const dataDirectory = createTestDirectory();
    cpSync(oldServices.dataDirectory, dataDirectory, { recursive: true });
    const { environment, wasKilled } = createKillableEnvironment(dataDirectory, allowedCount);

    await restoreAndRestart(bytes, environment).catch(() => expect(wasKilled()).toBe(true));

    const library = await describeLibrary(await startServices(dataDirectory));
    expect(Object.values(libraries)).toContainEqual(library);
    outcomes.push(isEqual(library, libraries.old) ? 'old' : 'new');
    isComplete = !wasKilled();
  }

  expect(outcomes.join()).toMatch(/^(old,){5,}(new,){5,}new$/);
}, 180_000);
