import { useEffectEvent, useLayoutEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { PageWebView } from '@components/PageWebView';
import { showSnackbar } from '@components/SnackbarHost';
import { useServices } from '@hooks/useServices';
import {
  PDF_PAGE_EVENT_NAMES,
  type PdfPageFunctions,
  type PdfPageSettings,
} from '@platform/rpc/pdfPage';
import { attachPdfPage, createPdfHostFunctions } from '@services/reading/pdfPageHost';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';

import { usePageFrame } from './usePageFrame';
import { usePdfView } from './usePdfView';
import { useReader } from '../../hooks/useReader';
import { useReadingColors } from '../../hooks/useReadingColors';

export interface PdfPagesProps {
  password: string | null;
  /** Called if the document cannot be opened. */
  onError(error: Error): void;
}

function usePdfPageSettings(): PdfPageSettings {
  const { mode, isCropped, hasNightColors } = usePdfView();
  const { background } = useReadingColors();
  const theme = useAppTheme();
  return {
    isPaged: mode === 'paged',
    isCropped,
    hasNightColors: hasNightColors ?? theme.dark,
    backgroundColor: background,
    accentColor: theme.colors.primary,
  };
}

/** Shows the printed pages with pdf.js. */
export function PdfPages({ password, onError }: PdfPagesProps): ReactElement {
  const services = useServices();
  const reader = useReader();
  const settings = usePdfPageSettings();
  const frame = usePageFrame();
  const [connection, setConnection] = useState<{ page: PdfPageFunctions } | null>(null);
  // The host functions outlive the render that created them, and rotation moves the frame.
  const [originStore] = useState(() => createStore(() => ({ x: 0, y: 0 })));

  const attachPage = useEffectEvent((page: PdfPageFunctions) =>
    attachPdfPage(page, reader, { password, settings }, services.preferences),
  );
  useLayoutEffect(() => (connection ? attachPage(connection.page) : undefined), [connection]);
  useLayoutEffect(() => void connection?.page.applySettings(settings), [connection, settings]);
  useLayoutEffect(
    () => originStore.setState({ x: frame.left, y: frame.top }),
    [originStore, frame],
  );

  function handleError(message: string, pageIndex: number | null): void {
    if (pageIndex === null) {
      onError(new Error(message));
    } else {
      showSnackbar(getMessage('pdf.pageFailed', { number: pageIndex + 1 }));
    }
  }

  return (
    <View style={frame}>
      <PageWebView<PdfPageFunctions>
        pageName="pdf"
        label={getMessage('pdf.page')}
        hostFunctions={createPdfHostFunctions(
          reader,
          { getOrigin: originStore.getState, onError: handleError },
          services,
        )}
        eventNames={PDF_PAGE_EVENT_NAMES}
        onConnectionChange={page => setConnection(page && { page })}
      />
    </View>
  );
}
