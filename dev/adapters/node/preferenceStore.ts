import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import type { PreferenceStore } from '@platform/preferenceStore';

import type { PathResolver } from './fileSystem';

export function createNodePreferenceStore(resolvePath: PathResolver): PreferenceStore {
  const filePath = resolvePath('preferences.json');

  function getAllValues(): Record<string, string> {
    return existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : {};
  }

  return {
    getAllValues,
    clearValues: () => writeFileSync(filePath, '{}'),
    getValue: key => getAllValues()[key],
    setValue(key, value) {
      writeFileSync(filePath, JSON.stringify({ ...getAllValues(), [key]: value }));
    },
  };
}
