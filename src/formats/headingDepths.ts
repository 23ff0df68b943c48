/** Converts heading levels to depths without gaps: levels 1, 3, 3, 2 have depths 0, 1, 1, 1. */
export function getHeadingDepths(levels: number[]): number[] {
  let openLevels: number[] = [];
  return levels.map(level => {
    openLevels = [...openLevels.filter(openLevel => openLevel < level), level];
    return openLevels.length - 1;
  });
}
