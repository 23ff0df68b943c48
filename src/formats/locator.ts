/** A position in a publication's plain text. It does not depend on any display setting. */
export interface Locator {
  readonly sectionIndex: number;
  /**
   * UTF-16 code units from the start of the section's text. On a comic page, which has no text,
   * it is the distance from the top in ten-thousandths of the page's height.
   */
  readonly offset: number;
}

/** `end` is exclusive. */
export interface LocatorRange {
  readonly start: Locator;
  readonly end: Locator;
}

/** A locator with the text that follows it, so that it survives a change of text extraction. */
export interface StoredLocator extends Locator {
  readonly quote: string;
}

export const START_LOCATOR: Locator = { sectionIndex: 0, offset: 0 };

const QUOTE_LENGTH = 48;

export function compareLocators(first: Locator, second: Locator): number {
  return first.sectionIndex - second.sectionIndex || first.offset - second.offset;
}

export function isLocatorInRange(locator: Locator, { start, end }: LocatorRange): boolean {
  return compareLocators(start, locator) <= 0 && compareLocators(locator, end) < 0;
}

export function createStoredLocator(
  { sectionIndex, offset }: Locator,
  sectionText: string,
): StoredLocator {
  return { sectionIndex, offset, quote: sectionText.slice(offset, offset + QUOTE_LENGTH) };
}

/** Returns the occurrence of the stored quote that is nearest to the stored offset. */
export function resolveStoredLocator(
  { sectionIndex, offset, quote }: StoredLocator,
  sectionText: string,
): Locator {
  const [nearestOffset] = [
    sectionText.indexOf(quote, offset),
    sectionText.lastIndexOf(quote, offset),
  ]
    .filter(matchOffset => matchOffset !== -1)
    .sort((first, second) => Math.abs(first - offset) - Math.abs(second - offset));
  return { sectionIndex, offset: nearestOffset ?? Math.min(offset, sectionText.length) };
}
