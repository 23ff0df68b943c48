import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Book } from '@database/queries/books';
import { restoreLocator } from '@services/publication/locators';
import { summarizePosition, type PositionSummary } from '@services/publication/progress';

import { useServices } from './useServices';
import { useIsFileMissing } from './useSync';

/** Loads the chapter and the remaining length at the book's stored position. */
export function usePositionSummaryQuery(book: Book): UseQueryResult<PositionSummary> {
  const { publications } = useServices();
  const isStored = useIsFileMissing(book.filePath) === false;
  return useQuery({
    enabled: isStored,
    queryKey: ['positionSummary', book.id, book.locator],
    async queryFn() {
      const publication = await publications.openPublication(book);
      const locator = await restoreLocator(publication, book.locator);
      return summarizePosition(publication.getIndex(), locator);
    },
  });
}
