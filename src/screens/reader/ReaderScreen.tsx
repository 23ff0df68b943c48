import type { ReactElement } from 'react';

import { BookErrorState } from '@components/BookErrorState';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import type { RootScreenProps, RootStackParamList } from '@navigators/routes';

import { PageSkeleton } from './components/PageSkeleton';
import { ReaderContent } from './components/ReaderContent';
import { ReaderThemeProvider } from './components/ReaderThemeProvider';
import { ReaderContext } from './hooks/useReader';
import { useReaderControllerQuery } from './hooks/useReaderControllerQuery';

export function ReaderScreen({ route }: RootScreenProps<'Reader'>): ReactElement {
  return (
    <ReaderThemeProvider>
      <Reader key={JSON.stringify(route.params)} {...route.params} />
    </ReaderThemeProvider>
  );
}

function Reader({ bookId, passage }: RootStackParamList['Reader']): ReactElement {
  const controllerQuery = useReaderControllerQuery(bookId, passage);

  if (controllerQuery.isPending) {
    return <PageSkeleton />;
  }
  if (controllerQuery.isError) {
    return (
      <Screen>
        <ScreenHeader title="" />
        <BookErrorState error={controllerQuery.error} onRetry={controllerQuery.refetch} />
      </Screen>
    );
  }
  return (
    <ReaderContext value={controllerQuery.data}>
      <ReaderContent />
    </ReaderContext>
  );
}
