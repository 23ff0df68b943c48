import { range } from 'lodash-es';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import type { ReadingDirection } from '@formats/bookParser';
import type { PageSize } from '@formats/section';
import { getTapZone } from '@platform/tapZones';
import type { LocationCause, TurnDirection } from '@platform/viewer';
import { PAGE_END_OFFSET } from '@services/publication/comicStrip';
import { SPACING } from '@theme/tokens';

import { ComicPageImage } from './ComicPageImage';
import { useComicPageQuery } from './useComicPageQuery';
import { useImageViewer } from '../../hooks/useImageViewer';
import { useReader, useReaderState } from '../../hooks/useReader';

/** The visible page and one on each side, each of which is decoded at full resolution. */
const MOUNTED_PAGE_COUNT = 3;
/** The width of a fully zoomed page, in screen widths. */
const MAX_ZOOMED_WIDTH = 3;

function useFittedPageSize(pageIndex: number): PageSize {
  const { width, height } = useSafeAreaFrame();
  const { data: page } = useComicPageQuery(pageIndex);
  return page ? fitContainer(page.aspectRatio, { width, height }) : { width, height };
}

function FittedPage({ pageIndex }: { pageIndex: number }): ReactElement {
  const isVisible = useReaderState(state => state.position.sectionIndex === pageIndex);
  return (
    <View aria-hidden={!isVisible} style={useFittedPageSize(pageIndex)}>
      <ComicPageImage pageIndex={pageIndex} />
    </View>
  );
}

/** Shows one page at a time, with pinch and double-tap zoom. */
export function PagedComic({ direction }: { direction: ReadingDirection }): ReactElement {
  const { publication, store, viewerListener } = useReader();
  const frame = useSafeAreaFrame();
  const galleryRef = useRef<GalleryRefType>(null);
  const pageIndex = useReaderState(state => state.position.sectionIndex);
  const [initialPageIndex] = useState(pageIndex);
  const pageSize = useFittedPageSize(pageIndex);
  const pageCount = publication.sectionCount;

  function reportPage(sectionIndex: number, cause: LocationCause): void {
    const location = {
      start: { sectionIndex, offset: 0 },
      end: { sectionIndex, offset: PAGE_END_OFFSET },
      isAtBookEnd: sectionIndex === pageCount - 1,
    };
    viewerListener.reportLocation(location, cause);
  }

  function showPage(newPageIndex: number, cause: LocationCause): void {
    if (newPageIndex >= 0 && newPageIndex < pageCount) {
      reportPage(newPageIndex, cause);
      galleryRef.current?.setIndex(newPageIndex);
    }
  }

  function turnPage(turnDirection: TurnDirection): void {
    showPage(store.getState().position.sectionIndex + turnDirection, 'move');
  }

  function handleIndexChange(newPageIndex: number): void {
    if (newPageIndex !== store.getState().position.sectionIndex) {
      reportPage(newPageIndex, 'move');
    }
  }

  function handleTap(x: number, y: number): void {
    const { isChromeVisible, isZoomed } = store.getState();
    const zone = getTapZone(x / frame.width, y / frame.height);
    viewerListener.reportTouch();
    if ((zone === 'left' || zone === 'right') && !isChromeVisible && !isZoomed) {
      turnPage((zone === 'right') === (direction === 'ltr') ? 1 : -1);
    } else {
      viewerListener.reportTap({ isInCenter: zone === 'center', word: null });
    }
  }

  const reportInitialPage = useEffectEvent(() => reportPage(initialPageIndex, 'layout'));
  useEffect(() => reportInitialPage(), []);
  useImageViewer({
    readingDirection: direction,
    goToLocator: locator => showPage(locator.sectionIndex, 'jump'),
    turnPage,
  });

  return (
    <Gallery
      ref={galleryRef}
      data={range(pageCount)}
      renderItem={index => <FittedPage pageIndex={index} />}
      initialIndex={initialPageIndex}
      windowSize={MOUNTED_PAGE_COUNT}
      maxScale={(MAX_ZOOMED_WIDTH * frame.width) / pageSize.width}
      gap={SPACING.lg}
      rtl={direction === 'rtl'}
      tapOnEdgeToItem={false}
      onIndexChange={handleIndexChange}
      onTap={event => handleTap(event.absoluteX, event.absoluteY)}
      onPanStart={() => viewerListener.reportTouch()}
      onZoomBegin={() => store.setState({ isZoomed: true })}
      onZoomEnd={() => store.setState({ isZoomed: false })}
    />
  );
}
