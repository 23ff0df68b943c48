import type { ComponentType } from 'react';

import type { BundledAssets } from './bundledAssets';
import type { Crypto } from './crypto';
import type { Display } from './display';
import type { DocumentPicker } from './documentPicker';
import type { FileSystem } from './fileSystem';
import type { ImagePicker } from './imagePicker';
import type { ImageResizer } from './imageResizer';
import type { IncomingFiles } from './incomingFiles';
import type { LocalModel } from './localModel';
import type { HttpListener, PeerDiscovery } from './localNetwork';
import type { NativePdfViewProps } from './nativePdfView';
import type { HttpTransport, NetworkState } from './network';
import type { PreferenceStore } from './preferenceStore';
import type { Biometrics, ScreenPrivacy, SecretStore } from './security';
import type { Clipboard, ShareSheet, ViewCapture } from './sharing';
import type { MediaSession, SpeechEngine } from './speech';
import type { SqlDriver } from './sqlConnection';
import type { AppLifecycle, BackButton, Haptics, UrlOpener } from './system';
import type { WebViewProps } from './webView';
import type { ZipArchive } from './zipArchive';

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface PlatformAdapters {
  appLifecycle: AppLifecycle;
  backButton: BackButton;
  biometrics: Biometrics;
  bundledAssets: BundledAssets;
  clipboard: Clipboard;
  crypto: Crypto;
  display: Display;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  httpListener: HttpListener;
  httpTransport: HttpTransport;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  incomingFiles: IncomingFiles;
  localModel: LocalModel;
  mediaSession: MediaSession;
  networkState: NetworkState;
  peerDiscovery: PeerDiscovery;
  preferenceStore: PreferenceStore;
  screenPrivacy: ScreenPrivacy;
  secretStore: SecretStore;
  shareSheet: ShareSheet;
  speechEngine: SpeechEngine;
  sqlDriver: SqlDriver;
  urlOpener: UrlOpener;
  viewCapture: ViewCapture;
  zipArchive: ZipArchive;
  NativePdfView: ComponentType<NativePdfViewProps>;
  WebView: ComponentType<WebViewProps>;
}
