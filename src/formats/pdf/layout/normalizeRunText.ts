/** Ligatures, Arabic presentation forms, CJK radicals and vertical punctuation. */
const GLYPH_VARIANT_PATTERN =
  /[\u2e80-\u2fdf\ufb00-\ufdff\ufe10-\ufe19\ufe30-\ufe4f\ufe70-\ufefc]+/g;
/** A soft hyphen is kept at the end of a run, where it may divide a word. */
const INVISIBLE_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\u200b\u2060\ufffe\uffff]|\u00ad(?!$)/gu;

/** Turns the characters that a font maps its glyphs to into those that a person would type. */
export function normalizeRunText(text: string): string {
  return text
    .replace(/\s/g, ' ')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(GLYPH_VARIANT_PATTERN, variants => variants.normalize('NFKC'));
}
