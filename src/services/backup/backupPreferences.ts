import { mapValues, pickBy, union } from 'lodash-es';
import { z } from 'zod';

import type { PreferenceStore } from '@platform/preferenceStore';

import { DEVICE_KEY_PREFIX } from '../preferences/devicePreferences';
import { PRIVACY_PREFERENCES } from '../preferences/privacyPreferences';

type PreferenceValues = Record<string, unknown>;

/** A restore must neither copy a device's id nor lift the network block. */
function isPortableKey(key: string): boolean {
  return !key.startsWith(DEVICE_KEY_PREFIX) && key !== PRIVACY_PREFERENCES.key;
}

export function serializePreferences(store: PreferenceStore): string {
  const jsonByKey = pickBy(store.getAllValues(), (_json, key) => isPortableKey(key));
  return JSON.stringify(mapValues(jsonByKey, json => JSON.parse(json)));
}

export function parsePreferences(json: string): PreferenceValues {
  return z.record(z.string(), z.unknown()).parse(JSON.parse(json));
}

/** A key that `values` lacks is set to null, which every preference reads as its default. */
export function replacePreferences(store: PreferenceStore, values: PreferenceValues): void {
  const keys = union(Object.keys(store.getAllValues()), Object.keys(values));
  for (const key of keys.filter(isPortableKey)) {
    store.setValue(key, JSON.stringify(values[key] ?? null));
  }
}
