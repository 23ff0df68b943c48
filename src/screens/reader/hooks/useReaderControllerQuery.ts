import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { StoredLocator } from '@formats/locator';
import { useServices } from '@hooks/useServices';
import { loadReaderStart } from '@services/reading/loadReaderStart';
import { createReaderController, type ReaderController } from '@services/reading/readerController';

/** Opens the book. The controller belongs to the calling component and is never shared. */
export function useReaderControllerQuery(
  bookId: string | null,
  passage: StoredLocator | undefined,
): UseQueryResult<ReaderController> {
  const services = useServices();
  return useQuery({
    queryKey: ['readerController', useId(), bookId, passage],
    queryFn:
      bookId === null
        ? skipToken
        : async () =>
            createReaderController(await loadReaderStart(bookId, passage, services), services),
    gcTime: 0,
    structuralSharing: false,
  });
}
