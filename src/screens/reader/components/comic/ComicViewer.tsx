import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { extractAllComicPages } from '@services/publication/comicPages';
import { getMessage } from '@strings/messages';

import { PagedComic } from './PagedComic';
import { StripComic } from './StripComic';
import { useComicMode } from './useComicMode';
import { useReader } from '../../hooks/useReader';
import { PageCounter } from '../chrome/PageCounter';

export function ComicViewer(): ReactElement {
  const { publication } = useReader();
  const [mode] = useComicMode();

  // Reaching a page of a solid archive means unpacking all before it, so that is done only once.
  useEffect(() => {
    if (publication.structure.isSolidArchive) {
      const abortController = new AbortController();
      // A page that cannot be extracted is reported when the user reaches it.
      extractAllComicPages(publication, abortController.signal).catch(() => {});
      return () => abortController.abort();
    }
  }, [publication]);

  if (mode === null) {
    return <ActivityIndicator aria-label={getMessage('common.loading')} style={styles.loading} />;
  }
  return (
    <>
      {mode === 'strip' ? <StripComic /> : <PagedComic key={mode} direction={mode} />}
      <PageCounter />
    </>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1 },
});
