import { createAppTheme, type AppTheme } from './appTheme';
import { createPalette, setColorAlpha } from './palette';

export const STREAK_COLOR = '#f2853a';

/** Year in Review is white on a dark gradient of the accent, in both colour schemes. */
export function createYearReviewTheme(seedColor: string): {
  theme: AppTheme;
  gradientColors: [string, string];
} {
  const { primary } = createPalette(seedColor, true);
  const darkTheme = createAppTheme(seedColor, true, false);
  const colors = {
    ...darkTheme.colors,
    surface: primary(32, 32),
    card: setColorAlpha('#ffffff', 0.1),
    primaryContainer: setColorAlpha('#ffffff', 0.14),
    onSurface: '#ffffff',
    onSurfaceVariant: darkTheme.colors.onPrimaryContainer,
    outlineVariant: setColorAlpha('#ffffff', 0.4),
  };
  return { theme: { ...darkTheme, colors }, gradientColors: [colors.surface, primary(9, 9)] };
}
