import { range } from 'lodash-es';

import { insertAnnotation, listAnnotations } from '@database/queries/annotations';
import { runWithServices } from '@dev/headless/runWithServices';

import { expect, test } from './support/fixtures';
import { readSharedFile } from './support/sharedFiles';

test.use({ hasSampleLibrary: true });

test('a search result in Notes opens its passage', async ({ app, reader, page }) => {
  await app.tapControl('tab', 'Notes');
  await page.getByRole('searchbox', { name: 'Search notes' }).fill('KOKOVOKO');
  await expect(app.getButton('Make flashcard')).toHaveCount(1);
  await app.tapButton(/^It is not down/);
  await reader.waitForPage();
  await reader.expectVisibleText('true places never are');
});

test('Notes loads its next page of annotations on scrolling', async ({ app, page }) => {
  await app.stopApp();
  await runWithServices(app.dataDirectory, async ({ database }) => {
    const [annotation] = await listAnnotations(database, {});
    for (const index of range(110)) {
      await insertAnnotation(database, { ...annotation, id: `copy-${index}` });
    }
  });
  await app.launchApp();
  await app.tapControl('tab', 'Notes');
  await app.getButton('Make flashcard').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await app.getButton(/^people who will lie/).count()).toBe(1);
  }).toPass({ intervals: [200] });
});

test('an export holds the filtered annotations', async ({ app }) => {
  await app.tapControl('tab', 'Notes');
  await app.tapButton('Book');
  await app.tapControl('radio', /^Moby-Dick/);
  await app.tapButton('Colour');
  await app.tapControl('radio', 'Blue');
  await app.tapButton('Export as CSV');
  const [, ...rows] = String(await readSharedFile(app)).split('\r\n');
  expect(rows).toEqual([expect.stringContaining('"Ignorance is the parent of fear"')]);
});
