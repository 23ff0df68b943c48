import type { TextRun } from '../pageContent';

const ARABIC_WORD_PATTERN = /[\u0620-\u064a\u066e-\u06d3]+/g;
const GLYPH_SEPARATOR = '|';
const ARABIC_GLYPHS_PATTERN = /[\u0620-\u064a\u066e-\u06d3]+(\|[\u0620-\u064a\u066e-\u06d3]+)*/g;

/**
 * pdf.js reverses right-to-left text by character, which swaps the letters of a glyph that has
 * several, such as lam-alef. Reversing by glyph gives the correct spelling of those words.
 */
export function repairLigatures(runs: TextRun[], glyphSequences: string[][]): TextRun[] {
  const spellings = new Map<string, string>();
  for (const sequence of glyphSequences) {
    for (const word of sequence.join(GLYPH_SEPARATOR).match(ARABIC_GLYPHS_PATTERN) ?? []) {
      const glyphs = word.split(GLYPH_SEPARATOR);
      spellings.set([...glyphs.join('')].reverse().join(''), glyphs.reverse().join(''));
    }
  }
  return runs.map(run => ({
    ...run,
    text: run.text.replace(ARABIC_WORD_PATTERN, word => spellings.get(word) ?? word),
  }));
}
