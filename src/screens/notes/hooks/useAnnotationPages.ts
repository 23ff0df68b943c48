import {
  keepPreviousData,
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
import { usePagedQuery } from '@hooks/usePagedQuery';
import { useServices } from '@hooks/useServices';

export function useAnnotationPagesQuery(
  filter: AnnotationFilter,
): UseInfiniteQueryResult<Annotation[]> {
  const { database } = useServices();
  return usePagedQuery(['annotations', 'pages', filter], page =>
    listAnnotations(database, filter, page),
  );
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
