import { francAll } from 'franc';
import { iso6393To1 } from 'iso-639-3/iso6393-to-1.js';

const SAMPLE_LENGTH = 2000;
const SHORT_TEXT_LENGTH = 300;
const SHORT_TEXT_MIN_SCORE = 0.85;
const COMMON_LANGUAGES = ['deu', 'eng', 'fra', 'ita', 'por', 'rus', 'spa'];
const DEFAULT_LANGUAGE = 'en';

/** franc names the standard variety of these macrolanguages, which has no two-letter code. */
const TWO_LETTER_CODES: Record<string, string | undefined> = {
  ...iso6393To1,
  als: 'sq',
  arb: 'ar',
  azj: 'az',
  cmn: 'zh',
  ekk: 'et',
  lvs: 'lv',
  npi: 'ne',
  pes: 'fa',
  swh: 'sw',
  zlm: 'ms',
};

/** Returns `en` for `en-GB`, `en_US` and `eng`. */
export function getPrimaryLanguage(languageTag: string): string {
  const subtag = languageTag.split(/[-_]/)[0].toLowerCase();
  return TWO_LETTER_CODES[subtag] ?? subtag;
}

/** Returns a two-letter code, or null if `text` is too short to tell. */
export function detectLanguage(text: string): string | null {
  const scores = francAll(text.slice(0, SAMPLE_LENGTH), { only: Object.keys(TWO_LETTER_CODES) });
  // On a sentence or two, related languages score alike, so a widely published one is preferred.
  const minScore = text.length < SHORT_TEXT_LENGTH ? SHORT_TEXT_MIN_SCORE : 1;
  const [code] =
    scores.find(
      ([candidate, score]) => COMMON_LANGUAGES.includes(candidate) && score >= minScore,
    ) ?? scores[0];
  return TWO_LETTER_CODES[code] ?? null;
}

export function isLanguageDeclared(languageTag: string | null): languageTag is string {
  return !!languageTag && languageTag.toLowerCase() !== 'und';
}

/** Returns the language that a book declares, or else the one that `sampleText` is written in. */
export function resolveLanguage(declaredLanguage: string | null, sampleText: string): string {
  return isLanguageDeclared(declaredLanguage)
    ? declaredLanguage
    : (detectLanguage(sampleText) ?? DEFAULT_LANGUAGE);
}
