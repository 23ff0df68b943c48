import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { findMatches, type HardcoverMatch } from '@api/hardcover/findMatches';
import { createHardcoverClient, HardcoverRefusalError } from '@api/hardcover/hardcoverClient';
import { OPERATIONS } from '@api/hardcover/operations';
import type { HttpClient } from '@api/http/httpClient';
import { HttpError } from '@api/http/httpError';
import type { Database } from '@database/database';
import type { Book } from '@database/queries/books';
import {
  deleteAllHardcoverLinks,
  deleteHardcoverLink,
  insertHardcoverLink,
  listHardcoverLinks,
  updateHardcoverLink,
  type HardcoverLink,
} from '@database/queries/hardcoverLinks';
import type { PlatformAdapters } from '@platform/adapters';

import {
  getStateToSend,
  isLinkPending,
  sendReadingState,
  type HardcoverAccount,
} from './sendReadingState';
import type { DataChanges } from '../dataChanges';
import type { Secrets } from '../storage/secrets';

export interface Hardcover {
  /** `error` is why the pending updates have not been sent. */
  store: StoreApi<{ account: HardcoverAccount | null; error: unknown }>;
  /** Checks `pastedToken` with Hardcover, and stores it only if it is accepted. */
  connectAccount(pastedToken: string): Promise<void>;
  disconnectAccount(): Promise<void>;
  findMatches(book: Book): Promise<HardcoverMatch[]>;
  linkBook(bookId: string, match: HardcoverMatch): Promise<void>;
  unlinkBook(bookId: string): Promise<void>;
  /** Never rejects. After a failure it runs again by itself, with exponential backoff. */
  sendPendingUpdates(): Promise<void>;
}

interface HardcoverDependencies extends Pick<PlatformAdapters, 'networkState'> {
  database: Database;
  dataChanges: DataChanges;
  httpClient: HttpClient;
  secrets: Secrets;
}

const ACCOUNT_KEY = 'hardcover';
const FIRST_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 3_600_000;

export async function createHardcover({
  database,
  dataChanges,
  httpClient,
  networkState,
  secrets,
}: HardcoverDependencies): Promise<Hardcover> {
  const bindToken = createHardcoverClient(httpClient);
  const storedAccount: HardcoverAccount | null = JSON.parse(
    (await secrets.getSecret(ACCOUNT_KEY)) ?? 'null',
  );
  const store = createStore(() => ({ account: storedAccount, error: null as unknown }));
  const sendMutex = new Mutex();
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function saveAccount(account: HardcoverAccount): Promise<void> {
    await secrets.setSecret(ACCOUNT_KEY, JSON.stringify(account));
    store.setState({ account });
  }

  async function sendLink(account: HardcoverAccount, link: HardcoverLink): Promise<void> {
    let refusal: string | null = null;
    try {
      await sendReadingState(bindToken(account.token), account, link);
    } catch (error) {
      if (error instanceof HttpError && error.code === 'unauthorized') {
        return saveAccount({ ...account, isTokenExpired: true });
      }
      if (!(error instanceof HardcoverRefusalError)) {
        throw error;
      }
      refusal = error.message;
    }
    await updateHardcoverLink(database, link.bookId, { ...getStateToSend(link), refusal });
    dataChanges.notifyChange('hardcoverLinks');
  }

  /** Reads the queue again for each book, so that one which was unlinked meanwhile is not sent. */
  async function drainQueue(): Promise<void> {
    const { account } = store.getState();
    const link =
      account &&
      !account.isTokenExpired &&
      (await listHardcoverLinks(database)).find(isLinkPending);
    if (account && link) {
      await sendLink(account, link);
      await drainQueue();
    }
  }

  function sendPendingUpdates(): Promise<void> {
    return sendMutex.runExclusive(async () => {
      clearTimeout(retryTimer);
      try {
        await drainQueue();
        failureCount = 0;
        store.setState({ error: null });
      } catch (error) {
        const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount++, MAX_RETRY_DELAY_MS);
        retryTimer = setTimeout(sendPendingUpdates, delayMs);
        store.setState({ error });
      }
    });
  }

  dataChanges.addListener(topic => topic === 'books' && failureCount === 0 && sendPendingUpdates());
  networkState.addListener(isOnline => isOnline && sendPendingUpdates());
  void sendPendingUpdates();

  return {
    store,
    sendPendingUpdates,
    findMatches: book => findMatches(bindToken(store.getState().account?.token ?? ''), book),

    async connectAccount(pastedToken) {
      const token = pastedToken.trim().replace(/^Bearer\s+/i, '');
      const [viewer] = (await bindToken(token)(OPERATIONS.getViewer)).me;
      await saveAccount({
        token,
        userId: viewer.id,
        username: viewer.username ?? '',
        privacySettingId: viewer.account_privacy_setting_id,
        isTokenExpired: false,
      });
      void sendPendingUpdates();
    },

    async disconnectAccount() {
      await deleteAllHardcoverLinks(database);
      await sendMutex.runExclusive(() => secrets.deleteSecret(ACCOUNT_KEY));
      store.setState({ account: null, error: null });
      dataChanges.notifyChange('hardcoverLinks');
    },

    async linkBook(bookId, { hardcoverId, editionId, pageCount, title }) {
      await insertHardcoverLink(database, { bookId, hardcoverId, editionId, pageCount, title });
      dataChanges.notifyChange('hardcoverLinks');
      void sendPendingUpdates();
    },

    async unlinkBook(bookId) {
      await deleteHardcoverLink(database, bookId);
      dataChanges.notifyChange('hardcoverLinks');
    },
  };
}
