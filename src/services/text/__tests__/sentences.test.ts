import { splitSentences } from '../sentences';

it.each([
  ['en', ['Mr. Bennet replied that he had not.', 'It was true.']],
  ['en', ['“Is he married?” she asked.', '“Single!', 'Quite single.”']],
  ['en', ['It cost 3.50 in all.', 'Don’t ask.']],
  ['ru', ['Он ушёл.', 'Она осталась.']],
  ['ja', ['山路を登りながら、こう考えた。', '智に働けば角が立つ。']],
])('splits %s text into %j', (language, expectedSentences) => {
  const paragraph = expectedSentences.join(language === 'ja' ? '' : ' ');

  const ranges = splitSentences(paragraph, language);

  expect(ranges.map(range => paragraph.slice(range.startOffset, range.endOffset))).toEqual(
    expectedSentences,
  );
});

it.each([
  ['short sentences', 'Mr. Reed said: “It is shut.” Nobody came.', 400, 800],
  ['sentences of 3,000 characters', `The tide ${'rose and '.repeat(333)}fell.`, 4, 4],
])('splits a long paragraph of %s', (_name, passage, repeatCount, expectedCount) => {
  const paragraph = Array(repeatCount).fill(passage).join(' ');

  expect(splitSentences(paragraph, 'en')).toHaveLength(expectedCount);
});
