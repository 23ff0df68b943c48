import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { EditorScreen } from '@components/EditorScreen';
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
import { SPACING } from '@theme/tokens';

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
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(FORM_SCHEMA),
    defaultValues: { front: flashcard.front, back: flashcard.back },
  });
  const saveMutation = useMutation({
    mutationFn: (text: FlashcardText) => setFlashcardText(flashcard.id, text, services),
  });

  return (
    <EditorScreen
      title={getMessage('flashcards.editTitle')}
      hasChanges={formState.isDirty}
      saveStatus={saveMutation.status}
      onSave={handleSubmit(text => saveMutation.mutate(text))}
    >
      <View style={styles.form}>
        <FormField
          control={control}
          name="front"
          label={getMessage('flashcards.front')}
          multiline
        />
        <FormField control={control} name="back" label={getMessage('flashcards.back')} multiline />
        <PassageLink flashcard={flashcard} />
      </View>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg, padding: SPACING.lg },
});
