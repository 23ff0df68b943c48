import { useEffect, useEffectEvent } from 'react';

import { usePreferenceField } from '@hooks/usePreferences';
import type { ViewerTap } from '@platform/viewer';
import { LANGUAGE_PREFERENCES } from '@services/preferences/languagePreferences';

import { useReader } from '../../hooks/useReader';

/** Call it in a parent of `AnnotationLayer`, so that a highlight's tap handler is added first. */
export function useTapToDefine(): void {
  const reader = useReader();
  const mode = usePreferenceField(LANGUAGE_PREFERENCES, 'tapToDefine');
  const handleTap = useEffectEvent(({ word, isInCenter }: ViewerTap): boolean => {
    if (!word || mode === 'off' || (isInCenter && mode === 'outsideCenter')) {
      return false;
    }
    reader.openPanel({ name: 'lookup', tab: 'define', selection: word });
    return true;
  });
  useEffect(() => reader.addTapHandler(tap => handleTap(tap)), [reader]);
}
