import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { getPageLocation } from '@formats/pdf/pageLocation';
import { useServices } from '@hooks/useServices';
import type { NativePdfViewHandle } from '@platform/nativePdfView';
import { getTapZone } from '@platform/tapZones';
import type { LocationCause, TurnDirection } from '@platform/viewer';
import { openPdfUrl } from '@services/reading/pdfPageHost';

import type { PdfPagesProps } from './PdfPages';
import { usePageFrame } from './usePageFrame';
import { usePdfView } from './usePdfView';
import { useImageViewer } from '../../hooks/useImageViewer';
import { useReader } from '../../hooks/useReader';
import { useReadingColors } from '../../hooks/useReadingColors';

/** Shows the printed pages with the system's renderer. */
export function NativePdfPages({ password, onError }: PdfPagesProps): ReactElement {
  const { NativePdfView } = useServices();
  const reader = useReader();
  const { book, publication, store, viewerListener } = reader;
  const { mode } = usePdfView();
  const { background } = useReadingColors();
  const frame = usePageFrame();
  const width = useSafeAreaFrame().width - frame.left - frame.right;
  const [initialPageIndex] = useState(() => store.getState().position.sectionIndex);
  const viewRef = useRef<NativePdfViewHandle>(null);
  /** Null until the document has loaded, because iOS reports page 1 before it moves to the initial page. */
  const pageIndexRef = useRef<number>(null);

  function reportPage(pageIndex: number, cause: LocationCause): void {
    pageIndexRef.current = pageIndex;
    viewerListener.reportLocation(getPageLocation(pageIndex, publication.sectionCount), cause);
  }

  function showPage(pageIndex: number, cause: LocationCause): void {
    const isAlreadyShown = cause === 'reveal' && pageIndex === pageIndexRef.current;
    if (!isAlreadyShown && pageIndex >= 0 && pageIndex < publication.sectionCount) {
      reportPage(pageIndex, cause);
      viewRef.current?.goToPage(pageIndex);
    }
  }

  function turnPage(direction: TurnDirection): void {
    showPage((pageIndexRef.current ?? initialPageIndex) + direction, 'move');
  }

  function handlePageChange(pageIndex: number): void {
    if (pageIndexRef.current !== null && pageIndex !== pageIndexRef.current) {
      reportPage(pageIndex, 'move');
    }
  }

  function handleTap(x: number): void {
    const zone = getTapZone(x / width, 0.5);
    if (zone === 'center') {
      viewerListener.reportTap({ isInCenter: true, word: null });
    } else {
      turnPage(zone === 'right' ? 1 : -1);
    }
  }

  useImageViewer({
    readingDirection: 'ltr',
    goToLocator: locator => showPage(locator.sectionIndex, 'jump'),
    revealLocator: locator => showPage(locator.sectionIndex, 'reveal'),
    turnPage,
  });

  return (
    <View style={frame} onTouchStart={viewerListener.reportTouch}>
      <NativePdfView
        ref={viewRef}
        filePath={book.filePath}
        password={password}
        initialPageIndex={initialPageIndex}
        isPaged={mode === 'paged'}
        backgroundColor={background}
        onLoad={() => reportPage(pageIndexRef.current ?? initialPageIndex, 'layout')}
        onPageChange={handlePageChange}
        onZoomChange={isZoomed => store.setState({ isZoomed })}
        onTap={handleTap}
        onLinkPress={url => openPdfUrl(url, reader)}
        onError={onError}
      />
    </View>
  );
}
