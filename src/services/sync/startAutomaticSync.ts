import { HttpError } from '@api/http/httpError';

import type { Services } from '../createServices';

/** Syncs now, on coming to the foreground, on joining a network and when listening stops. */
export function startAutomaticSync({
  appLifecycle,
  networkState,
  readAloud,
  sync,
}: Services): void {
  function runSyncIf(condition: boolean): void {
    if (condition) {
      void sync.runSync();
    }
  }

  appLifecycle.addListener(isForeground => runSyncIf(isForeground));
  networkState.addListener(async isOnline => {
    // Android also reports changes of signal strength, so only unfinished work is resumed.
    const { activeRunCount, error, isWaitingForWifi } = sync.store.getState();
    const wasOffline = error instanceof HttpError && error.code === 'offline';
    const hasJoinedWifi = isWaitingForWifi && (await networkState.isOnWifi());
    runSyncIf(isOnline && activeRunCount === 0 && (wasOffline || hasJoinedWifi));
  });
  readAloud.store.subscribe(({ playback }, previous) =>
    runSyncIf(previous.playback?.status === 'playing' && playback?.status !== 'playing'),
  );
  void sync.runSync();
}
