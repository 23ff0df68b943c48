function createWordSet(words: string): Set<string> {
  return new Set(words.split(/\s+/));
}

/** With one of these, a surname denotes another person than it does alone. */
export const FEMININE_TITLES = createWordSet(`Mrs Ms Miss Lady Madam Madame Mademoiselle Mme Mlle
  Aunt Countess Princess Duchess Queen Frau Señora Doña Signora`);

export const TITLES = new Set([
  ...FEMININE_TITLES,
  ...createWordSet(`Mr Dr Doctor Professor Sir Lord Captain Colonel Major General Lieutenant
    Sergeant Inspector Count Prince Duke King Baron Uncle Reverend Monsieur Herr Señor Don Signor`),
]);

/** Verbs whose subject is almost always a person. */
export const PERSON_VERBS = createWordSet(`said says asked asks replied answered cried exclaimed
  whispered shouted muttered murmured remarked continued added interrupted laughed smiled nodded
  sighed shrugged frowned spoke dijo preguntó respondió dit demanda répondit sagte fragte rief
  antwortete disse chiese rispose perguntou zei vroeg сказал сказала спросил спросила`);

/** Words that start a sentence before such a verb, and may not have occurred in lowercase yet. */
export const NON_NAME_WORDS = createWordSet(`he she it we they you who that this the and but then so
  when as if now yes no oh well poor dear old young little someone somebody nobody everyone
  everybody god`);
