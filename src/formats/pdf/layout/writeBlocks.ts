import { compact, takeRightWhile } from 'lodash-es';

import type { Block, TextBlock } from './blocks';
import { joinLineEnd, type Vocabulary } from './lineBreaks';
import { BULLET_PATTERN } from './paragraphs';
import { getTextDirection } from './scripts';
import type { Word, WordPlacement } from './words';
import type { TextRange } from '../../section';
import { escapeXml } from '../../xml';

/** One section of a PDF. */
export interface ReflowedPage {
  markup: string;
  /** Equal to the `Section.text` of `markup`. */
  text: string;
  /** The map from `text` back to the printed pages, in the order of the text. */
  words: (TextRange & WordPlacement)[];
}

/** Digits raised after punctuation or a word. After one or two letters they are an exponent. */
const NOTE_CONTEXT_PATTERN = /(\p{L}{3}|[.,;:!?”’])$/u;

/** Replaces the line ends of a paragraph with spaces, and joins its divided words. */
function unwrapLines(words: Word[], vocabulary: Vocabulary): Word[] {
  return words.map((word, index) => {
    const next = words.at(index + 1);
    if (!next || word.separator !== '\n') {
      return next ? word : { ...word, separator: '' };
    }
    // The hyphen is often a run of its own.
    const stem = takeRightWhile(words.slice(0, index), part => part.separator === '')
      .map(part => part.text)
      .join('');
    const text = joinLineEnd(stem + word.text, next.text, vocabulary).slice(stem.length);
    return { ...word, text: text.trimEnd(), separator: text.endsWith(' ') ? ' ' : '' };
  });
}

function removeBullet([first, ...others]: Word[]): Word[] {
  const text = first.text.replace(BULLET_PATTERN, '');
  return text === '' ? others : [{ ...first, text }, ...others];
}

function listInlineTags(word: Word, previous: Word | undefined, block: TextBlock): string[] {
  const isNoteReference =
    word.verticalAlignment === 'sup' &&
    /^[\d*†‡]+$/.test(word.text) &&
    NOTE_CONTEXT_PATTERN.test(previous?.text ?? '');
  return compact([
    word.isBold && !block.tagName.startsWith('h') && 'b',
    word.isItalic && 'i',
    isNoteReference ? 'sup epub:type="noteref"' : word.verticalAlignment,
  ]);
}

function writeInlineMarkup(words: Word[], block: TextBlock): string {
  const tagsByWord = words.map((word, index) => listInlineTags(word, words[index - 1], block));
  return words
    .map(({ text, separator }, index) => {
      const tags = tagsByWord[index];
      const sharesTags = (otherIndex: number): boolean =>
        tags.join() === tagsByWord[otherIndex]?.join();
      const startTags = sharesTags(index - 1) ? [] : tags.map(tag => `<${tag}>`);
      const endTags = sharesTags(index + 1) ? [] : tags.map(tag => `</${tag.split(' ')[0]}>`);
      return [...startTags, escapeXml(text), ...endTags.reverse(), separator].join('');
    })
    .join('');
}

/** A numbered item keeps its printed label, because the text may refer to it. */
function getListTagName(block: Block | undefined): 'ul' | 'ol' | null {
  if (block?.tagName !== 'li') {
    return null;
  }
  return BULLET_PATTERN.test(block.lines[0].text) ? 'ul' : 'ol';
}

function writeFigure(resourcePath: string): string {
  return `<div class="illustration"><img src="${resourcePath}" alt=""/></div>`;
}

/** Writes the markup and the plain text of `blocks` together, so that their offsets match. */
export function writeBlocks(
  blocks: Block[],
  pageIndex: number,
  vocabulary: Vocabulary,
): ReflowedPage {
  const page: ReflowedPage = { markup: '', text: '', words: [] };

  function writeTextBlock(block: TextBlock, blockIndex: number): void {
    const { tagName } = block;
    const words = unwrapLines(
      tagName === 'li' ? removeBullet(block.words) : block.words,
      vocabulary,
    );
    const blockOffset = page.text.length;
    for (const { text, separator, placement } of words) {
      const startOffset = page.text.length;
      page.words.push({ startOffset, endOffset: startOffset + text.length, ...placement });
      page.text += text + separator;
    }
    const attributes = compact([
      tagName.startsWith('h') && ` id="${tagName}-${pageIndex}-${blockIndex}"`,
      block.isAside && ' class="aside"',
      getTextDirection(page.text.slice(blockOffset)) === 'rtl' && ' dir="rtl"',
    ]);
    page.markup += `<${tagName}${attributes.join('')}>${writeInlineMarkup(words, block)}</${tagName}>`;
    page.text += words.length > 0 ? '\n' : '';
  }

  blocks.forEach((block, index) => {
    const listTagName = getListTagName(block);
    if (listTagName && listTagName !== getListTagName(blocks[index - 1])) {
      page.markup += `<${listTagName}>`;
    }
    if (block.tagName === 'img') {
      page.markup += writeFigure(block.resourcePath);
      page.text += ' \n';
    } else {
      writeTextBlock(block, index);
    }
    if (listTagName && listTagName !== getListTagName(blocks[index + 1])) {
      page.markup += `</${listTagName}>`;
    }
  });
  return page;
}
