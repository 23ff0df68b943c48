import { getMaterial3Theme, isDynamicThemeSupported } from '@pchmn/expo-material3-theme';
import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Platform } from 'react-native';

import type { Display } from '@platform/display';

const KEEP_AWAKE_TAG = 'reader';
const ORIENTATION_LOCKS = {
  auto: OrientationLock.DEFAULT,
  portrait: OrientationLock.PORTRAIT_UP,
  landscape: OrientationLock.LANDSCAPE,
};

/** The brightness before the override. iOS changes the system value and does not restore it. */
let originalBrightness: Promise<number> | null = null;

export const display: Display = {
  getBrightness: getBrightnessAsync,

  async setBrightness(brightness) {
    originalBrightness ??= getBrightnessAsync();
    await originalBrightness;
    await setBrightnessAsync(brightness);
  },

  async restoreBrightness() {
    if (originalBrightness === null) {
      return;
    }
    const brightness = await originalBrightness;
    originalBrightness = null;
    await (Platform.OS === 'ios' ? setBrightnessAsync(brightness) : restoreSystemBrightnessAsync());
  },

  setKeepAwake: isEnabled =>
    isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),

  setNavigationBarHidden(isHidden) {
    if (Platform.OS === 'android') {
      NavigationBar.setHidden(isHidden);
    }
  },

  setOrientationLock: lock => lockAsync(ORIENTATION_LOCKS[lock]),

  getWallpaperColor: () => (isDynamicThemeSupported ? getMaterial3Theme().light.primary : null),
};
