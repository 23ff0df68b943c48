import { sum } from 'lodash-es';

import type { BookStructure } from '@formats/bookParser';
import { compareLocators } from '@formats/locator';
import type { PublicationIndex } from '@formats/publication';
import type { Section } from '@formats/section';

/** A book's structure, with the measurements of the sections that have been converted. */
export interface Outline {
  structure: BookStructure;
  /** Null for a section that has not been converted. */
  sectionLengths: (number | null)[];
  /** The text offset of each table of contents entry. It is 0 until its section is converted. */
  tocOffsets: number[];
}

// A prior for the estimate, so that a short title page with much markup does not dominate it.
const PRIOR_SOURCE_SIZE = 4000;
const PRIOR_CHARACTER_COUNT = 3800;

export function createOutline(structure: BookStructure): Outline {
  return {
    structure,
    sectionLengths: structure.sectionSourceSizes.map(() => null),
    tocOffsets: structure.tableOfContents.map(() => 0),
  };
}

/** Updates `outline` in place. */
export function recordSection(outline: Outline, sectionIndex: number, section: Section): void {
  outline.sectionLengths[sectionIndex] = section.text.length;
  if (section.anchors.length === 0) {
    return;
  }
  const offsetsById = new Map(section.anchors.map(anchor => [anchor.id, anchor.startOffset]));
  outline.structure.tableOfContents.forEach(({ target }, tocIndex) => {
    if (target?.sectionIndex === sectionIndex && target.anchorId !== null) {
      outline.tocOffsets[tocIndex] = offsetsById.get(target.anchorId) ?? 0;
    }
  });
}

export function buildIndex({ structure, sectionLengths, tocOffsets }: Outline): PublicationIndex {
  const { sectionSourceSizes, tableOfContents } = structure;
  const convertedSizes = sectionSourceSizes.filter((_, index) => sectionLengths[index] !== null);
  const charactersPerSourceUnit =
    (PRIOR_CHARACTER_COUNT + sum(sectionLengths)) / (PRIOR_SOURCE_SIZE + sum(convertedSizes));

  const chapters = tableOfContents.flatMap(({ title, target }, tocIndex) => {
    const start = target && { sectionIndex: target.sectionIndex, offset: tocOffsets[tocIndex] };
    return start ? { title, tocIndex, start } : [];
  });
  return {
    sectionLengths: sectionLengths.map(
      (length, index) => length ?? Math.ceil(sectionSourceSizes[index] * charactersPerSourceUnit),
    ),
    chapters: chapters.sort((first, second) => compareLocators(first.start, second.start)),
    isPageBased: structure.isPageBased,
  };
}
