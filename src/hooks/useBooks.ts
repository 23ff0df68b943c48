import {
  keepPreviousData,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { BookCriteria } from '@database/queries/bookCriteria';
import {
  countBooks,
  findCurrentBook,
  listBookIds,
  listBookPage,
  listLibraryFormats,
  type BookListing,
  type ListedBook,
} from '@database/queries/bookListing';
import { findBook, type Book } from '@database/queries/books';
import type { BookFormat } from '@formats/bookFormat';
import { findNextBook, type NextBook } from '@services/library/findNextBook';

import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

export function useBooksQuery(listing: BookListing): UseInfiniteQueryResult<ListedBook[]> {
  const { database } = useServices();
  return usePagedQuery(['books', 'pages', listing], ({ limit, offset }) =>
    listBookPage(database, listing, limit, offset),
  );
}

/** Loads the `limit` most recent books that match. */
export function useRecentBooksQuery(
  criteria: BookCriteria,
  limit: number,
): UseQueryResult<ListedBook[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['books', 'recent', criteria, limit],
    queryFn: () => listBookPage(database, { criteria, sortKey: 'recent' }, limit),
    placeholderData: keepPreviousData,
  });
}

export function useBookCountQuery(criteria: BookCriteria): UseQueryResult<number> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['books', 'count', criteria],
    queryFn: () => countBooks(database, criteria),
    placeholderData: keepPreviousData,
  });
}

export function useBookIdsQuery(criteria: BookCriteria): UseQueryResult<string[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['books', 'ids', criteria],
    queryFn: () => listBookIds(database, { criteria, sortKey: 'added' }),
  });
}

/** The data is null if the book has been deleted. */
export function useBookQuery(bookId: string): UseQueryResult<Book | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['books', 'book', bookId],
    queryFn: () => findBook(database, bookId),
    gcTime: 0,
  });
}

export function useCurrentBookQuery(): UseQueryResult<Book | null> {
  const { database } = useServices();
  return useQuery({ queryKey: ['books', 'current'], queryFn: () => findCurrentBook(database) });
}

export function useNextBookQuery(book: Book): UseQueryResult<NextBook | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['books', 'next', book.id, book.seriesKey, book.seriesIndex],
    queryFn: () => findNextBook(book, database),
    gcTime: 0,
  });
}

export function useLibraryFormatsQuery(): UseQueryResult<BookFormat[]> {
  const { database } = useServices();
  return useQuery({ queryKey: ['books', 'formats'], queryFn: () => listLibraryFormats(database) });
}
