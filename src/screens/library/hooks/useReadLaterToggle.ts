import { showSnackbar } from '@components/SnackbarHost';
import { useServiceMutation } from '@hooks/useServiceMutation';
import { useReadLaterQuery } from '@hooks/useShelves';
import { addToReadLater, removeFromReadLater } from '@services/library/readLater';
import { getMessage } from '@strings/messages';

/** `isQueued` is true if all of the books are in Read-Later. The toggle then removes them. */
export function useReadLaterToggle(bookIds: string[]): {
  isQueued: boolean;
  toggleReadLater(): void;
} {
  const { data: queue = [] } = useReadLaterQuery();
  const queuedIds = new Set(queue.map(book => book.id));
  const isQueued = bookIds.every(bookId => queuedIds.has(bookId));
  const addition = useServiceMutation(addToReadLater, {
    onSuccess: () => showSnackbar(getMessage('shelves.readLater.added')),
  });
  const removal = useServiceMutation(removeFromReadLater, {
    onSuccess: () => showSnackbar(getMessage('shelves.readLater.removed')),
  });
  return { isQueued, toggleReadLater: () => (isQueued ? removal : addition).mutate(bookIds) };
}
