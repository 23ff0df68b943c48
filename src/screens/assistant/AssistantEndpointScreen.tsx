import { zodResolver } from '@hookform/resolvers/zod';
import { noop } from 'lodash-es';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '@components/Button';
import { EditorScreen } from '@components/EditorScreen';
import { FormField } from '@components/FormField';
import { InlineError } from '@components/InlineError';
import { NoticeCard } from '@components/NoticeCard';
import { OfflineBanner } from '@components/OfflineBanner';
import { useEndpointQuery } from '@hooks/useAssistantModels';
import { useServiceMutation } from '@hooks/useServiceMutation';
import { useServices } from '@hooks/useServices';
import type { RootScreenProps } from '@navigators/routes';
import { saveEndpoint, setEndpointEnabled, testEndpoint } from '@services/assistant/endpoint';
import { describeAssistantError } from '@strings/assistantLabels';
import { getMessage } from '@strings/messages';
import { SPACING } from '@theme/tokens';

const FORM_SCHEMA = z.object({
  address: z.url({ protocol: /^https?$/, error: getMessage('assistant.endpoint.addressInvalid') }),
  model: z.string().trim().min(1, getMessage('assistant.endpoint.modelRequired')),
  // It goes in a header, so only printable ASCII is valid.
  apiKey: z
    .string()
    .trim()
    .regex(/^[!-~]*$/, getMessage('assistant.endpoint.apiKeyInvalid')),
});

const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

export function AssistantEndpointScreen({
  route,
}: RootScreenProps<'AssistantEndpoint'>): ReactElement {
  const services = useServices();
  const { data: endpoint } = useEndpointQuery();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(FORM_SCHEMA),
    defaultValues: { address: '', model: '', apiKey: '' },
    values: endpoint ?? undefined,
  });
  const testMutation = useServiceMutation(testEndpoint, { onError: noop });
  const saveMutation = useServiceMutation(saveEndpoint, {
    onSuccess() {
      if (route.params.shouldEnable) {
        setEndpointEnabled(true, services);
      }
    },
  });

  return (
    <EditorScreen
      title={getMessage('assistant.endpoint.title')}
      hasChanges={formState.isDirty}
      saveStatus={saveMutation.status}
      onSave={handleSubmit(values => saveMutation.mutate(values))}
    >
      <OfflineBanner />
      <NoticeCard icon="cloud-outline" text={getMessage('assistant.endpoint.description')} />
      <View style={styles.form}>
        <FormField
          {...VERBATIM_INPUT_PROPS}
          control={control}
          name="address"
          inputMode="url"
          label={getMessage('assistant.endpoint.address')}
          hint={getMessage('assistant.endpoint.addressHint')}
        />
        <FormField
          {...VERBATIM_INPUT_PROPS}
          control={control}
          name="model"
          label={getMessage('assistant.endpoint.model')}
        />
        <FormField
          {...VERBATIM_INPUT_PROPS}
          control={control}
          name="apiKey"
          secureTextEntry
          label={getMessage('assistant.endpoint.apiKey')}
          hint={getMessage('assistant.endpoint.apiKeyHint')}
        />
        <Button
          variant="tonal"
          icon="connection"
          label={getMessage('assistant.endpoint.test')}
          isLoading={testMutation.isPending}
          onPress={handleSubmit(values => testMutation.mutate(values))}
        />
        {testMutation.isError && <InlineError {...describeAssistantError(testMutation.error)} />}
      </View>
      {testMutation.isSuccess && (
        <NoticeCard
          icon="check-circle-outline"
          text={getMessage('assistant.endpoint.testPassed')}
        />
      )}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg, padding: SPACING.lg },
});
