import { useSyncExternalStore } from 'react';
import { Appearance as SystemAppearance } from 'react-native';

import { APPEARANCE_PREFERENCES } from '@services/preferences/appearancePreferences';
import { ACCENT_SEEDS } from '@theme/accents';

import { usePreferences } from './usePreferences';
import { useEnvironment } from './useServices';

interface Appearance {
  isDark: boolean;
  isPureBlack: boolean;
  seedColor: string;
  toggleDarkMode(): void;
}

/** One stable subscription, so that a component that renders during the event still receives it. */
function subscribeToColorScheme(listener: () => void): () => void {
  const subscription = SystemAppearance.addChangeListener(listener);
  return () => subscription.remove();
}

/** Resolves the appearance settings against the system's colour scheme and wallpaper. */
export function useAppearance(): Appearance {
  const { display } = useEnvironment();
  const [{ colorScheme, accent, isPureBlack }, updateAppearance] =
    usePreferences(APPEARANCE_PREFERENCES);
  const reportedScheme = useSyncExternalStore(
    subscribeToColorScheme,
    SystemAppearance.getColorScheme,
  );
  const systemScheme = reportedScheme === 'dark' ? 'dark' : 'light';
  const isDark = (colorScheme === 'system' ? systemScheme : colorScheme) === 'dark';
  const seedColor = accent === 'wallpaper' ? display.getWallpaperColor() : ACCENT_SEEDS[accent];

  function toggleDarkMode(): void {
    const newScheme = isDark ? 'light' : 'dark';
    updateAppearance({ colorScheme: newScheme === systemScheme ? 'system' : newScheme });
  }

  return { isDark, isPureBlack, seedColor: seedColor ?? ACCENT_SEEDS.ink, toggleDarkMode };
}
