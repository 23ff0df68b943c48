import { useEffect, useEffectEvent } from 'react';

import { showSnackbar } from '@components/SnackbarHost';
import { useServices } from '@hooks/useServices';
import { attachInterlinear } from '@services/translation/interlinear';
import { describeError } from '@strings/describeError';

import { useBookLanguages } from './useBookLanguages';
import { useReader } from '../../hooks/useReader';

/** Translates the open book's pages while it is mounted and the packs are installed. */
export function InterlinearTranslator({ onFailure }: { onFailure(): void }): null {
  const services = useServices();
  const reader = useReader();
  const { pair, canTranslate } = useBookLanguages();
  const { source, target } = pair;

  const handleError = useEffectEvent((error: unknown) => {
    showSnackbar(describeError(error).title);
    onFailure();
  });
  useEffect(
    () =>
      canTranslate
        ? attachInterlinear(reader, { source, target }, error => handleError(error), services)
        : undefined,
    [canTranslate, reader, services, source, target],
  );
  return null;
}
