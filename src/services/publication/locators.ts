import type { LinkTarget } from '@formats/bookParser';
import {
  createStoredLocator,
  resolveStoredLocator,
  START_LOCATOR,
  type Locator,
  type StoredLocator,
} from '@formats/locator';
import type { Publication } from '@formats/publication';

import { getLocatorAtProgress } from './progress';

export async function storeLocator(
  publication: Publication,
  locator: Locator,
): Promise<StoredLocator> {
  const { text } = await publication.loadSection(locator.sectionIndex);
  return createStoredLocator(locator, text);
}

/** Such a locator needs no quote, which for a PDF would mean extracting the page's text. */
export function isPageTop(publication: Publication, { offset }: Locator): boolean {
  return publication.structure.isPageBased === true && offset === 0;
}

/** Returns the start of the book for a null `storedLocator`. */
export async function restoreLocator(
  publication: Publication,
  storedLocator: StoredLocator | null,
): Promise<Locator> {
  if (!storedLocator) {
    return START_LOCATOR;
  }
  const sectionIndex = Math.min(storedLocator.sectionIndex, publication.sectionCount - 1);
  if (isPageTop(publication, storedLocator)) {
    return { sectionIndex, offset: 0 };
  }
  const { text } = await publication.loadSection(sectionIndex);
  if (publication.structure.isPageBased && text === '') {
    return { sectionIndex, offset: storedLocator.offset };
  }
  return resolveStoredLocator({ ...storedLocator, sectionIndex }, text);
}

export async function resolveLinkTarget(
  publication: Publication,
  { sectionIndex, anchorId }: LinkTarget,
): Promise<Locator> {
  const { anchors } = await publication.loadSection(sectionIndex);
  return { sectionIndex, offset: anchors.find(anchor => anchor.id === anchorId)?.startOffset ?? 0 };
}

/** Unlike `getLocatorAtProgress`, the offset is correct for a section that was only estimated. */
export async function loadLocatorAtProgress(
  publication: Publication,
  progress: number,
): Promise<Locator> {
  const index = publication.getIndex();
  const { sectionIndex, offset } = getLocatorAtProgress(index, progress);
  const { text } = await publication.loadSection(sectionIndex);
  const fraction = offset / Math.max(1, index.sectionLengths[sectionIndex]);
  return { sectionIndex, offset: Math.round(fraction * text.length) };
}
