import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { OpenLibraryRecord } from '@api/openLibrary/openLibrary';
import { useServices } from '@hooks/useServices';
import {
  findMetadataCandidates,
  stageCandidateCover,
  type MetadataQuery,
} from '@services/library/fetchMetadata';

/** While `isOnline` is false it stays pending, and it starts when that becomes true. */
export function useMetadataCandidatesQuery(
  query: MetadataQuery,
  isOnline: boolean,
): UseQueryResult<OpenLibraryRecord[]> {
  const { httpClient } = useServices();
  return useQuery({
    queryKey: ['metadataCandidates', query],
    queryFn: ({ signal }) => findMetadataCandidates(query, httpClient, signal),
    enabled: isOnline,
  });
}

/** The data is the temporary path of the downloaded cover. */
export function useCandidateCoverQuery({ coverUrl }: OpenLibraryRecord): UseQueryResult<string> {
  const services = useServices();
  return useQuery({
    queryKey: ['candidateCover', coverUrl],
    queryFn: coverUrl ? ({ signal }) => stageCandidateCover(coverUrl, services, signal) : skipToken,
  });
}
