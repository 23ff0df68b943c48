import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listHardcoverLinks, type HardcoverLink } from '@database/queries/hardcoverLinks';
import { useServices } from '@hooks/useServices';

export function useHardcoverLinksQuery(): UseQueryResult<HardcoverLink[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['hardcoverLinks'],
    queryFn: () => listHardcoverLinks(database),
    staleTime: 0,
  });
}
