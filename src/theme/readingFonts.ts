interface ReadingFont {
  /** The family in the reader page, or null for the book's own fonts. */
  cssFamily: string | null;
  /** The family in which the picker shows the font's name. */
  sampleFamily?: string;
}

export const READING_FONT_NAMES = [
  'publisher',
  'literata',
  'lora',
  'atkinson',
  'nunito',
  'notoSans',
  'openDyslexic',
] as const;

export const READING_FONTS: Record<(typeof READING_FONT_NAMES)[number], ReadingFont> = {
  publisher: { cssFamily: null },
  literata: { cssFamily: '"Literata Variable", serif', sampleFamily: 'Literata_400Regular' },
  lora: { cssFamily: '"Lora Variable", serif', sampleFamily: 'Lora_400Regular' },
  atkinson: {
    cssFamily: '"Atkinson Hyperlegible", sans-serif',
    sampleFamily: 'AtkinsonHyperlegible_400Regular',
  },
  nunito: { cssFamily: '"Nunito Variable", sans-serif', sampleFamily: 'Nunito_400Regular' },
  notoSans: { cssFamily: '"Noto Sans Variable", sans-serif', sampleFamily: 'NotoSans_400Regular' },
  openDyslexic: { cssFamily: 'OpenDyslexic, sans-serif', sampleFamily: 'OpenDyslexic_400Regular' },
};
