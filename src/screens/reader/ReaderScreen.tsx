import type { ReactElement } from 'react';

import type { StoredLocator } from '@formats/locator';
import type { RootScreenProps } from '@navigators/routes';

import { DownloadGate } from './components/DownloadGate';
import { OpenFailure } from './components/OpenFailure';
import { PageSkeleton } from './components/PageSkeleton';
import { ReaderContent } from './components/ReaderContent';
import { ReaderThemeProvider } from './components/ReaderThemeProvider';
import { ReaderContext } from './hooks/useReader';
import { useReaderControllerQuery } from './hooks/useReaderControllerQuery';

export function ReaderScreen({ route }: RootScreenProps<'Reader'>): ReactElement {
  const { bookId, passage } = route.params;
  return (
    <ReaderThemeProvider>
      {bookId !== null && (
        <Reader key={JSON.stringify([bookId, passage])} bookId={bookId} passage={passage} />
      )}
    </ReaderThemeProvider>
  );
}

function Reader({ bookId, passage }: { bookId: string; passage?: StoredLocator }): ReactElement {
  const controllerQuery = useReaderControllerQuery(bookId, passage);

  if (controllerQuery.isPending) {
    return <PageSkeleton />;
  }
  if (controllerQuery.isError) {
    return (
      <DownloadGate bookId={bookId} onDownloaded={controllerQuery.refetch}>
        <OpenFailure
          bookId={bookId}
          error={controllerQuery.error}
          onRetry={controllerQuery.refetch}
        />
      </DownloadGate>
    );
  }
  return (
    <ReaderContext value={controllerQuery.data}>
      <ReaderContent />
    </ReaderContext>
  );
}
