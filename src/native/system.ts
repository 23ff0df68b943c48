import { reloadAppAsync } from 'expo';
import { selectionAsync } from 'expo-haptics';
import { openURL } from 'expo-linking';
import { AppState, BackHandler } from 'react-native';

import type { AppLifecycle, BackButton, Haptics, UrlOpener } from '@platform/system';

// iOS reports "inactive" during system prompts, while the app is still on screen.
export const appLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  restartApp: () => reloadAppAsync(),
  addListener(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};

export const backButton: BackButton = {
  addListener(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};

export const urlOpener: UrlOpener = {
  async openUrl(url) {
    await openURL(url);
  },
};

export const haptics: Haptics = {
  playTick: () => void selectionAsync(),
};
