import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ListRow } from '@components/ListRow';
import { showSnackbar } from '@components/SnackbarHost';
import type { Book } from '@database/queries/books';
import { useServices } from '@hooks/useServices';
import { useIsFileMissing, useIsSyncEnabled } from '@hooks/useSync';
import { describeError } from '@strings/describeError';
import { getMessage } from '@strings/messages';

/** Renders nothing unless sync is on and the book's file is on this device. */
export function RemoveDownloadRow({
  book,
  onDismiss,
}: {
  book: Book;
  onDismiss(): void;
}): ReactElement | null {
  const { readAloud, sync } = useServices();
  const isSyncEnabled = useIsSyncEnabled();
  const isMissing = useIsFileMissing(book.filePath);
  const { mutate: removeDownload } = useMutation({
    async mutationFn() {
      onDismiss();
      showSnackbar(getMessage('sync.book.checking'));
      if (readAloud.store.getState().playback?.book.id === book.id) {
        await readAloud.stopListening();
      }
      await sync.removeDownload(book);
    },
    onSuccess: () => showSnackbar(getMessage('sync.book.removed')),
    onError: error => showSnackbar(describeError(error).title),
  });

  if (!isSyncEnabled || isMissing) {
    return null;
  }
  return (
    <ListRow icon="cloud-outline" title={getMessage('sync.book.remove')} onPress={removeDownload} />
  );
}
