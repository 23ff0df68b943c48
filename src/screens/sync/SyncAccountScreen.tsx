import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { isEqual } from 'lodash-es';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { WebDavAccount } from '@api/webdav/webDavClient';
import { Button } from '@components/Button';
import { EditorScreen } from '@components/EditorScreen';
import { FormField } from '@components/FormField';
import { InlineError } from '@components/InlineError';
import { NoticeCard } from '@components/NoticeCard';
import { OfflineBanner } from '@components/OfflineBanner';
import { showSnackbar } from '@components/SnackbarHost';
import { useServiceMutation } from '@hooks/useServiceMutation';
import { useServices } from '@hooks/useServices';
import { SYNC_ACCOUNT_SCHEMA, testConnection } from '@services/sync/syncAccount';
import { describeError } from '@strings/describeError';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

export function SyncAccountScreen(): ReactElement {
  const { sync } = useServices();
  const storedAccount = useStore(sync.store, state => state.account);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(SYNC_ACCOUNT_SCHEMA),
    defaultValues: storedAccount ?? { url: '', username: '', password: '' },
  });
  const enteredAccount = SYNC_ACCOUNT_SCHEMA.safeParse(useWatch({ control })).data;
  const testMutation = useServiceMutation(testConnection, {
    // The keyboard can cover the full message below the fields.
    onError: error => showSnackbar(describeError(error).title),
  });
  const saveMutation = useMutation({
    mutationFn: sync.setAccount,
    onSuccess: () => void sync.runSync(),
  });

  function testAndSave(account: WebDavAccount): void {
    testMutation.mutate(account, { onSuccess: () => saveMutation.mutate(account) });
  }

  const isTestCurrent = isEqual(testMutation.variables, enteredAccount);
  const failure = isTestCurrent && testMutation.error && describeError(testMutation.error);
  const isCleartext = /^http:/i.test(enteredAccount?.url ?? '');
  const inputProps = { control, autoCapitalize: 'none', autoCorrect: false } as const;

  return (
    <EditorScreen
      title={getMessage('sync.account.title')}
      hasChanges={formState.isDirty}
      saveStatus={saveMutation.status}
      onSave={handleSubmit(testAndSave)}
    >
      <OfflineBanner />
      <View style={styles.form}>
        <FormField
          {...inputProps}
          name="url"
          inputMode="url"
          label={getMessage('sync.account.url')}
          placeholder={getMessage('sync.account.urlPlaceholder')}
          hint={getMessage(isCleartext ? 'sync.account.cleartextHint' : 'sync.account.urlHint')}
        />
        <FormField
          {...inputProps}
          name="username"
          autoComplete="username"
          label={getMessage('sync.account.username')}
        />
        <FormField
          {...inputProps}
          name="password"
          secureTextEntry
          autoComplete="current-password"
          label={getMessage('sync.account.password')}
          hint={getMessage('sync.account.passwordHint')}
        />
        <Button
          variant="tonal"
          label={getMessage('sync.account.test')}
          isLoading={testMutation.isPending}
          onPress={handleSubmit(account => testMutation.mutate(account))}
        />
        {failure && <InlineError {...failure} />}
      </View>
      {isTestCurrent && testMutation.isSuccess && (
        <NoticeCard icon="check-circle-outline" text={getMessage('sync.account.connected')} />
      )}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg, padding: SPACING.lg },
});
