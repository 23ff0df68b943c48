import { clamp, range } from 'lodash-es';

import type { LocatorRange } from '@formats/locator';
import {
  containsPoint,
  expandBox,
  getHeight,
  getWidth,
  rotateBox,
  type Box,
} from '@formats/pdf/geometry';
import type { Decoration } from '@platform/viewer';

import { appendElement, positionElement } from './elements';
import { getRangeBoxes, getWordText, type PageWord } from './pageWords';

export interface PageExcerpt {
  range: LocatorRange;
  text: string;
}

/** The text is laid out enlarged and then scaled down, because Android enforces a minimum font size. */
const TEXT_PIXELS_PER_POINT = 4;
const MEASURING_FONT_SIZE_PX = 100;
const FONT = `${MEASURING_FONT_SIZE_PX}px serif`;
const DECORATION_PADDING = 0.6;

const measuringContext = document.createElement('canvas').getContext('2d')!;
measuringContext.font = FONT;
const wordSegmenter = new Intl.Segmenter(undefined, { granularity: 'word' });

function getRange(
  { sectionIndex }: PageWord,
  startOffset: number,
  endOffset: number,
): LocatorRange {
  return { start: { sectionIndex, offset: startOffset }, end: { sectionIndex, offset: endOffset } };
}

/**
 * The font size fits the word to its box. A transform on every word would do so exactly, but the
 * browser would then composite hundreds of paint chunks again for each change to the page.
 */
function createWordElement(word: PageWord): HTMLElement {
  const text = getWordText(word);
  const box = rotateBox(word.box, word.rotation);
  const widthEm = measuringContext.measureText(text).width / MEASURING_FONT_SIZE_PX || 1;
  const [left, top, height, fontSize] = [
    box.left,
    box.top,
    getHeight(box),
    getWidth(box) / widthEm,
  ].map(points => Math.round(points * TEXT_PIXELS_PER_POINT));
  const element = document.createElement('span');
  element.className = 'word';
  element.dir = 'auto';
  element.textContent = /\s/.test(word.sectionText[word.endOffset]) ? `${text} ` : text;
  element.style.cssText = `left:${left}px;top:${top}px;font-size:${fontSize}px;line-height:${height}px`;
  if (word.rotation !== 0) {
    element.style.transformOrigin = `${-left}px ${-top}px`;
    element.style.rotate = `${word.rotation}deg`;
  }
  return element;
}

/** Transparent text over a page's picture, in reading order, for selection and screen readers. */
export class TextLayer {
  private readonly wordElements: HTMLElement[];
  private readonly decorationLayer: HTMLElement;
  private readonly elementsByGroup = new Map<string, HTMLElement>();

  constructor(
    surface: HTMLElement,
    readonly words: PageWord[],
  ) {
    this.decorationLayer = appendElement(surface, 'decorations');
    this.wordElements = words.map(createWordElement);
    const container = appendElement(surface, 'text');
    container.style.font = FONT;
    container.style.scale = String(1 / TEXT_PIXELS_PER_POINT);
    container.append(...this.wordElements);
  }

  drawDecorations(group: string, decorations: Decoration[]): void {
    const container = this.elementsByGroup.get(group) ?? appendElement(this.decorationLayer, group);
    this.elementsByGroup.set(group, container);
    container.replaceChildren();
    for (const decoration of decorations) {
      const { backgroundColor, underlineColor } = decoration.style;
      const lines = appendElement(container, 'decoration-lines');
      for (const box of this.getBoxes(decoration.range)) {
        const element = appendElement(lines, 'decoration');
        positionElement(element, expandBox(box, DECORATION_PADDING));
        element.style.background = backgroundColor ?? '';
        element.style.borderBottom = underlineColor ? `1px solid ${underlineColor}` : '';
      }
    }
  }

  /** Returns the rectangles, on the screen, of each decoration of `group`. */
  listDecorationRects(group: string): DOMRect[][] {
    return [...(this.elementsByGroup.get(group)?.children ?? [])].map(({ children }) =>
      [...children].map(line => line.getBoundingClientRect()),
    );
  }

  getBoxes(textRange: LocatorRange): Box[] {
    return getRangeBoxes(this.words, textRange);
  }

  /** `x` and `y` are in the page's coordinates. */
  findWordAt(x: number, y: number): PageExcerpt | null {
    const word = this.words.find(({ box }) => containsPoint(box, x, y));
    if (!word) {
      return null;
    }
    const offset = range(word.startOffset, word.endOffset).find(candidate =>
      getRangeBoxes([word], getRange(word, candidate, candidate + 1)).some(box =>
        containsPoint(box, x, y),
      ),
    );
    const found = wordSegmenter.segment(word.sectionText).containing(offset ?? word.startOffset);
    if (!found?.isWordLike) {
      return null;
    }
    return {
      range: getRange(word, found.index, found.index + found.segment.length),
      text: found.segment,
    };
  }

  /** Returns the selected part of each word, with the space after it. */
  listSelectedParts(selection: Range): PageExcerpt[] {
    return this.words.flatMap((word, index) => {
      const node = this.wordElements[index].firstChild as Text;
      if (!selection.intersectsNode(node)) {
        return [];
      }
      const start =
        word.startOffset + (selection.startContainer === node ? selection.startOffset : 0);
      const end =
        word.startOffset + (selection.endContainer === node ? selection.endOffset : node.length);
      const text = word.sectionText.slice(start, end);
      return text.trim() === ''
        ? []
        : { range: getRange(word, start, clamp(end, word.endOffset)), text };
    });
  }
}
