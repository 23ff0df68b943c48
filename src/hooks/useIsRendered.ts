import { useEffect, useState } from 'react';

import { TRANSITION_DURATION_MS } from '@theme/tokens';

/** True while `isVisible` is, and for `unmountDelayMs` afterwards. */
export function useIsRendered(
  isVisible: boolean,
  unmountDelayMs: number = TRANSITION_DURATION_MS,
): boolean {
  const [isRendered, setIsRendered] = useState(isVisible);
  if (isVisible && !isRendered) {
    setIsRendered(true);
  }
  useEffect(() => {
    const timer = setTimeout(() => setIsRendered(isVisible), unmountDelayMs);
    return () => clearTimeout(timer);
  }, [isVisible, unmountDelayMs]);
  return isRendered;
}
