import { clamp } from 'lodash-es';
import type { PDFPageProxy } from 'pdfjs-dist';

import { expandBox, getBounds, getHeight, getWidth, type Box } from '@formats/pdf/geometry';

import { getPageBox } from '../pdfjs/pageGeometry';
import { limitScale, releaseCanvas, renderBox } from '../pdfjs/renderBox';

const SAMPLE_PIXEL_COUNT = 250_000;
const MIN_INK_CONTRAST = 24;
const PADDING_FRACTION = 0.022;
/** Keeps a page with little on it, such as a chapter's last, at about the scale of the others. */
const MIN_SIZE_FRACTION = 0.62;

/** Returns the bounds of the pixels that differ from the paper, or null for a blank page. */
function findInkBounds({ data, width, height }: ImageData): Box | null {
  const hasInk = (x: number, y: number): boolean => {
    const offset = 4 * (y * width + x);
    const contrast = Math.max(
      Math.abs(data[offset] - data[0]),
      Math.abs(data[offset + 1] - data[1]),
      Math.abs(data[offset + 2] - data[2]),
    );
    return contrast >= MIN_INK_CONTRAST;
  };
  const rowBoxes: Box[] = [];
  for (let y = 0; y < height; y++) {
    let left = 0;
    let right = width;
    while (left < right && !hasInk(left, y)) {
      left++;
    }
    while (left < right && !hasInk(right - 1, y)) {
      right--;
    }
    if (left < right) {
      rowBoxes.push({ left, top: y, right, bottom: y + 1 });
    }
  }
  return rowBoxes.length > 0 ? getBounds(rowBoxes) : null;
}

/** Each page is measured from its own pixels, so mirrored margins and scans are cropped correctly. */
export async function measureCropBox(page: PDFPageProxy): Promise<Box> {
  const pageBox = getPageBox(page);
  const scale = limitScale(Infinity, pageBox, SAMPLE_PIXEL_COUNT);
  const canvas = await renderBox(page, pageBox, scale);
  const pixels = canvas.getContext('2d')!.getImageData(0, 0, canvas.width, canvas.height);
  releaseCanvas(canvas);
  const inkBounds = findInkBounds(pixels);
  if (!inkBounds) {
    return pageBox;
  }

  const ink = expandBox(inkBounds, PADDING_FRACTION * pixels.width);
  const width = clamp(getWidth(ink) / scale, MIN_SIZE_FRACTION * pageBox.right, pageBox.right);
  const height = clamp(getHeight(ink) / scale, MIN_SIZE_FRACTION * pageBox.bottom, pageBox.bottom);
  const left = clamp(((ink.left + ink.right) / scale - width) / 2, 0, pageBox.right - width);
  const top = clamp(ink.top / scale, 0, pageBox.bottom - height);
  return { left, top, right: left + width, bottom: top + height };
}
