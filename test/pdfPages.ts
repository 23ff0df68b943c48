import { analyzePage } from '@formats/pdf/layout/analyzePage';
import { joinPages } from '@formats/pdf/layout/joinPages';
import { collectVocabulary } from '@formats/pdf/layout/lineBreaks';
import { writeBlocks } from '@formats/pdf/layout/writeBlocks';
import type { PageGraphics, TextRun } from '@formats/pdf/pageContent';

const PAGE_BOX = { left: 0, top: 0, right: 600, bottom: 800 };
const NO_GRAPHICS = { imageBoxes: [], pathBoxes: [], fontsById: new Map(), glyphSequences: [] };

/** Every character is half an em wide. */
export function createRun(text: string, left: number, top: number, fontSize = 10): TextRun {
  const box = { left, top, right: left + (text.length * fontSize) / 2, bottom: top + fontSize };
  return { text, box, rotation: 0, fontSize, fontId: 'body' };
}

/** One run for each line, 12 points apart. Leading spaces indent a line, and an empty line is a gap. */
export function createLines(lines: string[], left = 50, top = 300) {
  return lines
    .map((line, index) =>
      createRun(line.trimStart(), left + 5 * line.search(/\S/), top + 12 * index),
    )
    .filter(run => run.text !== '');
}

/** Runs the whole layout analysis on a document whose pages all have `graphics`. */
export function reflowRuns(runsByPage: TextRun[][], graphics: Partial<PageGraphics> = {}) {
  const pages = runsByPage.map(runs => ({ pageBox: PAGE_BOX, runs }));
  const layouts = pages.map((text, pageIndex) =>
    analyzePage({
      pageIndex,
      text,
      graphics: { ...NO_GRAPHICS, ...graphics },
      nearbyPages: pages
        .map((page, index) => ({ ...page, distance: index - pageIndex }))
        .filter(page => page.distance !== 0),
    }),
  );
  return layouts.map((layout, index) =>
    writeBlocks(
      joinPages(layouts[index - 1] ?? null, layout, layouts[index + 1] ?? null),
      index,
      collectVocabulary(pages),
    ),
  );
}
