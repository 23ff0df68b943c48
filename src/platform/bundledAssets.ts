/** A zip archive that the build generates and the app bundle includes. */
export type BundledAssetName = 'dictionary' | 'pages' | 'pdfjs';

export interface BundledAsset {
  uri: string;
  contentHash: string;
}

export interface BundledAssets {
  loadAsset(name: BundledAssetName): Promise<BundledAsset>;
}
