import { groupBy, sortBy, sumBy, uniq } from 'lodash-es';

import {
  findPronunciation,
  listSenses,
  type PartOfSpeech,
  type Sense,
} from '@database/dictionary/queries';
import { DICTIONARY_FILE_NAME } from '@database/dictionary/schema';
import type { SqlDriver } from '@platform/sqlConnection';

import { listLemmaCandidates, listSpellings, normalizeWord } from './wordForms';
import type { AssetInstaller } from '../storage/assetInstaller';
import { memoizeAsync } from '../tasks/memoizeAsync';

export const DICTIONARY_LANGUAGE = 'en';

const MAX_SYNONYM_COUNT = 8;

/** The senses of one lemma as one part of speech. */
export interface DictionaryEntry {
  lemma: string;
  partOfSpeech: PartOfSpeech;
  senses: Sense[];
  frequency: number;
}

export interface WordDefinition {
  word: string;
  ipa: string | null;
  /** At least one, the most frequent first. */
  entries: DictionaryEntry[];
  /** Those of the first entry. */
  synonyms: string[];
}

export interface Dictionary {
  lookUpWord(text: string): Promise<WordDefinition | null>;
}

function groupSenses(senses: Sense[], spelling: string): DictionaryEntry[] {
  const groups = groupBy(senses, sense => `${sense.partOfSpeech} ${sense.lemma}`);
  const entries = Object.values(groups).map(group => ({
    lemma: group[0].lemma,
    partOfSpeech: group[0].partOfSpeech,
    senses: group,
    frequency: sumBy(group, sense => sense.frequency),
  }));
  return sortBy(
    entries,
    entry => -entry.frequency,
    entry => entry.lemma !== spelling,
  );
}

function listSynonyms({ lemma, senses }: DictionaryEntry): string[] {
  return uniq(senses.flatMap(sense => sense.synonyms))
    .filter(synonym => synonym.toLowerCase() !== lemma)
    .slice(0, MAX_SYNONYM_COUNT);
}

/** The database is extracted from the app bundle by the first look-up. */
export function createDictionary({
  assetInstaller,
  sqlDriver,
}: {
  assetInstaller: AssetInstaller;
  sqlDriver: SqlDriver;
}): Dictionary {
  const openConnection = memoizeAsync(async (fileName: string) =>
    sqlDriver.openConnection(`${await assetInstaller.installAsset('dictionary')}/${fileName}`),
  );

  return {
    async lookUpWord(text) {
      const connection = await openConnection(DICTIONARY_FILE_NAME);
      const word = normalizeWord(text);
      for (const spelling of listSpellings(word)) {
        const [senses, ipa] = await Promise.all([
          listSenses(connection, spelling, listLemmaCandidates(spelling)),
          findPronunciation(connection, spelling),
        ]);
        if (senses.length > 0) {
          const entries = groupSenses(senses, spelling);
          return { word: spelling, ipa, entries, synonyms: listSynonyms(entries[0]) };
        }
      }
      return null;
    },
  };
}
