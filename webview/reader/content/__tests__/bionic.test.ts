import { getBionicPrefixLength } from '../bionic';

it.each([
  ['a', 'a'],
  ['the', 'th'],
  ['whale', 'wh'],
  ['harpoon', 'har'],
  ['e\u0301te\u0301', 'e\u0301t'],
  ['I’ll', 'I’l'],
  ['𐐀𐐁𐐂', '𐐀𐐁'],
  ['草枕', ''],
])('bolds the start of %s', (word, expectedPrefix) => {
  expect(word.slice(0, getBionicPrefixLength(word))).toBe(expectedPrefix);
});
