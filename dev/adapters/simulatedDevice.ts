import mitt from 'mitt';

import type { PlatformAdapters } from '@platform/adapters';
import type { OrientationLock } from '@platform/display';
import type { ExternalFile } from '@platform/documentPicker';
import { createIncomingFileQueue } from '@platform/incomingFiles';

import { createSimulatedModel } from './simulatedModel';
import { createSimulatedSecurity, type SimulatedSecurity } from './simulatedSecurity';
import { createSimulatedSpeech, type SimulatedSpeech } from './simulatedSpeech';

const SYSTEM_BRIGHTNESS = 0.6;

/** What the app has asked of the device. */
interface DeviceState {
  isForeground: boolean;
  isOnline: boolean;
  isOnWifi: boolean;
  brightnessOverride: number | null;
  isKeptAwake: boolean;
  isNavigationBarHidden: boolean;
  orientationLock: OrientationLock;
  wallpaperColor: string | null;
  hapticTickCount: number;
  openedUrls: string[];
  clipboardText: string;
  sharedFiles: { path: string; mimeType: string }[];
}

/** The hardware of a phone, for tests to drive and inspect. The preview has it as `window.device`. */
export interface SimulatedDevice {
  state: DeviceState;
  security: SimulatedSecurity;
  speech: SimulatedSpeech;
  adapters: Pick<
    PlatformAdapters,
    | 'appLifecycle'
    | 'backButton'
    | 'display'
    | 'haptics'
    | 'incomingFiles'
    | 'localModel'
    | 'networkState'
    | 'clipboard'
    | 'shareSheet'
    | 'mediaSession'
    | 'biometrics'
    | 'screenPrivacy'
    | 'speechEngine'
    | 'urlOpener'
  >;
  setForeground(isForeground: boolean): void;
  setOnline(isOnline: boolean): void;
  setOnWifi(isOnWifi: boolean): void;
  pressBack(): void;
  /** Hands files to the app, as Share and Open with do. */
  sendFiles(files: ExternalFile[]): void;
}

export function createSimulatedDevice(): SimulatedDevice {
  const events = mitt<{ foreground: boolean; online: boolean }>();
  const incomingFiles = createIncomingFileQueue();
  const security = createSimulatedSecurity();
  const speech = createSimulatedSpeech();
  const backListeners = new Set<() => void>();
  const state: DeviceState = {
    isForeground: true,
    isOnline: true,
    isOnWifi: true,
    brightnessOverride: null,
    isKeptAwake: false,
    isNavigationBarHidden: false,
    orientationLock: 'auto',
    wallpaperColor: '#8a5100',
    hapticTickCount: 0,
    openedUrls: [],
    clipboardText: '',
    sharedFiles: [],
  };

  function updateState(changes: Partial<DeviceState>): void {
    Object.assign(state, changes);
  }

  return {
    state,
    security,
    speech,
    setForeground(isForeground) {
      updateState({ isForeground });
      events.emit('foreground', isForeground);
    },
    setOnline(isOnline) {
      updateState({ isOnline });
      events.emit('online', isOnline);
    },
    setOnWifi(isOnWifi) {
      updateState({ isOnWifi });
      events.emit('online', state.isOnline);
    },
    pressBack: () => [...backListeners].at(-1)?.(),
    sendFiles: files => void incomingFiles.deliverFiles(files),
    adapters: {
      ...security.adapters,
      ...speech.adapters,
      incomingFiles,
      localModel: createSimulatedModel(),
      appLifecycle: {
        isForeground: () => state.isForeground,
        restartApp: async () => globalThis.location?.reload(),
        addListener(listener) {
          events.on('foreground', listener);
          return () => events.off('foreground', listener);
        },
      },
      backButton: {
        addListener(listener) {
          backListeners.add(listener);
          return () => backListeners.delete(listener);
        },
      },
      display: {
        getBrightness: async () => state.brightnessOverride ?? SYSTEM_BRIGHTNESS,
        setBrightness: async brightnessOverride => updateState({ brightnessOverride }),
        restoreBrightness: async () => updateState({ brightnessOverride: null }),
        setKeepAwake: async isKeptAwake => updateState({ isKeptAwake }),
        setNavigationBarHidden: isNavigationBarHidden => updateState({ isNavigationBarHidden }),
        setOrientationLock: async orientationLock => updateState({ orientationLock }),
        getWallpaperColor: () => state.wallpaperColor,
      },
      networkState: {
        isOnline: async () => state.isOnline,
        isOnWifi: async () => state.isOnWifi,
        addListener(listener) {
          events.on('online', listener);
          return () => events.off('online', listener);
        },
      },
      haptics: { playTick: () => updateState({ hapticTickCount: state.hapticTickCount + 1 }) },
      clipboard: { copyText: async clipboardText => updateState({ clipboardText }) },
      shareSheet: {
        shareFile: async (path, mimeType) =>
          updateState({ sharedFiles: [...state.sharedFiles, { path, mimeType }] }),
      },
      urlOpener: { openUrl: async url => updateState({ openedUrls: [...state.openedUrls, url] }) },
    },
  };
}
