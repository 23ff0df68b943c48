import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { showSnackbar } from '@components/SnackbarHost';
import type { Annotation } from '@database/queries/annotations';
import type { HighlightColor } from '@database/tables/annotations';
import {
  deleteAnnotation,
  restoreAnnotation,
  setHighlightColor,
} from '@services/annotations/editAnnotation';
import { createHighlightFlashcard } from '@services/flashcards/createFlashcard';
import { getMessage } from '@strings/messages';

import { useServices } from './useServices';
import { useUndoableDelete } from './useUndoableDelete';

interface AnnotationActions {
  setColor(highlight: Annotation, color: HighlightColor): void;
  createFlashcard(highlight: Annotation): void;
  deleteWithUndo(annotation: Annotation): void;
}

export function useAnnotationActions(): AnnotationActions {
  const services = useServices();
  const navigation = useNavigation();

  const colorMutation = useMutation({
    mutationFn: ({ highlight, color }: { highlight: Annotation; color: HighlightColor }) =>
      setHighlightColor(highlight, color, services),
  });
  const flashcardMutation = useMutation({
    mutationFn: (highlight: Annotation) => createHighlightFlashcard(highlight, services),
    onSuccess: ({ flashcard, isNew }) =>
      showSnackbar(getMessage(isNew ? 'flashcards.created' : 'flashcards.alreadyCreated'), {
        label: getMessage('flashcards.edit'),
        onPress: () => navigation.navigate('EditFlashcard', { flashcardId: flashcard.id }),
      }),
  });
  const deleteWithUndo = useUndoableDelete({
    deleteItem: deleteAnnotation,
    restoreItem: restoreAnnotation,
    getDeletedMessage: ({ type }) => getMessage(`notes.deleted.${type}`),
  });

  return {
    setColor: (highlight, color) => colorMutation.mutate({ highlight, color }),
    createFlashcard: flashcardMutation.mutate,
    deleteWithUndo,
  };
}
