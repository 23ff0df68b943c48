import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@components/ListRow';
import { usePreferenceField } from '@hooks/usePreferences';
import { PRIVACY_PREFERENCES } from '@services/preferences/privacyPreferences';
import { getMessage } from '@strings/messages';

export function PrivacyRow(): ReactElement {
  const navigation = useNavigation();
  const isBlocked = usePreferenceField(PRIVACY_PREFERENCES, 'isNetworkBlocked');
  return (
    <ListRow
      icon="shield-check-outline"
      tone="accent"
      title={getMessage('privacy.title')}
      description={getMessage(isBlocked ? 'privacy.blockedSummary' : 'privacy.summary')}
      onPress={() => navigation.navigate('Privacy')}
    />
  );
}
