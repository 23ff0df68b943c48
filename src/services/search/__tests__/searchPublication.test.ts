import { findMatches, loadSearchableSections } from '../searchPublication';

async function searchTexts(texts, query) {
  return findMatches(await loadSearchableSections({ loadSectionTexts: async () => texts }), query);
}

it.each([
  ['case', 'The WHALE rose', 'whale', 'WHALE'],
  ['accents', 'Ánna Pávlovna spoke', 'pavlovna', 'Pávlovna'],
  ['accents in the query', 'a cafe table', 'café', 'cafe'],
  ['combining accents', 'e\u0301te\u0301 cafe\u0301 noir', 'cafe', 'cafe\u0301'],
  ['curly quotes', '“Don’t go”', '"don\'t', '“Don’t'],
  ['soft hyphens', 'a har\u00adpoon line', 'harpoon', 'har\u00adpoon'],
  ['ligatures', 'a ﬁne… ofﬁce here', 'office', 'ofﬁce'],
  ['no-break spaces', 'said Mr.\u00a0Darcy', 'mr.  darcy ', 'Mr.\u00a0Darcy'],
  ['Cyrillic case', 'Война и Мир', 'мир', 'Мир'],
  ['pattern syntax', 'is it (so)? yes', '(so)?', '(so)?'],
])('finds a match regardless of %s', async (_description, text, query, expectedText) => {
  const [{ range }] = await searchTexts([text], query);

  expect(text.slice(range.start.offset, range.end.offset)).toBe(expectedText);
});

it('returns the matches of all sections in reading order', async () => {
  const matches = await searchTexts(['sea and sea', 'land', 'the sea'], 'sea');

  expect(matches.map(match => match.range.start)).toEqual([
    { sectionIndex: 0, offset: 0 },
    { sectionIndex: 0, offset: 8 },
    { sectionIndex: 2, offset: 4 },
  ]);
});

it('limits a snippet to the paragraph of its match', async () => {
  const [{ snippet }] = await searchTexts(['Before.\nThe sea rose.\nAfter.'], 'sea');

  expect(snippet).toEqual({ before: 'The ', match: 'sea', after: ' rose.' });
});
