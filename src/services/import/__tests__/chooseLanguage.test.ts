import { chooseLanguage } from '../chooseLanguage';

const SAMPLES = {
  none: undefined,
  English: 'The river came in faster than a man could walk, and without any noise. '.repeat(10),
  German: 'Die Flut kam schneller, als ein Mensch gehen konnte, und ohne ein Geräusch. '.repeat(10),
};

it.each([
  [null, 'none', null],
  [null, 'German', 'de'],
  ['en-US', 'German', 'de'],
  ['en-US', 'English', 'en-US'],
  ['fr', 'German', 'fr'],
])(
  'with the declared language %s and the sample %s, chooses %s',
  (language, sampleName, expected) => {
    expect(chooseLanguage({ language, sampleText: SAMPLES[sampleName] })).toBe(expected);
  },
);
