import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useIsRendered } from '@hooks/useIsRendered';
import { useServices } from '@hooks/useServices';
import type { WorkerPage } from '@services/workerPage/workerPage';

import { PageWebView } from './PageWebView';

/** Keeps the page loaded between the jobs of one import, and then frees its memory. */
const WORKER_IDLE_TIMEOUT_MS = 20_000;
/** Keeps the translation model loaded while the user reads a page. */
const TRANSLATOR_IDLE_TIMEOUT_MS = 90_000;

interface HiddenPageProps<PageFunctions> {
  pageName: string;
  workerPage: WorkerPage<PageFunctions>;
  idleTimeoutMs: number;
}

export function WorkerPageHost(): ReactElement {
  const { translator, workerPage } = useServices();
  return (
    <>
      <HiddenPage
        pageName="worker"
        workerPage={workerPage}
        idleTimeoutMs={WORKER_IDLE_TIMEOUT_MS}
      />
      <HiddenPage
        pageName="translator"
        workerPage={translator.page}
        idleTimeoutMs={TRANSLATOR_IDLE_TIMEOUT_MS}
      />
    </>
  );
}

/** Mounts a hidden page on demand. iOS loads a WebView only if it is in the window. */
function HiddenPage<PageFunctions extends object>({
  pageName,
  workerPage,
  idleTimeoutMs,
}: HiddenPageProps<PageFunctions>): ReactElement | null {
  const hasJob = useStore(workerPage.store, state => state.hasJob);
  const isMounted = useIsRendered(hasJob, idleTimeoutMs);

  if (!isMounted) {
    return null;
  }
  return (
    <View aria-hidden style={styles.hidden}>
      <PageWebView<PageFunctions>
        pageName={pageName}
        label=""
        hostFunctions={workerPage.hostFunctions}
        onConnectionChange={page =>
          workerPage.store.setState({ page: page as PageFunctions | null })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
