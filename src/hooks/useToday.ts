import { useEffect, useState } from 'react';

import { getLocalDate, getNextMidnightMs } from '@services/localDates';

import { useEnvironment } from './useServices';

/** Returns the local date. It changes at midnight, and on resume in another day or time zone. */
export function useToday(): string {
  const { appLifecycle } = useEnvironment();
  const [timeMs, setTimeMs] = useState(Date.now);

  useEffect(() => {
    const updateTime = (): void => setTimeMs(Date.now());
    const timer = setTimeout(updateTime, getNextMidnightMs(timeMs) - timeMs);
    const unsubscribe = appLifecycle.addListener(updateTime);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appLifecycle, timeMs]);

  return getLocalDate(timeMs);
}
