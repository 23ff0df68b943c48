import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Annotation } from '@database/queries/annotations';
import { useAnnotationActions } from '@hooks/useAnnotationActions';
import { getMessage } from '@strings/messages';
import { useAppTheme } from '@theme/appTheme';
import { SPACING } from '@theme/tokens';

import { AnnotationExcerpt } from './AnnotationCard';
import { IconAction } from './IconAction';
import { NoteDialog } from './NoteDialog';
import { HighlightActions } from './PassageActions';
import { Sheet } from './Sheet';

interface AnnotationCardActionsProps {
  annotation: Annotation;
  /** The list shows the `HighlightSheet`, because its rows are recycled. */
  onShowOptions(highlight: Annotation): void;
}

/** The buttons in the corner of an `AnnotationCard`. */
export function AnnotationCardActions({
  annotation,
  onShowOptions,
}: AnnotationCardActionsProps): ReactElement {
  const color = useAppTheme().colors.onSurfaceVariant;
  const { createFlashcard, deleteWithUndo } = useAnnotationActions();

  if (annotation.type === 'bookmark') {
    return (
      <IconAction
        icon="delete-outline"
        color={color}
        label={getMessage('notes.removeBookmark')}
        onPress={() => deleteWithUndo(annotation)}
      />
    );
  }
  return (
    <>
      <IconAction
        icon="cards-outline"
        color={color}
        label={getMessage('flashcards.create')}
        onPress={() => createFlashcard(annotation)}
      />
      <IconAction
        icon="dots-vertical"
        color={color}
        label={getMessage('notes.options')}
        onPress={() => onShowOptions(annotation)}
      />
    </>
  );
}

interface HighlightSheetProps {
  highlight: Annotation;
  onDismiss(): void;
}

export function HighlightSheet({ highlight, onDismiss }: HighlightSheetProps): ReactElement {
  const [isEditingNote, setIsEditingNote] = useState(false);
  if (isEditingNote) {
    return <NoteDialog highlight={highlight} onClose={onDismiss} />;
  }
  return (
    <Sheet label={getMessage('notes.menu.highlight')} onDismiss={onDismiss}>
      <View style={styles.excerpt}>
        <AnnotationExcerpt annotation={highlight} maxLineCount={3} />
      </View>
      <HighlightActions
        highlight={highlight}
        onEditNote={() => setIsEditingNote(true)}
        onDone={onDismiss}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  excerpt: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
});
