import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getBookKind } from '@formats/bookFormat';
import { useRecentBooksQuery } from '@hooks/useBooks';
import { useServices } from '@hooks/useServices';
import { useIsFileMissing } from '@hooks/useSync';
import type { RootScreenProps } from '@navigators/routes';
import { isTaskActive } from '@services/tasks/taskQueue';

/** Lets the library draw, or the reader's exit transition end, first. */
const PRELOAD_DELAY_MS = 400;

/** Keeps the most recently read or added book loaded off screen, so that it opens at once. */
export function usePreloadedReader(): void {
  const navigation = useNavigation<RootScreenProps<'Home'>['navigation']>();
  const { taskQueue } = useServices();
  const isReaderOpen = useNavigationState(state =>
    state.routes.some(({ name }) => name === 'Reader'),
  );
  const isImporting = useStore(taskQueue.store, ({ tasks }) =>
    tasks.some(task => task.kind === 'import' && isTaskActive(task)),
  );
  const book = useRecentBooksQuery({}, 1).data?.[0];
  const isStored = useIsFileMissing(book?.filePath) === false;
  const bookId =
    book && getBookKind(book.format) === 'text' && isStored && !isImporting ? book.id : null;
  const revision = JSON.stringify([bookId, book?.updatedAt, book?.locator]);

  useEffect(() => {
    if (isReaderOpen) {
      return;
    }
    // An outdated book is closed at once, so that it cannot be opened during the delay.
    if (navigation.getState().preloadedRoutes.length > 0) {
      navigation.preload('Reader', { bookId: null });
    }
    if (bookId === null) {
      return;
    }
    const timer = setTimeout(() => navigation.preload('Reader', { bookId }), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [navigation, isReaderOpen, bookId, revision]);
}
