import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { Annotation } from '@database/queries/annotations';
import { useServices } from '@hooks/useServices';
import { saveNote } from '@services/annotations/editAnnotation';
import { getMessage } from '@strings/messages';

import { AnnotationExcerpt } from './AnnotationCard';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { FormField } from './FormField';

interface NoteDialogProps {
  highlight: Annotation;
  onClose(): void;
}

/** Stores every keystroke, so that neither dismissal nor process termination loses the note. */
export function NoteDialog({ highlight, onClose }: NoteDialogProps): ReactElement {
  const { database, dataChanges } = useServices();
  const { control, subscribe, getValues, setError, clearErrors } = useForm({
    defaultValues: { note: highlight.note ?? '' },
  });
  const { mutate: storeNote, isError } = useMutation({
    mutationFn: (note: string) => saveNote(database, highlight, note),
    onSuccess: () => clearErrors(),
    onError: () => setError('note', { message: getMessage('common.saveFailed') }),
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => type === 'change' && storeNote(values.note),
      }),
    [subscribe, storeNote],
  );
  useEffect(() => () => dataChanges.notifyChange('annotations'), [dataChanges]);

  const saveAndClose = (): void => storeNote(getValues('note'), { onSuccess: onClose });

  return (
    <Dialog
      title={getMessage(highlight.note ? 'notes.editNote' : 'notes.addNote')}
      onDismiss={saveAndClose}
      actions={
        <>
          {isError && <Button label={getMessage('notes.discard')} onPress={onClose} />}
          <Button variant="filled" label={getMessage('common.done')} onPress={saveAndClose} />
        </>
      }
    >
      <AnnotationExcerpt annotation={highlight} maxLineCount={3} />
      <FormField
        control={control}
        name="note"
        label={getMessage('notes.yourNote')}
        hint={getMessage('notes.noteHint')}
        multiline
        autoFocus
      />
    </Dialog>
  );
}
