function createWordSet(words: string): Set<string> {
  return new Set(words.split(/\s+/));
}

/** With one of these, a surname denotes the wife of the person whom it denotes alone. */
export const SPOUSE_TITLES = createWordSet(
  'Mrs Lady Madame Mme Countess Duchess Frau Señora Signora',
);

export const TITLES = new Set([
  ...SPOUSE_TITLES,
  ...createWordSet(`Mr Dr Doctor Professor Sir Lord Captain Colonel Major General Lieutenant
    Sergeant Inspector Count Prince Duke King Baron Uncle Reverend Monsieur Herr Señor Don Signor
    Ms Miss Madam Mademoiselle Mlle Aunt Princess Queen Doña Father Sister`),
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
