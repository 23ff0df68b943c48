import { compact, sortBy, sumBy, uniqBy } from 'lodash-es';

import type { CardDraft } from '@database/tables/assistantMessages';
import type { Locator } from '@formats/locator';

import { DICTIONARY_LANGUAGE, type Dictionary } from '../dictionary/dictionary';
import { findSentenceAt } from '../text/sentenceRanges';

const CARD_COUNT = 8;
const CANDIDATE_COUNT = 120;
/** Long lowercase words, which excludes names. */
const CANDIDATE_PATTERN = /\b[a-z]{6,}\b/g;

/** Lists distinct words, the most recently read first. */
function listRecentWords(readTexts: string[]): { word: string; locator: Locator }[] {
  const locatorsByWord = new Map<string, Locator>();
  for (
    let sectionIndex = readTexts.length - 1;
    sectionIndex >= 0 && locatorsByWord.size < CANDIDATE_COUNT;
    sectionIndex--
  ) {
    for (const match of [...readTexts[sectionIndex].matchAll(CANDIDATE_PATTERN)].reverse()) {
      if (!locatorsByWord.has(match[0])) {
        locatorsByWord.set(match[0], { sectionIndex, offset: match.index });
      }
    }
  }
  return [...locatorsByWord]
    .slice(0, CANDIDATE_COUNT)
    .map(([word, locator]) => ({ word, locator }));
}

/** Drafts cards for the rarest of the recently read words. It needs no model. */
export async function draftVocabularyCards(
  readTexts: string[],
  dictionary: Dictionary,
): Promise<CardDraft[]> {
  const results = await Promise.all(
    listRecentWords(readTexts).map(async ({ word, locator }) => {
      const definition = await dictionary.lookUpWord(word);
      return definition?.word === word ? { locator, entries: definition.entries } : null;
    }),
  );
  const rankedResults = sortBy(
    uniqBy(compact(results), ({ entries }) => entries[0].lemma),
    ({ entries }) => sumBy(entries, entry => entry.frequency),
    ({ entries }) => -entries[0].lemma.length,
  );
  return rankedResults.slice(0, CARD_COUNT).map(({ entries: [entry], locator }) => ({
    front: entry.lemma,
    back: entry.senses[0].definition,
    context: findSentenceAt(readTexts[locator.sectionIndex], locator.offset, DICTIONARY_LANGUAGE),
    locator,
  }));
}
