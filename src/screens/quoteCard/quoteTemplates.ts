import type { TextStyle } from 'react-native';

import { SERIF_FONT } from '@theme/tokens';

export interface QuoteTemplate {
  /** From the top to the bottom. */
  backgroundColors: [string, string, ...string[]];
  textColor: string;
  accentColor: string;
  /** Without it, the text follows its writing direction. */
  textAlign?: 'center';
  quoteStyle: TextStyle;
}

export const QUOTE_TEMPLATES = {
  paper: {
    backgroundColors: ['#faf6ec', '#f3ecdc'],
    textColor: '#24211c',
    accentColor: '#2f55c8',
    quoteStyle: { fontFamily: SERIF_FONT.regular },
  },
  ink: {
    backgroundColors: ['#2143ad', '#0b1443'],
    textColor: '#ffffff',
    accentColor: '#b6c4ff',
    quoteStyle: { fontFamily: SERIF_FONT.semiBold },
  },
  bookplate: {
    backgroundColors: ['#1d4035', '#132b24'],
    textColor: '#f7efdc',
    accentColor: '#dcbc76',
    textAlign: 'center',
    quoteStyle: { fontFamily: SERIF_FONT.italic },
  },
  dawn: {
    backgroundColors: ['#ffeedd', '#ffd6c2', '#f7b8bd'],
    textColor: '#45222a',
    accentColor: '#80283f',
    textAlign: 'center',
    quoteStyle: { fontFamily: SERIF_FONT.regular },
  },
  marker: {
    backgroundColors: ['#ffffff', '#ffffff'],
    textColor: '#1b1b1f',
    accentColor: '#b3382c',
    quoteStyle: { fontFamily: SERIF_FONT.regular, backgroundColor: '#fdeaa4' },
  },
  noir: {
    backgroundColors: ['#17171a', '#09090b'],
    textColor: '#f4f4f5',
    accentColor: '#ff8a5c',
    quoteStyle: { fontWeight: '700', letterSpacing: -0.3 },
  },
} satisfies Record<string, QuoteTemplate>;

export type QuoteTemplateName = keyof typeof QUOTE_TEMPLATES;
export const QUOTE_TEMPLATE_NAMES = Object.keys(QUOTE_TEMPLATES) as QuoteTemplateName[];

/** A card has this layout width on every screen, which is 1,080 pixels at a density of 3. */
export const CARD_WIDTH = 360;

export const CARD_HEIGHTS = { square: 360, portrait: 450, story: 640 };

export type CardSize = keyof typeof CARD_HEIGHTS;
export const CARD_SIZES = Object.keys(CARD_HEIGHTS) as CardSize[];
