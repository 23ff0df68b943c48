import { expect, test } from '@playwright/test';
import { countBy, sum } from 'lodash-es';

import { runWithServices } from '@dev/headless/runWithServices';
import { listCharacters } from '@services/assistant/characters';

import { loadCorpusTexts } from '../support/loadCorpusTexts';

const PEOPLE_PATTERNS_BY_BOOK = {
  dracula:
    /Helsing|Lucy|Jonathan|Mina|Harker|Arthur|Godalming|Seward|John|Quincey|Morris|Renfield|Dracula|Westenra/,
  'jane-eyre':
    /Rochester|Jane|St\. John|Ad[eè]le|Fairfax|Bessie|Reed|Helen|Temple|Diana|Mary|Ingram|Brocklehurst|Georgiana|Mason/,
};

for (const [name, peoplePattern] of Object.entries(PEOPLE_PATTERNS_BY_BOOK)) {
  test(`the dictionary answers 97% of the word tokens in ${name}`, () =>
    runWithServices(test.info().outputPath(), async services => {
      const text = (await loadCorpusTexts(services, `epub/${name}.epub`)).join('\n');
      const counts = countBy(text.match(/\p{L}+(?:’\p{L}+)*/gu));
      // A proper name is a word that never occurs in lowercase.
      const words = Object.keys(counts).filter(
        word => /^I\b/.test(word) || word.toLowerCase() in counts,
      );
      const definitions = await Promise.all(words.map(services.dictionary.lookUpWord));
      const countTokens = (list: string[]) => sum(list.map(word => counts[word]));
      const coverage =
        countTokens(words.filter((_, index) => definitions[index])) / countTokens(words);
      console.log(`${name}: ${(100 * coverage).toFixed(1)}% of tokens`);
      expect(coverage).toBeGreaterThanOrEqual(0.97);
    }));

  test(`8 of the first 10 characters of ${name} are people`, () =>
    runWithServices(test.info().outputPath(), async services => {
      const characters = await listCharacters(await loadCorpusTexts(services, `epub/${name}.epub`));
      const names = characters.slice(0, 10).map(character => character.name);
      console.log(`${name}: ${characters.map(character => character.name).join(', ')}`);
      expect(
        names.filter(candidate => peoplePattern.test(candidate)).length,
      ).toBeGreaterThanOrEqual(8);
    }));
}
