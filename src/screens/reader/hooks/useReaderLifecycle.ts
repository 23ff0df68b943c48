import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { showSnackbar } from '@components/SnackbarHost';
import { useServices } from '@hooks/useServices';
import { indexInBackground } from '@services/passageSearch/indexLibrary';
import { getMessage } from '@strings/messages';

import { useReader, useReaderState } from './useReader';

/** Leaves time for the neighbouring pages to be prepared first. */
const BACKGROUND_CONVERSION_DELAY_MS = 1500;

/** Converts the rest of the book in the background, and updates the library on leaving. */
export function useReaderLifecycle(): void {
  const { passageIndex } = useServices();
  const { book, publication, refreshSummary, publishPosition } = useReader();
  const isPageShown = useReaderState(state => state.location !== null);
  const hasSaveFailed = useReaderState(state => state.hasSaveFailed);

  useFocusEffect(useCallback(() => () => void publishPosition(), [publishPosition]));

  // The book is indexed for search once it is closed, so that no page turn waits for that.
  useEffect(() => () => indexInBackground(book, passageIndex), [book, passageIndex]);

  useEffect(() => {
    if (!isPageShown) {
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
  }, [isPageShown, publication, refreshSummary]);

  useEffect(() => {
    if (hasSaveFailed) {
      showSnackbar(getMessage('reader.positionNotSaved'));
    }
  }, [hasSaveFailed]);
}
