import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { useServices } from '@hooks/useServices';
import { getBookPassword } from '@services/storage/bookPasswords';

import { NativePdfPages } from './NativePdfPages';
import { PdfPages } from './PdfPages';
import { useNativeViewReason } from './useNativeViewReason';
import { usePdfView } from './usePdfView';
import { useReader } from '../../hooks/useReader';
import { PageCounter } from '../chrome/PageCounter';
import { OpenFailure } from '../OpenFailure';
import { TextViewer } from '../text/TextViewer';

export function PdfViewer(): ReactElement {
  return usePdfView().isTextView ? <TextViewer /> : <FixedPageViewer />;
}

function FixedPageViewer(): ReactElement | null {
  const { secrets } = useServices();
  const { book } = useReader();
  const { mode } = usePdfView();
  const isNative = useNativeViewReason() !== null;
  const [openError, setOpenError] = useState<Error | null>(null);
  const passwordQuery = useQuery({
    queryKey: ['bookPassword', book.id],
    queryFn: () => getBookPassword(book, secrets),
    gcTime: 0,
  });
  const { data: password } = passwordQuery;
  const error = openError ?? passwordQuery.error;

  function retryOpening(): void {
    setOpenError(null);
    void passwordQuery.refetch();
  }

  if (error) {
    return <OpenFailure bookId={book.id} error={error} onRetry={retryOpening} />;
  }
  if (password === undefined) {
    return null;
  }
  return (
    <>
      {isNative ? (
        <NativePdfPages key={mode} password={password} onError={setOpenError} />
      ) : (
        <PdfPages password={password} onError={setOpenError} />
      )}
      <PageCounter />
    </>
  );
}
