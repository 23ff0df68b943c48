import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { showSnackbar } from '@components/SnackbarHost';
import { isLargePdf } from '@formats/limits';
import { useServices } from '@hooks/useServices';
import { indexInBackground } from '@services/passageSearch/indexLibrary';
import { getMessage } from '@strings/messages';

import { useReader, useReaderState } from './useReader';

/** Leaves time for the neighbouring pages to be prepared first. */
const BACKGROUND_CONVERSION_DELAY_MS = 1500;

/** Converts the rest of the book in the background, and updates and syncs the library on leaving. */
export function useReaderLifecycle(): void {
  const { passageIndex, sync } = useServices();
  const { book, publication, refreshSummary, publishPosition } = useReader();
  const isPageShown = useReaderState(state => state.location !== null);
  const hasSaveFailed = useReaderState(state => state.hasSaveFailed);

  useFocusEffect(
    useCallback(() => () => void publishPosition().then(sync.runSync), [publishPosition, sync]),
  );

  // The book is indexed for search once it is closed, so that no page turn waits for that.
  useEffect(() => () => indexInBackground(book, passageIndex), [book, passageIndex]);

  useEffect(() => {
    if (!isPageShown || isLargePdf(book)) {
      return;
    }
    const abortController = new AbortController();
    const timer = setTimeout(() => {
      // A section that cannot be converted is reported when the user reaches it.
      publication.convertAllSections(abortController.signal).then(refreshSummary, () => {});
    }, BACKGROUND_CONVERSION_DELAY_MS);
    return () => {
      clearTimeout(timer);
      abortController.abort();
    };
  }, [book, isPageShown, publication, refreshSummary]);

  useEffect(() => {
    if (hasSaveFailed) {
      showSnackbar(getMessage('reader.positionNotSaved'));
    }
  }, [hasSaveFailed]);
}
