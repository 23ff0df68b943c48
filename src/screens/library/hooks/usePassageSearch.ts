import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { BookMatchCount } from '@database/passageIndex/queries';
import { findBook, type Book } from '@database/queries/books';
import { useBookCountQuery } from '@hooks/useBooks';
import { useServices } from '@hooks/useServices';
import { countUnindexedBooks } from '@services/passageSearch/indexLibrary';
import {
  searchBookPassages,
  searchIndexedBooks,
  type PassageMatch,
} from '@services/passageSearch/searchPassages';

/** It stays pending while `query` is null. */
export function useIndexedBooksQuery(query: string | null): UseQueryResult<BookMatchCount[]> {
  const { passageIndex } = useServices();
  return useQuery({
    queryKey: ['passages', 'books', query],
    queryFn: query === null ? skipToken : () => searchIndexedBooks(query, passageIndex),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useBookPassagesQuery(
  query: string,
  bookId: string,
  limit: number,
): UseQueryResult<{ book: Book | null; matches: PassageMatch[] }> {
  const { database, passageIndex } = useServices();
  return useQuery({
    // An indexed book's passages never change, but its title and cover can.
    queryKey: ['books', 'passages', query, bookId, limit],
    queryFn: async () => ({
      book: await findBook(database, bookId),
      matches: await searchBookPassages(query, bookId, limit, passageIndex),
    }),
    placeholderData: keepPreviousData,
  });
}

export function useUnindexedCountQuery(): UseQueryResult<number> {
  const services = useServices();
  const { data: bookCount } = useBookCountQuery({});
  return useQuery({
    queryKey: ['passages', 'unindexedCount', bookCount],
    queryFn: bookCount === undefined ? skipToken : () => countUnindexedBooks(services),
    placeholderData: keepPreviousData,
  });
}
