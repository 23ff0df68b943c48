import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { clamp } from 'lodash-es';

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

import { useServices } from './useServices';

const MIN_PAGE_SIZE = 48;
const MAX_PAGE_SIZE = 960;

/** Pages grow with the offset, so that a long list takes few queries to refresh. */
function getPageSize(offset: number): number {
  return clamp(offset, MIN_PAGE_SIZE, MAX_PAGE_SIZE);
}

function flattenPages({ pages }: InfiniteData<ListedBook[]>): ListedBook[] {
  return pages.flat();
}

/** Loads a listing page by page. */
export function useBooksQuery(listing: BookListing): UseInfiniteQueryResult<ListedBook[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['books', 'pages', listing],
    queryFn: ({ pageParam: offset }) =>
      listBookPage(database, listing, getPageSize(offset), offset),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < getPageSize(offset) ? null : offset + page.length,
    select: flattenPages,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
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
