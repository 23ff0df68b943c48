import { TextIndex } from './TextIndex';

const PREFIX_FRACTION = 0.4;
const WORD_PATTERN = /\p{L}[\p{L}\p{M}\u00ad'’]*/gu;
const ASCII_WORD_PATTERN = /^[a-z]+$/i;
const LETTER_PATTERN = /\p{L}/u;
// These scripts put no space between words, so a run of letters is a whole clause.
const UNSPACED_SCRIPT_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/u;

const graphemeSegmenter = new Intl.Segmenter();

/** Returns the length in code units of the first ceil(0.4 × letter count) letters of `word`. */
export function getBionicPrefixLength(word: string): number {
  if (ASCII_WORD_PATTERN.test(word)) {
    return Math.ceil(word.length * PREFIX_FRACTION);
  }
  if (UNSPACED_SCRIPT_PATTERN.test(word)) {
    return 0;
  }
  const letters = [...graphemeSegmenter.segment(word)].filter(({ segment }) =>
    LETTER_PATTERN.test(segment),
  );
  const lastLetter = letters[Math.ceil(letters.length * PREFIX_FRACTION) - 1];
  return lastLetter.index + lastLetter.segment.length;
}

/** Wraps the start of each word in a custom element, which no publisher selector matches. */
export function applyBionicMarkup(root: Element): void {
  const index = new TextIndex(root, 0);
  // Computed on the whole text, because a word can span several nodes.
  const isPrefixAt = new Uint8Array(index.endOffset);
  for (const match of index.getText(0, index.endOffset).matchAll(WORD_PATTERN)) {
    isPrefixAt.fill(1, match.index, match.index + getBionicPrefixLength(match[0]));
  }

  for (const { node, startOffset, endOffset } of index.entries) {
    if (node instanceof Text && !node.parentElement?.closest('code, math, pre, rt, svg')) {
      node.replaceWith(...splitIntoRuns(node.data, isPrefixAt.subarray(startOffset, endOffset)));
    }
  }
}

function splitIntoRuns(text: string, isPrefixAt: Uint8Array): (Node | string)[] {
  const runs: (Node | string)[] = [];
  let runStart = 0;
  for (let offset = 1; offset <= text.length; offset++) {
    if (isPrefixAt[offset] !== isPrefixAt[runStart]) {
      const run = text.slice(runStart, offset);
      runs.push(isPrefixAt[runStart] ? createPrefixElement(run) : run);
      runStart = offset;
    }
  }
  return runs;
}

function createPrefixElement(text: string): HTMLElement {
  const element = document.createElement('bionic-prefix');
  element.textContent = text;
  return element;
}
