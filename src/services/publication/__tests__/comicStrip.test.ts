import { getStripLocator, getStripY, layOutStrip } from '../comicStrip';

it('gives a page that is not loaded the shape of a known one', () => {
  expect(layOutStrip([undefined, 0.5, 1, undefined], 100).pageTops).toEqual([
    0, 200, 400, 500, 600,
  ]);
});

it.each([
  [-20, 0, 0],
  [100, 1, 0],
  [150, 1, 5000],
  [999, 1, 10_000],
])('maps y %d to page index %d and offset %d', (y, sectionIndex, offset) => {
  expect(getStripLocator(layOutStrip([1, 1], 100), y)).toEqual({ sectionIndex, offset });
});

it('places a locator in proportion to the width', () => {
  expect(getStripY(layOutStrip([1, 1], 300), { sectionIndex: 1, offset: 5000 })).toBe(450);
});
