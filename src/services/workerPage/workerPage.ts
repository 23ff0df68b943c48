import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileSystem } from '@platform/fileSystem';
import type {
  InputFileFunctions,
  WorkerJobRunner,
  WorkerPageFunctions,
} from '@platform/rpc/workerPage';

import { createInputFileFunctions } from './inputFileFunctions';

const CONNECT_TIMEOUT_MS = 30_000;

interface WorkerPageState {
  /** While this is true, the host keeps a WebView mounted and sets `page`. */
  hasJob: boolean;
  page: WorkerPageFunctions | null;
}

export interface WorkerPage extends WorkerJobRunner {
  store: StoreApi<WorkerPageState>;
  hostFunctions: InputFileFunctions;
}

function waitForPage(store: StoreApi<WorkerPageState>): Promise<WorkerPageFunctions> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      unsubscribe();
      reject(new Error(`Worker page did not connect within ${CONNECT_TIMEOUT_MS} ms`));
    }, CONNECT_TIMEOUT_MS);
    const unsubscribe = store.subscribe(({ page }) => {
      if (page) {
        clearTimeout(timer);
        unsubscribe();
        resolve(page);
      }
    });
  });
}

export function createWorkerPage(fileSystem: FileSystem): WorkerPage {
  const store = createStore<WorkerPageState>(() => ({ hasJob: false, page: null }));
  const mutex = new Mutex();
  let currentInputPath: string | null = null;

  function getInputPath(): string {
    if (currentInputPath === null) {
      throw new Error('Worker page requested its input file while no job is running');
    }
    return currentInputPath;
  }

  return {
    store,
    hostFunctions: createInputFileFunctions(fileSystem, getInputPath),
    runJob: (inputPath, job) =>
      mutex.runExclusive(async () => {
        currentInputPath = inputPath;
        store.setState({ hasJob: true });
        try {
          return await job(store.getState().page ?? (await waitForPage(store)));
        } finally {
          currentInputPath = null;
          store.setState({ hasJob: false });
        }
      }),
  };
}
