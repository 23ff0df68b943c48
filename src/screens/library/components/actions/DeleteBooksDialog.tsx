import { useQuery } from '@tanstack/react-query';
import { compact } from 'lodash-es';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@components/ConfirmDialog';
import { useServiceMutation } from '@hooks/useServiceMutation';
import { useServices } from '@hooks/useServices';
import { useIsSyncEnabled } from '@hooks/useSync';
import { countBookAnnotations, deleteBooks } from '@services/library/deleteBooks';
import { getMessage } from '@strings/messages';

import type { BookActionProps } from './BookActionPanel';

export function DeleteBooksDialog({
  bookIds,
  book,
  onDismiss,
}: BookActionProps): ReactElement | null {
  const { database } = useServices();
  const isSyncEnabled = useIsSyncEnabled();
  const deletion = useServiceMutation(deleteBooks);
  const countQuery = useQuery({
    queryKey: ['annotations', 'countByBooks', bookIds],
    queryFn: () => countBookAnnotations(bookIds, database),
    gcTime: 0,
  });

  if (countQuery.isPending) {
    return null;
  }
  const sentences = [
    book
      ? getMessage('library.deleteBookMessage', { title: book.title })
      : getMessage('library.deleteSelectionMessage', { count: bookIds.length }),
    countQuery.isSuccess && getMessage('library.deleteNoteCount', { count: countQuery.data }),
    isSyncEnabled && getMessage('sync.deleteWarning'),
  ];
  return (
    <ConfirmDialog
      title={getMessage('library.deleteTitle', { count: bookIds.length })}
      message={compact(sentences).join(' ')}
      confirmLabel={getMessage('common.delete')}
      isDestructive
      onConfirm={() => {
        deletion.mutate(bookIds);
        onDismiss(true);
      }}
      onDismiss={() => onDismiss(false)}
    />
  );
}
