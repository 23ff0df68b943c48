import type { PlatformAdapters } from '@platform/adapters';
import type { BundledAssetName } from '@platform/bundledAssets';

import { deleteOtherVersions } from './deleteOtherVersions';
import { ASSETS_DIRECTORY } from './paths';
import { runInTemporaryDirectory } from './temporaryDirectory';
import { memoizeAsync } from '../tasks/memoizeAsync';

export interface AssetInstaller {
  /** Extracts a bundled archive, once per content hash, and returns its directory. */
  installAsset(name: BundledAssetName): Promise<string>;
}

export function createAssetInstaller(
  adapters: Pick<PlatformAdapters, 'bundledAssets' | 'crypto' | 'fileSystem' | 'zipArchive'>,
): AssetInstaller {
  const { bundledAssets, fileSystem, zipArchive } = adapters;

  async function installAsset(name: BundledAssetName): Promise<string> {
    const { uri, contentHash } = await bundledAssets.loadAsset(name);
    const directory = `${ASSETS_DIRECTORY}/${name}/${contentHash}`;
    if (await fileSystem.hasEntry(directory)) {
      return directory;
    }

    await deleteOtherVersions(fileSystem, `${ASSETS_DIRECTORY}/${name}`, contentHash);
    await runInTemporaryDirectory(adapters, async temporaryDirectory => {
      const archivePath = `${temporaryDirectory}/archive.zip`;
      const outputDirectory = `${temporaryDirectory}/output`;
      await fileSystem.copyFromUri(uri, archivePath);
      const entryNames = (await zipArchive.listEntries(archivePath)).map(entry => entry.name);
      await zipArchive.extractEntries(archivePath, entryNames, outputDirectory);
      await fileSystem.moveEntry(outputDirectory, directory);
    });
    return directory;
  }

  return { installAsset: memoizeAsync(installAsset) };
}
