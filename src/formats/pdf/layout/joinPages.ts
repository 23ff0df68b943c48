import type { PageLayout } from './analyzePage';
import { findSplitParagraph, isBodyBlock, isTextBlock, type Block, type TextBlock } from './blocks';
import { endsSentence } from './scripts';
import type { Word } from './words';

/** The words at the start of `tail` that move to the end of `head`, on the previous page. */
interface Transfer {
  head: TextBlock;
  tail: TextBlock;
  words: Word[];
}

function findTransfer(page: PageLayout | null, nextPage: PageLayout | null): Transfer | null {
  const split =
    page && nextPage && findSplitParagraph(page.blocks, nextPage.blocks, page.typesetting);
  if (!split) {
    return null;
  }
  const { words } = split.tail;
  // A paragraph that runs through a whole page is divided after a sentence, to bound a section.
  const fillsPage =
    split.tail === nextPage.blocks.findLast(isBodyBlock) &&
    !endsSentence(words[words.length - 1].text);
  const sentenceLength =
    words.findIndex(word => word.separator !== '' && endsSentence(word.text)) + 1;
  return {
    ...split,
    words: fillsPage && sentenceLength > 0 ? words.slice(0, sentenceLength) : words,
  };
}

/**
 * Returns the blocks of `page` with whole paragraphs. A paragraph belongs to the page on which it
 * starts, so that no sentence is split between two sections.
 */
export function joinPages(
  previousPage: PageLayout | null,
  page: PageLayout,
  nextPage: PageLayout | null,
): Block[] {
  const outgoing = findTransfer(previousPage, page);
  const incoming = findTransfer(page, nextPage);
  return page.blocks.flatMap<Block>(block => {
    if (!isTextBlock(block)) {
      return block;
    }
    const words = [
      ...block.words.slice(block === outgoing?.tail ? outgoing.words.length : 0),
      ...(block === incoming?.head ? incoming.words : []),
    ];
    return words.length > 0 ? { ...block, words } : [];
  });
}
