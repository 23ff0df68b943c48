import mitt from 'mitt';
import type { ZodType } from 'zod';

import type { PreferenceStore } from '@platform/preferenceStore';
import type { Unsubscribe } from '@platform/system';

export interface PreferenceDefinition<Value> {
  key: string;
  /**
   * Must accept any input, by means of `catch`, which also supplies the default. An object has a
   * `catch` on each field, so that a missing or invalid field does not reset the others.
   */
  schema: ZodType<Value>;
}

export interface Preferences {
  /** Returns the same object until the preference changes. */
  getPreference<Value>(definition: PreferenceDefinition<Value>): Value;
  setPreference<Value>(definition: PreferenceDefinition<Value>, value: Value): void;
  addListener(definition: { key: string }, listener: () => void): Unsubscribe;
}

export function createPreferences(store: PreferenceStore): Preferences {
  const valuesByKey = new Map<string, unknown>();
  const emitter = mitt<Record<string, undefined>>();

  return {
    getPreference<Value>({ key, schema }: PreferenceDefinition<Value>): Value {
      if (!valuesByKey.has(key)) {
        const json = store.getValue(key);
        valuesByKey.set(key, schema.parse(json === undefined ? undefined : JSON.parse(json)));
      }
      return valuesByKey.get(key) as Value;
    },

    setPreference({ key }, value) {
      store.setValue(key, JSON.stringify(value));
      valuesByKey.set(key, value);
      emitter.emit(key);
    },

    addListener({ key }, listener) {
      emitter.on(key, listener);
      return () => emitter.off(key, listener);
    },
  };
}
