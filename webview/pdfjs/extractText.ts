import type { PDFPageProxy } from 'pdfjs-dist';
import type { TextContent, TextItem } from 'pdfjs-dist/types/src/display/api';

import { containsCenter } from '@formats/pdf/geometry';
import { normalizeRunText } from '@formats/pdf/layout/normalizeRunText';
import type { PageText, TextRun } from '@formats/pdf/pageContent';

import { getPageBox, getPageMatrix, transformRectangle, type Matrix } from './pageGeometry';

const ASCENT_EM = 0.8;
/** Text at a greater angle to the page's edges is a watermark. */
const MAX_SKEW_DEGREES = 15;

/** `getTextContent` iterates its stream with `for await`, which WebKit does not support. */
async function readTextItems(page: PDFPageProxy): Promise<TextItem[]> {
  // pdf.js would expand a ligature before it reverses right-to-left text, and so reverse its letters.
  const stream: ReadableStream<TextContent> = page.streamTextContent({
    disableNormalization: true,
  });
  const reader = stream.getReader();
  const items: TextItem[] = [];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    items.push(...chunk.value.items.filter(item => 'str' in item));
  }
  return items;
}

function createRun(item: TextItem, pageMatrix: Matrix): TextRun | null {
  const [a, b, c, d, x, y] = pdfjsLib.Util.transform(pageMatrix, item.transform);
  const angle = Math.atan2(b, a);
  const degrees = (angle * 180) / Math.PI;
  const rotation = 90 * Math.round(degrees / 90);
  // The height perpendicular to the baseline, which a slant does not change.
  const fontSize = Math.abs(a * d - b * c) / Math.hypot(a, b);
  const text = normalizeRunText(item.str);
  if (text.trim() === '' || !(fontSize > 0) || Math.abs(degrees - rotation) > MAX_SKEW_DEGREES) {
    return null;
  }

  const isVertical = item.dir === 'ttb';
  const rectangle = isVertical
    ? [-fontSize / 2, 0, fontSize / 2, item.height]
    : [0, -ASCENT_EM * fontSize, item.width, (1 - ASCENT_EM) * fontSize];
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return {
    text,
    box: transformRectangle(rectangle, [cosine, sine, -sine, cosine, x, y]),
    rotation: (rotation + (isVertical ? 90 : 0) + 360) % 360,
    fontSize,
    fontId: item.fontName,
  };
}

export async function extractText(page: PDFPageProxy): Promise<PageText> {
  const pageBox = getPageBox(page);
  const pageMatrix = getPageMatrix(page);
  const runs = (await readTextItems(page)).flatMap(item => createRun(item, pageMatrix) ?? []);
  return { pageBox, runs: runs.filter(run => containsCenter(pageBox, run.box)) };
}
