import { deburr, uniq } from 'lodash-es';

import type { LemmaCandidate, PartOfSpeech } from '@database/dictionary/queries';

type SuffixRule = [pattern: RegExp, replacement: string, partOfSpeech: PartOfSpeech];

/** A rule only proposes a lemma. The dictionary decides whether it exists. */
const INFLECTION_RULES: SuffixRule[] = [
  [/(..[^s])s$/, '$1', 'noun'],
  [/([osxz]|[cs]h)es$/, '$1', 'noun'],
  [/ies$/, 'y', 'noun'],
  [/men$/, 'man', 'noun'],
  [/([^s])s$/, '$1', 'verb'],
  [/([osxz]|[cs]h)es$/, '$1', 'verb'],
  [/i(?:es|ed|eth|est)$/, 'y', 'verb'],
  [/(..)(?:ed|ing|eth|est)$/, '$1e', 'verb'],
  // A one-syllable stem such as "hop" would double its consonant, so "hoped" is not its form.
  [/^(?![^aeiou]*[aeiou][^aeiouwxy](?:ed|ing)$)(.{2,})(?:ed|ing|eth|est)$/, '$1', 'verb'],
  [/(.)\1(?:ed|ing|eth)$/, '$1', 'verb'],
  [/(...)(?:er|est)$/, '$1', 'adjective'],
  [/(..)(?:er|est)$/, '$1e', 'adjective'],
  [/i(?:er|est)$/, 'y', 'adjective'],
];

/** Lowercases `text`, and removes soft hyphens and the punctuation around it. */
export function normalizeWord(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('\u00ad', '')
    .replaceAll('’', "'")
    .replace(/\s+/g, ' ')
    .replace(/^[^\p{L}\p{N}]+|[^\p{L}\p{M}\p{N}]+$/gu, '');
}

/** Lists the spellings to look up, the closest to `word` first. */
export function listSpellings(word: string): string[] {
  const spelling = deburr(word);
  return uniq([
    spelling,
    spelling.replaceAll('-', ''),
    spelling.replaceAll('-', ' '),
    spelling.replace(/(?:'(?:s|d|ll|re|ve)|n't)$/, ''),
    spelling.replace(/'d$/, 'ed'),
    spelling.replace(/(...)in$/, '$1ing'),
    spelling.replace(/(....)(?:ly|ness)$/, '$1'),
  ]);
}

export function listLemmaCandidates(form: string): LemmaCandidate[] {
  const inflections = INFLECTION_RULES.filter(([pattern]) => pattern.test(form)).map(
    ([pattern, replacement, partOfSpeech]) => ({
      lemma: form.replace(pattern, replacement),
      partOfSpeech,
    }),
  );
  return [{ lemma: form, partOfSpeech: null }, ...inflections];
}
