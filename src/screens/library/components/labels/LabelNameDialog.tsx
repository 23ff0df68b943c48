import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import { FormField } from '@components/FormField';
import type { Label } from '@database/queries/labels';
import type { LabelKind } from '@database/tables/labels';
import { useServiceMutation } from '@hooks/useServiceMutation';
import {
  createLabel,
  DuplicateLabelError,
  renameLabel,
  SHELF_NAME_SCHEMA,
} from '@services/library/labels';
import { getMessage } from '@strings/messages';

const FORM_SCHEMA = z.object({ name: SHELF_NAME_SCHEMA });

interface LabelNameDialogProps {
  kind: LabelKind;
  /** The label to rename. Without it, the dialog creates one that holds `bookIds`. */
  label?: Label;
  bookIds?: string[];
  onSaved?(label: Label): void;
  onDismiss(): void;
}

export function LabelNameDialog({
  kind,
  label,
  bookIds,
  onSaved,
  onDismiss,
}: LabelNameDialogProps): ReactElement {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(FORM_SCHEMA),
    defaultValues: { name: label?.name ?? '' },
  });
  const saving = useServiceMutation(
    (name: string, services) =>
      label ? renameLabel(label, name, services) : createLabel({ kind, name, bookIds }, services),
    {
      onSuccess(savedLabel) {
        onSaved?.(savedLabel);
        onDismiss();
      },
      onError(error) {
        const isDuplicate = error instanceof DuplicateLabelError;
        setError('name', {
          message: getMessage(isDuplicate ? `shelves.${kind}.duplicate` : 'common.saveFailed'),
        });
      },
    },
  );
  const submitForm = handleSubmit(({ name }) => saving.mutate(name));

  return (
    <Dialog
      title={getMessage(label ? `shelves.${kind}.rename` : `shelves.${kind}.new`)}
      onDismiss={onDismiss}
      actions={
        <>
          <Button label={getMessage('common.cancel')} onPress={onDismiss} />
          <Button
            label={getMessage(label ? 'editor.save' : 'shelves.create')}
            isDisabled={saving.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="name"
        label={getMessage('shelves.name')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </Dialog>
  );
}
