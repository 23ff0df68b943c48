import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@hooks/useServices';
import { loadComicPage, type ComicPage } from '@services/publication/comicPages';

import { useReader } from '../../hooks/useReader';

export function useComicPageQuery(
  pageIndex: number,
  options?: Pick<UseQueryOptions<ComicPage>, 'enabled'>,
): UseQueryResult<ComicPage> {
  const { fileSystem } = useServices();
  const { book, publication } = useReader();
  return useQuery<ComicPage>({
    queryKey: ['comicPage', book.id, pageIndex],
    queryFn: ({ signal }) => loadComicPage(publication, pageIndex, fileSystem, signal),
    // The extracted file does not outlast the book's deletion, so its URI must not either.
    gcTime: 0,
    ...options,
  });
}
