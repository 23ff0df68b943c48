import type { PlatformAdapters } from '@platform/adapters';

import { bundledAssets } from './bundledAssets';
import { crypto } from './crypto';
import { display } from './display';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { imagePicker } from './imagePicker';
import { imageResizer } from './imageResizer';
import { incomingFiles } from './incomingFiles';
import { localModel } from './localModel';
import { httpListener, peerDiscovery } from './localNetwork';
import { mediaSession } from './mediaSession';
import { NativePdfView } from './NativePdfView';
import { NativeWebView } from './NativeWebView';
import { httpTransport, networkState } from './network';
import { preferenceStore } from './preferenceStore';
import { biometrics, screenPrivacy, secretStore } from './security';
import { clipboard, shareSheet, viewCapture } from './sharing';
import { speechEngine } from './speechEngine';
import { sqlDriver } from './sqlDriver';
import { appLifecycle, backButton, haptics, urlOpener } from './system';
import { zipArchive } from './zipArchive';

export const nativeAdapters: PlatformAdapters = {
  appLifecycle,
  backButton,
  biometrics,
  bundledAssets,
  clipboard,
  crypto,
  display,
  documentPicker,
  fileSystem,
  haptics,
  httpListener,
  httpTransport,
  imagePicker,
  imageResizer,
  incomingFiles,
  localModel,
  mediaSession,
  networkState,
  peerDiscovery,
  preferenceStore,
  screenPrivacy,
  secretStore,
  shareSheet,
  speechEngine,
  sqlDriver,
  urlOpener,
  viewCapture,
  zipArchive,
  NativePdfView,
  WebView: NativeWebView,
};
