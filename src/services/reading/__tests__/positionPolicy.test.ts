import { createPositionPolicy } from '../positionPolicy';

function createPage(pageIndex) {
  return {
    start: { sectionIndex: 0, offset: pageIndex * 100 },
    end: { sectionIndex: 0, offset: (pageIndex + 1) * 100 },
  };
}

it.each([
  ['move', true],
  ['jump', true],
  ['layout', false],
  ['reveal', false],
])('for cause %s, stores the location: %s', (cause, expected) => {
  expect(createPositionPolicy().acceptLocation(createPage(1), cause)).toBe(expected);
});

describe('after a provisional jump', () => {
  function visitPages(pageIndexes) {
    const policy = createPositionPolicy();
    policy.beginJump(true);
    return pageIndexes.map((pageIndex, step) =>
      policy.acceptLocation(createPage(pageIndex), step === 0 ? 'jump' : 'move'),
    );
  }

  it('stores from the second page turn on', () => {
    expect(visitPages([5, 6, 7, 8])).toEqual([false, false, true, true]);
  });

  it('does not count turning back and forth as reading on', () => {
    expect(visitPages([5, 4, 5, 6, 5, 6])).not.toContain(true);
  });
});
