import { createScannedPdf, createTestPdf, createTwoColumnPdf } from '@test/pdfs';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { PdfDriver } from '../support/PdfDriver';

test.describe('sample', () => {
  test.use({ hasSampleLibrary: true });

  test('PDF pages and Text view', async ({ app, page, pdf, reader }) => {
    await page.getByPlaceholder('Search library').fill('Reading the Tide');
    await app.getBook('Reading the Tide').tap();
    await pdf.expectPage(1);
    await captureScreen(page, 'pdf-cover');
    await reader.goToChapter('The Rule of Twelfths');
    await app.tapButton('Stay here');
    await pdf.selectWords('Sailors', 'parts.');
    await captureScreen(page, 'pdf-selection');
    await app.tapControl('radio', 'Yellow');
    await reader.tapTool('Display');
    await reader.waitForSheet();
    await app.tapControl('switch', 'Crop margins');
    await captureScreen(page, 'pdf-display');
    await reader.closePanel();
    await reader.showChrome();
    await captureScreen(page, 'pdf-chrome');
    await reader.tapMenuItem('Go to page');
    await captureScreen(page, 'pdf-go-to-page');
    await app.tapButton('Cancel');
    await reader.tapTool('Text view');
    await reader.waitForPage();
    await reader.showChrome();
    await captureScreen(page, 'pdf-text-view');
  });
});

test('PDF password, conversion and scan', async ({ app, library, page, reader }) => {
  await app.pickFiles([await createTestPdf({ userPassword: 'tide' })]);
  await app.tapButton('Unlock');
  await expect(page.getByText("That password doesn't open this PDF.")).toBeVisible();
  await captureScreen(page, 'pdf-password');
  await app.tapButton('Cancel');
  await app.pickFiles([await createScannedPdf(), await createTwoColumnPdf()]);
  await library.chooseBookAction('Columns', 'Convert to EPUB');
  await expect(page.getByText(/as an EPUB/)).toBeVisible();
  await captureScreen(page, 'pdf-converted');
  await app.getBook('Scan').tap();
  await new PdfDriver(app, 'Native PDF view').expectPage(1);
  await reader.tapTool('Display');
  await captureScreen(page, 'pdf-scan');
});

test('PDF read-aloud', async ({ page, pdf, reader }) => {
  await pdf.importAndOpen(await createTestPdf({ pageCount: 600 }));
  await reader.tapTool('Listen');
  await expect(page.getByText(/^Ready for screen off/)).toBeVisible();
  await captureScreen(page, 'pdf-read-aloud');
});
