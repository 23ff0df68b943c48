import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listLabels, type CountedLabel } from '@database/queries/labels';
import { listReadLaterBooks, type QueuedBook } from '@database/queries/readLater';
import type { SmartShelf } from '@database/queries/smartShelves';
import type { LabelKind } from '@database/tables/labels';
import { loadSmartShelves } from '@services/library/smartShelves';

import { useServices } from './useServices';

export const READ_LATER_QUERY_KEY = ['books', 'readLater'];

/** With `bookIds`, each label's `bookCount` counts only those books. */
export function useLabelsQuery(
  kind: LabelKind,
  bookIds?: string[],
): UseQueryResult<CountedLabel[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['books', 'labels', kind, bookIds],
    queryFn: () => listLabels(database, kind, bookIds),
  });
}

export function useSmartShelvesQuery(): UseQueryResult<SmartShelf[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['books', 'smartShelves'],
    queryFn: () => loadSmartShelves(database),
  });
}

export function useReadLaterQuery(): UseQueryResult<QueuedBook[]> {
  const { database } = useServices();
  return useQuery({ queryKey: READ_LATER_QUERY_KEY, queryFn: () => listReadLaterBooks(database) });
}
