import { getCorpusPath, listCorpusEntries } from './corpus';
import { expectComicPage, importAndOpenComic } from '../support/comics';
import { expect, test } from '../support/fixtures';

// Each test leaves a screenshot in its output directory, for a person to look at.

const textEntries = listCorpusEntries('mobi', 'fb2', 'txt', 'markdown').filter(
  entry => entry.expected.importStatus === 'success',
);

for (const { path } of textEntries) {
  test(`${path} shows text in the reader`, async ({ app, page, reader }) => {
    await reader.importAndOpen(getCorpusPath(path));
    await reader.showChrome();

    await app.setSlider('Position in book', 0.3, { min: 0, max: 1 });

    await app.tapButton('Stay here');
    await expect.poll(async () => (await reader.getVisibleText()).length).toBeGreaterThan(20);
    await page.screenshot({ path: test.info().outputPath('page.png') });
  });
}

for (const { path } of listCorpusEntries('comic')) {
  test(`${path} shows its first page in the reader`, async ({ app, page }) => {
    await importAndOpenComic(app, getCorpusPath(path));

    await expectComicPage(page, 1);
    await page.screenshot({ path: test.info().outputPath('page.png') });
  });
}
