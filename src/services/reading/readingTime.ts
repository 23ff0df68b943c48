export const DEFAULT_WORDS_PER_MINUTE = 240;

// Both include the spaces and punctuation of typical prose.
const CHARACTERS_PER_WORD = 5.6;
export const CJK_CHARACTERS_PER_WORD = 1.7;
const CJK_LANGUAGE_PATTERN = /^(zh|ja|ko)\b/i;

export function estimateReadingMinutes(
  characterCount: number,
  language: string | null,
  wordsPerMinute: number,
): number {
  const isCjk = CJK_LANGUAGE_PATTERN.test(language ?? '');
  const wordCount = characterCount / (isCjk ? CJK_CHARACTERS_PER_WORD : CHARACTERS_PER_WORD);
  return Math.max(1, Math.round(wordCount / wordsPerMinute));
}
