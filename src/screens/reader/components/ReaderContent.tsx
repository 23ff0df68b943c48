import { useIsFocused } from '@react-navigation/native';
import { use, type ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SnackbarHost } from '@components/SnackbarHost';
import { getBookKind } from '@formats/bookFormat';
import { useDebouncedValue } from '@hooks/useDebouncedValue';

import { useHasOpened } from '../hooks/useHasOpened';
import { ReaderContext, useOptionalReaderState } from '../hooks/useReader';
import { DeviceSettings } from './comfort/DeviceSettings';
import { ContentsDrawer } from './navigation/ContentsDrawer';
import { PageSkeleton } from './PageSkeleton';
import { ReaderLayers } from './ReaderLayers';
import { ReaderPanels } from './ReaderPanels';
import { READER_PARTS } from './readerParts';

/** Most books open sooner, and drawing a skeleton would only delay them. */
const SKELETON_DELAY_MS = 300;

/** Without a book it holds an empty text viewer, so that the next book finds its page loaded. */
export function ReaderContent(): ReactElement {
  const reader = use(ReaderContext);
  const { Viewer, hasText } = READER_PARTS[reader ? getBookKind(reader.book.format) : 'text'];
  const insets = useSafeAreaInsets();

  return (
    // Sheets and dialogs render in this host, inside the reader's context.
    <Portal.Host>
      {reader && <DeviceSettings />}
      <ContentsDrawer>
        {hasText && <LoadingState />}
        <Viewer />
        {reader && <OpenedLayers />}
      </ContentsDrawer>
      {reader && <ReaderPanels />}
      <SnackbarHost bottomOffset={insets.bottom} />
    </Portal.Host>
  );
}

function LoadingState(): ReactElement | null {
  const hasPage = useOptionalReaderState(state => state.location !== null);
  const isLoading = useIsFocused() && !hasPage;
  return useDebouncedValue(isLoading, SKELETON_DELAY_MS) && isLoading ? <PageSkeleton /> : null;
}

function OpenedLayers(): ReactElement | null {
  return useHasOpened() ? <ReaderLayers /> : null;
}
