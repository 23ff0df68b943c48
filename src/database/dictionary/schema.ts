export const DICTIONARY_FILE_NAME = 'dictionary.db';

/** Exceeds the total of any WordNet entry, so that the app's own entries rank first. */
export const SUPPLEMENT_FREQUENCY = 1_000_000;

/** The build creates this database, and the app only reads it. `words` is comma-separated. */
export const DICTIONARY_SCHEMA = `
  CREATE TABLE synsets (
    id INTEGER PRIMARY KEY, part_of_speech TEXT, definition TEXT, example TEXT, words TEXT
  );
  CREATE TABLE senses (
    lemma TEXT, synset_id INTEGER, sense_number INTEGER, frequency INTEGER,
    PRIMARY KEY (lemma, synset_id)
  ) WITHOUT ROWID;
  CREATE TABLE irregular_forms (
    form TEXT, lemma TEXT, part_of_speech TEXT, PRIMARY KEY (form, lemma, part_of_speech)
  ) WITHOUT ROWID;
  CREATE TABLE pronunciations (word TEXT PRIMARY KEY, ipa TEXT) WITHOUT ROWID;
`;
