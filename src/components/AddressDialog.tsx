import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { KeyboardTypeOptions } from 'react-native';
import { z } from 'zod';

import { formatError } from '@strings/describeError';
import { getMessage } from '@strings/messages';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { FormField } from './FormField';

interface AddressDialogProps {
  title: string;
  hint: string;
  confirmLabel: string;
  schema: z.ZodString;
  keyboardType: KeyboardTypeOptions;
  /** The dialog closes when it resolves. A rejection is shown below the field. */
  onSubmit(address: string): Promise<void> | void;
  onDismiss(): void;
}

export function AddressDialog({
  title,
  hint,
  confirmLabel,
  schema,
  keyboardType,
  onSubmit,
  onDismiss,
}: AddressDialogProps): ReactElement {
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ address: schema })),
    defaultValues: { address: '' },
  });
  const submitForm = handleSubmit(async ({ address }) => {
    try {
      await onSubmit(address);
      onDismiss();
    } catch (error) {
      setError('address', { message: formatError(error) });
    }
  });

  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      actions={
        <>
          <Button label={getMessage('common.cancel')} onPress={onDismiss} />
          <Button label={confirmLabel} isLoading={formState.isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <FormField
        control={control}
        name="address"
        label={getMessage('discover.address')}
        hint={hint}
        keyboardType={keyboardType}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
    </Dialog>
  );
}
