import type { StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@platform/system';
import type { Decoration } from '@platform/viewer';

import type { ReaderState } from './readerState';

/** Calls `drawGroup` for every group of decorations now, and again for each one that changes. */
export function subscribeToDecorations(
  store: StoreApi<ReaderState>,
  drawGroup: (group: string, decorations: Decoration[]) => void,
): Unsubscribe {
  let drawnGroups: ReaderState['decorationsByGroup'] = {};

  function drawChangedGroups({ decorationsByGroup }: ReaderState): void {
    for (const [group, decorations] of Object.entries(decorationsByGroup)) {
      if (decorations !== drawnGroups[group]) {
        drawGroup(group, decorations);
      }
    }
    drawnGroups = decorationsByGroup;
  }

  drawChangedGroups(store.getState());
  return store.subscribe(drawChangedGroups);
}
