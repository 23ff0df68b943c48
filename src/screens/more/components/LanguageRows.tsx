import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@components/ListRow';
import { getMessage } from '@strings/messages';

export function LanguageRows(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <ListRow
        icon="creation-outline"
        tone="accent"
        title={getMessage('assistant.title')}
        description={getMessage('assistant.settings.summary')}
        onPress={() => navigation.navigate('AssistantSettings')}
      />
      <ListRow
        icon="translate"
        tone="accent"
        title={getMessage('translation.packs.title')}
        description={getMessage('translation.packs.summary')}
        onPress={() => navigation.navigate('LanguagePacks')}
      />
    </>
  );
}
