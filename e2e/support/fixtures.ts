import { randomUUID } from 'node:crypto';

import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { LibraryDriver } from './LibraryDriver';
import { PdfDriver } from './PdfDriver';
import { ReaderDriver } from './ReaderDriver';

interface Fixtures {
  /** Set with `test.use` to start from the sample library in place of a fresh install. */
  hasSampleLibrary: boolean;
  /** The launched app on a profile of its own. An uncaught error in it fails the test. */
  app: AppDriver;
  library: LibraryDriver;
  pdf: PdfDriver;
  reader: ReaderDriver;
}

export const test = baseTest.extend<Fixtures>({
  hasSampleLibrary: [false, { option: true }],

  async app({ page, hasSampleLibrary }, provide) {
    const app = new AppDriver(page, `${hasSampleLibrary ? 'sample' : 'test'}-${randomUUID()}`);
    page.on('pageerror', error => {
      throw error;
    });
    await app.launchApp();
    await provide(app);
    await app.deleteProfile();
  },

  library: ({ app }, provide) => provide(new LibraryDriver(app)),
  pdf: ({ app }, provide) => provide(new PdfDriver(app)),
  reader: ({ app }, provide) => provide(new ReaderDriver(app)),
});

export { expect };
