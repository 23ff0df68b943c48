import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { ACCENT_SEEDS } from './accents';
import { createPalette, mixColors, setColorAlpha, type Palette } from './palette';

export interface Surfaces {
  surface: string;
  /** Cards, sheets and dialogs. */
  card: string;
  /** The search bar, the bottom bar and menus. */
  bar: string;
  surfaceVariant: string;
  onSurface: string;
  onSurfaceVariant: string;
  outline: string;
  outlineVariant: string;
}

export type AppTheme = MD3Theme & { colors: Surfaces };

const INK_SURFACES = {
  light: { surface: '#fefbff', card: '#f5f3fa', bar: '#edeefb' },
  dark: { surface: '#131318', card: '#1d1d24', bar: '#23242f' },
};

export function createAppTheme(seedColor: string, isDark: boolean, isPureBlack: boolean): AppTheme {
  const palette = createPalette(seedColor, isDark);
  const { neutral, neutralVariant } = palette;
  const blackSurfaces = { surface: '#000000', card: neutral(7, 7), bar: neutralVariant(9, 9) };
  return createThemeFromPalette(palette, isDark, {
    surface: neutral(99, 6),
    card: neutral(96, 11),
    bar: neutralVariant(94, 14),
    surfaceVariant: neutralVariant(90, 30),
    onSurface: neutral(10, 90),
    onSurfaceVariant: neutralVariant(30, 80),
    outline: neutralVariant(50, 60),
    outlineVariant: neutralVariant(80, 30),
    ...(seedColor === ACCENT_SEEDS.ink && INK_SURFACES[isDark ? 'dark' : 'light']),
    ...(isDark && isPureBlack && blackSurfaces),
  });
}

/** Sets every Paper colour role, so that none keeps Paper's default. */
export function createThemeFromPalette(
  { primary, secondary, tertiary, neutral, error }: Palette,
  isDark: boolean,
  surfaces: Surfaces,
): AppTheme {
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    colors: {
      ...surfaces,
      primary: primary(40, 80),
      onPrimary: primary(100, 20),
      primaryContainer: primary(90, 30),
      onPrimaryContainer: primary(10, 90),
      secondary: secondary(40, 80),
      onSecondary: secondary(100, 20),
      secondaryContainer: secondary(90, 30),
      onSecondaryContainer: secondary(10, 90),
      tertiary: tertiary(40, 80),
      onTertiary: tertiary(100, 20),
      tertiaryContainer: tertiary(90, 30),
      onTertiaryContainer: tertiary(10, 90),
      error: error(40, 80),
      onError: error(100, 20),
      errorContainer: error(90, 30),
      onErrorContainer: error(10, 90),
      background: surfaces.surface,
      onBackground: surfaces.onSurface,
      surfaceDisabled: setColorAlpha(surfaces.onSurface, 0.12),
      onSurfaceDisabled: setColorAlpha(surfaces.onSurface, 0.38),
      inverseSurface: neutral(20, 90),
      inverseOnSurface: neutral(95, 20),
      inversePrimary: primary(80, 40),
      shadow: '#000000',
      scrim: '#000000',
      backdrop: setColorAlpha('#000000', 0.4),
      elevation: {
        level0: 'transparent',
        level1: surfaces.card,
        level2: surfaces.bar,
        level3: surfaces.card,
        level4: mixColors(surfaces.bar, primary(40, 80), 0.03),
        level5: mixColors(surfaces.bar, primary(40, 80), 0.05),
      },
    },
  };
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
