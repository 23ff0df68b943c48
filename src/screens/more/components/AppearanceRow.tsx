import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@components/ListRow';
import { usePreferences } from '@hooks/usePreferences';
import { APPEARANCE_PREFERENCES } from '@services/preferences/appearancePreferences';
import { getMessage } from '@strings/messages';

export function AppearanceRow(): ReactElement {
  const navigation = useNavigation();
  const [{ colorScheme }] = usePreferences(APPEARANCE_PREFERENCES);
  return (
    <ListRow
      icon="palette-outline"
      tone="accent"
      title={getMessage('appearance.title')}
      description={getMessage(`appearance.summary.${colorScheme}`)}
      onPress={() => navigation.navigate('Appearance')}
    />
  );
}
