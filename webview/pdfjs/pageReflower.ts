import { range } from 'lodash-es';

import { analyzePage } from '@formats/pdf/layout/analyzePage';
import { joinPages } from '@formats/pdf/layout/joinPages';
import { collectVocabulary } from '@formats/pdf/layout/lineBreaks';
import type { NearbyPage } from '@formats/pdf/layout/runningText';
import { writeBlocks, type ReflowedPage } from '@formats/pdf/layout/writeBlocks';
import type { PageContentSource } from '@formats/pdf/pageContent';
import { memoizeAsync } from '@services/tasks/memoizeAsync';

export type PageReflower = (pageIndex: number) => Promise<ReflowedPage>;

/** Left and right pages have different running headers, so each repeats two pages away. */
const NEARBY_PAGE_DISTANCE = 2;

/**
 * Creates the function that turns a page into prose. Its result depends only on the nearby pages,
 * so the viewer and the worker page compute the same offsets in whatever order they read.
 */
export function createPageReflower(source: PageContentSource): PageReflower {
  const hasPage = (pageIndex: number): boolean => pageIndex >= 0 && pageIndex < source.pageCount;
  const loadText = memoizeAsync(source.loadText);

  function loadNearbyPages(pageIndex: number): Promise<NearbyPage[]> {
    return Promise.all(
      range(-NEARBY_PAGE_DISTANCE, NEARBY_PAGE_DISTANCE + 1)
        .filter(distance => distance !== 0 && hasPage(pageIndex + distance))
        .map(async distance => ({ ...(await loadText(pageIndex + distance)), distance })),
    );
  }

  const loadLayout = memoizeAsync(async (pageIndex: number) =>
    analyzePage({
      pageIndex,
      text: await loadText(pageIndex),
      graphics: await source.loadGraphics(pageIndex),
      nearbyPages: await loadNearbyPages(pageIndex),
    }),
  );

  return memoizeAsync(async (pageIndex: number) => {
    const blocks = joinPages(
      hasPage(pageIndex - 1) ? await loadLayout(pageIndex - 1) : null,
      await loadLayout(pageIndex),
      hasPage(pageIndex + 1) ? await loadLayout(pageIndex + 1) : null,
    );
    const pages = [await loadText(pageIndex), ...(await loadNearbyPages(pageIndex))];
    return writeBlocks(blocks, pageIndex, collectVocabulary(pages));
  });
}
