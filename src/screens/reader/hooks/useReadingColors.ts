import { useAppearance } from '@hooks/useAppearance';
import { usePreferenceField } from '@hooks/usePreferences';
import { getReadingColors, READER_PREFERENCES } from '@services/preferences/readerPreferences';
import type { ReadingColors } from '@theme/readingThemes';

export function useThemeSlot(): 'dayTheme' | 'nightTheme' {
  return useAppearance().isDark ? 'nightTheme' : 'dayTheme';
}

export function useReadingColors(): ReadingColors {
  const themeName = usePreferenceField(READER_PREFERENCES, useThemeSlot());
  const customBackground = usePreferenceField(READER_PREFERENCES, 'customBackground');
  const customText = usePreferenceField(READER_PREFERENCES, 'customText');
  return getReadingColors(themeName, { customBackground, customText });
}
