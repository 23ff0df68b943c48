import { useQuery } from '@tanstack/react-query';

import { getLocalDate } from '@services/localDates';
import { DEFAULT_WORDS_PER_MINUTE, estimateReadingMinutes } from '@services/reading/readingTime';
import { loadReadingSpeed } from '@services/stats/loadStatsOverview';
import { formatDuration } from '@strings/formatting';

import { useServices } from './useServices';

/** Returns a function that formats how long a number of characters takes at the measured speed. */
export function useReadingTimeFormatter(language: string | null): (length: number) => string {
  const { database } = useServices();
  const { data: wordsPerMinute = DEFAULT_WORDS_PER_MINUTE } = useQuery({
    queryKey: ['stats', 'speed'],
    queryFn: () => loadReadingSpeed(database, getLocalDate()),
  });
  return length => formatDuration(estimateReadingMinutes(length, language, wordsPerMinute));
}
