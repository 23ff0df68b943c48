import type { Box } from './geometry';

/** Characters of one font on one baseline, in logical order. */
export interface TextRun {
  text: string;
  box: Box;
  /** The angle of the baseline, clockwise: 0, 90, 180 or 270. Vertical writing has 90. */
  rotation: number;
  fontSize: number;
  fontId: string;
}

export interface PageText {
  pageBox: Box;
  runs: TextRun[];
}

export interface PageFont {
  isBold: boolean;
  isItalic: boolean;
  /** In em. */
  widthsByCharacter: Map<string, number>;
}

/** What only a page's drawing operators reveal. It costs more to extract than `PageText`. */
export interface PageGraphics {
  imageBoxes: Box[];
  pathBoxes: Box[];
  fontsById: Map<string, PageFont>;
  /** For each text operator, the characters of each glyph, from left to right. */
  glyphSequences: string[][];
}

/** The input of layout analysis. */
export interface PageContentSource {
  pageCount: number;
  loadText(pageIndex: number): Promise<PageText>;
  loadGraphics(pageIndex: number): Promise<PageGraphics>;
}
