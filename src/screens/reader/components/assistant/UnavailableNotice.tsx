import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { Button } from '@components/Button';
import { InlineError } from '@components/InlineError';
import { SecondaryText } from '@components/Typography';
import { useImportModelMutation } from '@hooks/useAssistantModels';
import { useServices } from '@hooks/useServices';
import { describeAssistantError, formatModelRecommendation } from '@strings/assistantLabels';
import { getMessage } from '@strings/messages';

import { AnswerCard } from './AnswerCard';
import { useReader } from '../../hooks/useReader';

export function UnavailableNotice(): ReactElement {
  const navigation = useNavigation();
  const { localModel } = useServices();
  const { closePanel } = useReader();
  const importMutation = useImportModelMutation();

  function openEndpointForm(): void {
    closePanel();
    navigation.navigate('AssistantEndpoint', { shouldEnable: true });
  }

  return (
    <AnswerCard>
      <Text role="heading" variant="titleMedium">
        {getMessage('assistant.unavailable')}
      </Text>
      <SecondaryText>{getMessage('assistant.unavailableDetail')}</SecondaryText>
      <SecondaryText>{formatModelRecommendation(localModel.getMemorySizeBytes())}</SecondaryText>
      {importMutation.isError && <InlineError {...describeAssistantError(importMutation.error)} />}
      <Button
        variant="filled"
        icon="file-import-outline"
        label={getMessage('assistant.settings.importModel')}
        isLoading={importMutation.isPending}
        onPress={importMutation.mutate}
      />
      <Button
        variant="tonal"
        icon="cloud-outline"
        label={getMessage('assistant.endpoint.toggle')}
        onPress={openEndpointForm}
      />
    </AnswerCard>
  );
}
