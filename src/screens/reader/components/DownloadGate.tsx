import { useQuery } from '@tanstack/react-query';
import prettyBytes from 'pretty-bytes';
import { useEffect, useState, type ReactElement } from 'react';

import { ErrorState } from '@components/ErrorState';
import { ProgressState } from '@components/ProgressState';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import type { Book } from '@database/queries/books';
import { useBookQuery } from '@hooks/useBooks';
import { useServices } from '@hooks/useServices';
import { useIsFileMissing } from '@hooks/useSync';
import { describeError } from '@strings/describeError';
import { formatPercent } from '@strings/formatting';
import { getMessage } from '@strings/messages';

interface DownloadGateProps {
  bookId: string;
  onDownloaded(): void;
  children: ReactElement;
}

/** Downloads the book if its file is on the sync server, and otherwise renders `children`. */
export function DownloadGate({
  bookId,
  onDownloaded,
  children,
}: DownloadGateProps): ReactElement | null {
  const { data: book, isPending } = useBookQuery(bookId);
  const isMissing = useIsFileMissing(book?.filePath);
  // The download clears `isMissing` before the book has opened.
  const [wasMissing, setWasMissing] = useState(false);
  if (isMissing && !wasMissing) {
    setWasMissing(true);
  }

  if (book && wasMissing) {
    return (
      <Screen>
        <ScreenHeader title="" />
        <BookDownload book={book} onDownloaded={onDownloaded} />
      </Screen>
    );
  }
  return isPending ? null : children;
}

function BookDownload({ book, onDownloaded }: { book: Book; onDownloaded(): void }): ReactElement {
  const { sync } = useServices();
  const [progress, setProgress] = useState(0);
  const { isError, isSuccess, error, refetch } = useQuery({
    queryKey: ['bookDownload', book.id],
    queryFn: () => sync.downloadBook(book, setProgress),
    gcTime: 0,
  });

  useEffect(() => {
    if (isSuccess) {
      onDownloaded();
    }
  }, [isSuccess, onDownloaded]);

  if (isError) {
    const { title, message } = describeError(error);
    return (
      <ErrorState
        title={getMessage('sync.book.downloadFailed')}
        message={`${title}. ${message}`}
        onRetry={refetch}
      />
    );
  }
  const values = { progress: formatPercent(progress), size: prettyBytes(book.sizeBytes) };
  return (
    <ProgressState
      icon="cloud-download-outline"
      title={book.title}
      message={getMessage('sync.book.downloading', values)}
      progress={progress}
    />
  );
}
