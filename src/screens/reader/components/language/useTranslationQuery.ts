import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@hooks/useServices';
import { translatePassage } from '@services/translation/translator';

import { useBookLanguages } from './useBookLanguages';

/** It stays pending while a language pack is missing. */
export function useTranslationQuery(text: string): UseQueryResult<string> {
  const { translator } = useServices();
  const { pair, canTranslate } = useBookLanguages();
  return useQuery({
    queryKey: ['translation', pair, text],
    queryFn: () => translatePassage(text, pair, translator),
    enabled: canTranslate,
  });
}
