import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { listNoteConflicts, type NoteConflict } from '@database/queries/noteConflicts';
import { listMissingPaths } from '@database/queries/syncState';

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
