import { without } from 'lodash-es';
import { useEffect, useEffectEvent } from 'react';

import { showSnackbar } from '@components/SnackbarHost';
import { usePreferences } from '@hooks/usePreferences';
import { useServices } from '@hooks/useServices';
import { LANGUAGE_PREFERENCES } from '@services/preferences/languagePreferences';
import { attachInterlinear } from '@services/translation/interlinear';
import { describeError } from '@strings/describeError';

import { useBookLanguages } from './useBookLanguages';
import { useReader } from '../../hooks/useReader';

/** Returns whether interlinear text is on for the open book, and a function that changes it. */
export function useInterlinearToggle(): [boolean, (isEnabled: boolean) => void] {
  const { book } = useReader();
  const [{ interlinearBookIds }, updatePreferences] = usePreferences(LANGUAGE_PREFERENCES);
  const otherIds = without(interlinearBookIds, book.id);
  return [
    interlinearBookIds.includes(book.id),
    isEnabled =>
      updatePreferences({ interlinearBookIds: isEnabled ? [...otherIds, book.id] : otherIds }),
  ];
}

/** Translates the open book's pages while interlinear text is on. A failure turns it off. */
export function useInterlinear(): void {
  const services = useServices();
  const reader = useReader();
  const {
    pair: { source, target },
    canTranslate,
  } = useBookLanguages();
  const [isEnabled, setIsEnabled] = useInterlinearToggle();
  const isActive = isEnabled && canTranslate;

  const handleError = useEffectEvent((error: unknown) => {
    setIsEnabled(false);
    showSnackbar(describeError(error).title);
  });
  useEffect(
    () =>
      isActive
        ? attachInterlinear(reader, { source, target }, error => handleError(error), services)
        : undefined,
    [isActive, reader, services, source, target],
  );
}
