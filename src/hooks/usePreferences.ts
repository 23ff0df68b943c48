import { useSyncExternalStore } from 'react';

import type { PreferenceDefinition } from '@services/preferences/preferences';

import { useEnvironment } from './useServices';

type PreferenceUpdater<Value> = (changes: Partial<Value>) => void;

function usePreferenceSelector<Value, Selected>(
  definition: PreferenceDefinition<Value>,
  selectValue: (value: Value) => Selected,
): Selected {
  const { preferences } = useEnvironment();
  return useSyncExternalStore(
    listener => preferences.addListener(definition, listener),
    () => selectValue(preferences.getPreference(definition)),
  );
}

/** Returns one setting. The component renders again only when that one changes. */
export function usePreferenceField<Value extends object, Key extends keyof Value>(
  definition: PreferenceDefinition<Value>,
  key: Key,
): Value[Key] {
  return usePreferenceSelector(definition, value => value[key]);
}

export function useUpdatePreferences<Value extends object>(
  definition: PreferenceDefinition<Value>,
): PreferenceUpdater<Value> {
  const { preferences } = useEnvironment();
  return changes =>
    preferences.setPreference(definition, { ...preferences.getPreference(definition), ...changes });
}

/** Returns a group of settings, and a function that stores changes to some of its fields. */
export function usePreferences<Value extends object>(
  definition: PreferenceDefinition<Value>,
): [Value, PreferenceUpdater<Value>] {
  return [usePreferenceSelector(definition, value => value), useUpdatePreferences(definition)];
}
