import { createStoredLocator, resolveStoredLocator } from '../locator';

const storedLocator = createStoredLocator({ sectionIndex: 2, offset: 5 }, 'Call me Ishmael.');

it.each([
  ['unchanged text', 'Call me Ishmael.', 5],
  ['text inserted before the quote', 'Loomings\nCall me Ishmael.', 14],
  ['text removed before the quote', 'me Ishmael.', 0],
  ['a repeated quote', '.. me Ishmael. Call me Ishmael.', 3],
  ['a missing quote', 'Something else entirely.', 5],
  ['a missing quote in shorter text', 'No', 2],
])('resolves a stored locator in %s', (_description, text, expectedOffset) => {
  expect(resolveStoredLocator(storedLocator, text)).toEqual({
    sectionIndex: 2,
    offset: expectedOffset,
  });
});
