import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';

import { useIsForeground } from '@hooks/useIsForeground';
import { usePreferenceField } from '@hooks/usePreferences';
import { useServices } from '@hooks/useServices';
import { READER_PREFERENCES } from '@services/preferences/readerPreferences';
import { useAppTheme } from '@theme/appTheme';

import { useReaderState } from '../../hooks/useReader';

/** Applies the reader's settings to the phone while the reader is the focused screen. */
export function DeviceSettings(): ReactElement | null {
  return useIsFocused() ? <AppliedSettings /> : null;
}

function AppliedSettings(): ReactElement {
  const { display } = useServices();
  const theme = useAppTheme();
  const isForeground = useIsForeground();
  const brightness = usePreferenceField(READER_PREFERENCES, 'brightness');
  const orientationLock = usePreferenceField(READER_PREFERENCES, 'orientationLock');
  const isImmersive = usePreferenceField(READER_PREFERENCES, 'isImmersive');
  const isKeepAwakeEnabled = usePreferenceField(READER_PREFERENCES, 'isKeepAwakeEnabled');
  const isKeptAwake = useReaderState(state => isKeepAwakeEnabled || state.autoScroll === 'running');
  const areBarsHidden = useReaderState(
    state => isImmersive && !state.isChromeVisible && !state.isSearchOpen,
  );

  // iOS would keep the brightness for other apps too, so it is restored in the background.
  useEffect(() => {
    if (brightness !== null && isForeground) {
      void display.setBrightness(brightness);
    } else {
      void display.restoreBrightness();
    }
  }, [display, brightness, isForeground]);
  useEffect(() => () => void display.restoreBrightness(), [display]);

  useEffect(() => {
    if (isKeptAwake) {
      void display.setKeepAwake(true);
      return () => void display.setKeepAwake(false);
    }
  }, [display, isKeptAwake]);

  useEffect(() => {
    if (orientationLock !== 'auto') {
      void display.setOrientationLock(orientationLock);
      return () => void display.setOrientationLock('auto');
    }
  }, [display, orientationLock]);

  useEffect(() => {
    if (areBarsHidden) {
      display.setNavigationBarHidden(true);
      return () => display.setNavigationBarHidden(false);
    }
  }, [display, areBarsHidden]);

  return <StatusBar animated hidden={areBarsHidden} style={theme.dark ? 'light' : 'dark'} />;
}
