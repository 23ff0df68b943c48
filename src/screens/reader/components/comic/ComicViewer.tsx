import { useEffect, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { SecondaryText } from '@components/Typography';
import { extractAllComicPages } from '@services/publication/comicPages';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@theme/tokens';

import { PagedComic } from './PagedComic';
import { StripComic } from './StripComic';
import { useComicMode } from './useComicMode';
import { usePageNavigation } from '../../hooks/usePageNavigation';
import { useReader } from '../../hooks/useReader';
import { useStableInsets } from '../../hooks/useStableInsets';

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

/** It is also how a screen reader, which cannot tap a zone, opens the chrome. */
function PageCounter(): ReactElement {
  const { colors } = useAppTheme();
  const { store } = useReader();
  const { pageIndex, pageCount } = usePageNavigation();
  const { bottom } = useStableInsets();
  return (
    <Pressable
      role="button"
      aria-label={getMessage('reader.showControls')}
      onPress={() => store.setState({ isChromeVisible: true })}
      style={[styles.counter, { bottom }]}
    >
      <SecondaryText
        variant="bodySmall"
        maxFontSizeMultiplier={1.5}
        style={[styles.counterText, { backgroundColor: colors.surface }]}
      >
        {getMessage('reader.pageFraction', { number: pageIndex + 1, total: pageCount })}
      </SecondaryText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1 },
  counter: {
    position: 'absolute',
    alignSelf: 'center',
    justifyContent: 'center',
    height: MIN_TOUCH_TARGET,
  },
  counterText: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.chip,
  },
});
