import { useNavigation } from '@react-navigation/native';
import { difference, union } from 'lodash-es';
import { useEffect, useState } from 'react';

import type { BookCriteria } from '@database/queries/bookCriteria';
import { listBookIds, type ListedBook } from '@database/queries/bookListing';
import { useServices } from '@hooks/useServices';

export interface BookSelection {
  /** Multi-select is active while this is not empty. */
  selectedIds: string[];
  /** For a grouped series, it toggles all of the series' listed books. */
  toggleBook(book: ListedBook): Promise<void>;
  selectAllBooks(): Promise<void>;
  clearSelection(): void;
}

/** One instance, so that clearing an empty selection renders nothing. */
const NO_IDS: string[] = [];

/** Selects among the books that match `criteria`, loaded or not. Leaving the screen ends it. */
export function useBookSelection(criteria: BookCriteria): BookSelection {
  const navigation = useNavigation();
  const { database } = useServices();
  const [selectedIds, setSelectedIds] = useState(NO_IDS);
  useEffect(() => navigation.addListener('blur', () => setSelectedIds(NO_IDS)), [navigation]);

  const loadIds = (furtherCriteria?: BookCriteria): Promise<string[]> =>
    listBookIds(database, { criteria: { ...criteria, ...furtherCriteria }, sortKey: 'series' });

  return {
    selectedIds,
    async toggleBook({ id, groupSize, seriesKey }) {
      const ids = groupSize > 1 ? await loadIds({ seriesKey }) : [id];
      setSelectedIds(current =>
        current.includes(id) ? difference(current, ids) : union(current, ids),
      );
    },
    selectAllBooks: async () => setSelectedIds(await loadIds()),
    clearSelection: () => setSelectedIds(NO_IDS),
  };
}
