import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export function assertBundle(exportDirectory: string, platform: 'android' | 'ios'): void {
  const directory = join(exportDirectory, '_expo/static/js', platform);
  const sourceMapName = readdirSync(directory).find(name => name.endsWith('.map'));
  assert(sourceMapName, `${directory} has no source map`);
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(join(directory, sourceMapName), 'utf8'),
  );

  assert(
    sources.includes('/src/native/nativeAdapters.ts'),
    `${platform} lacks the native adapters`,
  );
  assert.deepEqual(
    sources.filter(path => /^\/(bench|dev|e2e|scripts|test)\//.test(path)),
    [],
  );
}
