import { useEffect, useState } from 'react';

import { useEnvironment } from './useServices';

export function useIsOnline(): boolean {
  const { networkState } = useEnvironment();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    void networkState.isOnline().then(setIsOnline);
    return networkState.addListener(setIsOnline);
  }, [networkState]);
  return isOnline;
}
