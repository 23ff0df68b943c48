import type { PDFPageProxy } from 'pdfjs-dist';

import { getArea, getHeight, getWidth, type Box } from '@formats/pdf/geometry';

/** Returns `scale`, in pixels per point, reduced so that `box` has at most `maxPixelCount` pixels. */
export function limitScale(scale: number, box: Box, maxPixelCount: number): number {
  return Math.min(scale, Math.sqrt(maxPixelCount / getArea(box)));
}

/** `display` draws in slices between animation frames, which a hidden page does not get. */
export async function renderBox(
  page: PDFPageProxy,
  box: Box,
  scale: number,
  intent: 'display' | 'print' = 'display',
): Promise<HTMLCanvasElement> {
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(getWidth(box) * scale));
  canvas.height = Math.max(1, Math.round(getHeight(box) * scale));
  const viewport = page.getViewport({
    scale,
    offsetX: -box.left * scale,
    offsetY: -box.top * scale,
  });
  await page.render({ canvas, viewport, intent }).promise;
  return canvas;
}

/** WebKit counts a canvas against its memory limit until garbage collection, unless it is emptied. */
export function releaseCanvas(canvas: HTMLCanvasElement): void {
  canvas.remove();
  canvas.width = 0;
  canvas.height = 0;
}
