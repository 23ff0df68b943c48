import Color from 'color';

import { createThemeFromPalette, type AppTheme } from './appTheme';
import { createPalette, mixColors } from './palette';
import type { ReadingColors } from './readingThemes';

const MIN_CONTRAST_RATIO = 4.5;

export function hasReadableContrast({ background, text }: ReadingColors): boolean {
  return Color(background).contrast(Color(text)) >= MIN_CONTRAST_RATIO;
}

/** Derives the theme of the reader's bars, menus and sheets from the page's colours. */
export function createReaderTheme(colors: ReadingColors, appSeedColor: string): AppTheme {
  const { background, accentSeed = appSeedColor } = colors;
  const isDark = Color(background).isDark();
  // The controls must stay legible with any custom colours, or the user could not change them back.
  const fallbackText = isDark ? '#ffffff' : '#000000';
  const text = hasReadableContrast(colors) ? colors.text : fallbackText;
  const card = isDark ? mixColors(background, text, 0.07) : mixColors(background, '#ffffff', 0.4);

  const theme = createThemeFromPalette(createPalette(accentSeed, isDark), isDark, {
    surface: background,
    card,
    bar: mixColors(card, text, 0.05),
    surfaceVariant: mixColors(card, text, 0.12),
    onSurface: text,
    onSurfaceVariant: mixColors(text, background, 0.22),
    outline: mixColors(text, background, 0.45),
    outlineVariant: mixColors(card, text, 0.22),
  });
  const darkSnackbarColors = {
    inverseSurface: theme.colors.surfaceVariant,
    inverseOnSurface: text,
    inversePrimary: theme.colors.primary,
  };
  return {
    ...theme,
    colors: {
      ...theme.colors,
      secondaryContainer: mixColors(card, theme.colors.primary, 0.18),
      onSecondaryContainer: text,
      ...(isDark && darkSnackbarColors),
    },
  };
}
