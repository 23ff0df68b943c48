import type { FileSystem } from '@platform/fileSystem';

import type { DataChanges } from '../dataChanges';
import { getPackId, type LanguagePair } from './languages';
import { LANGUAGE_PACKS_DIRECTORY } from '../storage/paths';

export interface InstalledPack extends LanguagePair {
  sizeBytes: number;
}

/** Each file in it is named after its `ModelFileRole`. */
export function getPackDirectory(pack: LanguagePair): string {
  return `${LANGUAGE_PACKS_DIRECTORY}/${getPackId(pack)}`;
}

export async function listInstalledPacks(fileSystem: FileSystem): Promise<InstalledPack[]> {
  const entries = await fileSystem.listDirectory(LANGUAGE_PACKS_DIRECTORY);
  return Promise.all(
    entries.map(async ({ name }) => {
      const [source, target] = name.split('-');
      return {
        source,
        target,
        sizeBytes: await fileSystem.getSizeBytes(`${LANGUAGE_PACKS_DIRECTORY}/${name}`),
      };
    }),
  );
}

export async function deletePack(
  pack: LanguagePair,
  { dataChanges, fileSystem }: { dataChanges: DataChanges; fileSystem: FileSystem },
): Promise<void> {
  await fileSystem.deleteEntry(getPackDirectory(pack));
  dataChanges.notifyChange('languagePacks');
}
