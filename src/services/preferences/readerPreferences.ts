import { z } from 'zod';

import { PAGE_ANIMATIONS, READING_MODES, TEXT_ALIGNMENTS } from '@platform/rpc/readerPage';
import { READING_FONT_NAMES } from '@theme/readingFonts';
import { READING_THEME_NAMES, READING_THEMES, type ReadingColors } from '@theme/readingThemes';

import { defineObjectPreference, type PreferenceValue } from './defineObjectPreference';

export interface NumberRange {
  min: number;
  max: number;
  step: number;
}

export const FONT_SIZE_RANGE: NumberRange = { min: 12, max: 36, step: 1 };
export const LINE_SPACING_RANGE: NumberRange = { min: 1, max: 2.5, step: 0.1 };
export const MARGIN_RANGE: NumberRange = { min: 0, max: 48, step: 2 };
/** Some Android phones turn the backlight off at 0. */
export const BRIGHTNESS_RANGE: NumberRange = { min: 0.01, max: 1, step: 0.01 };
export const WARMTH_RANGE: NumberRange = { min: 0, max: 100, step: 5 };
export const AUTO_SCROLL_SPEED_RANGE: NumberRange = { min: 1, max: 10, step: 1 };

export const ORIENTATION_LOCKS = ['auto', 'portrait', 'landscape'] as const;

function createRangeSchema({ min, max }: NumberRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

const themeSchema = z.enum([...READING_THEME_NAMES, 'custom']);
const hexColorSchema = z.string().regex(/^#[\da-f]{6}$/i);

export const READER_PREFERENCES = defineObjectPreference('reader', {
  dayTheme: themeSchema.catch('paper'),
  nightTheme: themeSchema.catch('dark'),
  customBackground: hexColorSchema.catch('#f4f0e6'),
  customText: hexColorSchema.catch('#2b2b2b'),
  font: z.enum(READING_FONT_NAMES).catch('literata'),
  fontSize: createRangeSchema(FONT_SIZE_RANGE).catch(18),
  lineSpacing: createRangeSchema(LINE_SPACING_RANGE).catch(1.6),
  margin: createRangeSchema(MARGIN_RANGE).catch(24),
  alignment: z.enum(TEXT_ALIGNMENTS).catch('left'),
  mode: z.enum(READING_MODES).catch('paged'),
  pageAnimation: z.enum(PAGE_ANIMATIONS).catch('slide'),
  isTwoColumnEnabled: z.boolean().catch(true),
  orientationLock: z.enum(ORIENTATION_LOCKS).catch('auto'),
  /** Null follows the system. */
  brightness: createRangeSchema(BRIGHTNESS_RANGE).nullable().catch(null),
  warmth: createRangeSchema(WARMTH_RANGE).catch(0),
  autoScrollSpeed: createRangeSchema(AUTO_SCROLL_SPEED_RANGE).catch(4),
  isBionicEnabled: z.boolean().catch(false),
  isRulerEnabled: z.boolean().catch(false),
  isFocusEnabled: z.boolean().catch(false),
  isImmersive: z.boolean().catch(true),
  isKeepAwakeEnabled: z.boolean().catch(false),
});

export type ReaderPreferences = PreferenceValue<typeof READER_PREFERENCES>;

export function getReadingColors(
  themeName: ReaderPreferences['dayTheme'],
  { customBackground, customText }: Pick<ReaderPreferences, 'customBackground' | 'customText'>,
): ReadingColors {
  return themeName === 'custom'
    ? { background: customBackground, text: customText }
    : READING_THEMES[themeName];
}
