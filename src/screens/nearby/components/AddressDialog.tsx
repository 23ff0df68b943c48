import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import { FormField } from '@components/FormField';
import { getMessage } from '@strings/messages';

const formSchema = z.object({
  address: z
    .string()
    .trim()
    .regex(/^[\w.-]+:\d{1,5}$/, getMessage('nearby.addressInvalid')),
});

interface AddressDialogProps {
  onSubmit(address: string): void;
  onDismiss(): void;
}

export function AddressDialog({ onSubmit, onDismiss }: AddressDialogProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { address: '' },
  });
  const submitForm = handleSubmit(({ address }) => {
    onDismiss();
    onSubmit(address);
  });

  return (
    <Dialog
      title={getMessage('nearby.enterAddress')}
      onDismiss={onDismiss}
      actions={
        <>
          <Button label={getMessage('common.cancel')} onPress={onDismiss} />
          <Button label={getMessage('nearby.send')} onPress={submitForm} />
        </>
      }
    >
      <FormField
        control={control}
        name="address"
        label={getMessage('nearby.address')}
        hint={getMessage('nearby.addressHint')}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
    </Dialog>
  );
}
