import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SnackbarHost } from '@components/SnackbarHost';
import { getBookKind } from '@formats/bookFormat';

import { useHasOpened } from '../hooks/useHasOpened';
import { useReader, useReaderState } from '../hooks/useReader';
import { useReaderLifecycle } from '../hooks/useReaderLifecycle';
import { useReadingSession } from '../hooks/useReadingSession';
import { AnnotationLayer } from './annotations/AnnotationLayer';
import { BottomDock } from './chrome/BottomDock';
import { TopBar } from './chrome/TopBar';
import { BrightnessSwipe } from './comfort/BrightnessSwipe';
import { DeviceSettings } from './comfort/DeviceSettings';
import { useTapToDefine } from './language/useTapToDefine';
import { ContentsDrawer } from './navigation/ContentsDrawer';
import { PageSkeleton } from './PageSkeleton';
import { ReaderPanels } from './ReaderPanels';
import { READER_PARTS } from './readerParts';
import { BookSearch } from './search/BookSearch';

export function ReaderContent(): ReactElement {
  const { book } = useReader();
  const { Viewer, hasText } = READER_PARTS[getBookKind(book.format)];
  const isLoading = useReaderState(state => state.location === null);
  const hasOpened = useHasOpened();
  const insets = useSafeAreaInsets();

  return (
    // Sheets and dialogs render in this host, inside the reader's context.
    <Portal.Host>
      <DeviceSettings />
      <ContentsDrawer>
        {isLoading && hasText && <PageSkeleton />}
        <Viewer />
        {hasOpened && <ReaderLayers />}
      </ContentsDrawer>
      <ReaderPanels />
      <SnackbarHost bottomOffset={insets.bottom} />
    </Portal.Host>
  );
}

/** The features over the page, from back to front. */
function ReaderLayers(): ReactElement {
  const { book, publication } = useReader();
  const { Controls, hasText, canAutoScroll } = READER_PARTS[getBookKind(book.format)];
  const isSearchOpen = useReaderState(state => state.isSearchOpen);
  useReaderLifecycle();
  useReadingSession();
  useTapToDefine();

  return (
    <>
      <BrightnessSwipe />
      <TopBar hasText={hasText && !publication.structure.isScan} canAutoScroll={canAutoScroll} />
      <BottomDock>
        <Controls />
      </BottomDock>
      <AnnotationLayer />
      {isSearchOpen && <BookSearch />}
    </>
  );
}
