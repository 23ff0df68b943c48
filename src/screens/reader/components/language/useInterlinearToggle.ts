import { without } from 'lodash-es';

import { usePreferences } from '@hooks/usePreferences';
import { LANGUAGE_PREFERENCES } from '@services/preferences/languagePreferences';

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
