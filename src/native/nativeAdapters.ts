import type { PlatformAdapters } from '@platform/adapters';

import { bundledAssets } from './bundledAssets';
import { crypto } from './crypto';
import { display } from './display';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { imageResizer } from './imageResizer';
import { NativeWebView } from './NativeWebView';
import { preferenceStore } from './preferenceStore';
import { sqlDriver } from './sqlDriver';
import { appLifecycle, backButton, haptics, urlOpener } from './system';
import { zipArchive } from './zipArchive';

export const nativeAdapters: PlatformAdapters = {
  appLifecycle,
  backButton,
  bundledAssets,
  crypto,
  display,
  documentPicker,
  fileSystem,
  haptics,
  imageResizer,
  preferenceStore,
  sqlDriver,
  urlOpener,
  zipArchive,
  WebView: NativeWebView,
};
