import { useQuery } from '@tanstack/react-query';

import type { Publication } from '@formats/publication';
import { useInstalledPacksQuery } from '@hooks/useLanguagePacks';
import { usePreferences } from '@hooks/usePreferences';
import { LANGUAGE_PREFERENCES } from '@services/preferences/languagePreferences';
import { getLocatorAtProgress } from '@services/publication/progress';
import { isLanguageDeclared, resolveLanguage } from '@services/text/language';
import {
  chooseTargetLanguage,
  getTranslationLanguage,
  listMissingPacks,
  type LanguagePair,
} from '@services/translation/languages';

import { useReader } from '../../hooks/useReader';

interface BookLanguages {
  pair: LanguagePair;
  missingPacks: LanguagePair[];
  /** True once the source language is known and its packs are installed. */
  canTranslate: boolean;
  changePair(changes: Partial<LanguagePair>): void;
}

/** Samples the middle of the book, because front matter is short or in another language. */
async function loadSampleText(publication: Publication): Promise<string> {
  const { sectionIndex } = getLocatorAtProgress(publication.getIndex(), 0.5);
  return (await publication.loadSection(sectionIndex)).text;
}

export function useBookLanguages(): BookLanguages {
  const { book, publication } = useReader();
  const [{ sourceLanguagesByBookId, targetLanguage }, updatePreferences] =
    usePreferences(LANGUAGE_PREFERENCES);
  const { data: installedPacks = [], isPending: arePacksPending } = useInstalledPacksQuery();
  const languageQuery = useQuery({
    queryKey: ['bookLanguage', book.id, book.language],
    queryFn: async () => resolveLanguage(book.language, await loadSampleText(publication)),
    enabled: !isLanguageDeclared(book.language),
  });

  const source =
    sourceLanguagesByBookId[book.id] ??
    getTranslationLanguage(languageQuery.data ?? resolveLanguage(book.language, ''));
  const pair = { source, target: chooseTargetLanguage(source, targetLanguage, installedPacks) };
  const isPending = arePacksPending || languageQuery.isLoading;
  const missingPacks = isPending ? [] : listMissingPacks(pair, installedPacks);

  function changePair(changes: Partial<LanguagePair>): void {
    if (changes.source) {
      updatePreferences({
        sourceLanguagesByBookId: { ...sourceLanguagesByBookId, [book.id]: changes.source },
      });
    }
    if (changes.target) {
      updatePreferences({ targetLanguage: changes.target });
    }
  }

  return { pair, missingPacks, canTranslate: !isPending && missingPacks.length === 0, changePair };
}
