import { argbFromHex, Hct, hexFromArgb, TonalPalette } from '@material/material-color-utilities';
import Color from 'color';

type ToneGetter = (lightTone: number, darkTone: number) => string;

export type Palette = Record<
  'primary' | 'secondary' | 'tertiary' | 'neutral' | 'neutralVariant' | 'error',
  ToneGetter
>;

/** Derives Material 3's tonal palettes. Each function returns the tone for the colour scheme. */
export function createPalette(seedColor: string, isDark: boolean): Palette {
  const seed = Hct.fromInt(argbFromHex(seedColor));
  function createToneGetter(hue: number, chroma: number): ToneGetter {
    const tones = TonalPalette.fromHueAndChroma(hue, chroma);
    return (lightTone, darkTone) => hexFromArgb(tones.tone(isDark ? darkTone : lightTone));
  }
  return {
    primary: createToneGetter(seed.hue, seed.chroma),
    secondary: createToneGetter(seed.hue, 16),
    tertiary: createToneGetter(seed.hue + 60, 24),
    neutral: createToneGetter(seed.hue, 4),
    neutralVariant: createToneGetter(seed.hue, 8),
    error: createToneGetter(25, 84),
  };
}

/** Returns `baseColor` with `fraction` of `overlayColor` mixed in, as a hex colour. */
export function mixColors(baseColor: string, overlayColor: string, fraction: number): string {
  return Color(baseColor).mix(Color(overlayColor), fraction).hex();
}

export function setColorAlpha(color: string, alpha: number): string {
  return Color(color).alpha(alpha).string();
}
