import { DEFAULT_WORDS_PER_MINUTE, estimateReadingMinutes } from '@services/reading/readingTime';
import { formatDuration } from '@strings/formatting';

/** Returns a function that formats how long a number of characters takes to read. */
export function useReadingTimeFormatter(language: string | null): (length: number) => string {
  return length =>
    formatDuration(estimateReadingMinutes(length, language, DEFAULT_WORDS_PER_MINUTE));
}
