import { useEffect, useEffectEvent } from 'react';

import type { ReadingDirection } from '@formats/bookParser';
import type { Locator } from '@formats/locator';
import type { TurnDirection } from '@platform/viewer';

import { useReader } from '../../hooks/useReader';

interface ComicNavigation {
  readingDirection: ReadingDirection;
  goToLocator(locator: Locator): void;
  turnPage(direction: TurnDirection): void;
}

/** Makes the calling component the reader's viewer while it is mounted. */
export function useComicViewer(navigation: ComicNavigation): void {
  const { store } = useReader();
  const { readingDirection } = navigation;
  const goToLocator = useEffectEvent(navigation.goToLocator);
  const turnPage = useEffectEvent(navigation.turnPage);

  useEffect(() => {
    store.setState({
      readingDirection,
      viewer: {
        goToLocator: locator => goToLocator(locator),
        turnPage: direction => turnPage(direction),
        // A comic has no text to follow or select.
        revealLocator: () => {},
        clearSelection: () => {},
      },
    });
    return () => store.setState({ viewer: null, isZoomed: false });
  }, [store, readingDirection]);
}
