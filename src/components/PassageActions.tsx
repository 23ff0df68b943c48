import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { Annotation } from '@database/queries/annotations';
import type { HighlightColor } from '@database/tables/annotations';
import { useAnnotationActions } from '@hooks/useAnnotationActions';
import { useCopyText } from '@hooks/useCopyText';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

import { HighlightColorPicker } from './HighlightColorPicker';
import { LabelledAction } from './LabelledAction';

interface PassageActionsProps {
  selectedColor: HighlightColor | null;
  onSelectColor(color: HighlightColor): void;
  /** `LabelledAction` elements. */
  children: ReactNode;
}

/** The highlight colours above a row of actions. */
export function PassageActions({
  selectedColor,
  onSelectColor,
  children,
}: PassageActionsProps): ReactElement {
  return (
    <View style={styles.actions}>
      <HighlightColorPicker selectedColor={selectedColor} onSelect={onSelectColor} />
      <Divider style={styles.divider} />
      <View style={styles.row}>{children}</View>
    </View>
  );
}

interface SharePassageActionsProps {
  passage: Pick<Annotation, 'text' | 'bookTitle' | 'bookAuthor'>;
  /** Called after either action. */
  onDone(): void;
}

/** Quote card and Copy. */
export function SharePassageActions({
  passage: { text, bookTitle, bookAuthor },
  onDone,
}: SharePassageActionsProps): ReactElement {
  const navigation = useNavigation();
  const copyText = useCopyText();
  return (
    <>
      <LabelledAction
        icon="format-quote-close"
        label={getMessage('notes.menu.quoteCard')}
        onPress={() => {
          navigation.navigate('QuoteCard', { text, bookTitle, bookAuthor });
          onDone();
        }}
      />
      <LabelledAction
        icon="content-copy"
        label={getMessage('notes.menu.copy')}
        onPress={() => {
          copyText(text);
          onDone();
        }}
      />
    </>
  );
}

interface HighlightActionsProps {
  highlight: Annotation;
  onEditNote(): void;
  /** Called after every other action. */
  onDone(): void;
}

export function HighlightActions({
  highlight,
  onEditNote,
  onDone,
}: HighlightActionsProps): ReactElement {
  const { setColor, createFlashcard, deleteWithUndo } = useAnnotationActions();
  return (
    <PassageActions
      selectedColor={highlight.color}
      onSelectColor={color => {
        setColor(highlight, color);
        onDone();
      }}
    >
      <LabelledAction
        icon="note-edit-outline"
        label={getMessage('notes.menu.note')}
        onPress={onEditNote}
      />
      <LabelledAction
        icon="cards-outline"
        label={getMessage('notes.menu.flashcard')}
        onPress={() => {
          createFlashcard(highlight);
          onDone();
        }}
      />
      <SharePassageActions passage={highlight} onDone={onDone} />
      <LabelledAction
        icon="delete-outline"
        label={getMessage('common.delete')}
        onPress={() => {
          deleteWithUndo(highlight);
          onDone();
        }}
      />
    </PassageActions>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  divider: { marginHorizontal: SPACING.md },
  row: { flexDirection: 'row' },
});
