import { startServices } from '@test/services';

import { ASSETS_DIRECTORY } from '../../storage/paths';

let services;
beforeAll(async () => {
  services = await startServices();
});
const lookUpWord = (text: string) => services.dictionary.lookUpWord(text);

it('does not install the dictionary at launch', async () => {
  const { fileSystem } = await startServices();
  expect(await fileSystem.hasEntry(`${ASSETS_DIRECTORY}/dictionary`)).toBe(false);
});

it.each([
  ['went', 'go'],
  ['mice', 'mouse'],
  ['was', 'be'],
  ['hoped', 'hope'],
  ['hopped', 'hop'],
  ['doing', 'do'],
  ['ladies', 'lady'],
  ['happiest', 'happy'],
  ['whale’s', 'whale'],
  ['“Sailors’,”', 'sailor'],
  ['knoweth', 'know'],
  ['to-morrow', 'tomorrow'],
  ['café', 'cafe'],
  ['har\u00adpoon', 'harpoon'],
  ['ﬁnger', 'finger'],
  ['give  up', 'give up'],
])('resolves %s to %s', async (text, lemma) => {
  expect((await lookUpWord(text)).entries[0].lemma).toBe(lemma);
});

it.each([
  ['he', 'pronoun'],
  ['or', 'conjunction'],
  ['who', 'pronoun'],
  ['his', 'determiner'],
  ['does', 'verb'],
  ['won’t', 'contraction'],
  ['’Tis', 'contraction'],
  ['thee', 'pronoun'],
])('ranks %s first as a %s', async (text, partOfSpeech) => {
  expect((await lookUpWord(text)).entries[0].partOfSpeech).toBe(partOfSpeech);
});

it.each([
  ['book', 'bʊk'],
  ['extreme', 'ɛkˈstrim'],
  ['about', 'əˈbaʊt'],
])('transcribes %s as /%s/', async (text, ipa) => {
  expect((await lookUpWord(text)).ipa).toBe(ipa);
});

it('lists synonyms without the word itself', async () => {
  expect((await lookUpWord('sofa')).synonyms).toEqual(['couch', 'lounge']);
});

it.each(['xyzzyq', '', '—', '猫', "'; DROP TABLE senses"])('has no entry for "%s"', async text => {
  expect(await lookUpWord(text)).toBeNull();
});
