import { existsSync } from 'node:fs';
import { cp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { memoizeAsync } from '@services/tasks/memoizeAsync';

import { DEFAULT_PROFILE_NAME } from '../addresses';
import { PROFILES_DIRECTORY, SCRATCH_DIRECTORY } from './directories';
import { runWithServices } from '../headless/runWithServices';
import { importDirectory } from '../sample/importDirectory';
import { seedSampleProfile } from '../sample/seedSampleProfile';

export const PROFILE_NAME_PATTERN = /^[\w-]{1,100}$/;

const buildSampleTemplate = memoizeAsync(async (directory: string) => {
  await runWithServices(directory, seedSampleProfile);
  return directory;
});

/**
 * Returns a profile's data directory. A new profile whose name starts with "sample" gets the sample
 * library, and any other is a fresh install.
 */
export const prepareProfile = memoizeAsync(async (profileName: string) => {
  const directory = join(PROFILES_DIRECTORY, profileName);
  if (profileName.startsWith(DEFAULT_PROFILE_NAME) && !existsSync(directory)) {
    const templateDirectory = await buildSampleTemplate(join(SCRATCH_DIRECTORY, 'template'));
    const partialDirectory = `${directory}.partial`;
    await rm(partialDirectory, { recursive: true, force: true });
    await cp(templateDirectory, partialDirectory, { recursive: true });
    await rename(partialDirectory, directory);
  }

  const booksDirectory = process.env.BOOKS_DIRECTORY;
  if (profileName === DEFAULT_PROFILE_NAME && booksDirectory) {
    await runWithServices(directory, services => importDirectory(booksDirectory, services));
  }
  return directory;
});
