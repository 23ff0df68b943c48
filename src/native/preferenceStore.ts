import { createMMKV } from 'react-native-mmkv';

import type { PreferenceStore } from '@platform/preferenceStore';

import { getAbsolutePath } from './dataDirectory';

// MMKV's default directory would be included in iCloud backups.
const storage = createMMKV({ id: 'preferences', path: getAbsolutePath('preferences') });

export const preferenceStore: PreferenceStore = {
  getValue: key => storage.getString(key),
  getAllValues: () =>
    Object.fromEntries(storage.getAllKeys().map(key => [key, storage.getString(key) ?? 'null'])),
  setValue: (key, value) => storage.set(key, value),
  clearValues: () => storage.clearAll(),
};
