import type { PageText } from '../pageContent';
import { isUnspacedCharacter, startsInLowerCase } from './scripts';

/** The words of a few pages, which are the evidence for whether a hyphen belongs to its word. */
export interface Vocabulary {
  countsByWord: Map<string, number>;
  /** True if the typesetter divides words, so that most hyphens at a line's end are not spelling. */
  isHyphenated: boolean;
}

const WORD_PATTERN = /\p{L}+(?:[-\u2010]\p{L}+)*[-\u2010]?/gu;
const DIVIDED_WORD_PATTERN = /([-\u2010]?)(\p{L}+)[-\u2010]$/u;
const SOFT_HYPHEN = '\u00ad';
const MIN_DIVIDED_WORD_FRACTION = 0.002;
const MIN_COMPOUND_PART_LENGTH = 3;

export function collectVocabulary(pages: PageText[]): Vocabulary {
  const text = pages.flatMap(page => page.runs.map(run => run.text)).join(' ');
  const words = text.toLowerCase().replaceAll('\u2010', '-').match(WORD_PATTERN) ?? [];
  const countsByWord = new Map<string, number>();
  for (const word of words) {
    countsByWord.set(word, (countsByWord.get(word) ?? 0) + 1);
  }
  const dividedCount = words.filter(word => word.endsWith('-')).length;
  return { countsByWord, isHyphenated: dividedCount > MIN_DIVIDED_WORD_FRACTION * words.length };
}

/** Tells "well-known" from "exam-ple". Both parts are in lower case. */
function isCompound(
  prefix: string,
  suffix: string,
  { countsByWord, isHyphenated }: Vocabulary,
): boolean {
  if (countsByWord.has(prefix + suffix)) {
    return false;
  }
  const isWord = (part: string, minCount: number): boolean =>
    part.length >= MIN_COMPOUND_PART_LENGTH && (countsByWord.get(part) ?? 0) >= minCount;
  // The suffix was counted once where it starts its line.
  return (
    countsByWord.has(`${prefix}-${suffix}`) ||
    (!isHyphenated && (isWord(prefix, 1) || isWord(suffix, 2)))
  );
}

/** Returns the last word of a line as it reads in running text, with the space after it, if any. */
export function joinLineEnd(word: string, nextWord: string, vocabulary: Vocabulary): string {
  if (word.endsWith(SOFT_HYPHEN)) {
    return word.slice(0, -1);
  }
  const [, earlierHyphen, prefix] = DIVIDED_WORD_PATTERN.exec(word) ?? [];
  const [, suffix, laterHyphen] = /^(\p{L}+)([-\u2010]?)/u.exec(nextWord) ?? [];
  if (prefix && suffix) {
    const isDivisible = startsInLowerCase(suffix) || /^\p{Lu}+$/u.test(prefix + suffix);
    const isDivided =
      isDivisible &&
      !earlierHyphen &&
      !laterHyphen &&
      !isCompound(prefix.toLowerCase(), suffix.toLowerCase(), vocabulary);
    return isDivided ? word.slice(0, -1) : word;
  }
  const isUnspaced =
    /.[-\u2010–—]$/.test(word) ||
    /^—./.test(nextWord) ||
    isUnspacedCharacter(word.slice(-1)) ||
    isUnspacedCharacter(nextWord[0]);
  return isUnspaced ? word : `${word} `;
}
