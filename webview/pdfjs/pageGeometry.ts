import type { PDFPageProxy } from 'pdfjs-dist';

import type { Box } from '@formats/pdf/geometry';

/** `[a, b, c, d, e, f]`, as in PDF and canvas. */
export type Matrix = number[];

/** The page as it is displayed, after its rotation. All boxes are in these coordinates. */
export function getPageBox(page: PDFPageProxy): Box {
  const { width, height } = page.getViewport({ scale: 1 });
  return { left: 0, top: 0, right: width, bottom: height };
}

/** Maps the file's coordinates to those of `getPageBox`. */
export function getPageMatrix(page: PDFPageProxy): Matrix {
  return page.getViewport({ scale: 1 }).transform;
}

/** Returns the bounds of `rectangle`, which is `[x0, y0, x1, y1]`, after the transformation. */
export function transformRectangle(rectangle: ArrayLike<number>, [a, b, c, d, e, f]: Matrix): Box {
  const [x0, y0, x1, y1] = Array.from(rectangle);
  return {
    left: e + Math.min(a * x0, a * x1) + Math.min(c * y0, c * y1),
    top: f + Math.min(b * x0, b * x1) + Math.min(d * y0, d * y1),
    right: e + Math.max(a * x0, a * x1) + Math.max(c * y0, c * y1),
    bottom: f + Math.max(b * x0, b * x1) + Math.max(d * y0, d * y1),
  };
}
