import { maxBy, round, sortBy } from 'lodash-es';

/** Returns 0 for an empty list. */
export function getQuantile(values: number[], fraction: number): number {
  return sortBy(values)[Math.round((values.length - 1) * fraction)] ?? 0;
}

/** Returns the value that the most characters of `items` have, or 0 for an empty list. */
export function getDominantValue<Item extends { text: string }>(
  items: Item[],
  getValue: (item: Item) => number,
): number {
  const countsByValue = new Map<number, number>();
  for (const item of items) {
    const value = getValue(item);
    countsByValue.set(value, (countsByValue.get(value) ?? 0) + item.text.length);
  }
  return maxBy([...countsByValue], ([, count]) => count)?.[0] ?? 0;
}

export function getDominantFontSize(items: { text: string; fontSize: number }[]): number {
  return getDominantValue(items, item => round(item.fontSize, 1));
}
