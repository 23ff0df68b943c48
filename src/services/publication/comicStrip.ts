import { clamp, sortedLastIndex } from 'lodash-es';

import type { Locator } from '@formats/locator';

import { DEFAULT_PAGE_ASPECT_RATIO } from './comicPages';

/** The `Locator.offset` of the bottom edge of a comic page. */
export const PAGE_END_OFFSET = 10_000;

/** The vertical geometry of a comic whose pages are stacked at one width. */
export interface StripLayout {
  height: number;
  /** The y coordinate of the top of each page, followed by `height`. */
  pageTops: number[];
}

/** A page that has not been loaded is taken to have the shape of the nearest earlier known one. */
export function layOutStrip(aspectRatios: (number | undefined)[], width: number): StripLayout {
  let aspectRatio = aspectRatios.find(Boolean) ?? DEFAULT_PAGE_ASPECT_RATIO;
  let height = 0;
  const pageTops = [0];
  for (const knownRatio of aspectRatios) {
    aspectRatio = knownRatio ?? aspectRatio;
    // Whole units, or hairlines show between the pages.
    height += Math.ceil(width / aspectRatio);
    pageTops.push(height);
  }
  return { height, pageTops };
}

export function getStripY({ pageTops }: StripLayout, { sectionIndex, offset }: Locator): number {
  const pageHeight = pageTops[sectionIndex + 1] - pageTops[sectionIndex];
  return pageTops[sectionIndex] + (pageHeight * offset) / PAGE_END_OFFSET;
}

export function getStripLocator({ height, pageTops }: StripLayout, y: number): Locator {
  const clampedY = clamp(y, 0, height);
  const sectionIndex = Math.min(sortedLastIndex(pageTops, clampedY), pageTops.length - 1) - 1;
  const [top, bottom] = pageTops.slice(sectionIndex, sectionIndex + 2);
  return {
    sectionIndex,
    offset: Math.round((PAGE_END_OFFSET * (clampedY - top)) / (bottom - top)),
  };
}
