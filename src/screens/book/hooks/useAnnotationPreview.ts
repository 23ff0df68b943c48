import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import {
  countAnnotations,
  listAnnotations,
  type Annotation,
  type AnnotationFilter,
} from '@database/queries/annotations';
import { useServices } from '@hooks/useServices';

export interface AnnotationPreviewState {
  annotations: Annotation[];
  totalCount: number;
  isLoaded: boolean;
  showMoreAnnotations(): void;
}

const COUNT_STEP = 20;

/** Loads the first `initialCount` matching annotations, and more on request. */
export function useAnnotationPreview(
  filter: AnnotationFilter,
  initialCount: number,
): AnnotationPreviewState {
  const { database } = useServices();
  const [limit, setLimit] = useState(initialCount);
  const { data } = useQuery({
    queryKey: ['annotations', 'preview', filter, limit],
    queryFn: async () => ({
      annotations: await listAnnotations(database, filter, { offset: 0, limit }),
      totalCount: await countAnnotations(database, filter),
    }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return {
    annotations: data?.annotations ?? [],
    totalCount: data?.totalCount ?? 0,
    isLoaded: data !== undefined,
    showMoreAnnotations: () => setLimit(limit + COUNT_STEP),
  };
}
