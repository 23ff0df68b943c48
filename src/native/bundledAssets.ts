import { Asset } from 'expo-asset';

import type { BundledAssetName, BundledAssets } from '@platform/bundledAssets';

import pagesAssetId from '../../generated/pages.zip';

const ASSET_IDS: Record<BundledAssetName, number> = {
  pages: pagesAssetId,
};

export const bundledAssets: BundledAssets = {
  async loadAsset(name) {
    const { localUri, hash } = await Asset.fromModule(ASSET_IDS[name]).downloadAsync();
    if (localUri === null || hash === null) {
      throw new Error(`Asset "${name}" has localUri ${localUri} and hash ${hash}`);
    }
    return { uri: localUri, contentHash: hash };
  },
};
