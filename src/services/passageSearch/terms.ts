import type { Phrase } from '@database/passageIndex/queries';

import { createOffsetMapper, foldText } from '../search/foldText';

// Thai, Lao, kana and Han are written without spaces, so each of their characters is a term.
const UNSPACED_CHARACTER =
  '[\\u0e01-\\u0eff\\u3005-\\u3007\\u3041-\\u30fa\\u30fc-\\u30ff\\u3400-\\u9fff\\u{20000}-\\u{3ffff}]';
const TERM_PATTERN = new RegExp(
  `${UNSPACED_CHARACTER}|(?:[a-z]|(?!${UNSPACED_CHARACTER})[\\p{L}\\p{N}\\p{M}])+`,
  'gu',
);

/** A shorter prefix would match too much of every book. */
const MIN_PREFIX_LENGTH = 4;
const MAX_PHRASE_TERM_COUNT = 64;

export function splitTerms(text: string): string[] {
  return foldText(text).match(TERM_PATTERN) ?? [];
}

/** Returns null if `query` has no letter or digit. */
export function parsePhrase(query: string): Phrase | null {
  const terms = splitTerms(query).slice(0, MAX_PHRASE_TERM_COUNT);
  const lastTerm = terms.at(-1);
  return lastTerm ? { terms, isLastTermPrefix: lastTerm.length >= MIN_PREFIX_LENGTH } : null;
}

/** Returns the offsets in `text` of the first occurrence of a phrase, or null if it has none. */
export function findPhrase(
  text: string,
  { terms, isLastTermPrefix }: Phrase,
): { startOffset: number; endOffset: number } | null {
  const matches = [...foldText(text).matchAll(TERM_PATTERN)];
  const firstIndex = matches.findIndex((_, matchIndex) =>
    terms.every((term, termIndex) => {
      const candidate = matches[matchIndex + termIndex]?.[0];
      const isPrefix = isLastTermPrefix && termIndex === terms.length - 1;
      return isPrefix ? candidate?.startsWith(term) : candidate === term;
    }),
  );
  if (firstIndex === -1) {
    return null;
  }
  const getSourceOffset = createOffsetMapper(text);
  const lastMatch = matches[firstIndex + terms.length - 1];
  return {
    startOffset: getSourceOffset(matches[firstIndex].index),
    endOffset: getSourceOffset(lastMatch.index + lastMatch[0].length),
  };
}
