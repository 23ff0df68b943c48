import { clamp, sortedLastIndex } from 'lodash-es';

import type { Box } from '@formats/pdf/geometry';
import type { PageSize } from '@formats/section';

export const PAGE_GAP_PX = 8;

export interface LayoutInput {
  /** Width divided by height, for each page. */
  aspectRatios: number[];
  viewport: PageSize;
  zoomScale: number;
}

/** The size of the scrollable content and the frame of each page in it, in CSS pixels. */
export interface PageLayout extends PageSize {
  getFrame(pageIndex: number): Box;
  findPageIndexAt(y: number): number;
}

/** Centres the page `currentIndex`, with the others beside it. `side` is 1 if later pages are on the right. */
export function layOutPaged(
  { aspectRatios, viewport, zoomScale }: LayoutInput,
  currentIndex: number,
  side: 1 | -1,
): PageLayout {
  function getSize(pageIndex: number): PageSize {
    const aspectRatio = aspectRatios[pageIndex];
    const pageWidth = zoomScale * Math.min(viewport.width, viewport.height * aspectRatio);
    return { width: pageWidth, height: pageWidth / aspectRatio };
  }

  const width = Math.max(viewport.width, getSize(currentIndex).width);
  const height = Math.max(viewport.height, getSize(currentIndex).height);
  return {
    width,
    height,
    findPageIndexAt: () => currentIndex,
    getFrame(pageIndex) {
      const size = getSize(pageIndex);
      const shift = side * (pageIndex - currentIndex) * (width + PAGE_GAP_PX);
      const left = Math.round((width - size.width) / 2 + shift);
      const top = Math.round((height - size.height) / 2);
      return { left, top, right: left + size.width, bottom: top + size.height };
    },
  };
}

/** Stacks the pages at one width. */
export function layOutContinuous({ aspectRatios, viewport, zoomScale }: LayoutInput): PageLayout {
  const width = zoomScale * viewport.width;
  const pageTops: number[] = [];
  let nextTop = 0;
  for (const aspectRatio of aspectRatios) {
    pageTops.push(nextTop);
    nextTop += Math.round(width / aspectRatio) + PAGE_GAP_PX;
  }
  return {
    width,
    height: nextTop - PAGE_GAP_PX,
    findPageIndexAt: y => clamp(sortedLastIndex(pageTops, y) - 1, 0, pageTops.length - 1),
    getFrame(pageIndex) {
      const top = pageTops[pageIndex];
      return { left: 0, top, right: width, bottom: top + width / aspectRatios[pageIndex] };
    },
  };
}
