import { sample } from 'lodash-es';
import { useEffect, useState } from 'react';

import { useIsForeground } from '@hooks/useIsForeground';
import { useServices } from '@hooks/useServices';
import { getMessage } from '@strings/messages';

// New at each launch, so that the network learns neither the owner's name nor a stable identifier.
const DEVICE_NAME = (['nearby.nameColors', 'nearby.nameAnimals'] as const)
  .map(key => sample(getMessage(key).split(' ')))
  .join(' ');

/** Keeps the server open, and the display on, while the caller is mounted and in the foreground. */
export function useNearbyServer(): { hasFailed: boolean; retryOpening(): void } {
  const { display, nearby } = useServices();
  const isForeground = useIsForeground();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (isForeground && !hasFailed) {
      nearby.openServer(DEVICE_NAME).catch(() => setHasFailed(true));
      void display.setKeepAwake(true);
      return () => {
        void nearby.closeServer();
        void display.setKeepAwake(false);
      };
    }
  }, [display, hasFailed, isForeground, nearby]);

  return { hasFailed, retryOpening: () => setHasFailed(false) };
}
