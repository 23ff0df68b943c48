import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { ListRow } from '@components/ListRow';
import { NoticeCard } from '@components/NoticeCard';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { SwitchRow } from '@components/SwitchRow';
import { SectionHeading } from '@components/Typography';
import { useEndpointQuery, useModelSourceQuery } from '@hooks/useAssistantModels';
import { useServices } from '@hooks/useServices';
import { setEndpointEnabled } from '@services/assistant/endpoint';
import { getMessage } from '@strings/messages';
import { CONTENT_COLUMN_STYLE } from '@theme/tokens';

import { LocalModelRows } from './components/LocalModelRows';

export function AssistantSettingsScreen(): ReactElement {
  const services = useServices();
  const navigation = useNavigation();
  const { data: endpoint } = useEndpointQuery();
  const { data: source } = useModelSourceQuery();

  function toggleEndpoint(isEnabled: boolean): void {
    if (endpoint) {
      setEndpointEnabled(isEnabled, services);
    } else {
      navigation.navigate('AssistantEndpoint', { shouldEnable: true });
    }
  }

  return (
    <Screen>
      <ScreenHeader title={getMessage('assistant.title')} />
      <ScrollView contentContainerStyle={CONTENT_COLUMN_STYLE}>
        <NoticeCard icon="shield-check-outline" text={getMessage('assistant.settings.intro')} />
        <SectionHeading>{getMessage('assistant.onDevice')}</SectionHeading>
        <LocalModelRows />
        <SectionHeading>{getMessage('assistant.endpoint.title')}</SectionHeading>
        <SwitchRow
          icon="cloud-outline"
          title={getMessage('assistant.endpoint.toggle')}
          description={getMessage('assistant.endpoint.description')}
          value={source?.kind === 'endpoint'}
          onChange={toggleEndpoint}
        />
        <ListRow
          icon="key-outline"
          title={getMessage('assistant.endpoint.details')}
          description={
            endpoint
              ? `${new URL(endpoint.address).host} · ${endpoint.model}`
              : getMessage('assistant.endpoint.notSet')
          }
          onPress={() => navigation.navigate('AssistantEndpoint', { shouldEnable: false })}
        />
      </ScrollView>
    </Screen>
  );
}
