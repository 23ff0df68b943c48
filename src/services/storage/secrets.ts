import { Mutex } from 'async-mutex';
import { union, without } from 'lodash-es';

import type { SecretStore } from '@platform/security';

/** Use this in place of the adapter, so that a wipe can find every secret. */
export interface Secrets extends SecretStore {
  deleteAllSecrets(): Promise<void>;
}

// The system's store cannot list its keys.
const KEY_LIST_KEY = 'keys';

export function createSecrets(store: SecretStore): Secrets {
  const mutex = new Mutex();
  const readKeys = async (): Promise<string[]> =>
    JSON.parse((await store.getSecret(KEY_LIST_KEY)) ?? '[]');
  const writeKeys = (keys: string[]): Promise<void> =>
    store.setSecret(KEY_LIST_KEY, JSON.stringify(keys));

  return {
    getSecret: key => mutex.runExclusive(() => store.getSecret(key)),

    setSecret: (key, value) =>
      mutex.runExclusive(async () => {
        await writeKeys(union(await readKeys(), [key]));
        await store.setSecret(key, value);
      }),

    deleteSecret: key =>
      mutex.runExclusive(async () => {
        await store.deleteSecret(key);
        await writeKeys(without(await readKeys(), key));
      }),

    deleteAllSecrets: () =>
      mutex.runExclusive(async () => {
        for (const key of [...(await readKeys()), KEY_LIST_KEY]) {
          await store.deleteSecret(key);
        }
      }),
  };
}
