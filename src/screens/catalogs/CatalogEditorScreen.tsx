import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { DiscoverError } from '@api/discoverError';
import { EditorScreen } from '@components/EditorScreen';
import { FormField } from '@components/FormField';
import { OfflineBanner } from '@components/OfflineBanner';
import { useServices } from '@hooks/useServices';
import type { RootScreenProps } from '@navigators/routes';
import { formatError } from '@strings/describeError';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

const formSchema = z.object({
  url: z.string().trim().min(1, getMessage('discover.addressRequired')),
  name: z.string().trim(),
  username: z.string().trim(),
  password: z.string(),
});
const EMPTY_ACCOUNT = { url: '', username: '', password: '' };
const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

export function CatalogEditorScreen({ route }: RootScreenProps<'CatalogEditor'>): ReactElement {
  const { source } = route.params;
  const { catalogs } = useServices();
  const { data: account } = useQuery({
    queryKey: ['catalogs', source?.id, 'account'],
    queryFn: () => (source ? catalogs.findAccount(source.id) : null),
    gcTime: 0,
  });
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    values: { ...(account ?? EMPTY_ACCOUNT), name: source?.name ?? '' },
  });
  const saveMutation = useMutation({
    mutationFn: catalogs.saveSource,
    onError(error) {
      const isLoginError = error instanceof DiscoverError && error.code.startsWith('credentials');
      setError(isLoginError ? 'password' : 'url', { message: formatError(error) });
    },
  });

  return (
    <EditorScreen
      title={getMessage(source ? 'catalogs.edit' : 'catalogs.add')}
      hasChanges={formState.isDirty}
      saveStatus={saveMutation.status}
      onSave={handleSubmit(values => saveMutation.mutate({ ...values, id: source?.id }))}
    >
      <OfflineBanner />
      <View style={styles.form}>
        <FormField
          control={control}
          name="url"
          label={getMessage('discover.address')}
          hint={getMessage('catalogs.addressHint')}
          inputMode="url"
          autoFocus={!source}
          {...VERBATIM_INPUT}
        />
        <FormField
          control={control}
          name="username"
          label={getMessage('catalogs.username')}
          {...VERBATIM_INPUT}
        />
        <FormField
          control={control}
          name="password"
          label={getMessage('catalogs.password')}
          hint={getMessage('catalogs.loginHint')}
          secureTextEntry
          {...VERBATIM_INPUT}
        />
        <FormField
          control={control}
          name="name"
          label={getMessage('catalogs.name')}
          hint={getMessage('catalogs.nameHint')}
        />
      </View>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg, padding: SPACING.lg },
});
