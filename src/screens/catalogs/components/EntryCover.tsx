import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Cover } from '@components/BookCover';
import { useServices } from '@hooks/useServices';
import { loadCoverUri, type SourceEntry } from '@services/catalogs/downloadEntry';

/** Shows a generated cover until the catalog's has loaded, and if that fails. */
export function EntryCover({
  sourceId,
  entry,
  width,
}: SourceEntry & { width: number }): ReactElement {
  const services = useServices();
  const { coverUrl } = entry;
  const { data: uri = null } = useQuery({
    queryKey: ['catalogs', sourceId, 'cover', coverUrl],
    queryFn: coverUrl ? () => loadCoverUri(sourceId, coverUrl, services) : skipToken,
  });
  return <Cover book={entry} uri={uri} colorSeed={entry.title.length} width={width} />;
}
