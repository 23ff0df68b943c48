import type { ReactElement } from 'react';

import { NoteDialog } from '@components/NoteDialog';

import { HighlightMenu } from './HighlightMenu';
import { SelectionMenu } from './SelectionMenu';
import { useHighlights } from './useHighlights';
import { useReader, useReaderState } from '../../hooks/useReader';

/** The highlights of any viewer, and the menu or dialog that acts on its text. */
export function AnnotationLayer(): ReactElement | null {
  const { closePanel } = useReader();
  const selection = useReaderState(state => state.selection);
  const panel = useReaderState(state => state.panel);
  useHighlights();

  if (panel?.name === 'note') {
    return <NoteDialog highlight={panel.highlight} onClose={closePanel} />;
  }
  if (panel?.name === 'highlight') {
    return <HighlightMenu highlight={panel.highlight} anchor={panel.anchor} />;
  }
  return selection && !panel ? <SelectionMenu selection={selection} /> : null;
}
