import { getFileExtension, isHiddenPath } from '../resourcePath';

const IMAGE_EXTENSIONS = new Set(['avif', 'bmp', 'gif', 'jpeg', 'jpg', 'png', 'webp']);
const NUMBER_WIDTH = 20;

export function isPageName(entryName: string): boolean {
  return IMAGE_EXTENSIONS.has(getFileExtension(entryName)) && !isHiddenPath(entryName);
}

/**
 * Stored positions are page indexes, so the order must be the same on every device, which
 * `Intl.Collator` does not guarantee. The separator sorts first, so `ch2/` precedes `ch2.5/`.
 */
function getSortKey(entryName: string): string {
  const naturalKey = entryName
    .slice(0, entryName.lastIndexOf('.'))
    .toLowerCase()
    .replace(/\d+/g, digits => digits.padStart(NUMBER_WIDTH, '0'))
    .replace(/[/\\]/g, '\x01');
  return `${naturalKey}\0${entryName}`;
}

/** Returns the names of the page images, in natural order. */
export function listPageNames(entryNames: string[]): string[] {
  return entryNames
    .filter(isPageName)
    .map(name => ({ name, sortKey: getSortKey(name) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ name }) => name);
}
