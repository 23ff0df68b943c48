import { useColorScheme } from 'react-native';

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

/** Resolves the appearance settings against the system's colour scheme and wallpaper. */
export function useAppearance(): Appearance {
  const { display } = useEnvironment();
  const [{ colorScheme, accent, isPureBlack }, updateAppearance] =
    usePreferences(APPEARANCE_PREFERENCES);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isDark = (colorScheme === 'system' ? systemScheme : colorScheme) === 'dark';
  const seedColor = accent === 'wallpaper' ? display.getWallpaperColor() : ACCENT_SEEDS[accent];

  function toggleDarkMode(): void {
    const newScheme = isDark ? 'light' : 'dark';
    updateAppearance({ colorScheme: newScheme === systemScheme ? 'system' : newScheme });
  }

  return { isDark, isPureBlack, seedColor: seedColor ?? ACCENT_SEEDS.ink, toggleDarkMode };
}
