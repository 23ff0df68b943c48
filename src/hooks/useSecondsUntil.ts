import { useSyncExternalStore } from 'react';

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, 250);
  return () => clearInterval(timer);
}

/** Counts down to `deadlineMs`, and stays at 0 after it. */
export function useSecondsUntil(deadlineMs: number): number {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)),
  );
}
