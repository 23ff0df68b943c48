import type { ReactElement } from 'react';

import type { RootScreenProps } from '@navigators/routes';

import { DownloadGate } from './components/DownloadGate';
import { OpenFailure } from './components/OpenFailure';
import { ReaderContent } from './components/ReaderContent';
import { ReaderThemeProvider } from './components/ReaderThemeProvider';
import { ReaderContext } from './hooks/useReader';
import { useReaderControllerQuery } from './hooks/useReaderControllerQuery';

export function ReaderScreen({ route }: RootScreenProps<'Reader'>): ReactElement {
  const { bookId, passage } = route.params;
  const { data: reader = null, error, refetch } = useReaderControllerQuery(bookId, passage);

  return (
    <ReaderThemeProvider>
      {error && bookId !== null ? (
        <DownloadGate bookId={bookId} onDownloaded={refetch}>
          <OpenFailure bookId={bookId} error={error} onRetry={refetch} />
        </DownloadGate>
      ) : (
        <ReaderContext value={reader}>
          <ReaderContent />
        </ReaderContext>
      )}
    </ReaderThemeProvider>
  );
}
