import { toHex } from '@exodus/bytes/hex.js';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PlatformAdapters } from '@platform/adapters';
import { getMessage } from '@strings/messages';

import type { CredentialKind } from './credentialRules';
import type { Secrets } from '../storage/secrets';

/** Stored in secure storage. A biometric always has a PIN or a password behind it. */
export interface LockRecord {
  kind: CredentialKind;
  hash: string;
  salt: string;
  isBiometricEnabled: boolean;
  remainingAttemptCount: number;
  /** Epoch milliseconds before which no attempt is accepted. */
  waitUntil: number;
}

export interface AppLock {
  store: StoreApi<{ record: LockRecord | null; isLocked: boolean }>;
  /** Returns true and unlocks if `credential` is correct. A wrong one uses up an attempt. */
  verifyCredential(credential: string): Promise<boolean>;
  verifyBiometric(): Promise<boolean>;
  setCredential(kind: CredentialKind, credential: string): Promise<void>;
  /** Turning it on needs one successful biometric check. */
  setBiometricEnabled(isEnabled: boolean): Promise<void>;
  removeLock(): Promise<void>;
}

const LOCK_KEY = 'app-lock';
const BACKGROUND_TIMEOUT_MS = 60_000;
const WAIT_DURATION_MS = 30_000;
const FULL_ATTEMPTS = { remainingAttemptCount: 5, waitUntil: 0 };

export async function createAppLock({
  appLifecycle,
  biometrics,
  crypto,
  secrets,
}: Pick<PlatformAdapters, 'appLifecycle' | 'biometrics' | 'crypto'> & {
  secrets: Secrets;
}): Promise<AppLock> {
  const storedRecord: LockRecord | null = JSON.parse((await secrets.getSecret(LOCK_KEY)) ?? 'null');
  const store = createStore(() => ({
    // A clock that was set back must not lengthen the wait.
    record: storedRecord && {
      ...storedRecord,
      waitUntil: Math.min(storedRecord.waitUntil, Date.now() + WAIT_DURATION_MS),
    },
    isLocked: storedRecord !== null,
  }));
  const attemptMutex = new Mutex();
  let backgroundedAt: number | null = null;

  async function saveRecord(record: LockRecord): Promise<void> {
    await secrets.setSecret(LOCK_KEY, JSON.stringify(record));
    store.setState({ record });
  }

  async function hashCredential(credential: string, salt: string): Promise<string> {
    return toHex(await crypto.deriveScryptKey(credential.normalize('NFKC'), salt));
  }

  async function unlockApp(record: LockRecord): Promise<true> {
    await saveRecord({ ...record, ...FULL_ATTEMPTS });
    store.setState({ isLocked: false });
    return true;
  }

  async function verifyCredential(credential: string): Promise<boolean> {
    const { record } = store.getState();
    if (!record || Date.now() < record.waitUntil) {
      return false;
    }
    const failedRecord =
      record.remainingAttemptCount > 1
        ? { ...record, remainingAttemptCount: record.remainingAttemptCount - 1 }
        : { ...record, ...FULL_ATTEMPTS, waitUntil: Date.now() + WAIT_DURATION_MS };
    // The failure is stored first, so that killing the app during the check does not undo it.
    await secrets.setSecret(LOCK_KEY, JSON.stringify(failedRecord));
    if ((await hashCredential(credential, record.salt)) === record.hash) {
      return unlockApp(record);
    }
    store.setState({ record: failedRecord });
    return false;
  }

  function promptForBiometric(): Promise<boolean> {
    return biometrics.authenticateUser(
      getMessage('lock.biometricPrompt'),
      getMessage('common.cancel'),
    );
  }

  // Timers stop in the background, so the time away is measured from timestamps.
  appLifecycle.addListener(isForeground => {
    const elapsedMs = Date.now() - (backgroundedAt ?? Date.now());
    backgroundedAt = isForeground ? null : (backgroundedAt ?? Date.now());
    if (isForeground && (elapsedMs >= BACKGROUND_TIMEOUT_MS || elapsedMs < 0)) {
      store.setState(({ record }) => ({ isLocked: record !== null }));
    }
  });

  return {
    store,
    verifyCredential: credential => attemptMutex.runExclusive(() => verifyCredential(credential)),

    async verifyBiometric() {
      const { record } = store.getState();
      return record?.isBiometricEnabled && (await promptForBiometric()) ? unlockApp(record) : false;
    },

    async setCredential(kind, credential) {
      const salt = crypto.createUuid();
      const hash = await hashCredential(credential, salt);
      const isBiometricEnabled = store.getState().record?.isBiometricEnabled ?? false;
      await saveRecord({ kind, hash, salt, isBiometricEnabled, ...FULL_ATTEMPTS });
    },

    async setBiometricEnabled(isBiometricEnabled) {
      const { record } = store.getState();
      if (record && (!isBiometricEnabled || (await promptForBiometric()))) {
        await saveRecord({ ...record, isBiometricEnabled });
      }
    },

    async removeLock() {
      await secrets.deleteSecret(LOCK_KEY);
      store.setState({ record: null, isLocked: false });
    },
  };
}
