import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { LabelledAction } from '@components/LabelledAction';
import { PassageActions, SharePassageActions } from '@components/PassageActions';
import type { HighlightColor } from '@database/tables/annotations';
import { useServices } from '@hooks/useServices';
import type { TextSelection } from '@platform/viewer';
import { createHighlight } from '@services/annotations/createAnnotation';
import { getMessage } from '@strings/messages';

import { FloatingMenu } from './FloatingMenu';
import { useReader } from '../../hooks/useReader';
import { LookupActions } from '../language/LookupActions';
import { ListenAction } from '../readAloud/ListenAction';

/** A feature that acts on selected text adds its `LabelledAction` to the row. */
export function SelectionMenu({ selection }: { selection: TextSelection }): ReactElement {
  const services = useServices();
  const reader = useReader();
  const { book, store, openPanel } = reader;

  function clearSelection(): void {
    store.getState().viewer?.clearSelection();
    store.setState({ selection: null });
  }

  const highlightMutation = useMutation({
    mutationFn: (color: HighlightColor) => createHighlight(reader, selection, color, services),
    onSuccess: clearSelection,
  });
  const noteMutation = useMutation({
    mutationFn: () => createHighlight(reader, selection, null, services),
    onSuccess(highlight) {
      clearSelection();
      openPanel({ name: 'note', highlight });
    },
  });

  return (
    <FloatingMenu
      label={getMessage('notes.menu.selection')}
      anchor={selection.rect}
      onDismiss={clearSelection}
    >
      <PassageActions selectedColor={null} onSelectColor={highlightMutation.mutate}>
        <LabelledAction
          icon="note-edit-outline"
          label={getMessage('notes.menu.note')}
          onPress={noteMutation.mutate}
        />
        <LookupActions selection={selection} onDone={clearSelection} />
        <ListenAction />
        <SharePassageActions
          passage={{ text: selection.text, bookTitle: book.title, bookAuthor: book.author }}
          onDone={clearSelection}
        />
      </PassageActions>
    </FloatingMenu>
  );
}
