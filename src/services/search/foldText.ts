import { memoize } from 'lodash-es';

const PUNCTUATION_REPLACEMENTS: [RegExp, string][] = [
  [/[‘’‚‛′ʼ]/, "'"],
  [/[“”„‟″«»]/, '"'],
  [/[‐‑‒–—―−]/, '-'],
  [/\s/, ' '],
];

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and invisible format marks.
const IGNORED_CHARACTER_PATTERN =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u0652]|[\u00ad\u200b\u2060\ufeff]/g;
/** The letters that need at most `toLowerCase`. Skipping them saves a call for each one. */
const PLAIN_CHARACTER_RANGES = [
  ' -~',
  'А-ИК-Яа-ик-я', // Russian, except Й and Ё
  'α-ρσ-ω', // Greek, except the final sigma
  '\u05d0-\u05ea', // Hebrew
  '\u0627-\u064a', // Arabic
  '\u3041-\u3096\u30a1-\u30fa', // Kana
  '\u4e00-\u9fff', // Han
  '\uac00-\ud7a3', // Hangul
];
const FOLDABLE_CHARACTER_PATTERN = new RegExp(`[^${PLAIN_CHARACTER_RANGES.join('')}]`, 'g');
/** Omits the commonest foldable characters, each of which folds to exactly one. */
const RESIZABLE_CHARACTER_PATTERN = new RegExp(
  `[^${PLAIN_CHARACTER_RANGES.join('')}\\n‘’“”«»–—À-ÿ]`,
  'g',
);

const foldCharacter = memoize((character: string): string => {
  const folded = character
    .normalize('NFKD')
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .toLowerCase()
    .replace('ς', 'σ')
    .normalize('NFC');
  const replacement = PUNCTUATION_REPLACEMENTS.find(([pattern]) => pattern.test(character));
  return folded && replacement ? replacement[1] : folded;
});

/** Removes the differences that a search ignores: case, accents, quote and dash styles. */
export function foldText(text: string): string {
  return text.replace(FOLDABLE_CHARACTER_PATTERN, match => foldCharacter(match)).toLowerCase();
}

/**
 * Returns a function that maps an offset in `foldText(text)` to the offset in `text`. It must be
 * called with offsets in ascending order.
 */
export function createOffsetMapper(text: string): (foldedOffset: number) => number {
  const matches = text.matchAll(RESIZABLE_CHARACTER_PATTERN);
  let match = matches.next().value;
  let removedCount = 0;
  return foldedOffset => {
    // An ignored character at the offset, such as an accent, belongs to the letter before it.
    while (
      match &&
      match.index - removedCount + Math.min(1, foldCharacter(match[0]).length) <= foldedOffset
    ) {
      removedCount += 1 - foldCharacter(match[0]).length;
      match = matches.next().value;
    }
    return foldedOffset + removedCount;
  };
}
