import { usePreferences } from '@hooks/usePreferences';
import {
  COMIC_PREFERENCES,
  getDefaultComicMode,
  type ComicMode,
} from '@services/preferences/comicPreferences';

import { useComicPageQuery } from './useComicPageQuery';
import { useReader } from '../../hooks/useReader';

/** The mode is null while the first page, on which the default depends, is loading. */
export function useComicMode(): [ComicMode | null, (mode: ComicMode) => void] {
  const { book, publication } = useReader();
  const [{ modesByBookId }, updatePreferences] = usePreferences(COMIC_PREFERENCES);
  const storedMode = modesByBookId[book.id];
  const firstPageQuery = useComicPageQuery(0, { enabled: !storedMode });
  const defaultMode = firstPageQuery.isFetched
    ? getDefaultComicMode(publication.structure.readingDirection, firstPageQuery.data?.aspectRatio)
    : null;
  return [
    storedMode ?? defaultMode,
    mode => updatePreferences({ modesByBookId: { ...modesByBookId, [book.id]: mode } }),
  ];
}
