import { range } from 'lodash-es';

import { createPdfFromLines, createScannedPdf, createTestPdf } from '@test/pdfs';

import { expect, test } from './support/fixtures';
import { PdfDriver } from './support/PdfDriver';

const CENTER = { x: 195, y: 420 };

test('a scan opens in the native view, inside the same chrome', async ({ app, reader }) => {
  const nativeView = new PdfDriver(app, 'Native PDF view');
  await nativeView.importAndOpen(await createScannedPdf(4));

  await reader.tapTool('Next page');

  await nativeView.expectPage(2);
  await expect.poll(() => reader.getStoredState().progress).toBe(0.5);
});

test('a search match in a paragraph from the previous page is marked where it is printed', async ({
  app,
  page,
  pdf,
  reader,
}) => {
  await pdf.importAndOpen(
    await createPdfFromLines([
      ['The keeper climbed to the top of the'],
      ['old lighthouse.', 'It was dark by the time he arrived.'],
    ]),
  );

  await reader.tapTool('Search in book');
  await page.getByRole('searchbox', { name: 'Search in book' }).fill('lighthouse');
  await page.getByRole('button', { name: /top of the old lighthouse/ }).tap();

  await pdf.expectPage(2);
  await expect(pdf.getPage(2).locator('.decoration')).toBeInViewport();
});

test('Text view turns past a page that has no text of its own', async ({ pdf, reader }) => {
  await pdf.importAndOpen(
    await createPdfFromLines([['The keeper climbed the'], ['stairs.'], ['Morning came.']]),
  );
  await reader.tapTool('Text view');
  await reader.waitForPage();

  await reader.turnPage();

  await reader.expectVisibleText('Morning');
});

test.describe('in an open PDF', () => {
  test.beforeEach(async ({ pdf }) => pdf.importAndOpen(await createTestPdf()));

  test('taps and swipes turn pages, and progress counts them', async ({ app, pdf, reader }) => {
    await reader.tapScreen(0.9, 0.5);
    await pdf.expectPage(2);
    await app.finger.swipeBetween({ x: 320, y: 400 }, { x: 80, y: 400 });

    await pdf.expectPage(3);
    await expect.poll(() => reader.getStoredState().progress).toBe(3 / 8);
  });

  test('the outline and Go to page jump', async ({ app, page, pdf, reader }) => {
    await reader.goToChapter('Part 4');
    await pdf.expectPage(4);

    await reader.tapMenuItem('Go to page');
    await page.getByLabel('Page number').fill('9');
    await app.tapButton('Go');
    await expect(page.getByText('Enter a number from 1 to 8.')).toBeVisible();
    await page.getByLabel('Page number').fill('6');
    await app.tapButton('Go');
    await pdf.expectPage(6);
  });

  test('a web link asks first, and an internal link jumps', async ({ app, page, pdf }) => {
    await pdf.tapWord('Website');
    await expect(page.getByRole('alertdialog')).toContainText('example.org');
    await app.tapButton('Cancel');

    await pdf.tapWord('Appendix');
    await pdf.expectPage(8);
  });

  test('continuous mode scrolls through the pages', async ({ app, pdf, reader }) => {
    await reader.tapTool('Display');
    await reader.waitForSheet();
    await app.tapControl('radio', 'Continuous');
    await reader.closePanel();
    await expect(pdf.getPage(2)).toBeInViewport();

    await pdf.getPage(3).evaluate(element => element.scrollIntoView());

    await pdf.expectPage(3);
  });

  test('a double tap zooms, and the visible part is drawn at full resolution', async ({ pdf }) => {
    // Dispatched in one task, because on a busy machine two real taps can be too far apart.
    await pdf.getPage(1).evaluate(element => {
      const options = { bubbles: true, isPrimary: true, clientX: 195, clientY: 420 };
      for (const type of ['pointerdown', 'pointerup', 'pointerdown', 'pointerup']) {
        element.dispatchEvent(new PointerEvent(type, options));
      }
    });

    await expect.poll(() => pdf.getZoomScale(1)).toBeCloseTo(2.5);
    const sharpness = await pdf
      .getPage(1)
      .locator('.visible-part canvas')
      .evaluate(canvas => canvas.width / canvas.getBoundingClientRect().width / devicePixelRatio);
    expect(sharpness).toBeCloseTo(1, 1);
  });

  test('crop and zoom survive five turns over mirrored margins and a restart, and clip nothing', async ({
    app,
    pdf,
    reader,
  }) => {
    await reader.tapTool('Display');
    await reader.waitForSheet();
    await app.tapControl('switch', 'Crop margins');
    await reader.closePanel();
    await app.finger.pinchAround(CENTER, 60, 90);

    for (const pageNumber of range(2, 7)) {
      await reader.tapScreen(0.9, 0.5);
      await pdf.expectPage(pageNumber);
      expect(await pdf.measureSideMargins(pageNumber)).toEqual([
        expect.closeTo(0.033, 1.5),
        expect.closeTo(0.033, 1.5),
      ]);
    }
    const frame = await pdf.getPage(6).boundingBox();
    await expect.poll(() => reader.getStoredState().progress).toBe(6 / 8);
    await app.launchApp();
    await app.getBook('Test PDF').tap();

    await pdf.expectPage(6);
    expect(await pdf.getZoomScale(6)).toBeCloseTo(1.5, 1);
    expect(await pdf.getPage(6).boundingBox()).toEqual(frame);
  });

  test('at 3× zoom, drags change neither the page nor the brightness', async ({ app, pdf }) => {
    const { brightnessOverride } = await app.getDeviceState();
    await app.finger.pinchAround(CENTER, 40, 120);
    await expect.poll(() => pdf.getZoomScale(1)).toBeCloseTo(3, 1);

    await app.finger.swipeBetween({ x: 350, y: 400 }, { x: 40, y: 400 });
    await app.finger.swipeBetween({ x: 10, y: 600 }, { x: 10, y: 300 });

    await pdf.expectPage(1);
    expect((await app.getDeviceState()).brightnessOverride).toBe(brightnessOverride);
  });

  test('a bookmark belongs to its page', async ({ app, pdf, reader }) => {
    await reader.tapTool('Add bookmark');
    await expect(app.getButton('Remove bookmark')).toBeVisible();

    await app.tapButton('Next page');
    await pdf.expectPage(2);

    await expect(app.getButton('Add bookmark')).toBeVisible();
  });

  test('a highlight is drawn over its words, and in Text view too', async ({
    app,
    pdf,
    reader,
  }) => {
    await pdf.selectWords('p1w1', 'p1w3');
    await app.tapControl('radio', 'Green');

    const highlight = await pdf.frame.locator('.decoration').boundingBox();
    expect(highlight.x).toBeCloseTo((await pdf.getWord('p1w1').boundingBox()).x, -0.5);
    expect(app.queryDatabase('SELECT text FROM annotations')).toEqual([{ text: 'p1w1 p1w2 p1w3' }]);
    await reader.tapTool('Text view');
    await reader.waitForPage();
    await expect
      .poll(() =>
        reader.frame
          .locator('css:light=body')
          .evaluate(() => [...CSS.highlights.values()].flatMap(ranges => [...ranges].map(String))),
      )
      .toContain('p1w1 p1w2 p1w3');
  });

  test('a tap on a highlighted word opens the menu of the highlight', async ({
    app,
    page,
    pdf,
  }) => {
    await pdf.selectWords('p1w1', 'p1w3');
    await app.tapControl('radio', 'Green');
    await expect(pdf.frame.locator('.decoration')).toBeVisible();

    await pdf.tapWord('p1w2');

    await expect(page.getByRole('radio', { name: 'Green' })).toBeChecked();
  });

  test('a highlight that lies wholly in a page-turn zone can be tapped', async ({
    app,
    page,
    pdf,
    reader,
  }) => {
    await reader.goToChapter('Part 2');
    await pdf.expectPage(2);
    await pdf.selectWords('p2w0', 'p2w0');
    await app.tapControl('radio', 'Green');
    await expect(pdf.frame.locator('.decoration')).toBeVisible();

    await pdf.tapWord('p2w0');

    await expect(page.getByRole('radio', { name: 'Green' })).toBeChecked();
  });

  test('Text view and the pages share the position', async ({ pdf, reader }) => {
    await reader.goToChapter('Part 4');
    await pdf.expectPage(4);

    await reader.tapTool('Text view');
    await reader.waitForPage();
    await reader.expectVisibleText('p4w0');
    await reader.goToChapter('Part 6');
    await reader.expectVisibleText('p6w0');
    await reader.turnPage();
    await reader.tapTool('Page view');

    await pdf.expectPage(6);
  });
});
