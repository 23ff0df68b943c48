import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { mapValues } from 'lodash-es';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@hooks/useServices';
import { HIGHLIGHTS_GROUP, type ViewerTap } from '@platform/viewer';
import { findHighlightAt, loadNearbyHighlights } from '@services/annotations/resolveAnnotations';
import { useAppTheme } from '@theme/appTheme';
import { HIGHLIGHT_COLOR_VALUES } from '@theme/highlightColors';
import { setColorAlpha } from '@theme/palette';

import { useReader, useReaderState } from '../../hooks/useReader';

const LIGHT_PAGE_ALPHA = 0.38;
const DARK_PAGE_ALPHA = 0.26;

/** Draws the highlights around the visible page, and opens the menu of one that is tapped. */
export function useHighlights(): void {
  const { database } = useServices();
  const { dark, colors } = useAppTheme();
  const reader = useReader();
  const sectionIndex = useReaderState(state => state.position.sectionIndex);
  const { data: highlights } = useQuery({
    queryKey: ['annotations', 'nearby', reader.book.id, sectionIndex],
    queryFn: () => loadNearbyHighlights(database, reader, sectionIndex),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  useEffect(() => {
    const backgroundColors = mapValues(HIGHLIGHT_COLOR_VALUES, color =>
      setColorAlpha(color, dark ? DARK_PAGE_ALPHA : LIGHT_PAGE_ALPHA),
    );
    const decorations = (highlights ?? []).map(({ annotation: { id, color, note }, range }) => ({
      id,
      range,
      style: {
        backgroundColor: color ? backgroundColors[color] : undefined,
        underlineColor: note ? colors.onSurfaceVariant : undefined,
      },
    }));
    reader.setDecorations(HIGHLIGHTS_GROUP, decorations);
  }, [reader, highlights, dark, colors.onSurfaceVariant]);

  const handleTap = useEffectEvent(({ word }: ViewerTap): boolean => {
    const highlight = word && findHighlightAt(highlights ?? [], word.range);
    if (highlight) {
      reader.openPanel({ name: 'highlight', highlight, anchor: word.rect });
    }
    return !!highlight;
  });
  useEffect(() => reader.addTapHandler(tap => handleTap(tap)), [reader]);
}
