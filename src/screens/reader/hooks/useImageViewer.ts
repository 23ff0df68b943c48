import { useEffect, useEffectEvent } from 'react';

import type { ReadingDirection } from '@formats/bookParser';
import type { Locator } from '@formats/locator';
import type { TurnDirection } from '@platform/viewer';

import { useReader } from './useReader';

interface PageNavigation {
  readingDirection: ReadingDirection;
  goToLocator(locator: Locator): void;
  revealLocator?(locator: Locator): void;
  turnPage(direction: TurnDirection): void;
}

/** Makes the calling component, whose pages have no selectable text, the reader's viewer. */
export function useImageViewer(navigation: PageNavigation): void {
  const { store } = useReader();
  const { readingDirection } = navigation;
  const goToLocator = useEffectEvent(navigation.goToLocator);
  const revealLocator = useEffectEvent((locator: Locator) => navigation.revealLocator?.(locator));
  const turnPage = useEffectEvent(navigation.turnPage);

  useEffect(() => {
    store.setState({
      readingDirection,
      viewer: {
        goToLocator: locator => goToLocator(locator),
        turnPage: direction => turnPage(direction),
        revealLocator: locator => revealLocator(locator),
        clearSelection: () => {},
      },
    });
    return () => store.setState({ viewer: null, isZoomed: false });
  }, [store, readingDirection]);
}
