import mitt from 'mitt';

import type { PlatformAdapters } from '@platform/adapters';
import type { OrientationLock } from '@platform/display';

const SYSTEM_BRIGHTNESS = 0.6;

/** What the app has asked of the device. */
interface DeviceState {
  isForeground: boolean;
  brightnessOverride: number | null;
  isKeptAwake: boolean;
  isNavigationBarHidden: boolean;
  orientationLock: OrientationLock;
  wallpaperColor: string | null;
  hapticTickCount: number;
  openedUrls: string[];
}

/** The hardware of a phone, for tests to drive and inspect. The preview has it as `window.device`. */
export interface SimulatedDevice {
  state: DeviceState;
  adapters: Pick<
    PlatformAdapters,
    'appLifecycle' | 'backButton' | 'display' | 'haptics' | 'urlOpener'
  >;
  setForeground(isForeground: boolean): void;
  pressBack(): void;
}

export function createSimulatedDevice(): SimulatedDevice {
  const events = mitt<{ foreground: boolean }>();
  const backListeners = new Set<() => void>();
  const state: DeviceState = {
    isForeground: true,
    brightnessOverride: null,
    isKeptAwake: false,
    isNavigationBarHidden: false,
    orientationLock: 'auto',
    wallpaperColor: '#8a5100',
    hapticTickCount: 0,
    openedUrls: [],
  };

  function updateState(changes: Partial<DeviceState>): void {
    Object.assign(state, changes);
  }

  return {
    state,
    setForeground(isForeground) {
      updateState({ isForeground });
      events.emit('foreground', isForeground);
    },
    pressBack: () => [...backListeners].at(-1)?.(),
    adapters: {
      appLifecycle: {
        isForeground: () => state.isForeground,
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
      haptics: { playTick: () => updateState({ hapticTickCount: state.hapticTickCount + 1 }) },
      urlOpener: { openUrl: async url => updateState({ openedUrls: [...state.openedUrls, url] }) },
    },
  };
}
