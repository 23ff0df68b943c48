import { groupBy, sortBy } from 'lodash-es';

import { formatFigurePath } from '../figurePath';
import { mirrorBox, rotateBox, type Box } from '../geometry';
import type { PageGraphics, PageText, TextRun } from '../pageContent';
import { createTextBlock, getFigureIndex, joinColumns, type Block, type TextBlock } from './blocks';
import { splitColumns } from './columns';
import { findFigures } from './figures';
import { buildLines } from './lines';
import { groupParagraphs, measureTypesetting, type Typesetting } from './paragraphs';
import { repairLigatures } from './repairLigatures';
import { removeRunningText, type NearbyPage } from './runningText';
import { getTextDirection } from './scripts';
import { getDominantFontSize, getDominantValue } from './statistics';
import { shrinkDropCaps, splitRun } from './words';

export interface PageInput {
  pageIndex: number;
  text: PageText;
  graphics: PageGraphics;
  nearbyPages: NearbyPage[];
}

export interface PageLayout {
  /** In reading order. */
  blocks: Block[];
  typesetting: Typesetting;
}

interface TextLayout {
  blocks: TextBlock[];
  typesetting: Typesetting;
  /** In the coordinates of the blocks. */
  figureBoxes: Box[];
}

const MAX_RUBY_SIZE_RATIO = 0.6;
const KANA_PATTERN = /^[\u3040-\u30ff\s]+$/;

/** A reading beside a Japanese word would otherwise be a line of its own, inside the paragraph. */
function isRubyText({ text, fontSize }: TextRun, bodyFontSize: number): boolean {
  return fontSize <= MAX_RUBY_SIZE_RATIO * bodyFontSize && KANA_PATTERN.test(text);
}

/** Analyzes `runs`, which have one rotation. */
function analyzeText(
  runs: TextRun[],
  pageFigureBoxes: Box[],
  bodyFontSize: number,
  { pageIndex, graphics }: PageInput,
): TextLayout {
  const rotation = runs[0]?.rotation ?? 0;
  const isRightToLeft = getTextDirection(runs.map(run => run.text).join('')) === 'rtl';
  const orientBox = (box: Box): Box => (isRightToLeft ? mirrorBox(box) : box);
  const fontSizes = { body: bodyFontSize, page: getDominantFontSize(runs) };
  const figureBoxes = pageFigureBoxes.map(box => orientBox(rotateBox(box, rotation)));

  const words = runs
    .flatMap(run => splitRun(run, pageIndex, graphics.fontsById.get(run.fontId)))
    .map(word => ({ ...word, box: orientBox(word.box) }));
  const columns = splitColumns(shrinkDropCaps(words, fontSizes.page), fontSizes.page).map(column =>
    buildLines(column, figureBoxes, isRightToLeft),
  );
  const typesetting = measureTypesetting(columns);
  const blocksByColumn = columns.map(lines =>
    groupParagraphs(lines, typesetting).map(paragraph => createTextBlock(paragraph, fontSizes)),
  );
  return { blocks: joinColumns(blocksByColumn, typesetting), typesetting, figureBoxes };
}

/** Finds the headings, paragraphs, list items and figures of one page. */
export function analyzePage(input: PageInput): PageLayout {
  const { pageIndex, text, graphics, nearbyPages } = input;
  const bodyFontSize = getDominantFontSize([text, ...nearbyPages].flatMap(page => page.runs));
  const contentRuns = removeRunningText(text, nearbyPages, bodyFontSize);
  const figures = sortBy(
    findFigures(graphics, contentRuns, text.pageBox),
    ({ box }) => box.top + box.left,
  );
  const labelRuns = new Set(figures.flatMap(figure => figure.labelRuns));
  const runs = repairLigatures(
    contentRuns.filter(run => !labelRuns.has(run) && !isRubyText(run, bodyFontSize)),
    graphics.glyphSequences,
  );

  const mainRotation = getDominantValue(runs, run => run.rotation);
  const { [mainRotation]: mainRuns = [], ...sidewaysRuns } = groupBy(runs, run => run.rotation);
  const main = analyzeText(
    mainRuns,
    figures.map(figure => figure.box),
    bodyFontSize,
    input,
  );
  const sidewaysBlocks = Object.values<TextRun[]>(sidewaysRuns)
    .flatMap(group => analyzeText(group, [], bodyFontSize, input).blocks)
    .map(block => ({ ...block, tagName: 'p' as const, isAside: true }));

  const entries: { block: Block; index: number }[] = [
    ...figures.map(({ box }, figureIndex) => ({
      block: { tagName: 'img' as const, resourcePath: formatFigurePath(pageIndex, box) },
      index: getFigureIndex(main.blocks, main.figureBoxes[figureIndex]),
    })),
    ...[...main.blocks, ...sidewaysBlocks].map((block, index) => ({ block, index })),
  ];
  return {
    blocks: sortBy(entries, entry => entry.index).map(entry => entry.block),
    typesetting: main.typesetting,
  };
}
