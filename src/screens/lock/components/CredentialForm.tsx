import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { Button } from '@components/Button';
import { FormField } from '@components/FormField';
import type { CredentialKind } from '@services/lock/credentialRules';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

export function getCredentialInputProps(kind: CredentialKind): Omit<TextInputProps, 'style'> {
  return {
    secureTextEntry: true,
    autoCapitalize: 'none',
    autoCorrect: false,
    inputMode: kind === 'pin' ? 'numeric' : 'text',
  };
}

interface CredentialFormProps {
  kind: CredentialKind;
  isDisabled: boolean;
  onSubmit(credential: string): void;
}

export function CredentialForm({ kind, isDisabled, onSubmit }: CredentialFormProps): ReactElement {
  const { control, getValues, reset } = useForm({ defaultValues: { credential: '' } });

  function submitCredential(): void {
    if (!isDisabled && getValues('credential') !== '') {
      onSubmit(getValues('credential'));
      reset();
    }
  }

  return (
    <View style={styles.form}>
      <FormField
        {...getCredentialInputProps(kind)}
        autoFocus
        control={control}
        name="credential"
        label={getMessage(`lock.${kind}.name`)}
        submitBehavior="submit"
        onSubmitEditing={submitCredential}
      />
      <Button
        variant="filled"
        label={getMessage('lock.unlock')}
        isDisabled={isDisabled}
        onPress={submitCredential}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg },
});
