export interface ReadingColors {
  background: string;
  text: string;
  /** Replaces the app's accent, on a tinted page. */
  accentSeed?: string;
}

export const READING_THEME_NAMES = [
  'light',
  'paper',
  'sepia',
  'ocean',
  'dark',
  'night',
  'sand',
  'mint',
  'sky',
  'rose',
  'stone',
  'forest',
  'plum',
  'coffee',
  'amber',
  'contrast',
] as const;

export const READING_THEMES: Record<(typeof READING_THEME_NAMES)[number], ReadingColors> = {
  light: { background: '#ffffff', text: '#1b1b1f' },
  paper: { background: '#faf8f3', text: '#24211c' },
  sepia: { background: '#f6ecd9', text: '#433422', accentSeed: '#7d5420' },
  sand: { background: '#eadfc8', text: '#3a3122', accentSeed: '#745b1c' },
  mint: { background: '#e3efe6', text: '#1d3226', accentSeed: '#276a49' },
  sky: { background: '#e6eef8', text: '#1b2a41', accentSeed: '#2c5ea3' },
  rose: { background: '#f9e9ea', text: '#45222a', accentSeed: '#9b4055' },
  stone: { background: '#dedfe1', text: '#222428' },
  dark: { background: '#22222a', text: '#d2d2d8' },
  night: { background: '#000000', text: '#b4b4b4' },
  ocean: { background: '#0f2a3d', text: '#cfe3f0', accentSeed: '#1d6590' },
  forest: { background: '#14261d', text: '#cfe0d2', accentSeed: '#276a49' },
  plum: { background: '#261b2e', text: '#e0d3e8', accentSeed: '#784d9c' },
  coffee: { background: '#2a211b', text: '#e2d3bf', accentSeed: '#7d5420' },
  amber: { background: '#0d0800', text: '#e0a458', accentSeed: '#8a5100' },
  contrast: { background: '#000000', text: '#ffffff' },
};
