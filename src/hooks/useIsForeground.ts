import { useSyncExternalStore } from 'react';

import { useEnvironment } from './useServices';

export function useIsForeground(): boolean {
  const { appLifecycle } = useEnvironment();
  return useSyncExternalStore(appLifecycle.addListener, appLifecycle.isForeground);
}
