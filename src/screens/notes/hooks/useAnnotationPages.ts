import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  listAnnotatedBooks,
  listAnnotations,
  type AnnotatedBook,
  type Annotation,
  type AnnotationFilter,
} from '@database/queries/annotations';
import { useServices } from '@hooks/useServices';

const PAGE_SIZE = 100;

export function useAnnotationPagesQuery(
  filter: AnnotationFilter,
): UseInfiniteQueryResult<Annotation[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['annotations', 'pages', filter],
    queryFn: ({ pageParam }) =>
      listAnnotations(database, filter, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null,
    select: data => data.pages.flat(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useAnnotatedBooksQuery(filter: AnnotationFilter): UseQueryResult<AnnotatedBook[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['annotations', 'books', filter],
    queryFn: () => listAnnotatedBooks(database, filter),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
