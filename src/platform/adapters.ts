import type { ComponentType } from 'react';

import type { BundledAssets } from './bundledAssets';
import type { Crypto } from './crypto';
import type { Display } from './display';
import type { DocumentPicker } from './documentPicker';
import type { FileSystem } from './fileSystem';
import type { ImageResizer } from './imageResizer';
import type { PreferenceStore } from './preferenceStore';
import type { SqlDriver } from './sqlConnection';
import type { AppLifecycle, BackButton, Haptics, UrlOpener } from './system';
import type { WebViewProps } from './webView';
import type { ZipArchive } from './zipArchive';

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface PlatformAdapters {
  appLifecycle: AppLifecycle;
  backButton: BackButton;
  bundledAssets: BundledAssets;
  crypto: Crypto;
  display: Display;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  imageResizer: ImageResizer;
  preferenceStore: PreferenceStore;
  sqlDriver: SqlDriver;
  urlOpener: UrlOpener;
  zipArchive: ZipArchive;
  WebView: ComponentType<WebViewProps>;
}
