import type { PDFPageProxy } from 'pdfjs-dist';

import { getHeight, getWidth, intersectBoxes, type Box } from '@formats/pdf/geometry';
import type { PageFont, PageGraphics } from '@formats/pdf/pageContent';

import { getPageBox, getPageMatrix, transformRectangle, type Matrix } from './pageGeometry';

interface GraphicsState {
  matrix: Matrix;
  clipBox: Box;
  font?: PageFont;
}

interface Glyph {
  unicode: string;
  width: number;
}

const UNIT_SQUARE = [0, 0, 1, 1];
const GLYPH_UNITS_PER_EM = 1000;
// The upper-case names are those of TeX's fonts.
const BOLD_NAME_PATTERN = /bold|black|heavy|-medi\b|-mediital|CMBX|CMSSBX|SFBX|SFSX/i;
const ITALIC_NAME_PATTERN = /ital|obli|-(bold)?it\b|CMTI|CMMI|SFTI/i;

async function loadFont(page: PDFPageProxy, fontId: string): Promise<PageFont> {
  const font = await new Promise<{ name?: string }>(resolve =>
    page.commonObjs.get(fontId, resolve),
  );
  return {
    isBold: BOLD_NAME_PATTERN.test(font.name ?? ''),
    isItalic: ITALIC_NAME_PATTERN.test(font.name ?? ''),
    widthsByCharacter: new Map(),
  };
}

/** Follows the page's drawing operators, without drawing, to find where they would paint. */
export async function extractGraphics(page: PDFPageProxy): Promise<PageGraphics> {
  const { AnnotationMode, OPS, Util } = pdfjsLib;
  const { fnArray, argsArray } = await page.getOperatorList({
    annotationMode: AnnotationMode.DISABLE,
  });
  const graphics: PageGraphics = {
    imageBoxes: [],
    pathBoxes: [],
    fontsById: new Map(),
    glyphSequences: [],
  };
  const savedStates: GraphicsState[] = [];
  let state: GraphicsState = { matrix: getPageMatrix(page), clipBox: getPageBox(page) };

  function getVisibleBox(rectangle: ArrayLike<number>): Box {
    return intersectBoxes(transformRectangle(rectangle, state.matrix), state.clipBox);
  }

  function addVisibleBox(boxes: Box[], rectangle: ArrayLike<number>): void {
    const box = getVisibleBox(rectangle);
    if (getWidth(box) >= 0 && getHeight(box) >= 0) {
      boxes.push(box);
    }
  }

  for (const [index, operator] of fnArray.entries()) {
    const operands = argsArray[index];
    switch (operator) {
      case OPS.save:
        savedStates.push({ ...state });
        break;
      case OPS.paintFormXObjectBegin:
        savedStates.push({ ...state });
        state.matrix = operands[0] ? Util.transform(state.matrix, operands[0]) : state.matrix;
        state.clipBox = operands[1] ? getVisibleBox(operands[1]) : state.clipBox;
        break;
      case OPS.restore:
      case OPS.paintFormXObjectEnd:
        state = savedStates.pop() ?? state;
        break;
      case OPS.transform:
        state.matrix = Util.transform(state.matrix, operands);
        break;
      case OPS.constructPath: {
        const [paintOperator, , bounds] = operands;
        if (bounds && paintOperator !== OPS.endPath) {
          addVisibleBox(graphics.pathBoxes, bounds);
        }
        if (bounds && [OPS.clip, OPS.eoClip].includes(fnArray[index - 1])) {
          state.clipBox = getVisibleBox(bounds);
        }
        break;
      }
      case OPS.paintImageXObject:
      case OPS.paintInlineImageXObject:
      case OPS.paintImageMaskXObject:
        addVisibleBox(graphics.imageBoxes, UNIT_SQUARE);
        break;
      case OPS.setFont:
        state.font = graphics.fontsById.get(operands[0]) ?? (await loadFont(page, operands[0]));
        graphics.fontsById.set(operands[0], state.font);
        break;
      case OPS.showText: {
        const glyphs = (operands[0] as (Glyph | number)[]).filter(
          glyph => typeof glyph === 'object',
        );
        graphics.glyphSequences.push(glyphs.map(glyph => glyph.unicode));
        for (const { unicode, width } of glyphs) {
          state.font?.widthsByCharacter.set(unicode, width / GLYPH_UNITS_PER_EM);
        }
        break;
      }
    }
  }
  return graphics;
}
