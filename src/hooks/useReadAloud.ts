import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { showSnackbar } from '@components/SnackbarHost';
import type { Book } from '@database/queries/books';
import type { Locator } from '@formats/locator';
import type { Voice } from '@platform/speech';
import type { Playback } from '@services/readAloud/playbackState';
import { describeError } from '@strings/describeError';
import { getMessage } from '@strings/messages';

import { useServices } from './useServices';
import { useBookFileDownload } from './useSync';

/** Returns null while nothing is read aloud. The playback changes with every word, so select little. */
export function usePlayback<Value>(selectValue: (playback: Playback) => Value): Value | null {
  const { readAloud } = useServices();
  return useStore(readAloud.store, ({ playback }) => playback && selectValue(playback));
}

/** Returns a function that reads `book` aloud from a locator, or else from where it was left. */
export function useStartListening(book: Book): (locator?: Locator) => void {
  const { readAloud } = useServices();
  const ensureFile = useBookFileDownload(book);
  const { mutate } = useMutation({
    async mutationFn(locator: Locator | undefined) {
      if (!locator && readAloud.store.getState().playback?.book.id === book.id) {
        return readAloud.resumeListening();
      }
      if (!(await ensureFile())) {
        return;
      }
      const outcome = await readAloud.startListening(book, locator);
      if (outcome !== 'started') {
        showSnackbar(getMessage(`readAloud.refusal.${outcome}`));
      }
    },
    onError: error => showSnackbar(describeError(error).title),
  });
  return locator => mutate(locator);
}

export function useVoicesQuery(): UseQueryResult<Voice[]> {
  const { speechEngine } = useServices();
  return useQuery({ queryKey: ['voices'], queryFn: () => speechEngine.listVoices(), staleTime: 0 });
}
