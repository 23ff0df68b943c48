import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useIsRendered } from '@hooks/useIsRendered';
import { useServices } from '@hooks/useServices';
import type { WorkerPageFunctions } from '@platform/rpc/workerPage';

import { PageWebView } from './PageWebView';

/** Keeps the page loaded between the jobs of one import, and then frees its memory. */
const IDLE_TIMEOUT_MS = 20_000;

/** Mounts the hidden worker page on demand. iOS loads a WebView only if it is in the window. */
export function WorkerPageHost(): ReactElement | null {
  const { workerPage } = useServices();
  const hasJob = useStore(workerPage.store, state => state.hasJob);
  const isMounted = useIsRendered(hasJob, IDLE_TIMEOUT_MS);

  if (!isMounted) {
    return null;
  }
  return (
    <View aria-hidden style={styles.hidden}>
      <PageWebView<WorkerPageFunctions>
        pageName="worker"
        label=""
        hostFunctions={workerPage.hostFunctions}
        onConnectionChange={page => workerPage.store.setState({ page })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
