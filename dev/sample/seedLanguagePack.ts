import { pathToFileURL } from 'node:url';

import type { FileSystem } from '@platform/fileSystem';
import { getPackDirectory } from '@services/translation/installedPacks';
import type { LanguagePair } from '@services/translation/languages';

import { SYNTHETIC_PACK_PATHS } from '../standInServers/packRegistry';

/** Installs the synthetic pack, which knows eight English words. */
export async function seedLanguagePack(
  { fileSystem }: { fileSystem: FileSystem },
  pack: LanguagePair = { source: 'en', target: 'es' },
): Promise<void> {
  for (const [role, path] of Object.entries(SYNTHETIC_PACK_PATHS)) {
    await fileSystem.copyFromUri(pathToFileURL(path).href, `${getPackDirectory(pack)}/${role}`);
  }
}
