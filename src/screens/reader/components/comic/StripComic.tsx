import { clamp, range } from 'lodash-es';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Locator } from '@formats/locator';
import type { LocationCause } from '@platform/viewer';
import {
  getStripLocator,
  getStripY,
  layOutStrip,
  type StripLayout,
} from '@services/publication/comicStrip';

import { ComicPageImage } from './ComicPageImage';
import { StripZoom } from './StripZoom';
import { useComicPageQuery } from './useComicPageQuery';
import { useImageViewer } from '../../hooks/useImageViewer';
import { useReader, useReaderState } from '../../hooks/useReader';

const SCROLL_REPORT_INTERVAL_MS = 150;
/** A smaller difference comes from rounding a locator, and not from the user. */
const SCROLL_TOLERANCE = 4;
/** Pages within this many screen heights of the visible part are mounted. */
const PRELOADED_SCREEN_COUNT = 2;
const PAGE_TURN_FRACTION = 0.8;

/** Shows all pages in one vertical scroll. The reader's position survives every change of layout. */
export function StripComic(): ReactElement {
  const { publication, store, viewerListener } = useReader();
  const frame = useSafeAreaFrame();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollStateRef = useRef({ y: 0, contentHeight: 0 });
  const [aspectRatios, setAspectRatios] = useState<Partial<Record<number, number>>>({});
  const [scale, setScale] = useState(1);
  const layout = layOutStrip(
    range(publication.sectionCount).map(pageIndex => aspectRatios[pageIndex]),
    frame.width,
  );
  const visibleHeight = frame.height / scale;
  const maxScrollY = Math.max(0, layout.height - visibleHeight);

  function findPageIndex(position: Locator, screenCount: number): number {
    const y = getStripY(layout, position) + screenCount * frame.height;
    return getStripLocator(layout, y).sectionIndex;
  }
  const firstIndex = useReaderState(state =>
    findPageIndex(state.position, -PRELOADED_SCREEN_COUNT),
  );
  const lastIndex = useReaderState(state =>
    findPageIndex(state.position, 1 + PRELOADED_SCREEN_COUNT),
  );

  function reportLocation(start: Locator, cause: LocationCause): void {
    const y = getStripY(layout, start);
    const end = getStripLocator(layout, y + visibleHeight);
    const isAtBookEnd = y >= maxScrollY - SCROLL_TOLERANCE;
    viewerListener.reportLocation({ start, end, isAtBookEnd }, cause);
  }

  function showLocator(locator: Locator, cause: LocationCause): void {
    const y = Math.min(getStripY(layout, locator), maxScrollY);
    // Scrolling stops a fling, so it is left out when only the pages below have changed.
    if (Math.abs(y - scrollStateRef.current.y) > SCROLL_TOLERANCE) {
      scrollStateRef.current.y = y;
      scrollViewRef.current?.scrollTo({ y, animated: false });
    }
    reportLocation(locator, cause);
  }

  function scrollBy(distance: number, cause: LocationCause): void {
    const y = clamp(getStripY(layout, store.getState().position) + distance, 0, layout.height);
    showLocator(getStripLocator(layout, y), cause);
  }

  function handleContentSizeChange(_width: number, contentHeight: number): void {
    scrollStateRef.current.contentHeight = contentHeight;
    showLocator(store.getState().position, 'layout');
  }

  function handleScroll({ contentOffset: { y }, contentSize }: NativeScrollEvent): void {
    const scrollState = scrollStateRef.current;
    // After a rotation, the scroll view clamps its offset before it reports its new content size.
    const isLayoutPending = Math.abs(contentSize.height - scrollState.contentHeight) > 1;
    if (!isLayoutPending && Math.abs(y - scrollState.y) > SCROLL_TOLERANCE) {
      scrollState.y = y;
      reportLocation(getStripLocator(layout, y), 'move');
    }
  }

  function recordAspectRatio(pageIndex: number, aspectRatio: number): void {
    setAspectRatios(ratios =>
      ratios[pageIndex] ? ratios : { ...ratios, [pageIndex]: aspectRatio },
    );
  }

  useImageViewer({
    readingDirection: 'ltr',
    goToLocator: locator => showLocator(locator, 'jump'),
    turnPage: direction => scrollBy(direction * visibleHeight * PAGE_TURN_FRACTION, 'move'),
  });

  return (
    <StripZoom
      width={frame.width}
      onScrollBy={distance => scrollBy(distance, 'reveal')}
      onZoomEnd={setScale}
    >
      <ScrollView
        ref={scrollViewRef}
        scrollsToTop={false}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={SCROLL_REPORT_INTERVAL_MS}
        onScroll={event => handleScroll(event.nativeEvent)}
        onScrollEndDrag={event => handleScroll(event.nativeEvent)}
        onMomentumScrollEnd={event => handleScroll(event.nativeEvent)}
        onContentSizeChange={handleContentSizeChange}
        // Zooming pushes the bottom of the scroll view off the screen, so the content is extended.
        contentContainerStyle={{ height: maxScrollY + frame.height }}
      >
        {range(firstIndex, lastIndex + 1).map(index => (
          <StripPage key={index} pageIndex={index} layout={layout} onLoad={recordAspectRatio} />
        ))}
      </ScrollView>
    </StripZoom>
  );
}

interface StripPageProps {
  pageIndex: number;
  layout: StripLayout;
  onLoad(pageIndex: number, aspectRatio: number): void;
}

function StripPage({ pageIndex, layout: { pageTops }, onLoad }: StripPageProps): ReactElement {
  const aspectRatio = useComicPageQuery(pageIndex).data?.aspectRatio;
  useEffect(() => {
    if (aspectRatio) {
      onLoad(pageIndex, aspectRatio);
    }
  }, [aspectRatio, onLoad, pageIndex]);

  const top = pageTops[pageIndex];
  return (
    <View style={[styles.page, { top, height: pageTops[pageIndex + 1] - top }]}>
      <ComicPageImage pageIndex={pageIndex} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', right: 0, left: 0 },
});
