import { expect } from '@playwright/test';

import { START_LOCATOR } from '@formats/locator';
import { attachPdfPage, createPdfHostFunctions } from '@services/reading/pdfPageHost';
import { createReaderController } from '@services/reading/readerController';
import { createTestPdf } from '@test/pdfs';

import type { BrowserEngine } from './browserEngine';
import { connectToFilePage } from './connectToFilePage';
import { importAndOpenBook, test } from './pdfServices';

const SETTINGS = {
  isPaged: true,
  isCropped: true,
  hasNightColors: false,
  backgroundColor: '#ffffff',
  accentColor: '#2f55c8',
};
const INK_PIXEL_COUNT_EXPRESSION = `[...document.querySelectorAll('.page:not([inert]) canvas')]
  .map(canvas => {
    const context = new OffscreenCanvas(canvas.width, canvas.height).getContext('2d');
    context.drawImage(canvas, 0, 0);
    return context.getImageData(0, 0, canvas.width, canvas.height).data;
  })
  .reduce((count, data) => count + data.filter(value => value < 128).length / 3, 0)`;

export function describePdfPage(launchEngine: () => Promise<BrowserEngine>) {
  test('the PDF page draws a page and its text from file://', async ({ services }) => {
    const opened = await importAndOpenBook(services, await createTestPdf());
    const reader = createReaderController(
      { ...opened, position: START_LOCATOR, target: null },
      services,
    );
    const callbacks = { getOrigin: () => ({ x: 0, y: 0 }), onError: console.error };
    const engine = await launchEngine();
    const { page, closePage } = await connectToFilePage(
      engine,
      services,
      'pdf',
      createPdfHostFunctions(reader, callbacks, services),
    );

    try {
      attachPdfPage(page, reader, { password: null, settings: SETTINGS }, services.preferences);

      await expect
        .poll(() => engine.evaluateExpression('document.body.textContent'))
        .toContain('Part 1 p1w0 p1w1');
      expect(await engine.evaluateExpression(INK_PIXEL_COUNT_EXPRESSION)).toBeGreaterThan(2000);
    } finally {
      await closePage();
    }
  });
}
