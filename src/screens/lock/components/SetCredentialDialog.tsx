import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import { FormField } from '@components/FormField';
import { SecondaryText } from '@components/Typography';
import { useServices } from '@hooks/useServices';
import { isValidCredential, type CredentialKind } from '@services/lock/credentialRules';
import { getMessage } from '@strings/messages';

import { getCredentialInputProps } from './CredentialForm';

interface SetCredentialDialogProps {
  kind: CredentialKind;
  onBackUp(): void;
  onDismiss(): void;
}

export function SetCredentialDialog({
  kind,
  onBackUp,
  onDismiss,
}: SetCredentialDialogProps): ReactElement {
  const { appLock } = useServices();
  const schema = z
    .object({
      credential: z
        .string()
        .refine(text => isValidCredential(kind, text), getMessage(`lock.${kind}.invalid`)),
      repetition: z.string(),
    })
    .refine(({ credential, repetition }) => credential === repetition, {
      path: ['repetition'],
      message: getMessage('lock.mismatch'),
    });
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { credential: '', repetition: '' },
  });
  const saveMutation = useMutation({
    mutationFn: (credential: string) => appLock.setCredential(kind, credential),
    onSuccess: onDismiss,
    onError: () => setError('repetition', { message: getMessage('common.saveFailed') }),
    gcTime: 0,
  });
  const submitForm = handleSubmit(({ credential }) => saveMutation.mutate(credential));
  const inputProps = { control, ...getCredentialInputProps(kind) };

  return (
    <Dialog
      title={getMessage(`lock.${kind}.set`)}
      onDismiss={onDismiss}
      actions={
        <>
          <Button label={getMessage('common.cancel')} onPress={onDismiss} />
          <Button
            variant="filled"
            label={getMessage('lock.setLock')}
            isLoading={saveMutation.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <SecondaryText>{getMessage('lock.warning')}</SecondaryText>
      <Button
        variant="tonal"
        icon="archive-outline"
        label={getMessage('backup.offer')}
        onPress={onBackUp}
      />
      <FormField
        {...inputProps}
        autoFocus
        name="credential"
        label={getMessage(`lock.${kind}.name`)}
        hint={getMessage(`lock.${kind}.rule`)}
      />
      <FormField
        {...inputProps}
        name="repetition"
        label={getMessage(`lock.${kind}.repeat`)}
        onSubmitEditing={() => submitForm()}
      />
    </Dialog>
  );
}
