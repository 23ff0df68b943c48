import { createMMKV } from 'react-native-mmkv';

import type { PreferenceStore } from '@platform/preferenceStore';

import { getAbsolutePath } from './dataDirectory';

// MMKV's default directory would be included in iCloud backups.
const storage = createMMKV({ id: 'preferences', path: getAbsolutePath('preferences') });

export const preferenceStore: PreferenceStore = {
  getValue: key => storage.getString(key),
  setValue: (key, value) => storage.set(key, value),
  clearValues: () => storage.clearAll(),
};
