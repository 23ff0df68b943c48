import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SnackbarHost } from '@components/SnackbarHost';

import { useReaderState } from '../hooks/useReader';
import { useReaderLifecycle } from '../hooks/useReaderLifecycle';
import { BottomDock } from './chrome/BottomDock';
import { TopBar } from './chrome/TopBar';
import { BrightnessSwipe } from './comfort/BrightnessSwipe';
import { DeviceSettings } from './comfort/DeviceSettings';
import { ContentsDrawer } from './navigation/ContentsDrawer';
import { PageSkeleton } from './PageSkeleton';
import { ReaderPanels } from './ReaderPanels';
import { BookSearch } from './search/BookSearch';
import { TextViewer } from './text/TextViewer';

/** The layers of an open book, from back to front. */
export function ReaderContent(): ReactElement {
  const isLoading = useReaderState(state => state.location === null);
  const isSearchOpen = useReaderState(state => state.isSearchOpen);
  const insets = useSafeAreaInsets();
  useReaderLifecycle();

  return (
    // Sheets and dialogs render in this host, inside the reader's context.
    <Portal.Host>
      <DeviceSettings />
      <ContentsDrawer>
        {isLoading && <PageSkeleton />}
        <TextViewer />
        <BrightnessSwipe />
        <TopBar />
        <BottomDock />
        {isSearchOpen && <BookSearch />}
      </ContentsDrawer>
      <ReaderPanels />
      <SnackbarHost bottomOffset={insets.bottom} />
    </Portal.Host>
  );
}
