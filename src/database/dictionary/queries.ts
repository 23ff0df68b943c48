import type { SqlConnection } from '@platform/sqlConnection';

export type PartOfSpeech =
  | 'noun'
  | 'verb'
  | 'adjective'
  | 'adverb'
  | 'pronoun'
  | 'determiner'
  | 'preposition'
  | 'conjunction'
  | 'interjection'
  | 'contraction';

export interface LemmaCandidate {
  lemma: string;
  /** Null matches any. */
  partOfSpeech: PartOfSpeech | null;
}

export interface Sense {
  lemma: string;
  partOfSpeech: PartOfSpeech;
  definition: string;
  example: string | null;
  /** Includes the lemma itself. */
  synonyms: string[];
  frequency: number;
}

const SENSES_SQL = `
  WITH candidates (lemma, part_of_speech) AS (
    SELECT value ->> 'lemma', value ->> 'partOfSpeech' FROM json_each(?)
    UNION
    SELECT lemma, part_of_speech FROM irregular_forms WHERE form = ?
  )
  SELECT DISTINCT senses.lemma, synsets.part_of_speech, definition, example, words, frequency
  FROM candidates
  CROSS JOIN senses ON senses.lemma = candidates.lemma
  CROSS JOIN synsets ON synsets.id = senses.synset_id
  WHERE candidates.part_of_speech IS NULL OR candidates.part_of_speech = synsets.part_of_speech
  ORDER BY sense_number`;

/** Lists the senses of `candidates`, and of the lemmas of which `form` is an irregular form. */
export async function listSenses(
  connection: SqlConnection,
  form: string,
  candidates: LemmaCandidate[],
): Promise<Sense[]> {
  const rows = await connection.executeStatement(SENSES_SQL, [JSON.stringify(candidates), form]);
  return rows.map(([lemma, partOfSpeech, definition, example, words, frequency]) => ({
    lemma: String(lemma),
    partOfSpeech: partOfSpeech as PartOfSpeech,
    definition: String(definition),
    example: example as string | null,
    synonyms: String(words).split(','),
    frequency: Number(frequency),
  }));
}

export async function findPronunciation(
  connection: SqlConnection,
  word: string,
): Promise<string | null> {
  const rows = await connection.executeStatement('SELECT ipa FROM pronunciations WHERE word = ?', [
    word,
  ]);
  return rows.length > 0 ? String(rows[0][0]) : null;
}
