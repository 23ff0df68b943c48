import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import BetterSqlite3 from 'better-sqlite3';

import type { PartOfSpeech } from '@database/dictionary/queries';
import {
  DICTIONARY_FILE_NAME,
  DICTIONARY_SCHEMA,
  SUPPLEMENT_FREQUENCY,
} from '@database/dictionary/schema';
import type { SqlValue } from '@platform/sqlConnection';

import { writeArchive } from '../writeArchive';
import { convertArpabetToIpa } from './arpabet';
import {
  readIrregularForms,
  readLicense,
  readSenses,
  readSynsets,
  type Sense,
  type Synset,
} from './wordNet';

/** Each line is `words|part of speech|definition`, with commas between the words. */
function readSupplement(): Synset[] {
  const lines = readFileSync(join(__dirname, 'supplement.txt'), 'utf8').match(/^[^#\s].*/gm) ?? [];
  return lines.map(line => {
    const [words, partOfSpeech, definition] = line.split('|');
    return {
      key: line,
      partOfSpeech: partOfSpeech as PartOfSpeech,
      definition,
      example: null,
      words: words.split(','),
    };
  });
}

/** Omits the symbols and acronyms that are spelled like a supplement word, such as He and WHO. */
function listSenses(supplement: Synset[], synsets: Synset[]): Sense[] {
  const supplementWords = new Set(supplement.flatMap(synset => synset.words));
  const wordsByKey = new Map(synsets.map(synset => [synset.key, synset.words]));
  return [
    ...supplement.flatMap(({ key, words }, senseNumber) =>
      words.map(lemma => ({ lemma, synsetKey: key, senseNumber, frequency: SUPPLEMENT_FREQUENCY })),
    ),
    ...readSenses().filter(
      ({ lemma, synsetKey }) =>
        !supplementWords.has(lemma) || wordsByKey.get(synsetKey)?.includes(lemma),
    ),
  ];
}

function insertRows(database: BetterSqlite3.Database, table: string, rows: SqlValue[][]): void {
  const statement = database.prepare(
    `INSERT OR IGNORE INTO ${table} VALUES (${rows[0].map(() => '?').join()})`,
  );
  database.transaction(() => rows.forEach(row => statement.run(row)))();
}

/** Builds `generated/dictionary.zip` from WordNet, CMUdict and `supplement.txt`. */
export async function buildDictionary(): Promise<void> {
  const { dictionary: transcriptions } = await import('cmu-pronouncing-dictionary');
  const supplement = readSupplement();
  const synsets = [...supplement, ...readSynsets()];
  const idsByKey = Object.fromEntries(synsets.map((synset, id) => [synset.key, id]));

  const rowsByTable: Record<string, SqlValue[][]> = {
    synsets: synsets.map(({ partOfSpeech, definition, example, words }, id) => [
      id,
      partOfSpeech,
      definition,
      example,
      words.join(),
    ]),
    senses: listSenses(supplement, synsets).map(({ lemma, synsetKey, senseNumber, frequency }) => [
      lemma,
      idsByKey[synsetKey],
      senseNumber,
      frequency,
    ]),
    irregular_forms: readIrregularForms().map(({ form, lemma, partOfSpeech }) => [
      form,
      lemma,
      partOfSpeech,
    ]),
    pronunciations: Object.entries(transcriptions)
      // A key such as "read(1)" is an alternative pronunciation.
      .filter(([word]) => !word.endsWith(')'))
      .map(([word, transcription]) => [word, convertArpabetToIpa(transcription)]),
  };

  const database = new BetterSqlite3(':memory:').exec(DICTIONARY_SCHEMA);
  Object.entries(rowsByTable).forEach(([table, rows]) => insertRows(database, table, rows));
  writeArchive('dictionary.zip', {
    [DICTIONARY_FILE_NAME]: database.exec('VACUUM').serialize(),
    'WordNet-LICENSE.txt': readLicense(),
  });
  database.close();
}
