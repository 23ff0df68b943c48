import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { describeError } from '@strings/describeError';
import { getMessage } from '@strings/messages';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { FormField } from './FormField';
import { SecondaryText } from './Typography';

interface BookPasswordDialogProps {
  /** Omit it where the screen is about one book. */
  fileName?: string;
  /** Resolves with false if the password is wrong. */
  onSubmit(password: string): Promise<boolean>;
  onDismiss(): void;
}

export function BookPasswordDialog({
  fileName,
  onSubmit,
  onDismiss,
}: BookPasswordDialogProps): ReactElement {
  const { control, handleSubmit, setError } = useForm({ defaultValues: { password: '' } });
  const unlockMutation = useMutation({
    mutationFn: (password: string) => onSubmit(password),
    onSuccess(isAccepted) {
      if (!isAccepted) {
        setError('password', { message: getMessage('pdf.password.wrong') });
      }
    },
    onError: error => setError('password', { message: describeError(error).title }),
    gcTime: 0,
  });
  const submitPassword = handleSubmit(({ password }) => unlockMutation.mutate(password));

  return (
    <Dialog
      title={getMessage('pdf.password.title')}
      onDismiss={onDismiss}
      actions={
        <>
          <Button label={getMessage('common.cancel')} onPress={onDismiss} />
          <Button
            variant="filled"
            label={getMessage('pdf.password.submit')}
            isLoading={unlockMutation.isPending}
            onPress={submitPassword}
          />
        </>
      }
    >
      <SecondaryText>
        {fileName
          ? getMessage('pdf.password.fileMessage', { fileName })
          : getMessage('pdf.password.message')}
      </SecondaryText>
      <FormField
        control={control}
        name="password"
        label={getMessage('pdf.password.field')}
        hint={getMessage('pdf.password.hint')}
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={() => submitPassword()}
      />
    </Dialog>
  );
}
