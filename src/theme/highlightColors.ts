import type { HighlightColor } from '@database/tables/annotations';

export const HIGHLIGHT_COLOR_VALUES: Record<HighlightColor, string> = {
  yellow: '#f2c230',
  green: '#62bf7a',
  blue: '#58a6f0',
  pink: '#f283b4',
};

export const ON_HIGHLIGHT_COLOR = '#1b1b1f';
