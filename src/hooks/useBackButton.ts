import { useEffect, useEffectEvent } from 'react';

import { useEnvironment } from './useServices';

/** While enabled, Android's Back calls `onPress` in place of leaving the screen. */
export function useBackButton(onPress: () => void, isEnabled: boolean = true): void {
  const { backButton } = useEnvironment();
  const handlePress = useEffectEvent(onPress);
  useEffect(
    () => (isEnabled ? backButton.addListener(() => handlePress()) : undefined),
    [backButton, isEnabled],
  );
}
