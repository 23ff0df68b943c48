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

interface WorkerPageState<PageFunctions> {
  /** While this is true, the host keeps a WebView mounted and sets `page`. */
  hasJob: boolean;
  page: PageFunctions | null;
}

export interface WorkerPage<
  PageFunctions = WorkerPageFunctions,
> extends WorkerJobRunner<PageFunctions> {
  store: StoreApi<WorkerPageState<PageFunctions>>;
  hostFunctions: InputFileFunctions;
}

function waitForPage<PageFunctions>(
  store: StoreApi<WorkerPageState<PageFunctions>>,
): Promise<PageFunctions> {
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

export function createWorkerPage<PageFunctions = WorkerPageFunctions>(
  fileSystem: FileSystem,
  extraHostFunctions: object = {},
): WorkerPage<PageFunctions> {
  const store = createStore<WorkerPageState<PageFunctions>>(() => ({ hasJob: false, page: null }));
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
    hostFunctions: { ...extraHostFunctions, ...createInputFileFunctions(fileSystem, getInputPath) },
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
