import { Mutex } from 'async-mutex';
import mitt, { type Emitter } from 'mitt';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { HttpClient } from '@api/http/httpClient';
import { HttpError } from '@api/http/httpError';
import {
  createWebDavClient,
  type WebDavAccount,
  type WebDavClient,
} from '@api/webdav/webDavClient';
import type { Book } from '@database/queries/books';
import { clearSyncState, findCheckpoint } from '@database/queries/syncState';
import { parseJson } from '@formats/parseJson';
import { convertToTransferError, TransferError } from '@formats/transferError';
import type { NetworkState } from '@platform/network';
import { getMessage } from '@strings/messages';

import type { RemoteBookChange } from './mergeSnapshot';
import { SYNC_ACCOUNT_SCHEMA } from './syncAccount';
import { syncRecords, type RecordSyncDependencies } from './syncRecords';
import {
  deleteLocalCopy,
  downloadCovers,
  downloadLibraryFile,
  listPendingUploads,
  uploadLibraryFiles,
} from './transferFiles';
import { SYNC_PREFERENCES } from '../preferences/devicePreferences';
import type { Preferences } from '../preferences/preferences';
import type { Secrets } from '../storage/secrets';
import { runAsTask } from '../tasks/runAsTask';
import type { TaskQueue } from '../tasks/taskQueue';

interface SyncState {
  /** Null while sync is off. */
  account: WebDavAccount | null;
  activeRunCount: number;
  lastSyncAt: number | null;
  /** The failure of the last run, or null. */
  error: unknown;
  isWaitingForWifi: boolean;
}

export interface Sync {
  store: StoreApi<SyncState>;
  events: Emitter<{ bookChange: RemoteBookChange }>;
  /** Null turns sync off. Neither the library nor the server is changed. */
  setAccount(account: WebDavAccount | null): Promise<void>;
  /** Syncs records and then files, if there is an account. A failure goes to `store`. */
  runSync(): Promise<void>;
  /** Returns false if there is no account, or the server has no intact copy. */
  downloadFile(path: string, signal: AbortSignal): Promise<boolean>;
  /** Runs as a task. Returns null if the user cancels it. */
  downloadBook(book: Book, onProgress?: (fraction: number) => void): Promise<Book | null>;
  removeDownload(book: Book): Promise<void>;
}

interface SyncDependencies extends Omit<RecordSyncDependencies, 'reportBookChange'> {
  httpClient: HttpClient;
  networkState: NetworkState;
  preferences: Preferences;
  secrets: Secrets;
  taskQueue: TaskQueue;
}

/** The address is stored with the password, because its path can contain a token. */
const ACCOUNT_SECRET_KEY = 'sync.account';

export async function createSync(dependencies: SyncDependencies): Promise<Sync> {
  const { database, dataChanges, httpClient, networkState, preferences, secrets, taskQueue } =
    dependencies;
  const events: Sync['events'] = mitt();
  const accountJson = await secrets.getSecret(ACCOUNT_SECRET_KEY);
  const checkpoint = await findCheckpoint(database);
  const store = createStore<SyncState>(() => ({
    account: parseJson(accountJson ?? '', SYNC_ACCOUNT_SCHEMA),
    activeRunCount: 0,
    lastSyncAt: checkpoint?.lastSyncAt ?? null,
    error: null,
    isWaitingForWifi: false,
  }));
  // Separate, so that a long upload of books does not delay positions and notes.
  const recordMutex = new Mutex();
  const fileMutex = new Mutex();
  let accountController = new AbortController();

  function createClient(...signals: AbortSignal[]): WebDavClient {
    const { account } = store.getState();
    if (!account) {
      throw new TransferError('not-connected', 'No sync account is set');
    }
    return createWebDavClient(
      account,
      httpClient,
      AbortSignal.any([accountController.signal, ...signals]),
    );
  }

  async function canTransferFiles(): Promise<boolean> {
    return !preferences.getPreference(SYNC_PREFERENCES).isWifiRequired || networkState.isOnWifi();
  }

  async function runRecordPhase(): Promise<void> {
    const { lastSyncAt } = await syncRecords(createClient(), {
      ...dependencies,
      reportBookChange: change => events.emit('bookChange', change),
    });
    store.setState({ lastSyncAt, error: null });
  }

  async function transferFiles(wifiSignal: AbortSignal): Promise<void> {
    await downloadCovers(createClient(wifiSignal), dependencies);
    if ((await listPendingUploads(dependencies)).length > 0) {
      await runAsTask(
        taskQueue,
        { kind: 'upload', subject: getMessage('sync.uploadSubject') },
        task =>
          uploadLibraryFiles(
            createClient(wifiSignal, task.signal),
            task.reportProgress,
            dependencies,
          ),
      );
    }
  }

  /** Leaving Wi-Fi aborts the transfers, which is not a failure. */
  async function runFilePhase(): Promise<void> {
    const wifiController = new AbortController();
    const removeListener = networkState.addListener(async () => {
      if (!(await canTransferFiles())) {
        wifiController.abort();
      }
    });
    try {
      if (await canTransferFiles()) {
        await transferFiles(wifiController.signal);
      }
    } catch (error) {
      if (!wifiController.signal.aborted) {
        throw error;
      }
    } finally {
      removeListener();
    }
    store.setState({
      isWaitingForWifi:
        !(await canTransferFiles()) && (await listPendingUploads(dependencies)).length > 0,
    });
  }

  return {
    store,
    events,

    async setAccount(account) {
      accountController.abort();
      const releases = [await recordMutex.acquire(), await fileMutex.acquire()];
      try {
        await database.runTransaction(clearSyncState);
        await (account
          ? secrets.setSecret(ACCOUNT_SECRET_KEY, JSON.stringify(account))
          : secrets.deleteSecret(ACCOUNT_SECRET_KEY));
        store.setState({ account, lastSyncAt: null, error: null, isWaitingForWifi: false });
      } finally {
        accountController = new AbortController();
        releases.forEach(releaseMutex => releaseMutex());
      }
    },

    async runSync() {
      if (!store.getState().account) {
        return;
      }
      const { signal } = accountController;
      store.setState(state => ({ activeRunCount: state.activeRunCount + 1 }));
      try {
        await recordMutex.runExclusive(runRecordPhase);
        await fileMutex.runExclusive(runFilePhase);
      } catch (error) {
        const failure =
          error instanceof HttpError ? error : convertToTransferError(error, 'incomplete-transfer');
        store.setState({ error: signal.aborted ? null : failure });
      } finally {
        store.setState(state => ({ activeRunCount: state.activeRunCount - 1 }));
      }
    },

    downloadFile: async (path, signal) =>
      store.getState().account !== null &&
      downloadLibraryFile(createClient(signal), path, dependencies),

    downloadBook: (book, onProgress) =>
      runAsTask(taskQueue, { kind: 'bookDownload', subject: book.title }, async task => {
        const client = createClient(task.signal);
        const isStored = await downloadLibraryFile(
          client,
          book.filePath,
          dependencies,
          receivedBytes => {
            task.reportProgress({ completedCount: receivedBytes, totalCount: book.sizeBytes });
            onProgress?.(receivedBytes / book.sizeBytes);
          },
        );
        if (!isStored) {
          throw new TransferError(
            'not-uploaded',
            `The server has no intact copy of ${book.filePath}`,
          );
        }
        dataChanges.notifyChange('books');
        return book;
      }),

    removeDownload: async book => deleteLocalCopy(createClient(), book, dependencies),
  };
}
