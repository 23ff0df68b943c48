import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { z } from 'zod';

import { Button } from '@components/Button';
import { ConfirmDialog } from '@components/ConfirmDialog';
import { ErrorState } from '@components/ErrorState';
import { FormField } from '@components/FormField';
import { ListSkeleton } from '@components/ListSkeleton';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import type { Flashcard, FlashcardText } from '@database/queries/flashcards';
import { useFlashcardQuery } from '@hooks/useFlashcards';
import { useServices } from '@hooks/useServices';
import type { RootScreenProps } from '@navigators/routes';
import { setFlashcardText } from '@services/flashcards/editFlashcard';
import { getMessage } from '@strings/messages';
import { MAX_CONTENT_WIDTH, SPACING } from '@theme/tokens';

import { PassageLink } from './components/PassageLink';

const SIDE_SCHEMA = z.string().trim().min(1, getMessage('flashcards.sideRequired'));
const FORM_SCHEMA = z.object({ front: SIDE_SCHEMA, back: SIDE_SCHEMA });

export function EditFlashcardScreen({ route }: RootScreenProps<'EditFlashcard'>): ReactElement {
  const { data: flashcard, isPending, refetch } = useFlashcardQuery(route.params.flashcardId);
  if (flashcard) {
    return <FlashcardForm flashcard={flashcard} />;
  }
  return (
    <Screen>
      <ScreenHeader title={getMessage('flashcards.editTitle')} leading="close" />
      {isPending ? <ListSkeleton rowCount={2} /> : <ErrorState onRetry={refetch} />}
    </Screen>
  );
}

function FlashcardForm({ flashcard }: { flashcard: Flashcard }): ReactElement {
  const services = useServices();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(FORM_SCHEMA),
    defaultValues: { front: flashcard.front, back: flashcard.back },
  });
  const { mutate: saveText, isSuccess: isSaved } = useMutation({
    mutationFn: (text: FlashcardText) => setFlashcardText(flashcard.id, text, services),
  });

  usePreventRemove(formState.isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <Screen>
      <ScreenHeader title={getMessage('flashcards.editTitle')} leading="close">
        <Button
          label={getMessage('flashcards.save')}
          onPress={handleSubmit(text => saveText(text))}
        />
      </ScreenHeader>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
        <FormField
          control={control}
          name="front"
          label={getMessage('flashcards.front')}
          multiline
        />
        <FormField control={control} name="back" label={getMessage('flashcards.back')} multiline />
        <PassageLink flashcard={flashcard} />
      </ScrollView>
      {blockedAction && (
        <ConfirmDialog
          title={getMessage('flashcards.discardTitle')}
          message={getMessage('flashcards.discardMessage')}
          confirmLabel={getMessage('notes.discard')}
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onDismiss={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: {
    alignSelf: 'center',
    gap: SPACING.lg,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: SPACING.lg,
  },
});
