import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  listAnnotations,
  type Annotation,
  type AnnotationFilter,
} from '@database/queries/annotations';

import { useServices } from './useServices';

export function useAnnotationsQuery(filter: AnnotationFilter): UseQueryResult<Annotation[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['annotations', 'list', filter],
    queryFn: () => listAnnotations(database, filter),
    gcTime: 0,
  });
}
