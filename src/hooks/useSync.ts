import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { showSnackbar } from '@components/SnackbarHost';
import type { Book } from '@database/queries/books';
import { listNoteConflicts, type NoteConflict } from '@database/queries/noteConflicts';
import { listMissingPaths } from '@database/queries/syncState';
import { formatError } from '@strings/describeError';
import { getMessage } from '@strings/messages';

import { useServices } from './useServices';

export type SyncStatus = 'off' | 'idle' | 'syncing' | 'error' | 'conflict';

export function useIsSyncEnabled(): boolean {
  return useStore(useServices().sync.store, state => state.account !== null);
}

export function useNoteConflictsQuery(): UseQueryResult<NoteConflict[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['annotations', 'conflicts'],
    queryFn: () => listNoteConflicts(database),
  });
}

export function useSyncStatus(): SyncStatus {
  const { account, activeRunCount, error } = useStore(useServices().sync.store);
  const conflicts = useNoteConflictsQuery().data;
  if (!account) {
    return 'off';
  }
  if (activeRunCount > 0) {
    return 'syncing';
  }
  if (error) {
    return 'error';
  }
  return conflicts?.length ? 'conflict' : 'idle';
}

/** Tells whether a book's file or cover is not on this device. It is undefined while loading. */
export function useIsFileMissing(path: string | null | undefined): boolean | undefined {
  const { database } = useServices();
  return useQuery({
    queryKey: ['books', 'missingPaths'],
    queryFn: async () => new Set(await listMissingPaths(database)),
    select: paths => !!path && paths.has(path),
  }).data;
}

/** Returns a function that downloads `book` if it is only on the server, and tells whether it is here. */
export function useBookFileDownload(book: Book): () => Promise<boolean> {
  const { sync } = useServices();
  const isMissing = useIsFileMissing(book.filePath);
  return async () => {
    if (!isMissing) {
      return true;
    }
    showSnackbar(getMessage('sync.book.downloadStarted', { title: book.title }));
    return !!(await sync.downloadBook(book).catch(error => showSnackbar(formatError(error))));
  };
}
