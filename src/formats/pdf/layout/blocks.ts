import { getWidth, intersectBoxes, type Box } from '../geometry';
import type { Line } from './lines';
import { continuesAfterBreak, isListItemStart, type Typesetting } from './paragraphs';
import { endsSentence } from './scripts';
import { getDominantFontSize } from './statistics';
import type { Word } from './words';

export interface TextBlock {
  tagName: 'p' | 'li' | 'h1' | 'h2' | 'h3';
  /** The printed lines, for their geometry. `words` alone changes when text moves between pages. */
  lines: Line[];
  words: Word[];
  /** True for a caption, a footnote or sideways text, past which a paragraph can continue. */
  isAside: boolean;
}

export interface FigureBlock {
  tagName: 'img';
  resourcePath: string;
}

export type Block = TextBlock | FigureBlock;

export interface FontSizes {
  /** The dominant size of the page and those near it. */
  body: number;
  page: number;
}

const MIN_SIZE_RATIOS_BY_HEADING = [
  ['h1', 1.6],
  ['h2', 1.3],
  ['h3', 1.16],
] as const;
const MAX_HEADING_LENGTH = 160;
const MAX_BOLD_HEADING_LENGTH = 80;
const MAX_ASIDE_SIZE_RATIO = 0.92;
const CAPTION_PATTERN = /^(fig(ure|ura|\.)|tab(le|leau|elle|la)|abb(ildung|\.)) ?[\d.]+[.:]/i;

export function isTextBlock(block: Block): block is TextBlock {
  return block.tagName !== 'img';
}

export function isBodyBlock(block: Block): block is TextBlock {
  return isTextBlock(block) && !block.isAside;
}

function getTagName(lines: Line[], sizeRatio: number): TextBlock['tagName'] {
  const text = lines.map(line => line.text).join(' ');
  const heading = MIN_SIZE_RATIOS_BY_HEADING.find(([, minRatio]) => sizeRatio >= minRatio);
  if (heading && text.length <= MAX_HEADING_LENGTH && /[\p{L}\p{N}]/u.test(text)) {
    return heading[0];
  }
  const isBold = lines.every(line => line.isBold);
  if (isBold && text.length <= MAX_BOLD_HEADING_LENGTH && !endsSentence(text)) {
    return 'h3';
  }
  return isListItemStart(lines[0]) ? 'li' : 'p';
}

export function createTextBlock(lines: Line[], fontSizes: FontSizes): TextBlock {
  const fontSize = getDominantFontSize(lines);
  const isSmall = fontSize < MAX_ASIDE_SIZE_RATIO * Math.min(fontSizes.page, fontSizes.body);
  return {
    tagName: getTagName(lines, fontSize / fontSizes.body),
    lines,
    words: lines.flatMap(line => line.words),
    isAside: isSmall || CAPTION_PATTERN.test(lines[0].text),
  };
}

/** Finds the two parts of a paragraph that starts in one column or page and ends in the next. */
export function findSplitParagraph(
  blocks: Block[],
  nextBlocks: Block[],
  typesetting: Typesetting,
): { head: TextBlock; tail: TextBlock } | null {
  const head = blocks.findLast(isBodyBlock);
  const tail = nextBlocks.find(isBodyBlock);
  const isSplit =
    (head?.tagName === 'p' || head?.tagName === 'li') &&
    tail?.tagName === 'p' &&
    continuesAfterBreak(head.lines, tail.lines[0], typesetting);
  return isSplit ? { head, tail } : null;
}

/** Concatenates the blocks of successive columns, and joins the paragraphs that span two. */
export function joinColumns(columns: TextBlock[][], typesetting: Typesetting): TextBlock[] {
  return columns.reduce((blocks, nextBlocks) => {
    const split = findSplitParagraph(blocks, nextBlocks, typesetting);
    if (!split) {
      return [...blocks, ...nextBlocks];
    }
    const { head, tail } = split;
    const joined = {
      ...head,
      lines: [...head.lines, ...tail.lines],
      words: [...head.words, ...tail.words],
    };
    return [...blocks, ...nextBlocks]
      .filter(block => block !== tail)
      .map(block => (block === head ? joined : block));
  }, []);
}

/** Returns the index in `blocks` before which a figure at `box` belongs. It splits no paragraph. */
export function getFigureIndex(blocks: TextBlock[], box: Box): number {
  const isAbove = (line: Line): boolean => line.box.top < box.top;
  const isInColumn = (line: Line): boolean => getWidth(intersectBoxes(line.box, box)) > 0;
  const indexAbove = blocks.findLastIndex(({ lines }) =>
    lines.some(line => isInColumn(line) && isAbove(line)),
  );
  const indexBelow = blocks.findIndex(
    ({ lines }, index) => index > indexAbove && isInColumn(lines[0]),
  );
  if (indexBelow !== -1) {
    return indexBelow;
  }
  return (
    1 + (indexAbove !== -1 ? indexAbove : blocks.findLastIndex(({ lines }) => isAbove(lines[0])))
  );
}
