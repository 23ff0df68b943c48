import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { HttpError } from '@api/http/httpError';
import { Button } from '@components/Button';
import { FormField } from '@components/FormField';
import { useServices } from '@hooks/useServices';
import { describeError } from '@strings/describeError';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

const NEW_TOKEN_URL =
  'https://hardcover.app/account/api/keys/new?scope=read:catalog+read:library+write:library+read:me:content';

const formSchema = z.object({
  token: z.string().trim().min(1, getMessage('hardcover.tokenRequired')),
});

export function TokenForm(): ReactElement {
  const { hardcover, urlOpener } = useServices();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { token: '' },
  });
  const connectMutation = useMutation({
    mutationFn: hardcover.connectAccount,
    onError(error) {
      const isRefused = error instanceof HttpError && error.code === 'unauthorized';
      setError('token', {
        message: isRefused ? getMessage('hardcover.tokenRefused') : describeError(error).title,
      });
    },
  });

  return (
    <View style={styles.form}>
      <FormField
        control={control}
        name="token"
        label={getMessage('hardcover.token')}
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        variant="filled"
        label={getMessage('hardcover.connect')}
        isLoading={connectMutation.isPending}
        onPress={handleSubmit(({ token }) => connectMutation.mutate(token))}
      />
      <Button
        icon="open-in-new"
        label={getMessage('hardcover.createToken')}
        onPress={() => urlOpener.openUrl(NEW_TOKEN_URL)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md, padding: SPACING.lg },
});
