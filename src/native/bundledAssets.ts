import { Asset } from 'expo-asset';

import type { BundledAssetName, BundledAssets } from '@platform/bundledAssets';

import dictionaryAssetId from '../../generated/dictionary.zip';
import pagesAssetId from '../../generated/pages.zip';
import pdfjsAssetId from '../../generated/pdfjs.zip';

const ASSET_IDS: Record<BundledAssetName, number> = {
  dictionary: dictionaryAssetId,
  pages: pagesAssetId,
  pdfjs: pdfjsAssetId,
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
