import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test.use({ hasSampleLibrary: true });

test('page, chrome and display sheet', async ({ app, reader, page }) => {
  await reader.openBook('Moby-Dick');
  await captureScreen(page, 'reader-page');
  await reader.showChrome();
  await captureScreen(page, 'reader-chrome');
  await reader.openDisplayTab('Text');
  await app.tapControl('radio', 'Sepia');
  await app.tapControl('radio', 'Justified');
  await captureScreen(page, 'reader-display-text');
  await app.tapControl('tab', 'Layout');
  await captureScreen(page, 'reader-display-layout');
  await app.tapControl('tab', 'Comfort');
  await app.tapControl('switch', /Bionic/);
  await captureScreen(page, 'reader-display-comfort');
  await app.tapControl('tab', 'Text');
  await app.tapControl('radio', 'Custom');
  await captureScreen(page, 'reader-display-custom');
});

test('navigation', async ({ app, reader, page }) => {
  await reader.openBook('Moby-Dick');
  await reader.tapTool('Contents');
  await captureScreen(page, 'reader-contents');
  await reader.closePanel();
  await reader.tapTool('Search in book');
  await captureScreen(page, 'reader-search-empty');
  await page.getByRole('searchbox', { name: 'Search in book' }).fill('harpoon');
  await captureScreen(page, 'reader-search-results');
  await app
    .getButton(/harpoon/)
    .first()
    .tap();
  await captureScreen(page, 'reader-search-match');
  await app.tapButton('Close search');
  await captureScreen(page, 'reader-back-chip');
  await reader.tapMenuItem('Recent positions');
  await captureScreen(page, 'reader-recent-positions');
});

test('reading aids', async ({ app, reader, page }) => {
  await reader.openBook('Night Train to Orsova');
  await reader.showChrome();
  await app.tapControl('checkbox', 'Ruler');
  await app.tapControl('checkbox', 'Focus');
  await reader.tapScreen(0.5, 0.5);
  await app.finger.pressAt({ x: 10, y: 300 });
  await app.finger.moveTo({ x: 10, y: 220 });
  await captureScreen(page, 'reader-aids');
  await app.finger.releaseTouch();
  await reader.tapMenuItem('Start auto-scroll');
  await captureScreen(page, 'reader-auto-scroll');
});
